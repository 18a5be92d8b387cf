import { once } from 'node:events';
import { accountRoom, routePath, routes } from '@reply-agent/contract';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../src/clock.ts';
import { createClient } from '../src/main/client.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';
import { PASSWORD } from './support/owner.ts';

const world = await fileWorld();
const anyone = createClient(world.url);
const PUBLIC = ['health', 'register', 'login', 'startPasskeyLogin', 'loginWithPasskey'];
/** Routes that take no object's id, and act only on the caller's own things. */
const OWN = [
  'logout',
  'getMe',
  'changePassword',
  'startPasskeyRegistration',
  'addPasskey',
  'listPasskeys',
  'startConnect',
  'connect',
  'pickAccount',
  'listAccounts',
  'stopAllAccounts',
  'registerDevice',
  'getPushStatus',
  'sendTestPush',
  'notePushOpened',
];

function socketFor(token) {
  const socket = io(world.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

test('every route is closed to a stranger, and every object to another owner', async () => {
  const [owner, other] = [await world.newOwner({ hasFaq: true }), await world.newOwner()];
  const trigger = await owner.trigger({ dmText: 'Hi' });
  for (const text of ['price', 'Private question?']) owner.comment(text);
  await world.settle();
  const [draft] = await owner.drafts();
  await world.sql(`insert into passkeys values ('key', $1, 'Phone', '', 0, $2)`, [
    owner.user.id,
    world.clock.now(),
  ]);
  const made = async (name, body) => (await owner.api(name, body)).id;
  const ids = {
    accounts: owner.id,
    drafts: draft.id,
    comments: draft.sourceId,
    conversations: draft.subscriberId,
    subscribers: draft.subscriberId,
    triggers: trigger.id,
    sends: (await owner.api('getDashboard')).upcoming[0].id,
    knowledge: (await owner.all('listKnowledge'))[0].id,
    phrasings: (
      await world.sql('update phrasings set learned_from = id where account_id = $1 returning id', [
        owner.id,
      ])
    )[0].id,
    auth: 'key',
    flows: await made('createFlow', {
      kind: 'flow',
      name: 'F',
      active: true,
      steps: [{ id: 'a', kind: 'tag', tag: 'x' }],
    }),
    broadcasts: await made('createBroadcast', { filter: {}, text: 'Hi', sendAt: null }),
    posts: await made('planPost', {
      caption: 'Soon',
      scheduledFor: world.clock.now().toISOString(),
    }),
    products: await made('createProduct', { name: 'Mug', price: 1, currency: 'usd' }),
  };

  for (const [name, { method, path }] of Object.entries(routes).filter(
    ([each]) => !PUBLIC.includes(each),
  )) {
    const id = ids[path.split('/')[1]];
    const status = async (token) =>
      (
        await fetch(`${world.url}/api${routePath(name, { id, passkeyId: id })}`, {
          method,
          headers: { authorization: `Bearer ${token}` },
        })
      ).status;
    expect(await status('made-up'), name).toBe(401);
    if (OWN.includes(name)) continue;
    expect(id && path.includes(':'), `${name} is not covered`).toBe(true);
    expect(await status(other.token), name).toBe(404);
    if (method === 'GET') expect(await status(owner.token), name).toBe(200);
  }

  const smuggled = await other.api('decideDrafts', {
    action: 'reject',
    drafts: [{ id: draft.id }],
  });
  expect(smuggled.items).toEqual([{ id: draft.id, draft: null, refusal: { code: 'not_found' } }]);
  expect(await refusal(other.trigger({ flowId: ids.flows }))).toBe('404 not_found');
});

test('a room is open to its owner alone, and ending the session closes its socket', async () => {
  const [owner, other] = [await world.newOwner(), await world.newOwner()];
  expect((await once(socketFor('made-up'), 'connect_error'))[0].message).toBe(
    'Sign in to continue',
  );
  const [own, foreign] = [socketFor(owner.token), socketFor(other.token)];
  const heard = { own: [], foreign: [] };
  own.onAny((name, event) => heard.own.push(event.kind ?? name));
  foreign.onAny((name) => heard.foreign.push(name));
  expect(
    await Promise.all(
      [own, foreign].map((socket) => socket.emitWithAck('join', accountRoom(owner.id))),
    ),
  ).toEqual([true, false]);
  owner.comment('Private question?');
  await expect
    .poll(() => heard.own)
    .toEqual(expect.arrayContaining(['received', 'drafted', 'held', 'draft:new']));
  expect((await owner.all('listEvents', { after: 1 })).map((event) => event.seq)).toEqual([3, 2]);
  await owner.call('logout');
  await expect.poll(() => own.connected).toBe(false);
  expect(heard.foreign).toEqual([]);
});

test('changing the password ends the other sessions', async () => {
  const user = await world.newUser();
  const second = createClient(
    world.url,
    (await anyone('login', { body: { email: user.email.toUpperCase(), password: PASSWORD } }))
      .token,
  );
  expect(
    await refusal(
      user.call('changePassword', {
        body: { currentPassword: 'wrong', newPassword: 'a new password' },
      }),
    ),
  ).toBe('403 wrong_password');
  await user.call('changePassword', {
    body: { currentPassword: PASSWORD, newPassword: 'a new password' },
  });
  expect([await refusal(user.call('getMe')), await refusal(second('getMe'))]).toEqual([
    'accepted',
    '401 unauthorized',
  ]);
});

test('ten failed sign-ins lock out guesses for a minute, but not a known device', async () => {
  const { email } = await world.newUser();
  const signIn = (password, deviceId) =>
    refusal(anyone('login', { body: { email, password, deviceId } }));
  await signIn(PASSWORD, 'the-owners-own-phone');
  const guesses = await Promise.all(times(12, () => signIn('guess')));
  expect(guesses.filter((answer) => answer === '401 wrong_credentials')).toHaveLength(10);
  expect([
    await signIn(PASSWORD, 'some-other-new-phone'),
    await signIn(PASSWORD, 'the-owners-own-phone'),
  ]).toEqual(['429 rate_limited', 'accepted']);
  world.jump(MINUTE);
  expect(await signIn(PASSWORD)).toBe('accepted');
});

test('a session is throttled at 1,200 requests a minute, but can always switch off', async () => {
  const owner = await world.newOwner();
  const answers = [];
  for (let round = 0; round < 80 && !answers.includes('429 rate_limited'); round += 1)
    answers.push(...(await Promise.all(times(50, () => refusal(owner.call('getPushStatus'))))));
  expect(answers.indexOf('429 rate_limited')).toBeGreaterThan(1100);
  expect([
    await refusal(owner.api('setSwitch', { enabled: false })),
    await refusal(owner.api('setSwitch', { enabled: true })),
  ]).toEqual(['accepted', '429 rate_limited']);
});

test('bad input is refused by name', async () => {
  const owner = await world.newOwner();
  await expect(owner.api('updateSettings', { threshold: 101 })).rejects.toThrow(
    'threshold: Choose a whole number from 0 to 100.',
  );
  await expect(owner.api('updateSettings', { liveDmText: 'x'.repeat(300_000) })).rejects.toThrow(
    'The limit is 256 kB',
  );
  const tries = [
    owner.api('listDrafts', { cursor: 'nonsense' }),
    owner.api('listDrafts', { limit: 201 }),
    owner.api('updateSettings', { timeZone: 'Mars/Base' }),
    owner.trigger({ dmText: 'a\0b' }),
    owner.trigger({ dmText: 'half \ud83d' }),
  ];
  expect(await Promise.all(tries.map(refusal))).toEqual(times(5, () => '400 invalid_input'));
  expect(await refusal(owner.api('getDraft', {}, 'not-an-id'))).toBe('404 not_found');
});

test('OpenAPI lists every route, and no token or message is in the logs or in plain storage', async () => {
  const { paths } = await (await fetch(`${world.url}/api/openapi.json`)).json();
  expect(
    Object.values(paths)
      .flatMap(Object.values)
      .map((operation) => operation.operationId),
  ).toEqual(expect.arrayContaining(Object.keys(routes)));
  const owner = await world.newOwner();
  const [{ sealed_token }] = await world.sql('select * from connections where user_id = $1', [
    owner.user.id,
  ]);
  const stored = JSON.stringify([
    await world.sql('select * from connections'),
    await world.sql('select * from sessions'),
    await owner.call('listAccounts'),
    world.logs,
  ]);
  for (const secret of [world.app.ctx.vault.open(sealed_token), owner.token, 'Private question'])
    expect(stored).not.toContain(secret);
});
