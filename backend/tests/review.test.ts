import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../src/clock.ts';
import { notifyOwners } from '../src/services/notifications.service.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';
import { QUESTIONS } from './support/owner.ts';

const world = await fileWorld();
const [SHIPPING, DISHWASHER, HOURS] = QUESTIONS;

async function held(write = (owner) => owner.comment('Is this one glazed?'), options) {
  const owner = await world.newOwner(options);
  const written = write(owner);
  await world.settle();
  const [draft] = await owner.drafts();
  return { owner, draft, written, act: (name, body) => owner.api(name, body, draft.id) };
}

describe('deciding a draft', () => {
  test('approving a DM marks its conversation read, unless more in it is unread', async () => {
    const { owner, act } = await held((shop) => shop.dm(SHIPPING));
    const unread = async () => (await owner.all('listConversations'))[0].unread;
    await act('approveDraft');
    expect(await unread()).toBe(0);
    await act('undoDraft');
    await world.advance(SECOND);
    owner.dm(HOURS);
    await world.settle();
    await act('approveDraft');
    expect(await unread()).toBe(1);
  });

  test('fifty simultaneous approvals post it once', async () => {
    const { owner, draft, act } = await held();
    expect(
      new Set(
        await Promise.all(
          times(50, () => refusal(act('approveDraft', { version: draft.version }))),
        ),
      ),
    ).toEqual(new Set(['accepted']));
    await world.advance(MINUTE);
    expect(owner.requests()).toHaveLength(1);
  });

  test('a conflicting decision answers 409 with the draft as it stands', async () => {
    const { act } = await held();
    await act('rejectDraft');
    expect(await act('rejectDraft')).toMatchObject({ state: 'rejected' });
    await expect(act('approveDraft')).rejects.toMatchObject({
      status: 409,
      body: { error: { code: 'draft_conflict' }, draft: { state: 'rejected' } },
    });
  });

  test('an edit posts the new text and keeps the old; an approval from a second phone conflicts', async () => {
    const { owner, draft, act } = await held();
    expect(await act('editDraft', { text: 'It is!', version: draft.version })).toMatchObject({
      state: 'edited',
      agentText: draft.text,
    });
    expect(await refusal(act('approveDraft', { version: draft.version }))).toBe(
      '409 draft_conflict',
    );
    await act('sendDraftNow');
    await world.settle();
    expect(owner.delivered()).toMatchObject([{ text: 'It is!' }]);
    expect(await refusal(act('undoDraft'))).toBe('409 too_late');
  });

  test('a delayed approval cannot undo an Undo', async () => {
    const { owner, draft, act } = await held();
    const approved = await act('approveDraft', { version: draft.version });
    expect(await act('undoDraft', { version: approved.version })).toMatchObject({
      state: 'pending',
      heldReason: 'supervised',
    });
    expect(await refusal(act('approveDraft', { version: draft.version }))).toBe(
      '409 draft_conflict',
    );
    await world.advance(MINUTE);
    expect(owner.requests()).toEqual([]);
  });

  test('text over the limits is refused, and the draft stays pending', async () => {
    const { act } = await held((owner) => owner.dm('Is this one glazed?'));
    expect(await refusal(act('editDraft', { text: 'x'.repeat(1001) }))).toBe('400 invalid_input');
    expect(await refusal(act('editDraft', { text: '😍'.repeat(251) }))).toBe('400 too_large');
    expect((await act('getDraft')).state).toBe('pending');
  });

  test('changing to auto releases nothing, and changing back returns what was waiting', async () => {
    const { owner } = await held((shop) => shop.comment(SHIPPING), { hasFaq: true });
    await owner.api('updateSettings', { mode: 'auto', threshold: 0 });
    owner.comment(HOURS, 'jun.example');
    await world.settle();
    expect(await owner.drafts()).toHaveLength(1);
    await owner.api('updateSettings', { mode: 'supervised' });
    await world.advance(MINUTE);
    expect(await owner.drafts()).toHaveLength(2);
    expect(owner.requests()).toEqual([]);
  });
});

