import {
  AGENT_LIMITS,
  DEFAULT_VOICE,
  EMBEDDING_MODEL,
  type Entry,
  type StoredEntry,
} from '@reply-agent/agent';
import type { BrandVoiceFields, LearnedQuestion, PageQuery } from '@reply-agent/contract';
import { and, desc, eq, getTableColumns, gt, isNotNull, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { newId } from '../db/schema/columns.ts';
import { accounts, entries, knowledgeFiles, phrasings, voices } from '../db/schema/index.ts';
import { IdCursor, readCursor } from './paging.ts';
import { anyOf, countWhere } from './sql.ts';
import { WriteBatch } from './write-batch.ts';

const ENTRY_PAGE = 2000;
const lacksVector = sql`wants_vector and (model is null or model <> ${EMBEDDING_MODEL})`;

export async function voiceOf(db: Queryable, accountId: string): Promise<BrandVoiceFields> {
  const [row] = await db.select().from(voices).where(eq(voices.accountId, accountId));
  return row?.voice ?? DEFAULT_VOICE;
}

/** Makes the agent rebuild the account's index before its next draft. */
export async function raiseKnowledgeVersion(db: Queryable, accountId: string): Promise<void> {
  await db
    .update(accounts)
    .set({ knowledgeVersion: sql`knowledge_version + 1` })
    .where(eq(accounts.id, accountId));
}

export async function countEntries(db: Queryable, accountId: string): Promise<number> {
  return db.$count(entries, eq(entries.accountId, accountId));
}

export async function hasKnowledge(db: Queryable, accountId: string): Promise<boolean> {
  return (
    (
      await db
        .select({ id: entries.id })
        .from(entries)
        .where(eq(entries.accountId, accountId))
        .limit(1)
    ).length > 0
  );
}

/** How many more of the account's phrasings may be embedded. */
export async function vectorRoom(db: Queryable, accountId: string): Promise<number> {
  return (
    AGENT_LIMITS.embeddedPhrasings -
    (await db.$count(phrasings, and(eq(phrasings.accountId, accountId), sql`wants_vector`)))
  );
}

/** Stores entries from one origin. Their first phrasings get vectors while there is room. */
export async function addEntries(
  db: Queryable,
  origin: { accountId: string; id: string; name: string },
  added: Entry[],
): Promise<void> {
  const shared = { accountId: origin.accountId, originId: origin.id };
  const batch = new WriteBatch();
  let room = await vectorRoom(db, origin.accountId);
  for (const { kind, title, answer, location, onlyUnder = null, phrasings: texts } of added) {
    const id = newId();
    const source = `${origin.name} · ${kind === 'passage' ? (location ?? title) : title}`;
    batch.insert(entries, { ...shared, id, kind, title, answer, source, onlyUnder });
    for (const text of texts) {
      batch.insert(phrasings, {
        ...shared,
        id: newId(),
        entryId: id,
        text,
        wantsVector: room > 0,
        vector: null,
        model: null,
        learnedFrom: null,
      });
      room -= 1;
    }
  }
  await batch.flush(db);
}

export async function removeEntries(db: Queryable, originId: string): Promise<void> {
  await db.delete(phrasings).where(eq(phrasings.originId, originId));
  await db.delete(entries).where(eq(entries.originId, originId));
}

/** Removes files or answers, with their entries. Returns whether there were any. */
export async function removeOrigins(db: Queryable, ids: string[]): Promise<boolean> {
  const removed = await db
    .delete(knowledgeFiles)
    .where(anyOf(knowledgeFiles.id, ids))
    .returning({ id: knowledgeFiles.id });
  for (const { id } of removed) await removeEntries(db, id);
  return removed.length > 0;
}

/** The ids of the account's own answers to this very question, which a newer one replaces. */
export async function sameAnswers(
  db: Queryable,
  accountId: string,
  entry: Entry,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select f.id from knowledge_files f join entries e on e.origin_id = f.id
    where f.account_id = ${accountId} and f.type = 'answer' and lower(f.name) = lower(${entry.title})
      and e.only_under is not distinct from ${entry.onlyUnder ?? null} and e.only_under is distinct from ''`);
  return rows.map((row) => row.id);
}

/** A page, plus one, of the questions that were learned from approvals, newest first. */
export function findLearned(
  db: Queryable,
  accountId: string,
  page: PageQuery,
): Promise<LearnedQuestion[]> {
  const cursor = readCursor(IdCursor, page.cursor);
  return db
    .select({ id: phrasings.id, question: phrasings.text, answer: entries.answer })
    .from(phrasings)
    .innerJoin(entries, eq(entries.id, phrasings.entryId))
    .where(
      and(
        eq(phrasings.accountId, accountId),
        isNotNull(phrasings.learnedFrom),
        cursor ? lt(phrasings.id, cursor) : undefined,
      ),
    )
    .orderBy(desc(phrasings.id))
    .limit(page.limit + 1);
}

/** Forgets the phrasing or the answer that was learned from a message that has been unsent. */
export async function forgetLearnedFrom(
  db: Queryable,
  accountId: string,
  itemId: string,
): Promise<void> {
  const removed = await db
    .delete(phrasings)
    .where(and(eq(phrasings.accountId, accountId), eq(phrasings.learnedFrom, itemId)))
    .returning({ id: phrasings.id });
  if ((await removeOrigins(db, [itemId])) || removed.length > 0)
    await raiseKnowledgeVersion(db, accountId);
}

/** An account's entries, a page at a time, leaving out those of a file that is still being stored. */
export async function* storedEntries(
  db: Queryable,
  accountId: string,
): AsyncGenerator<StoredEntry[]> {
  const isReady = sql`origin_id not in (select id from knowledge_files where account_id = ${accountId} and status <> 'ready')`;
  for (let after: string | undefined; ;) {
    const rows = await db
      .select()
      .from(entries)
      .where(
        and(eq(entries.accountId, accountId), after ? gt(entries.id, after) : undefined, isReady),
      )
      .orderBy(entries.id)
      .limit(ENTRY_PAGE);
    if (rows.length === 0) return;
    const page = new Map(
      rows.map(({ id, kind, title, answer, source, onlyUnder }): [string, StoredEntry] => [
        id,
        { id, kind, title, answer, source, onlyUnder, phrasings: [] },
      ]),
    );
    for (const row of await db
      .select()
      .from(phrasings)
      .where(anyOf(phrasings.entryId, [...page.keys()]))
      .orderBy(phrasings.id)) {
      page.get(row.entryId)?.phrasings.push({
        text: row.text,
        vector: row.model === EMBEDDING_MODEL ? row.vector : null,
      });
    }
    yield [...page.values()];
    after = rows.at(-1)?.id;
  }
}

/** Phrasings that still need a vector, newest first, so that a typed answer does not wait behind a large file. */
export function unembedded(
  db: Queryable,
  accountId: string,
  limit: number,
): Promise<{ id: string; text: string; originId: string }[]> {
  return db
    .select({ id: phrasings.id, text: phrasings.text, originId: phrasings.originId })
    .from(phrasings)
    .where(and(eq(phrasings.accountId, accountId), lacksVector))
    .orderBy(desc(phrasings.id))
    .limit(limit);
}

export async function accountsLackingVectors(db: Queryable): Promise<string[]> {
  return (
    await db.selectDistinct({ id: phrasings.accountId }).from(phrasings).where(lacksVector)
  ).map((row) => row.id);
}

export async function saveVectors(
  db: Queryable,
  ids: string[],
  vectors: Uint8Array[],
): Promise<void> {
  await db.execute(sql`update phrasings p set vector = v.vector, model = ${EMBEDDING_MODEL}
    from unnest(${sql.param(ids)}::uuid[], ${sql.param(vectors.map((vector) => Buffer.from(vector)))}::bytea[]) v(id, vector) where p.id = v.id`);
}

export type FileSummary = Omit<typeof knowledgeFiles.$inferSelect, 'bytes'> & {
  indexedPercent: number;
  answer: string | null;
};

/** A page of files, plus one, without their bytes. */
export function findFiles(
  db: Queryable,
  accountId: string,
  page: PageQuery,
  id?: string,
): Promise<FileSummary[]> {
  const cursor = readCursor(IdCursor, page.cursor);
  const { bytes: _bytes, ...columns } = getTableColumns(knowledgeFiles);
  const indexedPercent = sql<number>`case when status <> 'ready' then 0 else (select coalesce(100 - ceil(100.0 * ${countWhere(lacksVector)} / nullif(count(*), 0)), 100)::int
    from phrasings p where p.origin_id = knowledge_files.id and p.wants_vector) end`;
  const answer = sql<
    string | null
  >`case when type = 'answer' then (select e.answer from entries e where e.origin_id = knowledge_files.id) end`;
  return db
    .select({ ...columns, indexedPercent, answer })
    .from(knowledgeFiles)
    .where(
      and(
        eq(knowledgeFiles.accountId, accountId),
        cursor ? lt(knowledgeFiles.id, cursor) : undefined,
        id ? eq(knowledgeFiles.id, id) : undefined,
      ),
    )
    .orderBy(desc(knowledgeFiles.id))
    .limit(page.limit + 1);
}
