import { describeReason, LIMITS } from '@reply-agent/contract';
import { eq, not, sql } from 'drizzle-orm';
import { shift } from '../clock.ts';
import type { Context } from '../context.ts';
import {
  devices,
  drafts,
  type AccountRow,
  type DraftRow,
  type EventRow,
  type PushStateRow,
} from '../db/schema/index.ts';
import { closesBy, findDrafts } from '../repositories/drafts.repository.ts';
import { findEvents } from '../repositories/events.repository.ts';
import { advancePushState, followAccounts, mayBeTold } from '../repositories/push.repository.ts';
import { countDrafts } from './queue.service.ts';
import { sendPush, type Push } from './push.service.ts';

const MAX_EVENTS = 500;

function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** One push for all that has happened, most pressing first. It holds counts and reasons, never anyone's words. */
function compose(
  account: AccountRow,
  events: EventRow[],
  expiring: DraftRow[],
  pending: number,
): Push | null {
  const trouble = events.find((event) => event.kind === 'error' && event.refType === 'account');
  const failed = events.filter((event) => event.kind === 'error' && event.refType !== 'account');
  const human = events.find((event) => event.reason?.code === 'human_requested');
  const held = pending > 0 ? events.find((event) => event.kind === 'held') : undefined;
  const lines = [
    trouble?.reason && describeReason(trouble.reason),
    failed.length > 0 && `${counted(failed.length, 'reply', 'replies')} failed`,
    human && 'Someone asked for a human',
    expiring.length > 0 && `${counted(expiring.length, 'DM has', 'DMs have')} under 2 hours left`,
    held && `${counted(pending, 'reply', 'replies')} to review`,
  ].filter((line) => !!line);
  if (lines.length === 0) return null;
  const draftId =
    failed.find((event) => event.refType === 'draft')?.refId ?? expiring[0]?.id ?? held?.refId;
  const target = human?.subscriberId ? { conversationId: human.subscriberId } : { draftId };
  return {
    title: account.username,
    body: `${lines.join('. ')}.`,
    badge: pending,
    data: { accountId: account.id, ...(!trouble && target) },
  };
}

async function tell(
  ctx: Context,
  account: AccountRow,
  state: PushStateRow,
  now: Date,
): Promise<void> {
  const { orm } = ctx.db;
  const warnedUntil = shift(now, LIMITS.expiringSoonMs);
  const expiring = await findDrafts(
    orm,
    eq(drafts.accountId, account.id),
    closesBy(warnedUntil),
    not(sql`(${closesBy(state.warnedUntil)})`),
  );
  if (account.eventSeq === state.toldSeq && expiring.length === 0) return;

  // What the owner did themselves carries a device, and needs no push.
  const isNews = sql`seq > ${state.toldSeq} and seq <= ${account.eventSeq} and device is null and (events.kind in ('held', 'error') or reason ->> 'code' = 'human_requested')`;
  const events = (await findEvents(orm, account.id, [isNews], MAX_EVENTS)).map(
    ({ event }) => event,
  );
  const push = compose(account, events, expiring, (await countDrafts(ctx, account.id)).pending);
  const isOurs = await advancePushState(orm, state, {
    toldSeq: account.eventSeq,
    warnedUntil,
    ...(push && { sentAt: now, unopened: state.unopened + 1 }),
  });
  if (push && isOurs) await sendPush(ctx, eq(devices.userId, account.userId), push);
}

/** Tells owners what they have not been told. What the pace holds back goes in their next push. */
export async function notifyOwners(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  await followAccounts(ctx.db.orm, now);
  for (const { account, state } of await mayBeTold(ctx.db.orm, now))
    await tell(ctx, account, state, now);
}
