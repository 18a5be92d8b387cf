import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getDocumentAsync } from 'expo-document-picker';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ApiError } from '@/lib/api-error';
import { useNetwork } from '@/store/network.store';
import { useSession } from '@/store/session.store';
import { live } from './support/fake-socket';
import {
  account,
  conversation,
  draft,
  event,
  FIXTURES,
  id,
  message,
  page,
} from './support/fixtures';
import { open, pass, press, see, type } from './support/open';
import { callsTo, refuse, server } from './support/stand-in';

const ID = id(2);
const decision = { params: { id: draft.id }, body: { version: 3 } };
const fail = () => Promise.reject(new ApiError('The server cannot be reached.'));

async function drag(testId, translation) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
  await pass(500);
}

describe('every screen shows its data', () => {
  test.each([
    ['/', 'Replies at 80% or more post by themselves'],
    ['/review', 'Low confidence'],
    [`/draft/${ID}`, '11 / 1000 · faq.csv · Shipping'],
    ['/inbox', 'Hold one?'],
    ['/inbox?tab=subscribers', 'From DMs · #vip'],
    [`/conversation/${ID}`, 'The agent did not answer: DM limit reached.'],
    [`/subscribers/${ID}`, 'Start Welcome'],
    ['/automations', 'On all posts · DM'],
    [`/triggers/${ID}`, 'price'],
    ['/live', 'DM people who comment on a live'],
    ['/train', 'never promise refunds'],
    ['/train?tab=knowledge', 'This PDF is a scan'],
    ['/train?tab=sandbox', 'Preview reply'],
    ['/answer', 'As a customer would ask it.'],
    ['/learned', 'ship to canada?'],
    ['/more', 'Scheduled Posts'],
    ['/flows', '2 steps · 2 in it now'],
    ['/sequences', 'New sequence'],
    [`/flows/${ID}`, 'Step 2: minutes to wait'],
    ['/broadcasts', /4 sent, 2 skipped/],
    [`/broadcasts/${ID}`, '2 · DM limit reached'],
    ['/broadcasts/new', '9 match, and 4 can be reached now'],
    ['/posts', 'New mugs'],
    ['/scheduled-posts', /does not publish them/],
    [`/scheduled-posts/${ID}`, 'Planned for'],
    ['/products', '$48'],
    [`/products/${ID}`, 'Currency'],
    ['/moderation', 'Free followers'],
    ['/monitor', 'Skipped · rio.example'],
    ['/activity', 'DM limit reached'],
    ['/analytics', 'Positive 75% (3)'],
    ['/password', 'Current password'],
    ['/plan', 'You are on Pro'],
    ['/nowhere', 'There is no such page'],
    [
      '/settings',
      'At 80, 50% of your last 20 drafts would have posted; you approved 90% of those unchanged.',
    ],
  ])('%s', async (path, text) => {
    await open(path);
    await see(text);
  });
});

describe('getting in', () => {
  test('signing in keeps the token in the keychain, and with no account opens Connect Account', async () => {
    await open('/', { listAccounts: page() }, null);
    expect((await screen.findByLabelText('Server address')).props.value).toBe(
      'https://agent.example',
    );
    await press('Sign in');
    await see('Enter your password.');
    await type('Email', 'owner@shop.example');
    await type('Password', 'a password');
    await press('Sign in');
    await see('Connect Account');
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      'session',
      expect.stringContaining('session-token'),
    );

    server.answers = {};
    await press('Connect Instagram');
    await see('Connected');
    expect(callsTo('connect')).toMatchObject([{ body: { code: 'the-code', state: 'the-state' } }]);
  });

  test('the first owner’s link carries its token to sign-up', async () => {
    await open('/sign-up#the-token', {}, null);
    await type('Email', 'owner@shop.example');
    await type('Password', 'a password');
    await press('Create account');
    expect(callsTo('register')).toMatchObject([{ body: { inviteToken: 'the-token' } }]);
  });

  test('signing out offline leaves at once, and ends the session once the network is back', async () => {
    await open('/settings', { logout: fail });
    await see('Sign out');
    act(() => useNetwork.setState({ isOnline: false }));
    await press('Sign out');
    await see('Server address');
    Object.assign(server, { answers: {}, calls: [] });
    act(() => useNetwork.setState({ isOnline: true }));
    await pass(500);
    expect(server.calls).toContainEqual(['logout', {}, 'session-token']);
    expect(useSession.getState()).toMatchObject({ token: null, abandoned: [] });
  });

  test('a 401 returns to Sign in', async () => {
    await open('/', { getDashboard: refuse(401, { code: 'unauthorized' }) });
    await see('Server address');
  });
});

