// Faults that other Instagram tools shipped, each named by the public issue or change that reports it.
import { readFileSync } from 'node:fs';
import { signWebhook } from '@reply-agent/simulator';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../src/clock.ts';
import { drainApp } from '../src/main/drain.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';
import { connectAccounts, QUESTIONS } from './support/owner.ts';
import { META } from './support/world.ts';

const world = await fileWorld();
const { instagram } = world;
const user = await world.newUser();
const endpoint = `${world.url}/api/webhooks/instagram`;
const BOTH = { dmText: 'It is $48.', publicReply: 'Check your DMs!' };
const kinds = (owner) => owner.delivered().map((sent) => sent.kind);

/** An account that answers "price" at once, in comments with both actions and in DMs. */
async function answering(fields = {}) {
  const owner = await world.newOwner({ user, replyDelaySec: 0 });
  await owner.trigger({ ...BOTH, ...fields });
  await owner.trigger({ channel: 'dm', dmText: BOTH.dmText });
  return owner;
}

/** Each conversation, as whether it is paused and who sent its messages, newest first. */
async function threads(owner) {
  const conversations = await owner.all('listConversations');
  return Promise.all(
    conversations.map(async ({ id, aiPaused }) => [
      aiPaused,
      ...(await owner.all('listMessages', {}, id)).map((message) => message.sender),
    ]),
  );
}

/** Sweeps this account alone. */
async function sweep(owner) {
  await world.sql('update accounts set disconnected_at = $1 where id <> $2', [
    world.clock.now(),
    owner.id,
  ]);
  await world.runJob('sweep').then(world.settle);
}

const sampleFor = (owner, name) =>
  readFileSync(new URL(`webhooks/${name}.json`, import.meta.url), 'utf8').replaceAll(
    '17841400000000001',
    owner.shop.id,
  );

async function postSample(owner, name) {
  const payload = JSON.parse(sampleFor(owner, name));
  const { status } = await fetch(endpoint, {
    method: 'POST',
    ...signWebhook(META.appSecret, payload),
  });
  await world.settle();
  return status;
}

describe('sent twice', () => {
  test('openreply#69: a comment that is redelivered and swept again keeps its one private reply', async () => {
    const owner = await answering();
    owner.fault({ type: 'duplicate_webhook', call: undefined });
    owner.fault({ type: 'error', code: 2, when: 'after', times: 1 });
    owner.comment('price');
    await world.advance(MINUTE);
    for (let round = 0; round < 2; round += 1) await sweep(owner);
    expect([owner.requests().length, await owner.reasons('error')]).toEqual([2, []]);
  });

  test('brightbean-studio#140: a reply that is posted yet refused with 20/1772107 is not repeated', async () => {
    const owner = await answering({ dmText: null });
    owner.fault({ type: 'error', code: 20, subcode: 1772107, when: 'after' });
    owner.comment('price');
    await world.advance(HOUR);
    expect([owner.requests().length, await owner.reasons('posted')]).toEqual([1, [undefined]]);
  });

  test('our own public reply, which holds the keyword, fires no trigger', async () => {
    const owner = await answering({ publicReply: 'The price is in your DMs' });
    owner.comment('price');
    await world.advance(HOUR);
    expect(kinds(owner)).toEqual(['private_reply', 'public_reply']);
  });
});

describe('echoes', () => {
  test('chatwoot#12032, #7078: one that beats the send’s answer is stored once, in its conversation', async () => {
    const owner = await answering();
    owner.fault({ type: 'early_echo' });
    owner.dm('price');
    await world.settle();
    expect(await threads(owner)).toEqual([[false, 'automation', 'person']]);
  });

  test.each([
    ['ChatbotX#893', 1.4 * SECOND],
    ['chatwoot#11535', 35 * HOUR],
  ])('%s: one that comes %i ms late is still ours', async (_report, ms) => {
    const owner = await answering();
    await owner.api('updateSettings', { replyDelaySec: 1 });
    owner.dm('price');
    await world.settle();
    instagram.holdWebhooks({});
    world.jump(2 * SECOND);
    await drainApp(world.app);
    expect(owner.delivered()).toHaveLength(1);
    world.jump(ms);
    instagram.releaseWebhooks({});
    await world.settle();
    expect(await threads(owner)).toEqual([[false, 'automation', 'person']]);
  });

  test('chatwoot#3313: that of a DM with the automation notice added is ours too', async () => {
    const owner = await world.newOwner({ user, hasFaq: true, mode: 'auto', replyDelaySec: 0 });
    owner.fault({ type: 'early_echo' });
    owner.dm(QUESTIONS[0]);
    await world.settle();
    expect(owner.delivered()[0].text).toContain('Automated reply');
    expect(await threads(owner)).toEqual([[false, 'agent', 'person']]);
  });

  test('chatwoot#13371, #5509: the owner writing first to a stranger is the owner, and gets no reply', async () => {
    const owner = await answering();
    instagram.ownerDm({ account: owner.shop.id, to: 'stranger.example', text: 'price' });
    await world.advance(MINUTE);
    expect(await owner.all('listConversations')).toMatchObject([{ unread: 0, windowEndsAt: null }]);
    expect([await threads(owner), owner.requests(), await owner.drafts()]).toEqual([
      [[true, 'owner']],
      [],
      [],
    ]);
  });
});

