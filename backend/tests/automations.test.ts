import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../src/clock.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';

const world = await fileWorld({ env: { PUBLIC_REPLIES_PER_HOUR: '3' } });
const { instagram } = world;
const texts = (owner) => owner.delivered().map((sent) => sent.text);
const message = (text) => ({ id: text, kind: 'message', text });
const wait = { id: 'wait', kind: 'wait', waitMin: 60 };

describe('triggers', () => {
  test('the first active one fires, the agent stays out, and a fix reaches what is waiting', async () => {
    const owner = await world.newOwner();
    await owner.trigger({ publicReply: 'inactive', active: false });
    const first = await owner.trigger({ publicReply: 'tpyo' });
    await owner.trigger({ publicReply: 'later' });
    owner.comment('PRICE?');
    await world.settle();
    await owner.api('updateTrigger', { ...first, publicReply: 'typo' }, first.id);
    await world.advance(MINUTE);
    expect([texts(owner), await owner.all('listDrafts')]).toEqual([['typo'], []]);
    owner.comment('price');
    await world.settle();
    await owner.api('deleteTrigger', {}, first.id);
    await world.advance(MINUTE);
    expect([texts(owner), await owner.reasons('skipped')]).toEqual([['typo'], ['automation_off']]);
  });

  test('needs a keyword, an action, and a post of its own account', async () => {
    const [owner, other] = [await world.newOwner(), await world.newOwner()];
    const postId = (await other.all('listPosts'))[0].id;
    expect(
      await Promise.all(
        [{ keywords: [], dmText: 'x' }, {}, { dmText: 'x', scope: 'one', postId }].map((fields) =>
          refusal(owner.trigger(fields)),
        ),
      ),
    ).toEqual(['400 invalid_input', '400 invalid_input', '404 not_found']);
  });

  test('"next post" binds though its first comment beats the sync, and still matches once boosted', async () => {
    const owner = await world.newOwner({ replyDelaySec: 0 });
    await world.advance(2 * SECOND);
    const { id } = await owner.trigger({ dmText: 'Here', scope: 'next' });
    owner.comment('price', 'old.example', { postId: owner.shop.postId });
    await world.advance(2 * SECOND);
    const postId = instagram.publish({ account: owner.shop.id }).id;
    owner.comment('price', 'new.example', { postId });
    await world.advance(2 * SECOND);
    owner.comment('price', 'ad.example', { postId: instagram.boost({ postId }).id });
    owner.comment('price', 'later.example', {
      postId: instagram.publish({ account: owner.shop.id }).id,
    });
    await world.settle();
    expect(owner.delivered().map((sent) => sent.username)).toEqual(['new.example', 'ad.example']);
    expect((await owner.api('getTrigger', {}, id)).scope).toBe('one');
  });

  test('the hourly budget holds replies back, questions go first, and Home says when it clears', async () => {
    const owner = await world.newOwner();
    await owner.trigger({ keywords: ['mug'], publicReply: 'Hi' });
    times(4, (i) => owner.comment('lovely mug', `fan${i}.example`));
    owner.comment('How much is the mug?', 'buyer.example');
    await world.advance(MINUTE);
    expect(owner.delivered().map((sent) => sent.username)).toEqual(
      expect.toSatisfy((names) => names.length === 3 && names.includes('buyer.example')),
    );
    expect((await owner.api('getDashboard')).backlog).toEqual({
      count: 2,
      clearsAt: new Date(world.clock.now().getTime() + HOUR).toISOString(),
    });
    await world.advance(HOUR);
    expect(owner.delivered()).toHaveLength(5);
  });
});

describe('flows', () => {
  test('someone who only commented gets one private reply; the rest waits for their answer, up to 7 days', async () => {
    const owner = await world.newOwner({ replyDelaySec: 0 });
    const flow = await owner.api('createFlow', {
      kind: 'flow',
      name: 'F',
      active: true,
      steps: [message('one'), { id: 't', kind: 'tag', tag: 'Lead' }, wait, message('two')],
    });
    await owner.trigger({ flowId: flow.id });
    for (const from of ['mara.example', 'mara.example', 'quiet.example'])
      owner.comment('price', from);
    await world.advance(2 * HOUR);
    expect(texts(owner)).toEqual(['one', 'one']);
    expect(
      await owner.all('listSubscribers', { tag: 'lead', purchaseIntent: true, source: 'comment' }),
    ).toHaveLength(2);
    owner.dm('', 'mara.example', { attachment: 'image' });
    await world.advance(7 * DAY);
    expect(owner.delivered('dm')).toMatchObject([{ username: 'mara.example', text: 'two' }]);
    expect(await owner.reasons('skipped')).toEqual([
      'flow_not_started',
      'nothing_to_answer',
      'no_answer',
    ]);
    expect((await owner.api('getFlow', {}, flow.id)).running).toBe(0);
  });
});