describe('supervision', () => {
  test('the switch shows only what the server has answered, and is refused offline', async () => {
    await open('/', { setSwitch: fail });
    await press('Agent', 'switch');
    await see('The server cannot be reached.');
    expect(screen.getByRole('switch', { name: 'Agent' })).toBeChecked();
    act(() => useNetwork.setState({ isOnline: false }));
    await press('Agent', 'switch');
    await see('You are offline, so nothing was changed.');
    expect(callsTo('setSwitch')).toHaveLength(1);
  });

  test('a card held by supervised mode also names its guardrail', async () => {
    const caution = { code: 'guardrail', guardrail: 'never promise refunds' };
    await open('/review', {
      listDrafts: page({ ...draft, reason: { code: 'supervised' }, caution }),
    });
    await see('Supervised mode');
    await see('Guardrail: never promise refunds');
  });

  test('an answered On shows, and can be switched off, though the refresh after it hangs', async () => {
    await open('/', {
      getSettings: { ...FIXTURES.getSettings, enabled: false },
      getDashboard: { ...FIXTURES.getDashboard, stopped: { drafts: 0, automations: 0 } },
      setSwitch: ({ body }) => ({ ...FIXTURES.setSwitch, enabled: body.enabled }),
    });
    await see('Agent is off');
    server.answers.getSettings = () => new Promise(() => {});
    await press('Agent', 'switch');
    await see('Agent is on');
    await press('Agent', 'switch');
    await see('Agent is off');
    expect(callsTo('setSwitch').map(({ body }) => body.enabled)).toEqual([true, false]);
  });

  test.each([
    [160, 'approveDraft'],
    [-160, 'rejectDraft'],
  ])(
    'a swipe of %i calls %s with the version seen; a short one does not',
    async (translationX, route) => {
      await open('/review');
      await see('Do you ship?');
      await drag(`swipe-${draft.id}`, { translationX: translationX / 3 });
      expect(callsTo(route)).toEqual([]);
      await drag(`swipe-${draft.id}`, { translationX });
      expect(callsTo(route)).toEqual([decision]);
      await see('Nothing to review');
    },
  );

  test('a refused approval brings its card back, and at the DM limit offers the owner’s own message', async () => {
    await open('/review', { approveDraft: fail });
    await press('Approve');
    await see('Do you ship?');
    server.answers = { approveDraft: refuse(409, { code: 'dm_limit' }) };
    await press('Approve');
    await press('Send as my own message');
    expect(callsTo('sendDraftAsOwner')).toMatchObject([decision]);
  });

  test.each([true, false])('an edit is remembered only if that is ticked: %s', async (remember) => {
    await open(`/draft/${ID}`);
    await see('Edit reply');
    expect(screen.queryByText('Remember this answer')).toBeNull();
    await type('Your reply', 'In a week.');
    if (remember) await press('Remember this answer', 'checkbox');
    await press('Approve');
    expect(callsTo('editDraft')).toMatchObject([{ body: { text: 'In a week.', remember } }]);
  });

  test('a new draft waits behind the pill', async () => {
    await open('/review');
    await see('Do you ship?');
    server.answers = {
      listDrafts: page(
        {
          ...draft,
          id: id(8),
          createdAt: '2099-01-01T00:00:00.000Z',
          original: { ...draft.original, text: 'Urgent!' },
        },
        draft,
      ),
    };
    live.socket.emit('draft:new');
    await see('1 new');
    expect(screen.queryByText('Urgent!')).toBeNull();
    await press('1 new');
    await see('Urgent!');
  });

  test('the monitor says when the stream drops, and fetches what it missed', async () => {
    await open('/monitor');
    await see('Live');
    act(() => live.socket.emit('disconnect'));
    await see('Reconnecting…');
    server.answers = { listEvents: page({ ...event, id: id(8), seq: 2, kind: 'posted' }, event) };
    act(() => live.socket.emit('connect'));
    await see('Posted · rio.example');
  });
});