describe('payloads', () => {
  test.each([
    ['chatwoot#15494', 'comment', 1],
    ['chatwoot#15494', 'message-edit-zero-no-sender', 0],
    ['chatwoot#12992', 'message-shared-post', 1],
    ['chatwoot#13003', 'message-ephemeral', 1],
    ['chatwoot#5650', 'message-attachment-unsupported-type', 1],
    ['restfb#1314', 'seen', 0],
    ['openreply@8274753', 'postback', 1],
  ])('%s: %s is acknowledged, and recorded %i times', async (_report, name, count) => {
    const owner = await world.newOwner({ user });
    expect(await postSample(owner, name)).toBe(200);
    expect(await owner.reasons('received')).toHaveLength(count);
    expect(await owner.reasons('error')).not.toContain('processing_failed');
  });

  test.each(['ig_story', 'a_type_not_yet_invented'])(
    'chatwoot#12997: an attachment of type %s is shown in the thread',
    async (attachment) => {
      const owner = await world.newOwner({ user });
      owner.dm('', 'mara.example', { attachment });
      await world.settle();
      const [{ id }] = await owner.all('listConversations');
      expect(await owner.all('listMessages', {}, id)).toMatchObject([{ attachment }]);
    },
  );

  test.each([
    ['chatwoot#11484', 230],
    ['chatwoot#11496', 9010],
  ])('%s: a profile refused with %i still leaves the DM in the queue', async (_report, code) => {
    const owner = await world.newOwner({ user });
    owner.fault({ type: 'error', call: 'person', code });
    owner.dm('Hello?');
    await world.settle();
    expect(await owner.drafts()).toMatchObject([
      { original: { username: expect.stringMatching(/^Instagram user/) } },
    ]);
  });

  test('CreatorOs#257: an unsigned comment triggers nothing', async () => {
    const owner = await answering();
    const body = sampleFor(owner, 'comment');
    expect((await fetch(endpoint, { method: 'POST', body })).status).toBe(401);
    await world.settle();
    expect(await owner.all('listEvents', { kind: 'received' })).toEqual([]);
  });

  test('erxes#7595: verification echoes the challenge as plain text, for the right token only', async () => {
    const verify = (token) =>
      fetch(`${endpoint}?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=<b>1`);
    const answer = await verify('verify-me');
    expect([
      await answer.text(),
      answer.headers.get('content-type'),
      (await verify('wrong')).status,
    ]).toEqual(['<b>1', 'text/plain; charset=utf-8', 403]);
  });
});

