import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../src/clock.ts';
import { fileWorld } from './support/file-world.ts';
import { QUESTIONS } from './support/owner.ts';

const world = await fileWorld();
const TRIGGER = { dmText: 'trigger DM', publicReply: 'trigger reply' };
const step = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const arrival = step('arrive', {
  channel: fc.constantFrom('comment', 'dm'),
  from: fc.constantFrom('a.example', 'b.example'),
  text: fc.constantFrom(...QUESTIONS, 'Price?', 'Price?', 'Could my cat ride a unicycle?', ''),
});
const anyStep = fc.oneof(
  { weight: 7, arbitrary: arrival },
  {
    weight: 4,
    arbitrary: step('decide', {
      action: fc.constantFrom('approve', 'approve', 'reject', 'undo'),
      pick: fc.nat(5),
    }),
  },
  {
    weight: 4,
    arbitrary: step('wait', {
      ms: fc.constantFrom(SECOND, 40 * SECOND, 40 * SECOND, 11 * MINUTE, 13 * HOUR),
    }),
  },
  { weight: 2, arbitrary: step('switch', { enabled: fc.boolean() }) },
  {
    weight: 2,
    arbitrary: step('settings', {
      change: fc.record({
        mode: fc.constantFrom('auto', 'auto', 'supervised'),
        dmLimitPerPerson: fc.integer({ min: 1, max: 3 }),
        replyDelaySec: fc.constantFrom(0, 30),
      }),
    }),
  },
  {
    weight: 2,
    arbitrary: step('fault', {
      fault: fc.constantFrom(
        { type: 'server_error' },
        { type: 'cut', when: 'after' },
        { type: 'throttle' },
        { type: 'early_echo' },
        { type: 'error', code: 551 },
        { type: 'duplicate_webhook', call: undefined },
      ),
    }),
  },
);

/** Plays the steps, keeping its own account of what the owner has allowed, and checks each request that Instagram gets. */
async function play(steps) {
  const owner = await world.newOwner({ hasFaq: true, mode: 'auto', dmLimitPerPerson: 2 });
  await owner.trigger(TRIGGER);
  const model = {
    enabled: true,
    mode: 'auto',
    dmLimitPerPerson: 2,
    arrivals: 0,
    approved: new Map(),
    checked: 0,
  };
  const act = {
    arrive: ({ channel, from, text }) =>
      (model.arrivals += 1) &&
      owner[channel](text, from, text ? {} : channel === 'dm' ? { attachment: 'image' } : {}),
    wait: ({ ms }) => world.jump(ms),
    fault: ({ fault }) => owner.fault({ ...fault, times: 1 }),
    settings: ({ change }) =>
      owner.api('updateSettings', change).then(() => Object.assign(model, change)),
    async switch({ enabled }) {
      await owner.api('setSwitch', { enabled });
      if (!enabled) model.approved.clear();
      model.enabled = enabled;
    },
    async decide({ action, pick }) {
      const drafts = await owner.all('listDrafts');
      const draft = drafts[pick % drafts.length];
      // Each approval has words of its own, so that it can be told apart at Instagram.
      const call =
        action === 'approve'
          ? ['editDraft', { text: `approved ${draft?.id} ${draft?.version}` }]
          : [`${action}Draft`, {}];
      const after = draft && (await owner.api(...call, draft.id).catch(() => null));
      if (after && action === 'approve') model.approved.set(draft.id, after.text);
      else if (after) model.approved.delete(draft.id);
    },
  };

  for (const each of [...steps, { type: 'wait', ms: HOUR }, { type: 'wait', ms: HOUR }]) {
    await act[each.type](each);
    await world.settle();
    for (const request of owner.requests().slice(model.checked)) {
      const isApproved = [...model.approved.values()].includes(request.text);
      if (!model.enabled || request.text.startsWith('approved'))
        expect(isApproved, 'off means off, and an undo holds').toBe(true);
      if (model.mode === 'supervised')
        expect(
          isApproved || Object.values(TRIGGER).includes(request.text),
          'nothing unapproved',
        ).toBe(true);
      const dms = owner
        .delivered()
        .filter(
          (sent) =>
            sent.kind !== 'public_reply' &&
            sent.username === request.username &&
            world.clock.now() - new Date(sent.at) < DAY,
        );
      if (dms.some((sent) => sent.seq === request.seq))
        expect(dms.length, 'never too many').toBeLessThanOrEqual(model.dmLimitPerPerson);
    }
    model.checked = owner.requests().length;
  }

  const once = owner
    .delivered()
    .flatMap(({ kind, commentId, text }) =>
      commentId ? `${kind} ${commentId}` : text.startsWith('approved') ? text.split(' ')[1] : [],
    );
  expect(new Set(once).size, 'never twice').toBe(once.length);
  const items = await world.sql(
    `select outcome, reason is not null or exists (select from drafts where item_id = i.id) or exists (select from sends where item_id = i.id) as "isTold" from items i where account_id = $1`,
    [owner.id],
  );
  expect(
    items.filter((item) => item.isTold),
    'nothing silent',
  ).toHaveLength(model.arrivals);
  expect(
    await world.sql(
      `select from sends where account_id = $1 and state <> 'sent' and reason is null`,
      [owner.id],
    ),
    'every unsent reply says why',
  ).toEqual([]);
  expect(
    await world.sql(`select from sends where account_id = $1 and state = 'sent'`, [owner.id]),
    'our record is Instagram’s',
  ).toHaveLength(owner.delivered().length);
  return owner.delivered().length;
}

test(
  'the four promises hold through arrivals, decisions, switches, settings, time and faults',
  { timeout: 300_000 },
  async () => {
    let delivered = 0;
    for (const steps of fc.sample(fc.array(anyStep, { minLength: 45, maxLength: 45 }), {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: 8,
    }))
      delivered += await play(steps);
    expect(delivered).toBeGreaterThan(20);
  },
);
