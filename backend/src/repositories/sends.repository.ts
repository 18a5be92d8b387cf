import type { SendKind } from '@reply-agent/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { DAY, HOUR, shift } from '../clock.ts';
import type { Queryable } from '../db/database.ts';
import {
  drafts,
  items,
  sends,
  subscribers,
  type DraftRow,
  type ItemRow,
  type SendRow,
  type SubscriberRow,
} from '../db/schema/index.ts';
import { automationText } from './automation-text.ts';
import { dmClaims } from './dm-limit.repository.ts';
import { isOutdated } from './drafts.repository.ts';
import { packed } from './packed.ts';
import { anyOf, unindexed } from './sql.ts';

/** A send with everything that its changes of state touch. */
export interface Outgoing {
  send: SendRow;
  person: SubscriberRow;
  item: ItemRow | null;
  draft: DraftRow | null;
}

/** A due send with what the gate must know. */
export interface Candidate extends Outgoing {
  automationText: string | null;
  claims: number[];
  publicReplies: number;
  hasHadNotice: boolean;
  isOutdated: boolean;
}

const OUTGOING = {
  send: packed(sends),
  person: packed(subscribers),
  item: packed(items),
  draft: packed(drafts),
};

async function selectOutgoing<T>(
  db: Queryable,
  where: SQL | undefined,
  extra: { [K in keyof T]: SQL<T[K]> },
): Promise<(Outgoing & T)[]> {
  const rows = await db
    .select({ ...OUTGOING, ...(extra as object) })
    .from(sends)
    .innerJoin(subscribers, eq(subscribers.id, sends.subscriberId))
    .leftJoin(items, eq(items.id, sends.itemId))
    .leftJoin(drafts, eq(drafts.id, sends.draftId))
    .where(where)
    .orderBy(sends.priority, sends.dueAt, sends.id);
  // Drizzle cannot infer a selection that is generic in its extra columns.
  return rows as (Outgoing & T)[];
}

/** The sends that meet every condition, which may also name the person, item and draft. */
export function findOutgoing(
  db: Queryable,
  ...conditions: (SQL | undefined)[]
): Promise<Outgoing[]> {
  return selectOutgoing<object>(db, and(...conditions), {});
}

export const isUnsent = sql`${sends.state} in ('waiting', 'stopped')`;

/** One account's sends of one kind. */
export interface Lane {
  accountId: string;
  kind: SendKind;
  upToPriority: number;
}

/** The first due sends of each lane, leaving out a DM while another to that person is on its way. */
export function dueCandidates(
  db: Queryable,
  lanes: Lane[],
  perLane: number,
  now: Date,
): Promise<Candidate[]> {
  const dayAgo = shift(now, -DAY);
  const due = sql`sends.id = any(array(
    select w.id from json_to_recordset(${JSON.stringify(lanes)}::json) l("accountId" uuid, kind text, "upToPriority" smallint), lateral (
      select id from sends s
      where s.account_id = l."accountId" and s.kind = l.kind and s.state = 'waiting' and s.due_at <= ${now}
        and s.priority <= l."upToPriority"
        and (s.kind = 'public_reply' or not exists (select 1 from sends b
          where b.subscriber_id = s.subscriber_id and b.claimed_at is not null and ${unindexed(sql`b.state = 'sending'`)} and b.kind <> 'public_reply' offset 0))
      order by s.priority, s.due_at, s.id limit ${perLane}) w))`;
  return selectOutgoing<Omit<Candidate, keyof Outgoing>>(db, due, {
    automationText,
    isOutdated,
    claims: dmClaims(now, sql`c.id <> sends.id`),
    publicReplies: sql<number>`case when sends.kind = 'public_reply' then (select count(*)::int from sends c join items i on i.id = c.item_id
      where c.subscriber_id = sends.subscriber_id and c.claimed_at > ${dayAgo} and c.kind = 'public_reply'
        and c.source <> 'approved' and i.media_id = items.media_id) else 0 end`,
    hasHadNotice: sql<boolean>`sends.source = 'agent' and exists (select 1 from sends c
      where c.subscriber_id = sends.subscriber_id and c.claimed_at > ${dayAgo} and c.has_notice offset 0)`,
  });
}

