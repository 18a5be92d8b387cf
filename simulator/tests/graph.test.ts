import { afterAll, describe, expect, it } from 'vitest';
import { APP, HOUR, startRig } from './support.ts';

const { sim, graph, newShop, advance, close } = await startRig({ privateRepliesPerHour: 3 });
afterAll(close);

describe('login', () => {
  const login = {
    client_id: APP.appId,
    config_id: APP.configId,
    response_type: 'code',
    redirect_uri: `${sim.url}/back`,
    state: 'a b',
  };
  async function decide(decision, accounts) {
    const body = new URLSearchParams({ ...login, decision });
    for (const account of accounts) body.append('account', account);
    const response = await fetch(`${sim.url}/dialog/oauth`, {
      method: 'POST',
      body,
      redirect: 'manual',
    });
    return Object.fromEntries(new URL(response.headers.get('location')).searchParams);
  }

  it('shares only professional accounts, through a code that works once', async () => {
    const { code, state } = await decide('allow', [
      'clay.studio',
      'wick.and.fern',
      'just.me.example',
    ]);
    const exchange = `oauth/access_token?client_id=${APP.appId}&client_secret=${APP.appSecret}&code=${code}`;
    const { access_token: token } = await graph('', exchange);
    const { data } = await graph(token, 'me/assigned_instagram_accounts?fields=username');
    expect(state).toBe('a b');
    expect(data.map((account) => account.username)).toEqual(['clay.studio', 'wick.and.fern']);
    expect((await graph('', exchange)).outcome).toBe('100');
  });

  it('reports a cancel, and refuses an unknown app', async () => {
    expect(await decide('cancel', [])).toMatchObject({ error: 'access_denied', state: 'a b' });
    const open = (query) => fetch(`${sim.url}/v27.0/dialog/oauth?${new URLSearchParams(query)}`);
    expect((await open(login)).status).toBe(200);
    expect((await open({ ...login, client_id: '9' })).status).toBe(400);
  });

  it('keeps a token to its accounts, its proof and its life', async () => {
    const [shop, other] = [newShop(), newShop()];
    expect((await shop.call(other.id)).outcome).toBe('100/33');
    expect((await shop.call(`${shop.id}?appsecret_proof=00`)).outcome).toBe('100');
    sim.revokeTokens({ account: shop.id });
    expect((await shop.call(shop.id)).outcome).toBe('190/458');
    const { data } = await graph(
      `${APP.appId}|${APP.appSecret}`,
      `debug_token?input_token=${shop.token}`,
    );
    expect(data.is_valid).toBe(false);
  });
});

describe('sends', () => {
  it('allows one private reply, which opens no window, and logs what was refused', async () => {
    const shop = newShop();
    const { id, personId } = shop.comment();
    expect(await shop.send({ comment_id: id })).toBe('ok');
    expect(await shop.send({ comment_id: id })).toBe('100/2534023');
    expect(await shop.send({ id: personId })).toBe('10/2534022');
    expect((await shop.call(`${personId}?fields=username`)).outcome).toBe('230');
    expect(sim.requests({ account: shop.id })).toHaveLength(3);
    expect(sim.deliveries({ account: shop.id })).toMatchObject([
      { kind: 'private_reply', recipientId: personId, commentId: id, text: 'Hello' },
    ]);
  });

  it('closes DMs after 24 hours and private replies after 7 days', async () => {
    const shop = newShop();
    const [{ personId: id }, first, second] = [shop.dm(), shop.comment(), shop.comment()];
    advance(24 * HOUR);
    expect(await shop.send({ id })).toBe('ok');
    advance(1);
    expect(await shop.send({ id })).toBe('10/2534022');
    expect(await shop.send({ id }, 'Hello', { tag: 'HUMAN_AGENT' })).toBe('ok');
    expect(await shop.send({ comment_id: first.id })).toBe('ok');
    advance(6 * 24 * HOUR);
    expect(await shop.send({ comment_id: second.id })).toBe('100/2534025');
  });

  it('answers live comments only privately and on air, and hidden ones not publicly', async () => {
    const shop = newShop();
    const postId = sim.goLive({ account: shop.id }).id;
    const [first, second, hidden] = [
      shop.comment({ postId }),
      shop.comment({ postId }),
      shop.comment(),
    ];
    expect(await shop.reply(first.id)).toBe('100');
    expect(await shop.send({ comment_id: first.id })).toBe('ok');
    sim.endLive({ account: shop.id });
    expect(await shop.send({ comment_id: second.id })).toBe('100/2534025');
    await shop.call(`${hidden.id}?hide=true`, undefined, 'POST');
    expect(await shop.reply(hidden.id)).toBe('100');
  });

  it('counts a DM in bytes, and private replies over a rolling hour', async () => {
    const shop = newShop();
    const { personId: id } = shop.dm();
    expect(await shop.send({ id }, 'é'.repeat(500))).toBe('ok');
    expect(await shop.send({ id }, 'é'.repeat(501))).toBe('100/2534038');
    const replyPrivately = () => shop.send({ comment_id: shop.comment().id });
    for (const outcome of ['ok', 'ok', 'ok', '613/2534040'])
      expect(await replyPrivately()).toBe(outcome);
    advance(HOUR);
    expect(await replyPrivately()).toBe('ok');
  });
});

