import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, shift } from '../src/clock.ts';
import { decideArrival, decideDraft, wasSwitchedOff } from '../src/rules/decide.ts';
import { dmMeter } from '../src/rules/dm-limit.ts';
import { checkGate } from '../src/rules/gate.ts';
import { hasKeyword, toMatchable } from '../src/rules/keywords.ts';
import { replyDueAt } from '../src/rules/pacing.ts';
import { contactIn, readCommand } from '../src/rules/text.ts';

const now = new Date('2027-01-06T12:00:00Z');
const merge = (base, change) => ({
  ...base,
  ...Object.fromEntries(
    Object.entries(change).map(([key, value]) => [
      key,
      value?.constructor === Object ? { ...base[key], ...value } : value,
    ]),
  ),
});
const outcome = ({ action, reason, command }) =>
  [action, reason?.code ?? command].filter(Boolean).join(' ');
const full = { used: 5, limit: 5, nextSlotAt: now.toISOString() };

describe('Decide, before drafting', () => {
  const facts = {
    account: { mode: 'auto', username: 'clay.studio', liveDmEnabled: true, liveDmText: 'Hi' },
    item: { kind: 'comment', text: 'Nice?' },
    wasOff: false,
    hasTrigger: false,
    hasLiveDm: false,
  };
  test.each([
    [{ item: { kind: 'dm', text: 'STOP!' }, wasOff: true, hasTrigger: true }, 'command opted_out'],
    [{ item: { kind: 'dm', text: 'start' } }, 'command opted_in'],
    [{ item: { kind: 'dm', text: 'Can I talk to a real person?' } }, 'command human_requested'],
    [{ item: { text: 'stop' } }, 'draft'],
    [{ wasOff: true }, 'skip switched_off'],
    [{ wasOff: true, account: { mode: 'supervised' } }, 'draft'],
    [{ wasOff: true, account: { mode: 'supervised' }, hasTrigger: true }, 'skip switched_off'],
    [
      { wasOff: true, account: { mode: 'supervised' }, item: { kind: 'live' } },
      'skip switched_off',
    ],
    [{ item: { kind: 'live' } }, 'live_dm'],
    [{ item: { kind: 'live' }, hasLiveDm: true }, 'skip live_dm_repeat'],
    [{ item: { kind: 'live' }, account: { liveDmEnabled: false } }, 'skip live_dm_off'],
    [{ hasTrigger: true, account: { mode: 'supervised' } }, 'trigger'],
    [{ item: { text: ' ' } }, 'skip nothing_to_answer'],
    [{ item: { text: '@jun look at this' } }, 'skip nothing_to_answer'],
    [{ item: { text: '@jun how much is it?', isQuestion: true, purchaseIntent: true } }, 'draft'],
    [{ item: { text: '@jun and @Clay.Studio, lovely' } }, 'draft'],
  ])('%j → %s', (change, expected) =>
    expect(outcome(decideArrival(merge(facts, change)))).toBe(expected),
  );

  test('what arrived before the switch came back on counts as having arrived while off', () => {
    const account = { enabled: true, switchedAt: now };
    expect(
      [shift(now, -1), now].map((receivedAt) => wasSwitchedOff(account, { receivedAt })),
    ).toEqual([true, false]);
  });
});

describe('Decide, after drafting', () => {
  const dm = {
    optedOut: false,
    isAiPaused: false,
    meter: { used: 3, limit: 5 },
    promised: 1,
    isAnswerWaiting: false,
  };
  const facts = {
    account: { mode: 'auto', threshold: 80 },
    item: {},
    draft: { confidence: 80, hold: null },
    wasOff: false,
    dm,
  };
  test.each([
    [{}, 'post'],
    [{ wasOff: true }, 'skip switched_off'],
    [{ dm: { optedOut: true }, account: { mode: 'supervised' } }, 'skip opted_out'],
    [{ dm: { promised: 2 }, account: { mode: 'supervised' } }, 'skip dm_limit'],
    [{ dm: { isAnswerWaiting: true } }, 'skip duplicate'],
    [{ account: { mode: 'supervised' }, dm: { isAiPaused: true } }, 'hold supervised'],
    [{ dm: { isAiPaused: true }, item: { isComplaint: true } }, 'hold conversation_paused'],
    [{ draft: { hold: { code: 'guardrail' } }, item: { isComplaint: true } }, 'hold guardrail'],
    [{ item: { isComplaint: true, flagged: true } }, 'hold complaint'],
    [{ item: { flagged: true }, draft: { confidence: 1 } }, 'hold flagged'],
    [{ draft: { confidence: 65 } }, 'hold low_confidence'],
    [{ draft: { confidence: 79 } }, 'hold low_confidence'],
    [
      { draft: { hold: { code: 'unsupported_fact' } }, account: { threshold: 0 } },
      'hold unsupported_fact',
    ],
    [{ item: { isCatchUp: true } }, 'hold caught_up'],
  ])('%j → %s', (change, expected) =>
    expect(outcome(decideDraft(merge(facts, change)))).toBe(expected),
  );
});

