import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { events, subscribers, type EventRow } from '../db/schema/index.ts';

export interface EventRecord {
  event: EventRow;
  person: { username: string | null; platformUserId: string } | null;
  text: string | null;
}

/** An account's events, newest first, with whom and what they are about. */
export function findEvents(
  db: Queryable,
  accountId: string,
  conditions: (SQL | undefined)[],
  limit: number,
): Promise<EventRecord[]> {
  const text = sql<string | null>`nullif(case events.ref_type
    when 'draft' then (select text from drafts where id = events.ref_id)
    when 'send' then (select text from sends where id = events.ref_id)
    else (select text from items where id = events.ref_id) end, '')`;
  return db
    .select({
      event: events,
      person: { platformUserId: subscribers.platformUserId, username: subscribers.username },
      text,
    })
    .from(events)
    .leftJoin(subscribers, eq(subscribers.id, events.subscriberId))
    .where(and(eq(events.accountId, accountId), ...conditions))
    .orderBy(desc(events.seq))
    .limit(limit);
}
