import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../src/clock.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';
import { QUESTIONS } from './support/owner.ts';

const world = await fileWorld();
const [SHIPPING, DISHWASHER, HOURS] = QUESTIONS;

async function answering(settings) {
  const owner = await world.newOwner({ replyDelaySec: 0, ...settings });
  await owner.trigger({ channel: 'dm', dmText: 'It is $48.' });
  return owner;
}
const ask = (owner, count = 1) => times(count, (i) => owner.dm(`price ${i}`)) && world.settle();
const conversationOf = async (owner) => (await owner.all('listConversations'))[0];

describe('the limit', () => {
  test.each([
    ['a trigger', true],
    ['the agent', false],
  ])(
    '200 simultaneous DMs to %s give 5, and a skipped event for each of the others',
    async (_name, hasTrigger) => {
      const owner = hasTrigger
        ? await answering()
        : await world.newOwner({ hasFaq: true, mode: 'auto', replyDelaySec: 0, threshold: 0 });
      times(200, (i) =>
        owner.dm(
          hasTrigger
            ? `price ${i}`
            : `${QUESTIONS[i % QUESTIONS.length]}${'?'.repeat(i / QUESTIONS.length)}`,
        ),
      );
      await world.settle();
      expect(owner.requests()).toHaveLength(5);
      expect(await owner.reasons('skipped')).toHaveLength(195);
      expect((await conversationOf(owner)).unread).toBe(200);
    },
  );

  test('a slot frees at 24 hours to the second, and the skip says when', async () => {
    const owner = await answering({ dmLimitPerPerson: 1 });
    const freesAt = new Date(world.clock.now().getTime() + DAY).toISOString();
    await ask(owner);
    world.jump(DAY - SECOND);
    await ask(owner);
    expect(
      (await owner.all('listEvents', { kind: 'skipped' })).map((event) => event.reason),
    ).toEqual([{ code: 'dm_limit', freesAt }]);
    expect((await conversationOf(owner)).dmMeter).toEqual({
      used: 1,
      limit: 1,
      nextSlotAt: freesAt,
    });
    await world.advance(SECOND);
    expect(owner.delivered()).toHaveLength(1);
    await ask(owner);
    expect(owner.delivered()).toHaveLength(2);
  });

  test.each([
    [2, 4],
    [4, 1],
  ])('a limit changed from %i to %i applies to what is waiting', async (from, to) => {
    const owner = await answering({ dmLimitPerPerson: from, replyDelaySec: 30 });
    await ask(owner, 6);
    await owner.api('updateSettings', { dmLimitPerPerson: to });
    await world.advance(MINUTE);
    expect(owner.delivered()).toHaveLength(to);
    expect((await owner.api('getSettingsEvidence')).dmPeaks).toEqual([{ dms: 6, people: 1 }]);
  });

  test('a refused DM takes no slot; an unconfirmed one does, even after it is given up', async () => {
    const owner = await answering({ dmLimitPerPerson: 1 });
    owner.fault({ type: 'error', code: 551, times: 1 });
    await ask(owner);
    expect((await conversationOf(owner)).dmMeter.used).toBe(0);
    owner.fault({ type: 'server_error', times: 1 });
    await ask(owner);
    await world.advance(11 * MINUTE);
    await ask(owner);
    expect(await owner.reasons('error')).toEqual(['person_unavailable', 'not_confirmed']);
    expect([owner.requests().length, await owner.reasons('skipped')]).toEqual([2, ['dm_limit']]);
  });

  test('a commenter and a DM sender are one person, counted apart by each account', async () => {
    const owners = [
      await answering({ dmLimitPerPerson: 3 }),
      await answering({ dmLimitPerPerson: 3 }),
    ];
    for (const owner of owners) {
      await owner.trigger({ dmText: 'It is $48.', publicReply: 'Check your DMs!' });
      await ask(owner);
      times(20, () => owner.comment('Price?'));
    }
    await world.settle();
    for (const owner of owners) {
      expect(
        ['dm', 'private_reply', 'public_reply'].map((kind) => owner.delivered(kind).length),
      ).toEqual([1, 2, 2]);
      expect(
        (await owner.reasons('skipped')).filter((code) => code === 'dm_not_sent'),
      ).toHaveLength(18);
      expect((await owner.api('getDashboard')).peopleAtLimit).toBe(1);
    }
  });

  test('a bot that answers every answer is cut off', async () => {
    const owner = await answering();
    for (let answered = -1; answered < owner.delivered().length && answered < 20; answered += 1)
      await ask(owner);
    expect(owner.delivered()).toHaveLength(5);
  });

  test('approving past it is refused and stays pending; the owner’s own message goes and is not counted', async () => {
    const owner = await answering({ dmLimitPerPerson: 1 });
    owner.dm('Is this one glazed?');
    await world.settle();
    await ask(owner);
    const [draft] = await owner.drafts();
    expect(await refusal(owner.api('approveDraft', {}, draft.id))).toBe('409 dm_limit');
    await owner.api('sendDraftAsOwner', { text: 'It is.', version: draft.version }, draft.id);
    await world.settle();
    expect(owner.delivered().at(-1).text).toBe('It is.');
    expect(await conversationOf(owner)).toMatchObject({ aiPaused: true, dmMeter: { used: 1 } });
  });
});