describe('pushes', () => {
  const tap = (actionIdentifier, data) =>
    act(async () =>
      Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
        actionIdentifier,
        notification: { request: { content: { data } } },
      }),
    );

  test('the phone registers; a tap opens its account and draft; "Pause agent" switches off', async () => {
    await open('/', {
      listAccounts: page(account, { ...account, id: id(7), username: 'second.shop' }),
    });
    await see('Agent is on');
    expect(callsTo('registerDevice')).toEqual([{ body: { token: 'ExponentPushToken[phone]' } }]);
    await tap('pause', { accountId: id(7) });
    expect(callsTo('setSwitch')).toEqual([{ params: { id: id(7) }, body: { enabled: false } }]);
    await see('second.shop');
    await tap('default', { accountId: id(1), draftId: draft.id });
    await see('Edit reply');
  });

  test('when permission is denied, Settings offers the system settings', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
    await open('/settings');
    await see('Open system settings');
    expect(callsTo('registerDevice')).toEqual([]);
  });
});

describe('the other screens', () => {
  test('a message that is sent again after a failure keeps its key', async () => {
    await open(`/conversation/${ID}`, { sendMessage: fail });
    await type('Message', 'Of course');
    await press('Send');
    server.answers = { sendMessage: message };
    await press('Send');
    const [first, second] = callsTo('sendMessage');
    expect([second, screen.getByLabelText('Message').props.value]).toEqual([first, '']);
  });

  test('once the window has closed, the composer says why', async () => {
    await open(`/conversation/${ID}`, {
      getConversation: { ...conversation, windowEndsAt: '2020-01-01T00:00:00.000Z' },
    });
    await see('Open in Instagram');
  });

  test('a file that is too large, or of another type, is refused before upload', async () => {
    await open('/train?tab=knowledge');
    for (const [name, refusal] of [
      ['big.PDF', /The limit is 10 MB/],
      ['photo.png', /Choose a PDF/],
    ]) {
      getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: `file:///${name}` }] });
      await press('Upload a file');
      await see(refusal);
    }
    expect(callsTo('uploadKnowledge')).toEqual([]);
  });

  test('a step is moved by dragging it', async () => {
    await open(`/flows/${ID}`);
    await see('Step 1: message');
    await drag('drag-1', { translationY: 200 });
    await press('Save');
    expect(callsTo('updateFlow')[0].body.steps.map((step) => step.id)).toEqual(['b', 'a']);
  });

  test('a planned post takes its time from the system’s picker', async () => {
    const at = new Date('2099-05-06T07:08:00Z');
    const dialog = jest.spyOn(DateTimePickerAndroid, 'open');
    dialog.mockImplementation(({ onValueChange }) => onValueChange(null, at));
    await open(`/scheduled-posts/${ID}`);
    await see('Planned for');
    if (Platform.OS === 'android') await press(/^\d\d:\d\d$/);
    else act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange(null, at));
    await press('Save');
    expect(callsTo('updatePlannedPost')[0].body.scheduledFor).toBe(at.toISOString());
  });

  test('a list has error, empty and upgrade states', async () => {
    await open('/broadcasts', { listBroadcasts: fail });
    await see('Could not load this');
    server.answers = { listBroadcasts: page() };
    await press('Retry');
    await see('No broadcasts yet');
    server.answers = { listBroadcasts: refuse(403, { code: 'plan_required' }) };
    live.socket.emit('account:changed');
    await see('This needs the Pro plan');
  });
});