describe('a trigger that looks on, and never fires', () => {
  test('openreply#25, #41: on a boosted post, with its webhooks and without', async () => {
    const owner = await world.newOwner({ user, replyDelaySec: 0 });
    await owner.trigger({
      dmText: 'Hi',
      scope: 'one',
      postId: (await owner.all('listPosts'))[0].id,
    });
    const postId = instagram.boost({ postId: owner.shop.postId }).id;
    owner.comment('price', 'heard.example', { postId });
    await world.advance(SECOND);
    owner.fault({ type: 'drop_webhook', call: undefined, times: 1 });
    owner.comment('price', 'lost.example', { postId });
    await sweep(owner);
    expect(owner.delivered().map((sent) => sent.username)).toEqual([
      'heard.example',
      'lost.example',
    ]);
  });

  test('chatwoot#14584: for a DM that has no webhook', async () => {
    const owner = await answering();
    // Instagram dates to the second, so the second of the connection itself counts as before it.
    world.jump(SECOND);
    owner.fault({ type: 'drop_webhook', call: undefined, times: 1 });
    owner.dm('price');
    await sweep(owner);
    expect(kinds(owner)).toEqual(['dm']);
  });

  test('openreply#30: for a story reply', async () => {
    const owner = await answering();
    owner.fault({ type: 'senderless_edit', call: undefined });
    owner.dm('price', 'mara.example', { isStoryReply: true });
    await world.settle();
    expect(kinds(owner)).toEqual(['dm']);
  });

  test('openreply#16: for a Cyrillic, Chinese or accented keyword', async () => {
    const owner = await answering({ keywords: ['цена', '价格', 'café'], publicReply: null });
    for (const [i, text] of ['ЦЕНА?', '请问价格', 'Un café!'].entries())
      owner.comment(text, `fan${i}`);
    await world.settle();
    expect(owner.delivered()).toHaveLength(3);
  });

  test('ChatbotX#863: an action that its channel cannot do is refused on saving', async () => {
    const owner = await world.newOwner({ user });
    expect(await refusal(owner.trigger({ channel: 'dm', publicReply: 'Hi' }))).toBe(
      '400 invalid_input',
    );
  });

  test('ChatbotX#1018, #875, chatmany#1: a flow that a comment starts opens with a private reply of plain text', async () => {
    const owner = await world.newOwner({ user, replyDelaySec: 0 });
    const steps = [{ id: 'a', kind: 'message', text: 'Hi' }];
    const flow = await owner.api('createFlow', { kind: 'flow', name: 'F', active: true, steps });
    await owner.trigger({ flowId: flow.id });
    const { id } = owner.comment('price');
    await world.settle();
    expect(owner.delivered()).toMatchObject([{ kind: 'private_reply', commentId: id, text: 'Hi' }]);
  });
});

describe('the connection', () => {
  test('brightbean-studio#134, ChatbotX#809, threads_api#9: every shared account is connected under its exact id, and subscribed', async () => {
    const ids = times(2, () => instagram.addAccount().id);
    instagram.addFault({ type: 'numeric_user_id', times: 1 });
    const { items } = await connectAccounts(instagram, user, ids);
    expect(items.map((account) => account.platformAccountId).sort()).toEqual(ids.sort());
    expect(ids.map((account) => instagram.account({ account }).isSubscribed)).toEqual([true, true]);
  });

  test('react-native-oauth#30: a phone’s login returns through the server, never straight to its own scheme', async () => {
    const { url } = await user.call('startConnect', { body: { returnTo: 'app' } });
    expect(new URL(url).searchParams.get('redirect_uri')).toBe(`${world.url}/api/oauth/callback`);
  });

  test('n8n-nodes-instagram-integrations#2, fazer-ai/chatwoot#674: months on, it sends with no refresh token, and no tag', async () => {
    const owner = await answering();
    await world.advance(90 * DAY);
    owner.dm('price');
    await world.settle();
    expect(owner.delivered()).toMatchObject([{ kind: 'dm', tag: null }]);
  });

  test('chatwoot#12989: a token that has expired is reported, and what waited goes after reconnecting', async () => {
    const owner = await answering();
    instagram.revokeTokens({ account: owner.shop.id, subcode: 463 });
    owner.comment('price');
    await world.settle();
    expect([await owner.reasons('error'), kinds(owner)]).toEqual([['token_expired'], []]);
    await connectAccounts(instagram, user, [owner.shop.id]);
    await world.settle();
    expect(kinds(owner)).toEqual(['private_reply', 'public_reply']);
  });

  test('chatwoot#14932: an outage that answers code 100 is reported, and sending goes on after it', async () => {
    const owner = await answering();
    owner.fault({ type: 'error', code: 100, times: 1 });
    for (let round = 0; round < 2; round += 1) {
      owner.dm('price');
      await world.settle();
    }
    expect([await owner.reasons('error'), kinds(owner)]).toEqual([['instagram_refused'], ['dm']]);
  });

  test('fazer-ai/chatwoot#683: a token that the secret key cannot open sends nothing, says so, and holds up no other account', async () => {
    const owners = [await world.newOwner(), await world.newOwner()];
    for (const owner of owners)
      await owner.trigger({ dmText: 'Hi' }).then(() => owner.comment('price'));
    await world.settle();
    await world.sql(`update connections set sealed_token = repeat('A', 80) where user_id = $1`, [
      owners[0].user.id,
    ]);
    await world.advance(MINUTE);
    expect([
      await owners[0].reasons('error'),
      await owners[0].reasons('posted'),
      kinds(owners[1]),
    ]).toEqual([['token_expired'], [], ['private_reply']]);
  });
});
