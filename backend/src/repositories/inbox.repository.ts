import type { Reason, SendSource, SendState } from '@reply-agent/contract';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { subscribers, type SubscriberRow } from '../db/schema/index.ts';
import { foldText } from '../rules/text.ts';
import { dmClaims } from './dm-limit.repository.ts';
import type { TimeCursor } from './paging.ts';

export interface ConversationRecord {
  person: SubscriberRow;
  claims: number[];
  preview: string | null;
}

/** Conversations, latest first. */
export function findConversations(
  db: Queryable,
  now: Date,
  conditions: (SQL | undefined)[],
  limit: number,
): Promise<ConversationRecord[]> {
  const preview = sql<string | null>`(select text from (
    (select text, at from items where subscriber_id = subscribers.id and kind = 'dm' and text <> '' order by at desc, id desc limit 1)
    union all (select text, coalesce(claimed_at, created_at) from sends where subscriber_id = subscribers.id and search_text is not null order by created_at desc limit 1)
    ) m order by at desc limit 1)`;
  return db
    .select({ person: subscribers, claims: dmClaims(now), preview })
    .from(subscribers)
    .where(and(...conditions))
    .orderBy(desc(subscribers.lastMessageAt), desc(subscribers.id))
    .limit(limit);
}

/** The index's query for a text: all its pairs of letters, or for one letter any pair that it starts. */
function pairsQuery(folded: string): string {
  const letters = [...folded].map((letter) => letter.replace(/['\\]/, '\\$&'));
  if (letters.length === 1) return `'${letters[0]}':*`;
  return [...new Set(letters.slice(1).map((letter, i) => `'${letters[i]}${letter}'`))].join('&');
}

/** The two ways to find a text in conversations, in which `%` and `_` are plain characters. */
export function searchFor(accountId: string, query: string): { byPerson: SQL; byIndex: SQL } {
  const folded = foldText(query);
  const pattern = `%${folded.replace(/[\\%_]/g, '\\$&')}%`;
  const inName = sql`lower(username) like ${pattern}`;
  const inTable = (table: string, scope: SQL): SQL =>
    sql`select subscriber_id from ${sql.identifier(table)} where ${scope} and search_text like ${pattern}`;
  const theirs = sql`subscriber_id = subscribers.id`;
  const ours = sql`account_id = ${accountId} and letter_pairs(search_text) @@ ${pairsQuery(folded)}::tsquery`;
  return {
    byPerson: sql`(${inName} or exists (${inTable('items', theirs)} offset 0) or exists (${inTable('sends', theirs)} offset 0))`,
    byIndex: sql`(${inName} or id in (${inTable('items', ours)} union all ${inTable('sends', ours)}))`,
  };
}

/** The first `count` conversations among those that meet the conditions. */
export function amongLatest(conditions: (SQL | undefined)[], count: number): SQL {
  return sql`id = any(array(select id from subscribers where ${and(...conditions)} order by last_message_at desc, id desc limit ${count}))`;
}

export interface MessageRow extends Record<string, unknown> {
  id: string;
  at: string;
  text: string;
  source: SendSource | null;
  state: SendState | null;
  confidence: number | null;
  reason: Reason | null;
  attachment: string | null;
  pendingDraft: { id: string; text: string } | null;
}

/** A thread, newest first: the person's DMs, and the DMs to them that went out or still may. */
export async function findMessages(
  db: Queryable,
  subscriberId: string,
  where: { before?: TimeCursor | null; id?: string },
  limit: number,
): Promise<MessageRow[]> {
  const { before, id } = where;
  const { rows } = await db.execute<MessageRow>(sql`
    select m.id, m.at, m.text, m.source, m.state, m.attachment,
      case when m.source is not null then d.confidence end as confidence,
      coalesce(m.reason, case when m.source is null and d.state = 'rejected' then d.reason end) as reason,
      case when m.source is null and d.state = 'pending' then json_build_object('id', d.id, 'text', d.text) end as "pendingDraft"
    from (select * from (
      select id, at, text, null as source, null as state, reason, attachment, id as item_id from items
      where subscriber_id = ${subscriberId} and kind = 'dm' and withdrawn is distinct from 'message_unsent'
      union all
      select id, coalesce(claimed_at, created_at), text, source, state, reason, null, case when draft_id is not null then item_id end from sends
      where subscriber_id = ${subscriberId} and kind <> 'public_reply' and state <> 'cancelled' and (state <> 'skipped' or draft_id is null)) t
      where ${before ? sql`(at, id) < (${before[0]}, ${before[1]})` : sql`true`} and ${id ? sql`id = ${id}` : sql`true`}
      order by at desc, id desc limit ${limit}) m
    left join drafts d on d.item_id = m.item_id order by m.at desc, m.id desc`);
  return rows;
}
