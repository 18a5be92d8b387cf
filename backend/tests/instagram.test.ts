import { startSimulator } from '@reply-agent/simulator';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../src/clock.ts';
import { InstagramClient } from '../src/instagram/client.ts';
import { freePort } from '../src/main/free-port.ts';
import { runTimers } from '../src/pipeline/timers.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';
import { connectAccounts } from './support/owner.ts';
import { META } from './support/world.ts';

const world = await fileWorld();
const { instagram } = world;

/** A send that Instagram never answers. It takes real time, so it runs beside the other tests. */
const unanswered = (async () => {
  const own = await startSimulator({ ...META, clock: world.clock });
  const client = new InstagramClient({ ...world.app.ctx.config.meta, graphUrl: own.url });
  const { id } = own.addAccount();
  own.addFault({ type: 'hang', call: 'send' });
  const result = await client.send(
    { platformAccountId: id, token: own.issueToken({ accounts: [id] }).token },
    {
      kind: 'dm',
      personId: own.dm({ account: id, from: 'mara.example', text: 'Hi' }).personId,
      text: 'Hi',
    },
  );
  await Promise.all([client.close(), own.close()]);
  return result;
})();

/** An owner whose approved reply to one comment or DM is about to go, with `fault` in its way. */
async function sendingInto(fault, channel = 'comment') {
  const owner = await world.newOwner({ replyDelaySec: 0 });
  owner[channel]('Is this one glazed?');
  await world.settle();
  const [{ id }] = await owner.drafts();
  for (const each of [fault].flat()) owner.fault(each);
  await owner.api('approveDraft', {}, id);
  await world.advance(5 * SECOND);
  return { owner, id, draft: () => owner.api('getDraft', {}, id) };
}
const LOST_ECHO = { type: 'drop_webhook', call: undefined };

describe('connecting', () => {
  test('a personal account gets 422, a taken one 409, and a second on the free plan 403', async () => {
    const [owner, user] = [await world.newOwner(), await world.newUser()];
    expect(await refusal(connectAccounts(instagram, user, ['just.me.example']))).toBe(
      '422 professional_account_required',
    );
    expect(await refusal(connectAccounts(instagram, user, [owner.shop.id]))).toBe(
      '409 account_taken',
    );

    await world.sql(`update users set plan = 'free' where id = $1`, [user.user.id]);
    const shops = times(2, () => instagram.addAccount().id);
    const { choice } = await connectAccounts(instagram, user, shops);
    const { items } = await user.call('pickAccount', {
      body: { choiceId: choice.id, platformAccountId: shops[1] },
    });
    expect(items).toMatchObject([{ platformAccountId: shops[1] }]);
    expect(await refusal(connectAccounts(instagram, user, [shops[0]]))).toBe('403 plan_required');
    expect(await refusal(user.call('listBroadcasts', { params: { id: items[0].id } }))).toBe(
      '403 plan_required',
    );
  });

  test('a code that another app catches is no use with another state, and a state is good once', async () => {
    const [victim, thief] = [await world.newUser(), await world.newUser()];
    const { state } = await victim.call('startConnect', { body: { returnTo: 'app' } });
    const { code } = instagram.authorize({ accounts: [instagram.addAccount().id] });
    const callback = await fetch(
      `${world.url}/api/oauth/callback?${new URLSearchParams({ code, state })}`,
      { redirect: 'manual' },
    );
    expect(callback.headers.get('location')).toMatch(/^replyagent:\/\/connect-return\?code=/);
    const own = await thief.call('startConnect', { body: {} });
    for (const tried of [own.state, state])
      expect(await refusal(thief.call('connect', { body: { code, state: tried } }))).toBe(
        '400 connect_expired',
      );
    expect(await refusal(victim.call('connect', { body: { code, state } }))).toBe('accepted');
    expect(await refusal(victim.call('connect', { body: { code, state } }))).toBe(
      '400 connect_expired',
    );
  });

  test('disconnecting cancels what waits and removes the token; reconnecting keeps the history', async () => {
    const owner = await world.newOwner();
    await owner.trigger({ dmText: 'Hi' });
    owner.comment('price');
    await world.settle();
    await owner.api('disconnect');
    expect(await world.sql('select from connections where user_id = $1', [owner.user.id])).toEqual(
      [],
    );
    await connectAccounts(instagram, owner, [owner.shop.id]);
    await world.advance(MINUTE);
    expect([owner.requests(), await owner.reasons('skipped')]).toEqual([[], ['disconnected']]);
  });

  test('a silent unsubscription is mended, and Meta’s callbacks pause and erase', async () => {
    const owner = await world.newOwner();
    const account = owner.shop.id;
    instagram.setSubscribed({ account, isSubscribed: false });
    await world.runJob('check-connections');
    owner.dm('Hello?');
    await world.settle();
    expect(await owner.api('getConnectionHealth')).toMatchObject({
      problems: [],
      lastWebhookAt: world.clock.now().toISOString(),
    });
    await instagram.sendCallback({ account, path: '/api/meta/deauthorize', naming: 'user' });
    expect((await owner.call('listAccounts')).items).toMatchObject([{ status: 'revoked' }]);
    expect(
      JSON.stringify(
        (await instagram.sendCallback({ account, path: '/api/meta/data-deletion' })).body,
      ),
    ).toContain('confirmation_code');
    expect(await world.sql('select from items where account_id = $1', [owner.id])).toEqual([]);
  });
});