describe('what a person asks of the agent', () => {
  test('a repeated question gets one answer, and only the first DM carries the notice', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto', noticeText: 'I am a bot.' });
    for (const text of [SHIPPING, SHIPPING, HOURS]) {
      owner.dm(text);
      await world.advance(SECOND);
    }
    await world.advance(MINUTE);
    expect(
      owner.delivered().map(({ text }) => [text.includes('Canada'), text.endsWith('I am a bot.')]),
    ).toEqual([
      [true, true],
      [false, false],
    ]);
    expect(await owner.reasons('skipped')).toEqual(['duplicate']);
  });

  test('a conversation is greeted once', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
    await owner.api('updateVoice', { greeting: 'Ahoy' });
    for (const text of [SHIPPING, HOURS]) {
      owner.dm(text);
      await world.advance(MINUTE);
    }
    expect(owner.delivered().map(({ text }) => text.startsWith('Ahoy'))).toEqual([true, false]);
  });

  test('"stop" stops what is waiting, "start" lifts it, and they apply in Instagram’s order', async () => {
    const owner = await answering({ replyDelaySec: 30 });
    await ask(owner);
    owner.dm('Stop');
    await world.advance(MINUTE);
    owner.dm('start', 'mara.example', { at: new Date(world.clock.now() - 2 * MINUTE) });
    await ask(owner);
    await world.advance(MINUTE);
    expect(owner.requests()).toEqual([]);
    owner.dm('START');
    await ask(owner);
    await world.advance(MINUTE);
    expect(owner.delivered()).toHaveLength(1);
  });

  test('asking for a human pauses the AI there', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
    for (const text of ['human please', DISHWASHER]) {
      owner.dm(text);
      await world.advance(MINUTE);
    }
    expect(await owner.drafts()).toMatchObject([{ heldReason: 'conversation_paused' }]);
    expect(owner.requests()).toEqual([]);
  });
});

describe('the inbox', () => {
  test('search ignores case and accents, and takes % and _ as text', async () => {
    const owner = await world.newOwner();
    for (const [from, text] of [
      ['ana.example', 'Un CAFÉ à 50% ?'],
      ['bo_b.example', 'Какая ЦЕНА?'],
      ['box.example', '500 mugs?'],
    ])
      owner.dm(text, from);
    await world.settle();
    const found = async (q) =>
      (await owner.all('listConversations', { q, limit: 1 }))
        .map(({ username }) => username.split('.')[0])
        .sort();
    expect(
      await Promise.all(
        ['cafe', 'цена', '50%', 'o_', 'BO', "' or 1=1", 'Ц', 'я ц', '\\', '\u0301?'].map(found),
      ),
    ).toEqual([
      ['ana'],
      ['bo_b'],
      ['ana'],
      ['bo_b'],
      ['bo_b', 'box'],
      [],
      ['bo_b'],
      ['bo_b'],
      [],
      ['ana', 'bo_b', 'box'],
    ]);
  });

  test('typing pauses the AI, withdraws its draft, is sent once, and is refused after 24 hours', async () => {
    const owner = await world.newOwner();
    owner.dm('Is this one glazed?');
    await world.settle();
    const { id } = await conversationOf(owner);
    await Promise.all(
      times(3, () => owner.api('sendMessage', { text: 'It is.', clientKey: 'k' }, id)),
    );
    await world.advance(2 * DAY);
    expect(owner.delivered()).toHaveLength(1);
    expect(await owner.all('listMessages', { limit: 1 }, id)).toMatchObject([
      { sender: 'owner', state: 'sent' },
      { sender: 'person', pendingDraft: null },
    ]);
    expect(await owner.all('listConversations', { filter: 'paused' })).toHaveLength(1);
    expect(await refusal(owner.api('sendMessage', { text: 'Late' }, id))).toBe('409 window_closed');
  });

  test('our own echo never pauses the AI; the owner writing in Instagram does, for a day', async () => {
    const owner = await answering();
    owner.fault({ type: 'early_echo' });
    await ask(owner);
    expect((await conversationOf(owner)).aiPaused).toBe(false);
    world.instagram.ownerDm({ account: owner.shop.id, to: 'mara.example', text: 'Me here.' });
    await world.advance(23 * HOUR);
    const { id, aiPaused } = await conversationOf(owner);
    expect([
      aiPaused,
      (await owner.all('listMessages', {}, id)).map((message) => message.sender),
    ]).toEqual([true, ['owner', 'automation', 'person']]);
    await world.advance(HOUR);
    expect((await conversationOf(owner)).aiPaused).toBe(false);
  });

  test.each([
    ['after', false],
    ['before', true],
  ])('an unsend that arrives %s its message leaves no trace', async (_name, isReversed) => {
    const owner = await world.newOwner();
    if (isReversed) world.instagram.holdWebhooks({});
    const { id } = owner.dm('My zebra secret?');
    if (!isReversed) await world.settle();
    world.instagram.unsend({ messageId: id });
    world.instagram.releaseWebhooks({ isReversed });
    await world.settle();
    expect(await owner.all('listDrafts')).toEqual([]);
    for (const table of ['items', 'arrivals', 'events', 'drafts'])
      expect(await world.sql(`select from ${table} t where t::text like '%zebra%'`)).toEqual([]);
  });
});