describe('reads', () => {
  it('pages comments newest first, past an empty page and a new arrival', async () => {
    const shop = newShop();
    const ids = Array.from({ length: 60 }, () => shop.comment().id).reverse();
    await shop.reply(ids[0]);
    shop.fault({ type: 'empty_page' });
    const pages = [await shop.call(`${shop.postId}/comments?limit=99&fields=replies{from}`)];
    shop.comment();
    while (pages.at(-1).paging.next)
      pages.push(await (await fetch(pages.at(-1).paging.next)).json());
    expect(pages.map(({ data }) => data.length)).toEqual([0, 50, 10]);
    expect(pages.flatMap(({ data }) => data.map(({ id }) => id))).toEqual(ids);
    expect(pages[1].data[0].replies.data[0].from.id).toBe(shop.id);
  });

  it('lists conversations by last activity, without unsent messages', async () => {
    const shop = newShop();
    const unsent = shop.dm();
    shop.dm({ from: 'jun.example' });
    shop.dm({ text: 'Again' });
    sim.unsend({ messageId: unsent.id });
    const { data } = await shop.call(`${shop.id}/conversations?platform=instagram`);
    const { messages } = await shop.call(`${data[0].id}?fields=messages{message}`);
    expect(data).toHaveLength(2);
    expect(messages.data.map(({ message }) => message)).toEqual(['Again']);
  });
});

describe('faults', () => {
  it('strikes one account, in order, before or after the work', async () => {
    const [shop, other] = [newShop(), newShop()];
    const { id } = shop.comment();
    shop.fault({ type: 'server_error' });
    shop.fault({ type: 'server_error', when: 'after' });
    shop.fault({ type: 'cut', when: 'after' });
    expect(await other.reply(other.comment().id)).toBe('ok');
    expect([await shop.reply(id), shop.delivered()]).toEqual(['1', 0]);
    expect([await shop.reply(id), shop.delivered()]).toEqual(['1', 1]);
    await expect(shop.reply(id)).rejects.toThrow();
    expect([await shop.reply(id), shop.delivered()]).toEqual(['ok', 3]);
  });

  it.each([
    [{ type: 'dead_token' }, '190/463'],
    [{ type: 'policy_block' }, '368'],
    [{ type: 'error', code: 200, subcode: 2534041 }, '200/2534041'],
  ])('answers %o with %s', async (fault, outcome) => {
    const shop = newShop();
    shop.fault(fault);
    expect(await shop.reply(shop.comment().id)).toBe(outcome);
  });

  it('says in a header how long a throttle lasts', async () => {
    const shop = newShop();
    shop.fault({ type: 'throttle', minutes: 7 });
    const usage = JSON.parse((await shop.call(shop.id)).headers.get('x-business-use-case-usage'));
    expect(usage[shop.id][0].estimated_time_to_regain_access).toBe(7);
  });

  it('holds a send until it is released', async () => {
    const shop = newShop();
    const hang = shop.fault({ type: 'hang' });
    const sending = shop.reply(shop.comment().id);
    await sim.waitForFault(hang);
    expect([sim.requests({ account: shop.id }).length, shop.delivered()]).toEqual([1, 0]);
    sim.clearFaults(hang);
    expect([await sending, shop.delivered()]).toEqual(['ok', 1]);
  });
});