describe('a send whose outcome is unknown', () => {
  const unknown = [{ type: 'server_error' }, { type: 'bad_gateway' }, { type: 'cut' }];
  test.each(unknown)(
    '%j after the work is settled by its echo, and not repeated',
    async (fault) => {
      const { owner, draft } = await sendingInto({ ...fault, when: 'after' });
      await world.advance(HOUR);
      expect([(await draft()).state, owner.requests().length]).toEqual(['posted', 1]);
    },
  );

  test.each(['comment', 'dm'])(
    'a %s whose echo is lost is found by looking it up',
    async (channel) => {
      const { owner, draft } = await sendingInto(
        [{ type: 'cut', when: 'after' }, LOST_ECHO],
        channel,
      );
      expect((await draft()).send.state).toBe('unconfirmed');
      await world.advance(MINUTE);
      expect([(await draft()).state, owner.requests().length]).toEqual(['posted', 1]);
    },
  );

  test('one that never arrived fails after 10 minutes, and Retry warns first', async () => {
    const { owner, id, draft } = await sendingInto({ type: 'server_error', times: 1 });
    await world.advance(10 * MINUTE);
    expect(await draft()).toMatchObject({
      state: 'failed',
      reason: { code: 'not_confirmed' },
      canRetry: true,
    });
    expect(await refusal(owner.api('retryDraft', {}, id))).toBe('409 may_have_posted');
    await owner.api('retryDraft', { isConfirmed: true }, id);
    await owner.api('approveDraft', {}, id);
    await world.advance(MINUTE);
    expect(owner.delivered()).toHaveLength(1);
  });

  test('a private reply is tried once more, and "already replied" then means sent', async () => {
    const owner = await world.newOwner({ replyDelaySec: 0 });
    await owner.trigger({ dmText: 'Hi', publicReply: 'Check your DMs!' });
    owner.comment('price');
    await world.settle();
    await owner.api('updateSettings', { replyDelaySec: 30 });
    owner.comment('price', 'jun.example');
    await world.settle();
    for (const fault of [
      { type: 'cut', when: 'after', times: 1 },
      LOST_ECHO,
      { type: 'server_error', call: 'conversations' },
    ])
      owner.fault(fault);
    await world.advance(MINUTE).then(() => world.advance(MINUTE));
    expect(
      owner
        .requests()
        .slice(2)
        .map((sent) => sent.kind),
    ).toEqual(['private_reply', 'private_reply', 'public_reply']);
    expect([owner.delivered().length, await owner.reasons('error')]).toEqual([4, []]);
  });
});

describe('a call that is cut off on our side', () => {
  test('a claim that is 30 seconds old is unconfirmed, is not sent again, and takes a late answer', async () => {
    const owner = await world.newOwner({ replyDelaySec: 0 });
    await owner.trigger({ publicReply: 'Hi' });
    const fault = owner.fault({ type: 'hang' });
    owner.comment('price');
    await instagram.waitForFault(fault);
    world.jump(30 * SECOND);
    await runTimers(world.app.ctx);
    expect(await world.sql('select state from sends where account_id = $1', [owner.id])).toEqual([
      { state: 'unconfirmed' },
    ]);
    instagram.clearFaults(fault);
    await world.advance(HOUR);
    expect([owner.requests().length, await owner.reasons('posted')]).toEqual([1, [undefined]]);
  });

  test('one that never connected is retried with backoff, five times', async () => {
    const { ctx } = world.app;
    const real = ctx.instagram;
    const owner = await world.newOwner();
    await owner.trigger({ publicReply: 'Hi' });
    owner.comment('price');
    await world.settle();
    ctx.instagram = new InstagramClient({
      ...ctx.config.meta,
      graphUrl: `http://127.0.0.1:${await freePort()}`,
    });
    onTestFinished(() => void (ctx.instagram = real));
    for (let round = 0; round < 7; round += 1) await world.advance(10 * MINUTE);
    expect(
      await world.sql('select state, attempts from sends where account_id = $1', [owner.id]),
    ).toEqual([{ state: 'failed', attempts: 6 }]);
    expect(await owner.reasons('error')).toEqual(['unreachable']);
  });
});

