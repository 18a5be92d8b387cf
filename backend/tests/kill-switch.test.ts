import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../src/clock.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';
import { QUESTIONS } from './support/owner.ts';

const world = await fileWorld({ env: { PUBLIC_REPLIES_PER_HOUR: '1000000' } });
const [SHIPPING, DISHWASHER] = QUESTIONS;
const OFF = { enabled: false };
const ON = { enabled: true };

async function withThreeWaiting() {
  const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
  await owner.trigger({ dmText: 'It is $48.' });
  for (const text of [SHIPPING, 'Price?', 'Could my cat ride a unicycle?']) owner.comment(text);
  await world.settle();
  await owner.api('approveDraft', {}, (await owner.drafts())[0].id);
  return owner;
}

test('off stops everything waiting; on returns drafts to the queue and lets automations go', async () => {
  const owner = await withThreeWaiting();
  expect(await owner.api('setSwitch', OFF)).toMatchObject({
    enabled: false,
    stopped: 3,
    inFlight: 0,
  });
  await world.advance(MINUTE);
  expect(owner.requests()).toEqual([]);
  expect(await owner.api('getDashboard')).toMatchObject({
    pendingReviews: 0,
    stopped: { drafts: 2, automations: 1 },
  });
  await owner.api('setSwitch', ON);
  await world.advance(MINUTE);
  expect(owner.delivered()).toMatchObject([{ text: 'It is $48.' }]);
  expect((await owner.drafts()).map((draft) => draft.heldReason)).toEqual(['stopped', 'stopped']);
  expect((await owner.all('listEvents', { kind: 'changed' }))[0]).toMatchObject({
    reason: { code: 'agent_on' },
    device: 'API',
  });
});

test('what was stopped can be discarded', async () => {
  const owner = await withThreeWaiting();
  await owner.api('setSwitch', OFF);
  await owner.api('setSwitch', { ...ON, discardStopped: true });
  await world.advance(MINUTE);
  expect([owner.requests(), await owner.drafts()]).toEqual([[], []]);
  expect(await owner.reasons('skipped')).toEqual(times(3, () => 'discarded'));
});

test('neither a delayed On nor a settings form undoes an Off', async () => {
  const owner = await world.newOwner();
  const { version } = await owner.api('setSwitch', OFF);
  await owner.api('setSwitch', { ...OFF, version: -1 });
  expect(await refusal(owner.api('setSwitch', { ...ON, version }))).toBe('409 switch_conflict');
  expect((await owner.api('updateSettings', { ...ON, threshold: 50 })).enabled).toBe(false);
});

test('while off and supervised, drafts are queued and an approval goes', async () => {
  const owner = await world.newOwner();
  await owner.api('setSwitch', OFF);
  owner.comment('Is this one glazed?');
  await world.settle();
  await owner.api('approveDraft', {}, (await owner.drafts())[0].id);
  await world.advance(MINUTE);
  expect(owner.delivered()).toHaveLength(1);
});

test('what arrived while off waits for "catch up", which holds its drafts, once', async () => {
  const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
  await owner.api('setSwitch', OFF);
  owner.comment(DISHWASHER);
  await world.advance(SECOND);
  await owner.api('setSwitch', ON);
  await world.advance(MINUTE);
  expect(await owner.api('getDashboard')).toMatchObject({ missedWhileOff: 1, pendingReviews: 0 });
  expect([await owner.api('catchUp'), await owner.api('catchUp')]).toEqual([
    { count: 1 },
    { count: 0 },
  ]);
  await world.advance(MINUTE);
  expect(await owner.drafts()).toMatchObject([{ heldReason: 'caught_up' }]);
  expect(owner.requests()).toEqual([]);
});

test('a request that is stuck at Instagram is reported, and one action stops every account', async () => {
  const first = await world.newOwner({ replyDelaySec: 0 });
  await world.newOwner({ user: first });
  await first.trigger({ publicReply: 'Hi' });
  const fault = first.fault({ type: 'hang' });
  first.comment('Price?');
  await world.instagram.waitForFault(fault);
  expect(await first.call('stopAllAccounts')).toEqual({ stopped: 0, inFlight: 1 });
  expect((await first.call('listAccounts')).items.map((account) => account.enabled)).toEqual([
    false,
    false,
  ]);
  world.instagram.clearFaults(fault);
});

test(
  'in a burst of 1,000 replies, nothing reaches Instagram after the answer, 20 times out of 20',
  { timeout: 300_000 },
  async () => {
    const owner = await world.newOwner();
    await owner.trigger({ publicReply: 'Thank you!' });
    let written = 0;
    world.instagram.configure({ latencyMs: 20, hasEchoes: false });
    for (let round = 0; round < 20; round += 1) {
      // Topped up, so that every round starts with 1,000 waiting.
      for (const goal = owner.requests().length + 1000; written < goal; written += 1)
        owner.comment('Price?', `fan${written}.example`);
      if (round === 0) await world.settle();
      const before = owner.requests().length;
      world.jump(MINUTE);
      await owner.api('setSwitch', ON);
      await owner.api('catchUp');
      await expect
        .poll(() => owner.requests().length, { interval: 1 })
        .toBeGreaterThan(before + round);
      const answer = await owner.api('setSwitch', OFF);
      const atAnswer = owner.requests().length;
      expect(answer.inFlight).toBe(0);
      expect(answer.stopped).toBeGreaterThan(0);
      await world.advance(MINUTE);
      expect(owner.requests()).toHaveLength(atAnswer);
    }
    expect(new Set(owner.requests().map((request) => request.commentId)).size).toBe(
      owner.requests().length,
    );
  },
);
