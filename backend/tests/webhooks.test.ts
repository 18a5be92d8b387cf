import { createHmac } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { readSignedRequest } from '../src/instagram/signatures.ts';
import { parseWebhook } from '../src/instagram/webhook-parser.ts';
import { startWorld, META } from './support/world.ts';

const world = await startWorld();
afterAll(world.close);
const folder = join(import.meta.dirname, 'webhooks');
const samples = Object.fromEntries(
  readdirSync(folder).map((name) => [
    name.replace('.json', ''),
    JSON.parse(readFileSync(join(folder, name), 'utf8')),
  ]),
);
const endpoint = `${world.url}/api/webhooks/instagram`;
const sign = (body) => `sha256=${createHmac('sha256', META.appSecret).update(body).digest('hex')}`;
const post = async (body, signature = sign(body)) =>
  (
    await fetch(endpoint, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', 'x-hub-signature-256': signature },
    })
  ).status;
const forShop = (owner, sample) =>
  JSON.stringify(sample).replaceAll('17841400000000001', owner.shop.id);

const IGNORED =
  /^(dashboard-test|mention-in|message-self|postback-self|message-edit-zero|reaction|referral|seen)/;
const EXPECTED = {
  'batch-two-accounts': [
    { text: 'second' },
    { text: 'first' },
    { platformAccountId: '17841400000000003' },
  ],
  'comment-ad': [{ mediaId: '18000000000000101', adMediaId: '18000000000000909' }],
  'comment-own': [{ isOwn: true }],
  'live-comment': [{ isLive: true }],
  'message-echo': [{ isEcho: true, personId: '1029384756102938' }],
  standby: [{ isStandby: true }],
  'message-deleted': [{ type: 'unsend' }],
  'message-edit': [{ type: 'edit' }],
  'message-ephemeral': [{ attachment: 'ephemeral' }],
  'message-story-reply': [{ attachment: 'story_reply', text: 'LINK' }],
};

test.each(Object.keys(samples))('the sample %s is understood or knowingly ignored', (name) => {
  const expected = IGNORED.test(name)
    ? []
    : (EXPECTED[name] ?? [{ type: /comment/.test(name) ? 'comment' : 'message' }]);
  expect(parseWebhook(samples[name], world.clock.now())).toMatchObject(expected);
});

test('every sample passes through the server twice, and each item ends once with an outcome', async () => {
  const owner = await world.newOwner();
  for (const sample of [...Object.values(samples), ...Object.values(samples)])
    expect(await post(forShop(owner, sample))).toBe(200);
  await world.settle();
  const items = await world.sql('select outcome, platform_id from items where account_id = $1', [
    owner.id,
  ]);
  expect(items.length).toBeGreaterThan(20);
  expect(items.filter(({ outcome }) => !['drafted', 'skipped'].includes(outcome))).toEqual([]);
  expect(await owner.reasons('received')).toHaveLength(items.length);
  expect(await owner.reasons('error')).not.toContain('processing_failed');
});

test('whatever stands beside a good entry, it is kept and the parser does not throw', () => {
  const [good] = samples.comment.entry;
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.record(
      {
        id: fc.constant('1'),
        time: fc.jsonValue(),
        changes: fc.array(fc.jsonValue()),
        messaging: fc.array(fc.record({ sender: fc.jsonValue(), message: fc.jsonValue() })),
      },
      { requiredKeys: ['id'] },
    ),
  );
  fc.assert(
    fc.property(junk, (bad) =>
      parseWebhook({ object: 'instagram', entry: [bad, good] }, new Date()).some(
        (event) => event.text === 'Price?',
      ),
    ),
    { seed: 7, numRuns: 500 },
  );
});

test('text that the database cannot hold is cleaned, and an item that keeps throwing fails alone', async () => {
  const owner = await world.newOwner();
  await world.sql(`alter table items add constraint no_poison check (text <> 'poison')`);
  const entry = ['a\u0000b\ud83d?', 'poison', 'fine?'].map((text, id) => ({
    id: owner.shop.id,
    changes: [
      {
        field: 'comments',
        value: { ...samples.comment.entry[0].changes[0].value, id: `9${id}`, text },
      },
    ],
  }));
  expect(await post(JSON.stringify({ object: 'instagram', entry }))).toBe(200);
  await expect
    .poll(() => world.settle().then(() => owner.reasons('error')))
    .toEqual(['processing_failed']);
  expect((await owner.drafts()).map((draft) => draft.original.text).sort()).toEqual([
    'ab\ufffd?',
    'fine?',
  ]);
  expect(world.logs.join('')).not.toMatch(/\bpoison|fine\?/);
});

test('a forged, oversized or malformed delivery is refused', async () => {
  const body = JSON.stringify(samples.comment);
  expect([await post(body, sign('other')), await post(body, ''), await post('{nope')]).toEqual([
    401, 401, 400,
  ]);
  expect(await post(' '.repeat(5 * 1024 * 1024 + 1)).catch(() => 413)).toBe(413);
});

test('a signed request is read only with the right secret', () => {
  const signed =
    'd7t2E5yZTitrQ0i30qbyfSGScfa187L_kZbt4l8faCg.eyJhbGdvcml0aG0iOiJITUFDLVNIQTI1NiIsImlzc3VlZF9hdCI6MTc5OTIxNTIwMCwidXNlcl9pZCI6IjE3ODQxNDAwMDAwMDAwMDAxIn0';
  expect([readSignedRequest(META.appSecret, signed), readSignedRequest('other', signed)]).toEqual([
    '17841400000000001',
    null,
  ]);
});