test('a broadcast goes at its time to those who can be reached, and counts the rest', async () => {
  const owner = await world.newOwner();
  for (const from of ['a.example', 'b.example']) owner.dm('Hello?', from);
  owner.dm('stop', 'b.example');
  owner.comment('Hello?', 'c.example');
  await world.settle();
  expect(await owner.api('previewAudience', {})).toEqual({ matching: 3, reachable: 2 });
  const create = () =>
    owner.api('createBroadcast', {
      filter: {},
      text: 'Sale',
      sendAt: new Date(world.clock.now().getTime() + HOUR).toISOString(),
    });
  const [kept, cancelled] = [await create(), await create()];
  await owner.api('cancelBroadcast', {}, cancelled.id);
  await world.advance(HOUR - 1);
  expect(owner.requests()).toEqual([]);
  await world.advance(1).then(() => world.advance(MINUTE));
  expect(await owner.api('getBroadcast', {}, kept.id)).toMatchObject({
    state: 'sent',
    sentCount: 1,
    skipped: [
      { reason: { code: 'window_closed' }, count: 1 },
      { reason: { code: 'opted_out' }, count: 1 },
    ],
  });
  expect(texts(owner)).toEqual(['Sale']);
});

/** Each sets an automation up, and returns a way to make it send one more DM to mara.example. */
const viaFlow = (kind) => async (owner, person) => async () => {
  const flow = await owner.api('createFlow', {
    kind,
    name: 'F',
    active: true,
    steps: [message('Hi')],
  });
  await owner.api('startFlow', { flowId: flow.id }, person.id);
};
const SENDERS = {
  trigger: async (owner) =>
    (await owner.trigger({ dmText: 'Hi' })) && (() => owner.comment('price')),
  live: async (owner) =>
    (await owner.api('updateSettings', { liveDmEnabled: true, liveDmText: 'Hi' })) &&
    (() => {
      if (instagram.account({ account: owner.shop.id }).liveId)
        instagram.endLive({ account: owner.shop.id });
      owner.comment('me', 'mara.example', {
        postId: instagram.goLive({ account: owner.shop.id }).id,
      });
    }),
  flow: viaFlow('flow'),
  sequence: viaFlow('sequence'),
  broadcast: async (owner) => () =>
    owner.api('createBroadcast', {
      filter: {},
      text: 'Hi',
      sendAt: world.clock.now().toISOString(),
    }),
};

test.each(Object.keys(SENDERS))(
  '%s: a restart in mid-send repeats nothing, the switch stops it, and the DM limit caps it',
  async (name) => {
    const owner = await world.newOwner({ replyDelaySec: 0, dmLimitPerPerson: 2 });
    owner.dm('', 'mara.example', { attachment: 'image' });
    await world.settle();
    const send = await SENDERS[name](owner, (await owner.all('listSubscribers'))[0]);

    owner.fault({ type: 'cut', when: 'after', times: 1 });
    await send();
    await expect.poll(() => owner.requests().length).toBe(1);
    await world.restart();
    await world.advance(MINUTE);
    expect(owner.delivered()).toHaveLength(1);

    await owner.api('setSwitch', { enabled: false });
    await send();
    await world.advance(MINUTE);
    expect(owner.delivered()).toHaveLength(1);
    await owner.api('setSwitch', { enabled: true, discardStopped: true });

    for (let more = 0; more < 2; more += 1)
      await Promise.resolve(send()).then(() => world.advance(MINUTE));
    expect(owner.delivered()).toHaveLength(2);
    expect((await owner.reasons('skipped')).at(-1)).toBe('dm_limit');
  },
);