describe('Instagram’s oddities', () => {
  test('a private reply that another tool has spent fails, and the public reply stays out', async () => {
    const owner = await world.newOwner();
    await owner.trigger({ dmText: 'Hi', publicReply: 'Check your DMs!' });
    instagram.spendPrivateReply({ commentId: owner.comment('price').id });
    await world.advance(MINUTE);
    expect([
      await owner.reasons('error'),
      await owner.reasons('skipped'),
      owner.delivered(),
    ]).toEqual([['already_replied'], ['dm_not_sent'], []]);
  });

  test('a DM that is edited takes its waiting reply back to the queue', async () => {
    const owner = await world.newOwner();
    const { id } = owner.dm('Is it blue?');
    await world.settle();
    await owner.api('approveDraft', {}, (await owner.drafts())[0].id);
    instagram.edit({ messageId: id, text: 'Is it green?' });
    await world.advance(MINUTE);
    expect(await owner.drafts()).toMatchObject([
      { heldReason: 'message_edited', original: { text: 'Is it green?' } },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    [10, 2534022, 'window_closed'],
    [100, 2534025, 'comment_unavailable'],
    [551, 1545041, 'person_unavailable'],
    [2, 1545133, 'person_unavailable'],
    [100, 2534038, 'text_refused'],
    [100, 2534037, 'other_app'],
    [100, 2534023, 'already_replied'],
    [100, undefined, 'instagram_refused'],
  ])('%i/%s fails the draft as %s', async (code, subcode, reason) => {
    const { owner, draft } = await sendingInto({ type: 'error', code, subcode });
    await world.advance(HOUR);
    expect([await draft(), owner.requests().length]).toMatchObject([
      { state: 'failed', reason: { code: reason } },
      1,
    ]);
  });

  test.each([
    ['throttle', 'throttled', 15 * MINUTE],
    ['policy_block', 'sending_blocked', 3 * HOUR],
  ])('%s pauses the account for a time, and loses nothing', async (type, code, ms) => {
    const { owner } = await sendingInto({ type, times: 1 });
    expect((await owner.call('listAccounts')).items[0].sendingPause.reason.code).toBe(code);
    await world.advance(ms - 1);
    expect(owner.requests()).toHaveLength(1);
    await world.advance(1);
    expect(owner.delivered()).toHaveLength(1);
  });

  test.each([
    [190, 463, 'token_expired'],
    [190, 458, 'token_revoked'],
    [200, 2534041, 'messages_access_off'],
    [200, undefined, 'permission_missing'],
  ])('%i/%s pauses it as %s until it is reconnected', async (code, subcode, reason) => {
    const { owner } = await sendingInto({ type: 'error', code, subcode, times: 1 });
    await world.advance(DAY);
    expect([await owner.reasons('error'), owner.delivered()]).toEqual([[reason], []]);
    await connectAccounts(instagram, owner, [owner.shop.id]);
    await world.settle();
    expect(owner.delivered()).toHaveLength(1);
  });
});

test('the sweep finds what webhooks lost, boosted posts included, once, and nothing from before the connection', async () => {
  await world.sql('update accounts set disconnected_at = $1', [world.clock.now()]);
  const shop = instagram.addAccount();
  instagram.comment({ account: shop.id, from: 'early.example', text: 'Before?' });
  world.jump(2 * SECOND);
  const user = await world.newUser();
  const [{ id }] = (await connectAccounts(instagram, user, [shop.id])).items;
  const say = (text, postId) =>
    instagram.comment({ account: shop.id, from: 'mara.example', text, postId });
  const ad = instagram.boost({ postId: shop.postId }).id;
  say('Heard?', ad);
  await world.advance(SECOND);
  instagram.addFault({ type: 'drop_webhook', account: shop.id });
  instagram.addFault({ type: 'empty_page', account: shop.id, call: 'comments', times: 1 });
  say('Lost?', shop.postId);
  say('Lost on the ad?', ad);
  instagram.dm({ account: shop.id, from: 'jun.example', text: 'Lost DM?' });
  for (let round = 0; round < 2; round += 1) await world.runJob('sweep').then(world.settle);
  const { items } = await user.call('listDrafts', { params: { id } });
  expect(items.map((draft) => draft.original.text).sort()).toEqual([
    'Heard?',
    'Lost DM?',
    'Lost on the ad?',
    'Lost?',
  ]);
});

test('a call that is never answered times out, with its outcome unknown', async () =>
  expect(await unanswered).toEqual({ outcome: 'unknown' }));