describe('the gate', () => {
  const facts = {
    now,
    confidence: 90,
    text: 'Hi',
    meter: { used: 4, limit: 5 },
    publicReplies: 2,
    hasBudget: true,
    account: {
      enabled: true,
      switchVersion: 1,
      mode: 'auto',
      threshold: 70,
      status: 'active',
      blockReason: null,
      blockedUntil: null,
    },
    send: { kind: 'dm', switchVersion: 0, createdAt: now },
    person: {
      lastInboundAt: shift(now, 1 - DAY),
      optedOut: false,
      aiPaused: false,
      aiPausedUntil: null,
    },
    item: { at: now, withdrawn: null },
  };
  const publicReply = { kind: 'public_reply' };
  test.each([
    ['nothing in the way', {}, 'send send send send'],
    ['withdrawn', { item: { withdrawn: 'owner_answered' } }, 'cancelled cancelled cancelled send'],
    [
      'DM window closed',
      { person: { lastInboundAt: shift(now, -DAY) } },
      'failed failed failed failed',
    ],
    [
      'private reply after 7 days',
      { send: { kind: 'private_reply' }, item: { at: shift(now, -7 * DAY) } },
      'failed failed failed failed',
    ],
    ['switched off', { account: { enabled: false } }, 'stopped stopped stopped send'],
    [
      'created since the switch-off',
      { account: { enabled: false }, send: { switchVersion: 1 } },
      'stopped stopped send send',
    ],
    ['its answer was changed', { isOutdated: true }, 'requeue send requeue send'],
    ['now supervised', { account: { mode: 'supervised' } }, 'requeue send send send'],
    ['now under the threshold', { account: { threshold: 91 } }, 'requeue send send send'],
    ['AI paused', { person: { aiPaused: true } }, 'requeue skipped send send'],
    [
      'AI paused from Instagram',
      { person: { aiPausedUntil: shift(now, 1) } },
      'requeue skipped send send',
    ],
    [
      'AI paused, private reply',
      { person: { aiPaused: true }, send: { kind: 'private_reply' } },
      'send send send send',
    ],
    ['opted out', { person: { optedOut: true } }, 'skipped skipped requeue send'],
    ['DM limit', { meter: full }, 'skipped skipped requeue send'],
    [
      'DM limit, public reply',
      { meter: full, person: { optedOut: true }, send: publicReply },
      'send send send send',
    ],
    ['token dead', { account: { status: 'expired' } }, 'wait wait wait failed'],
    [
      'blocked',
      { account: { blockReason: { code: 'sending_blocked' }, blockedUntil: shift(now, HOUR) } },
      'wait wait wait failed',
    ],
    [
      'block over',
      { account: { blockReason: { code: 'sending_blocked' }, blockedUntil: now } },
      'send send send send',
    ],
    ['budget spent', { hasBudget: false }, 'wait wait wait send'],
    ['3 public replies already', { publicReplies: 3, send: publicReply }, 'skipped skipped send'],
    [
      'stale public reply',
      { send: { ...publicReply, createdAt: shift(now, -DAY) } },
      'skipped skipped send',
    ],
  ])('%s', (_name, change, expected) => {
    const actionFor = (source) =>
      checkGate(merge(merge(facts, change), { send: { source } })).action;
    const actions = expected.split(' ');
    expect(
      ['agent', 'trigger', 'approved', 'owner'].slice(0, actions.length).map(actionFor),
    ).toEqual(actions);
    for (const source of ['live', 'flow', 'sequence', 'broadcast'])
      expect(actionFor(source)).toBe(actions[1]);
  });
});

test('a slot frees 24 hours after its claim, and under a lowered limit several must', () => {
  const claims = [-DAY, 1 - DAY, -2 * HOUR, -HOUR].map((ms) => now.getTime() + ms);
  expect(dmMeter(claims, 4, now)).toEqual({ used: 3, limit: 4, nextSlotAt: null });
  expect(dmMeter(claims, 3, now).nextSlotAt).toBe(shift(now, 1).toISOString());
  expect(dmMeter(claims, 1, now).nextSlotAt).toBe(shift(now, 23 * HOUR).toISOString());
});

test('the delay gets 0 to 20% of jitter', () => {
  expect([0, 0.5, 1].map((random) => replyDueAt(now, 30, random) - now)).toEqual([
    30_000, 33_000, 36_000,
  ]);
});

test('ordinary sentences are not commands', () => {
  expect(
    ['I cannot stop looking at it', 'When does the class start?', 'Is it safe for human food?'].map(
      readCommand,
    ),
  ).toEqual([null, null, null]);
});

test('contact details are captured, and order numbers are not', () => {
  expect(contactIn('mail me: a.b@home.example or call 020 7946 0123')).toEqual({
    email: 'a.b@home.example',
    phone: '020 7946 0123',
  });
  expect(contactIn('my order is 1234567890')).toEqual({});
});

describe('keywords', () => {
  const matches = (text, keyword) => hasKeyword(toMatchable(text), toMatchable(keyword));
  test.each([
    ['Price?', 'price', true],
    ['ЦЕНА!', 'цена', true],
    ['priceless', 'price', false],
    ['ценами', 'цена', false],
    ['HOW   much', 'how much', true],
    ['cafe\u0301', 'café', true],
    ['cafés', 'café', false],
    ['ＰＲＩＣＥ', 'price', true],
    ['这个多少钱啊', '多少钱', true],
    ['ราคาเท่าไร', 'ราคา', true],
    ['want🔥🔥', '🔥', true],
    ['👍🏽', '👍', true],
    ['I use c++ daily', 'C++', true],
    ['abc', '.*', false],
    ['x', '\u200b', false],
  ])('%s has %s: %s', (text, keyword, expected) => expect(matches(text, keyword)).toBe(expected));

  test('any keyword matches between spaces, and no word matches inside a longer one', () => {
    const text = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(
        text,
        text,
        text,
        (before, keyword, after) =>
          !toMatchable(keyword).trim() || matches(`${before} ${keyword} ${after}`, keyword),
      ),
      { seed: 1 },
    );
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-zа-яé]{1,9}$/),
        fc.stringMatching(/^[a-zа-я0-9]{1,4}$/),
        (word, tail) => matches(word.toUpperCase(), word) && !matches(word + tail, word),
      ),
      { seed: 1 },
    );
  });
});
