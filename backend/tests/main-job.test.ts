import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../src/clock.ts';
import { QUESTIONS } from './support/owner.ts';
import { fileWorld } from './support/file-world.ts';

const world = await fileWorld();
const [SHIPPING, DISHWASHER] = QUESTIONS;

describe('a comment, end to end', () => {
  test('a new account is supervised: the draft is held, and posts once when approved', async () => {
    const owner = await world.newOwner({ hasFaq: true });
    expect(await owner.api('getSettings')).toMatchObject({
      enabled: true,
      mode: 'supervised',
      threshold: 70,
      replyDelaySec: 30,
      dmLimitPerPerson: 5,
    });
    owner.comment(SHIPPING);
    await world.advance(HOUR);
    const [draft] = await owner.drafts();
    expect(draft).toMatchObject({
      heldReason: 'supervised',
      original: { text: SHIPPING, username: 'mara.example' },
      source: expect.stringContaining('faq.csv'),
      post: { thumbUrl: expect.any(String) },
    });
    expect(owner.requests()).toEqual([]);

    await owner.api('approveDraft', { version: draft.version }, draft.id);
    await world.advance(5 * SECOND - 1);
    expect(owner.requests()).toEqual([]);
    await world.advance(1);
    expect(owner.delivered().map((sent) => sent.text)).toEqual([draft.text]);
    expect(await owner.api('getDraft', {}, draft.id)).toMatchObject({
      state: 'posted',
      send: { state: 'sent' },
    });
    expect((await owner.all('listEvents')).map((event) => event.kind).reverse()).toEqual([
      'received',
      'drafted',
      'held',
      'changed',
      'posted',
    ]);
  });

  test('in auto mode a confident reply waits its delay plus at most 20%, and an unsure one is held', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
    owner.comment(DISHWASHER);
    owner.comment('Could my cat ride a unicycle?', 'jun.example');
    await world.advance(30 * SECOND - 1);
    expect(owner.requests()).toEqual([]);
    expect((await owner.api('getDashboard')).upcoming).toMatchObject([
      { username: 'mara.example' },
    ]);
    await world.advance(6 * SECOND + 1);
    expect(owner.delivered()).toMatchObject([
      { kind: 'public_reply', text: expect.stringContaining('dishwasher safe') },
    ]);
    expect(await owner.drafts()).toMatchObject([{ heldReason: 'low_confidence', kind: 'holding' }]);
    expect(await owner.api('getDashboard')).toMatchObject({
      week: { comments: 2, autoReplies: 1, dmsSent: 0, held: 1 },
      pendingReviews: 1,
    });
  });

  test('a redelivered webhook and our own reply coming back are not answered', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto', replyDelaySec: 0 });
    owner.fault({ type: 'duplicate_webhook', call: undefined });
    owner.comment(SHIPPING);
    await world.advance(MINUTE);
    expect(owner.requests()).toHaveLength(1);
    expect(await owner.reasons('received')).toHaveLength(1);
  });

  test('what is waiting survives a restart', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
    owner.dm(SHIPPING);
    await world.settle();
    await world.restart();
    await world.advance(MINUTE);
    expect(owner.delivered()).toMatchObject([{ kind: 'dm' }]);
  });
});
