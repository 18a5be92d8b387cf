import type { Reason, SendState } from '@reply-agent/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { newId } from '../db/schema/columns.ts';
import {
  flowRuns,
  flows,
  sends,
  subscribers,
  triggers,
  type FlowRow,
  type FlowRunRow,
  type SubscriberRow,
  type TriggerRow,
} from '../db/schema/index.ts';
import { anyOf, countWhere } from './sql.ts';

export interface ActiveTrigger {
  trigger: TriggerRow;
  /** Instagram's id of the post that it is bound to. */
  mediaId: string | null;
}

/** The accounts' active triggers, in order of creation. */
export function activeTriggers(db: Queryable, accountIds: string[]): Promise<ActiveTrigger[]> {
  return db
    .select({
      trigger: triggers,
      mediaId: sql<
        string | null
      >`(select p.platform_post_id from posts p where p.id = triggers.post_id)`,
    })
    .from(triggers)
    .where(and(anyOf(triggers.accountId, accountIds), eq(triggers.active, true)))
    .orderBy(triggers.id);
}

/** Binds each "next post" trigger to the first post since it was saved. Instagram dates posts to the second. */
export async function bindNextPostTriggers(db: Queryable, accountId: string): Promise<void> {
  const first = sql`(select p.id from posts p where p.account_id = triggers.account_id
    and p.published_at >= date_trunc('second', triggers.saved_at) order by p.published_at limit 1)`;
  await db
    .update(triggers)
    .set({ scope: 'one', postId: first })
    .where(
      and(eq(triggers.accountId, accountId), eq(triggers.scope, 'next'), sql`${first} is not null`),
    );
}

/** Starts a run, and yields its id, unless the flow is off or the person is in it already. */
export function startRun(flowId: string, person: SubscriberRow, now: Date, wakeAt: Date): SQL {
  return sql`insert into flow_runs (id, account_id, flow_id, subscriber_id, done_steps, wake_at, created_at)
    select ${newId()}, account_id, id, ${person.id}, '[]', ${wakeAt}, ${now} from flows
    where id = ${flowId} and account_id = ${person.accountId} and active on conflict do nothing returning id`;
}

/** Wakes the runs that wait for these people to write. */
export function wakeRunsAwaiting(subscriberIds: string[], now: Date): SQL {
  return sql`update flow_runs set wake_at = ${now}
    where ${anyOf(flowRuns.subscriberId, subscriberIds)} and ended_at is null and awaiting_since is not null`;
}

export interface DueRun {
  run: FlowRunRow;
  flow: FlowRow | null;
  person: SubscriberRow;
  send: { state: SendState; reason: Reason | null } | null;
}

export function dueRuns(
  db: Queryable,
  accountIds: string[],
  now: Date,
  limit: number,
): Promise<DueRun[]> {
  return db
    .select({
      run: flowRuns,
      flow: flows,
      person: subscribers,
      send: { state: sends.state, reason: sends.reason },
    })
    .from(flowRuns)
    .innerJoin(subscribers, eq(subscribers.id, flowRuns.subscriberId))
    .leftJoin(flows, eq(flows.id, flowRuns.flowId))
    .leftJoin(sends, eq(sends.id, flowRuns.sendId))
    .where(
      and(
        anyOf(flowRuns.accountId, accountIds),
        sql`${flowRuns.endedAt} is null and ${flowRuns.wakeAt} <= ${now}`,
      ),
    )
    .limit(limit);
}

/** A person's comments since `since` that could take a private reply, unless one has gone unanswered. */
export function takesPrivateReply(person: SubscriberRow, since: Date): SQL {
  return sql`items.subscriber_id = ${person.id} and items.kind = 'comment' and items.withdrawn is null and items.at > ${since}
    and not exists (select 1 from sends s where s.subscriber_id = items.subscriber_id and s.kind = 'private_reply'
      and s.state not in ('skipped', 'cancelled') and s.created_at >= items.received_at)`;
}

export interface BroadcastTally {
  broadcastId: string | null;
  state: SendState;
  reason: Reason | null;
  count: number;
}

/** The broadcasts' sends, counted by state and reason. */
export function tallyBroadcasts(db: Queryable, ids: string[]): Promise<BroadcastTally[]> {
  const reason = sql<Reason | null>`reason - 'freesAt'`;
  return db
    .select({ broadcastId: sends.automationId, state: sends.state, reason, count: countWhere() })
    .from(sends)
    .where(and(sql`source = 'broadcast'`, anyOf(sends.automationId, ids)))
    .groupBy(sends.automationId, sends.state, reason);
}
