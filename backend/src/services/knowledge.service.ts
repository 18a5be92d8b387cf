import { entryFromAnswer, type Entry } from '@reply-agent/agent';
import {
  checkUpload,
  describeReason,
  type AnswerInput,
  type KnowledgeFile,
  type Page,
  type PageQuery,
} from '@reply-agent/contract';
import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { newId } from '../db/schema/columns.ts';
import { knowledgeFiles } from '../db/schema/index.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { Refusal } from '../refusal.ts';
import { markOutdated } from '../repositories/drafts.repository.ts';
import {
  addEntries,
  findFiles,
  raiseKnowledgeVersion,
  removeOrigins,
  type FileSummary,
} from '../repositories/knowledge.repository.ts';
import { toPage } from '../repositories/paging.ts';
import { found } from '../repositories/rows.ts';

const NAME_CHARS = 200;

function toFile({ reason, createdAt, ...file }: FileSummary): KnowledgeFile {
  return { ...file, error: reason && describeReason(reason), createdAt: createdAt.toISOString() };
}

async function getFile(ctx: Context, accountId: string, id: string): Promise<KnowledgeFile> {
  return toFile(found(await findFiles(ctx.db.orm, accountId, { limit: 1 }, id)));
}

/** Makes a change to an account's entries, which the next draft sees and the embedder then catches up with. */
export function changeKnowledge<T>(
  ctx: Context,
  accountId: string,
  change: (tx: Tx) => Promise<T>,
): Promise<T> {
  return withLedger(ctx, [accountId], async (ledger) => {
    const result = await change(ledger.tx);
    await raiseKnowledgeVersion(ledger.tx, accountId);
    await markOutdated(ledger.tx, accountId);
    ledger.enqueue('embed-knowledge', { accountId });
    ledger.touch(accountId);
    return result;
  });
}

export async function listKnowledge(
  ctx: Context,
  accountId: string,
  query: PageQuery,
): Promise<Page<KnowledgeFile>> {
  return toPage(
    await findFiles(ctx.db.orm, accountId, query),
    query.limit,
    (file) => file.id,
    toFile,
  );
}

export async function uploadFile(
  ctx: Context,
  accountId: string,
  fileName: string,
  bytes: Buffer,
): Promise<KnowledgeFile> {
  const check = checkUpload(fileName, bytes.length);
  if ('refusal' in check)
    throw new Refusal(check.refusal.code === 'too_large' ? 413 : 415, check.refusal);
  const id = newId();
  const name = fileName.replace(/\p{Cc}/gu, '').slice(-NAME_CHARS);
  await ctx.db.transaction(async (tx) => {
    await tx.insert(knowledgeFiles).values({
      id,
      accountId,
      name,
      type: check.type,
      bytes,
      sizeBytes: bytes.length,
      status: 'processing',
      createdAt: ctx.clock.now(),
    });
    await tx.enqueue('read-file', { fileId: id });
  });
  return getFile(ctx, accountId, id);
}

/** Stores one answer, which is then listed like a file. */
export async function storeAnswer(
  tx: Tx,
  origin: { id: string; accountId: string },
  entry: Entry,
  now: Date,
): Promise<void> {
  await tx.insert(knowledgeFiles).values({
    ...origin,
    name: entry.title,
    type: 'answer',
    sizeBytes: Buffer.byteLength(entry.answer),
    status: 'ready',
    chunkCount: 1,
    createdAt: now,
  });
  await addEntries(tx, { ...origin, name: 'Your answers' }, [entry]);
}

export async function addAnswer(
  ctx: Context,
  accountId: string,
  input: AnswerInput,
): Promise<KnowledgeFile> {
  const id = newId();
  await changeKnowledge(ctx, accountId, (tx) =>
    storeAnswer(tx, { id, accountId }, entryFromAnswer(input), ctx.clock.now()),
  );
  return getFile(ctx, accountId, id);
}

export async function deleteFile(ctx: Context, accountId: string, id: string): Promise<void> {
  await changeKnowledge(ctx, accountId, (tx) => removeOrigins(tx, [id]));
}