describe('the queue', () => {
  test('complaints and expiring DMs come first, praise last, and one person’s DMs together, across pages', async () => {
    const owner = await world.newOwner({ hasFaq: true });
    owner.dm(HOURS, 'late.example');
    await world.advance(22.5 * HOUR);
    for (const write of [
      () => owner.comment('Love this, so beautiful 😍'),
      () => owner.dm(SHIPPING, 'two.example'),
      () => owner.comment(HOURS, 'mid.example'),
      () => owner.dm(DISHWASHER, 'two.example'),
      () => owner.comment('My mug arrived broken, this is terrible', 'sad.example'),
    ]) {
      write();
      await world.advance(SECOND);
    }
    const queue = await owner.all('listDrafts', { state: 'pending', limit: 2 });
    expect(queue.map((draft) => draft.original.username.split('.')[0])).toEqual([
      'late',
      'sad',
      'two',
      'two',
      'mid',
      'mara',
    ]);
    expect(await owner.api('countDrafts')).toMatchObject({ pending: 6, dms: 3, comments: 3 });
    expect((await owner.api('getDraftThread', {}, queue[3].id)).items).toMatchObject([
      { text: SHIPPING },
    ]);
  });

  test('"reject all matching" spares other kinds and later arrivals', async () => {
    const { owner } = await held((shop) => [shop.comment('One?'), shop.dm('Two?')]);
    const { newestAt } = await owner.api('countDrafts');
    world.jump(SECOND);
    owner.comment('Three?');
    await world.settle();
    expect(
      (await owner.api('rejectMatchingDrafts', { sourceType: 'comment', upTo: newestAt })).count,
    ).toBe(1);
    expect((await owner.drafts()).map((draft) => draft.original.text)).toEqual(['Two?', 'Three?']);
  });

  test('a DM draft fails when its window closes, and a new DM extends it', async () => {
    const { owner, act } = await held((shop) => shop.dm('Is this one glazed?'));
    await world.advance(HOUR);
    owner.dm('', 'mara.example', { attachment: 'image' });
    await world.advance(DAY - SECOND);
    expect((await act('getDraft')).state).toBe('pending');
    await world.advance(SECOND);
    expect(await act('getDraft')).toMatchObject({
      state: 'failed',
      reason: { code: 'window_closed' },
      canRetry: false,
    });
  });

  test('the owner answering in Instagram withdraws the draft', async () => {
    const { written, act } = await held();
    world.instagram.ownerReply({ commentId: written.id, text: 'It is!' });
    await world.settle();
    expect(await act('getDraft')).toMatchObject({
      state: 'rejected',
      reason: { code: 'owner_answered' },
    });
  });

  test('the evidence for the threshold is the owner’s own decisions', async () => {
    const { owner } = await held((shop) => [SHIPPING, HOURS].map((text) => shop.comment(text)), {
      hasFaq: true,
    });
    const [first, second] = await owner.drafts();
    await owner.api('approveDraft', {}, first.id);
    world.jump(SECOND);
    await owner.api('editDraft', { text: 'Other words' }, second.id);
    expect((await owner.api('getSettingsEvidence')).reviews).toEqual([
      { confidence: second.confidence, canPost: true, wasApprovedUnchanged: false },
      { confidence: first.confidence, canPost: true, wasApprovedUnchanged: true },
    ]);
  });
});

describe('pushes', () => {
  async function withPhone() {
    const owner = await world.newOwner();
    const token = `ExponentPushToken[${crypto.randomUUID()}]`;
    await owner.call('registerDevice', { body: { token } });
    const after = async (ms, count) => {
      await world.advance(ms);
      await notifyOwners(world.app.ctx);
      await expect.poll(() => world.instagram.pushes({ to: token }).length).toBe(count);
      return world.instagram.pushes({ to: token }).at(-1);
    };
    return { owner, token, after };
  }

  test('come once a minute, hourly after three go unopened, and hold no message text', async () => {
    const { owner, after } = await withPhone();
    const ask = () => owner.comment('A secret question?');
    ask();
    const first = await after(0, 1);
    expect(first).toMatchObject({
      body: '1 reply to review.',
      data: { accountId: owner.id, draftId: (await owner.drafts())[0].id },
    });
    expect(JSON.stringify(first)).not.toMatch(/secret|mara/);
    ask();
    await after(MINUTE - 1, 1);
    expect((await after(1, 2)).body).toBe('2 replies to review.');
    ask();
    await after(MINUTE, 3);
    ask();
    await after(30 * MINUTE, 3);
    await owner.call('notePushOpened');
    await after(0, 4);
  });

  test('warn once when a DM has 2 hours left, and then of its failure', async () => {
    const { owner, after } = await withPhone();
    owner.dm('Is this one glazed?');
    await after(0, 1);
    expect((await after(22 * HOUR, 2)).body).toBe('1 DM has under 2 hours left.');
    await after(HOUR, 2);
    expect((await after(HOUR, 3)).body).toBe('1 reply failed.');
  });

  test('a dead token, or signing out, unregisters the phone', async () => {
    const { owner, token } = await withPhone();
    expect(await owner.call('sendTestPush')).toEqual({ isRegistered: true, lastError: null });
    world.instagram.unregisterDevice({ token });
    expect((await owner.call('sendTestPush')).isRegistered).toBe(false);
    const other = await withPhone();
    await other.owner.call('logout');
    expect(await world.sql('select from devices where token = $1', [other.token])).toEqual([]);
  });
});