export interface BudgetUse {
  accountId: string;
  kind: 'private_reply' | 'public_reply';
  used: number;
  oldestMs: number;
}

/** Replies claimed in the last hour. */
export async function budgetUse(
  db: Queryable,
  accountIds: string[],
  now: Date,
): Promise<BudgetUse[]> {
  return db
    .select({
      accountId: sends.accountId,
      kind: sql<BudgetUse['kind']>`kind`,
      used: sql<number>`count(*)::int`,
      oldestMs: sql<number>`(extract(epoch from min(claimed_at)) * 1000)::float8`,
    })
    .from(sends)
    .where(
      and(
        anyOf(sends.accountId, accountIds),
        sql`kind in ('private_reply', 'public_reply') and source <> 'live' and claimed_at > ${shift(now, -HOUR)}`,
      ),
    )
    .groupBy(sends.accountId, sends.kind);
}

/** Stops every waiting send but the owner's own words, in one statement however many there are. */
export async function stopWaiting(db: Queryable, accountId: string): Promise<void> {
  await db
    .update(sends)
    .set({ state: 'stopped', reason: { code: 'stopped' } })
    .where(and(eq(sends.accountId, accountId), sql`state = 'waiting' and source <> 'owner'`));
}

/** Lets stopped automations carry on. */
export async function resumeAutomations(db: Queryable, accountId: string): Promise<void> {
  await db
    .update(sends)
    .set({ state: 'waiting', reason: null })
    .where(and(eq(sends.accountId, accountId), sql`state = 'stopped' and draft_id is null`));
}

export interface Unsettled {
  stopped: number;
  sending: number;
  unconfirmed: number;
}

export async function countUnsettled(db: Queryable, accountIds: string[]): Promise<Unsettled> {
  const rows = await db
    .select({ state: sends.state, count: sql<number>`count(*)::int` })
    .from(sends)
    .where(
      and(anyOf(sends.accountId, accountIds), sql`state in ('sending', 'unconfirmed', 'stopped')`),
    )
    .groupBy(sends.state);
  return {
    stopped: 0,
    sending: 0,
    unconfirmed: 0,
    ...Object.fromEntries(rows.map((row) => [row.state, row.count])),
  };
}

/** Which of these keys the accounts have used, as `accountId key`. */
export async function usedDedupeKeys(
  db: Queryable,
  accountIds: string[],
  keys: string[],
): Promise<Set<string>> {
  if (keys.length === 0) return new Set();
  const rows = await db
    .select({ accountId: sends.accountId, key: sends.dedupeKey })
    .from(sends)
    .where(and(anyOf(sends.accountId, accountIds), anyOf(sends.dedupeKey, keys)));
  return new Set(rows.map((row) => `${row.accountId} ${row.key}`));
}

/** Which of these Instagram ids belong to sends of ours. */
export async function knownPlatformIds(
  db: Queryable,
  platformIds: string[],
): Promise<Set<string | null>> {
  const rows = await db
    .select({ id: sends.platformId })
    .from(sends)
    .where(anyOf(sends.platformId, platformIds));
  return new Set(rows.map((row) => row.id));
}

/** An account's waiting sends that are due first, with the text that they would have. */
export async function nextToGo(
  db: Queryable,
  accountId: string,
  limit: number,
): Promise<(Outgoing & { automationText: string | null })[]> {
  const first = sql`sends.id = any(array(select id from sends where account_id = ${accountId} and state = 'waiting' order by due_at, id limit ${limit}))`;
  const found = await selectOutgoing<{ automationText: string | null }>(db, first, {
    automationText,
  });
  return found.sort((a, b) => a.send.dueAt.getTime() - b.send.dueAt.getTime());
}

/** Of each account's unconfirmed sends, the DM and the public reply whose look-up is most overdue. */
export function nextToLookUp(db: Queryable, now: Date): Promise<Outgoing[]> {
  return findOutgoing(
    db,
    sql`sends.id = any(array(select distinct on (account_id, kind = 'public_reply') id from sends
      where state = 'unconfirmed' and due_at <= ${now} order by account_id, kind = 'public_reply', due_at, id))`,
  );
}
