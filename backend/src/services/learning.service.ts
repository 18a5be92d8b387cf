import { AGENT_LIMITS, entryFromEdit } from '@reply-agent/agent';
import type { LearnedQuestion, Page, PageQuery } from '@reply-agent/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { newId } from '../db/schema/columns.ts';
import { drafts, entries, phrasings } from '../db/schema/index.ts';
import { findDraftRecords, type DraftRecord } from '../repositories/drafts.repository.ts';
import {
  findLearned,
  removeOrigins,
  sameAnswers,
  saveVectors,
  vectorRoom,
  voiceOf,
} from '../repositories/knowledge.repository.ts';
import { toPage } from '../repositories/paging.ts';
import { found } from '../repositories/rows.ts';
import { changeKnowledge, storeAnswer } from './knowledge.service.ts';

/** Learns under the account's lock, unless the message has been unsent meanwhile. */
function whileStillSent(
  ctx: Context,
  { draft }: DraftRecord,
  learn: (tx: Tx) => Promise<void>,
): Promise<void> {
  return changeKnowledge(ctx, draft.accountId, async (tx) => {
    if ((await tx.$count(drafts, eq(drafts.id, draft.id))) > 0) await learn(tx);
  });
}

/** The owner's wording becomes an answer. It has the message's id, by which an unsend finds it. */
function rememberAnswer(ctx: Context, record: DraftRecord): Promise<void> {
  const { draft, item, person, post } = record;
  return whileStillSent(ctx, record, async (tx) => {
    const entry = entryFromEdit({
      message: item.text,
      reply: draft.text,
      username: person.username,
      caption: post?.caption ?? null,
      voice: await voiceOf(tx, item.accountId),
    });
    if (!entry) return;
    await removeOrigins(tx, [item.id, ...(await sameAnswers(tx, item.accountId, entry))]);
    await storeAnswer(tx, { id: item.id, accountId: item.accountId }, entry, ctx.clock.now());
  });
}

/** The question becomes one more phrasing of the answer that was approved for it. */
async function learnPhrasing(ctx: Context, record: DraftRecord, entryId: string): Promise<void> {
  const { accountId, text, id: learnedFrom } = record.item;
  if (text.length > AGENT_LIMITS.phrasingChars) return;
  // Embedded first: an entry with a phrasing that lacks its vector would be held meanwhile.
  const vectors = await ctx.agent.engine.embed([text]);
  await whileStillSent(ctx, record, async (tx) => {
    // Only FAQ entries: "how much is this?" belongs to no one product.
    const [entry] = await tx
      .select()
      .from(entries)
      .where(and(eq(entries.id, entryId), eq(entries.kind, 'faq')));
    const isKnown =
      (await tx.$count(phrasings, and(eq(phrasings.entryId, entryId), eq(phrasings.text, text)))) >
      0;
    if (!entry || isKnown || (await vectorRoom(tx, accountId)) <= 0) return;
    const id = newId();
    const { originId } = entry;
    await tx
      .insert(phrasings)
      .values({ id, accountId, originId, entryId, text, wantsVector: true, learnedFrom });
    await saveVectors(tx, [id], vectors);
  });
}

/** Learns from a reviewed draft once it has been posted, so that an undo teaches nothing. */
export async function learnFromReview(ctx: Context, draftId: string): Promise<void> {
  const [record] = await findDraftRecords(ctx.db.orm, ctx.clock.now(), [eq(drafts.id, draftId)]);
  if (record?.draft.isRemembered) await rememberAnswer(ctx, record);
  else if (record?.draft.entryId) await learnPhrasing(ctx, record, record.draft.entryId);
}

export async function listLearned(
  ctx: Context,
  accountId: string,
  query: PageQuery,
): Promise<Page<LearnedQuestion>> {
  return toPage(
    await findLearned(ctx.db.orm, accountId, query),
    query.limit,
    (row) => row.id,
    (row) => row,
  );
}

export async function forgetLearned(ctx: Context, accountId: string, id: string): Promise<void> {
  await changeKnowledge(ctx, accountId, async (tx) =>
    found(
      await tx
        .delete(phrasings)
        .where(and(eq(phrasings.id, id), isNotNull(phrasings.learnedFrom)))
        .returning({ id: phrasings.id }),
    ),
  );
}
