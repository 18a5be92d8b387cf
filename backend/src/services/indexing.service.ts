import { AGENT_LIMITS, type Entry } from '@reply-agent/agent';
import type { Reason } from '@reply-agent/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { SECOND } from '../clock.ts';
import type { Context } from '../context.ts';
import { knowledgeFiles } from '../db/schema/index.ts';
import {
  addEntries,
  countEntries,
  raiseKnowledgeVersion,
  removeEntries,
  saveVectors,
  unembedded,
} from '../repositories/knowledge.repository.ts';
import { changeKnowledge } from './knowledge.service.ts';

const STORE_CHUNK = 2000;
const EMBED_CHUNK = 16;
/** After this long the job hands over to a new one, so that accounts take turns and a stop is quick. */
const EMBED_TURN_MS = 10 * SECOND;

function isProcessing(fileId: string): SQL | undefined {
  return and(eq(knowledgeFiles.id, fileId), eq(knowledgeFiles.status, 'processing'));
}

/** Stores entries in short transactions. They stay out of sight until the file is ready. */
async function storeEntries(
  ctx: Context,
  file: { id: string; accountId: string; name: string },
  read: Entry[],
): Promise<void> {
  for (let start = 0; start < read.length; start += STORE_CHUNK) {
    await ctx.db.transaction(
      async (tx) => {
        const stillThere = await tx
          .select({ id: knowledgeFiles.id })
          .from(knowledgeFiles)
          .where(isProcessing(file.id))
          .for('update');
        if (stillThere.length > 0)
          await addEntries(tx, file, read.slice(start, start + STORE_CHUNK));
      },
      { inTurnOf: file.accountId },
    );
  }
}

/** Reads an upload into entries. After a crash it starts that file again. */
export async function readFile(ctx: Context, fileId: string): Promise<void> {
  const { orm } = ctx.db;
  const [file] = await orm.select().from(knowledgeFiles).where(isProcessing(fileId));
  if (!file?.bytes || file.type === 'answer') return;
  await removeEntries(orm, fileId);
  const result = await ctx.agent.reader.read(file.bytes, file.type);
  const read = result.ok ? result.entries : [];
  const isOverLimit =
    (await countEntries(orm, file.accountId)) + read.length > AGENT_LIMITS.entries;
  const reason: Reason | null = result.ok
    ? isOverLimit
      ? {
          code: 'too_large',
          limit: `${AGENT_LIMITS.entries.toLocaleString('en')} answers for each account`,
        }
      : null
    : result.reason;
  if (!reason) await storeEntries(ctx, file, read);
  await changeKnowledge(ctx, file.accountId, (tx) =>
    tx
      .update(knowledgeFiles)
      .set(reason ? { status: 'failed', reason } : { status: 'ready', chunkCount: read.length })
      .where(isProcessing(fileId)),
  );
}

/** Fills in an account's missing vectors for one turn. */
export async function embedKnowledge(ctx: Context, accountId: string): Promise<void> {
  const deadline = performance.now() + EMBED_TURN_MS;
  let todo = await unembedded(ctx.db.orm, accountId, EMBED_CHUNK);
  const firstOrigin = todo[0]?.originId;
  if (!firstOrigin) return;
  while (todo.length > 0 && performance.now() < deadline) {
    await saveVectors(
      ctx.db.orm,
      todo.map(({ id }) => id),
      await ctx.agent.engine.embed(todo.map(({ text }) => text)),
    );
    todo = await unembedded(ctx.db.orm, accountId, EMBED_CHUNK);
  }
  await ctx.db.transaction(async (tx) => {
    // Only once a file is finished, because each new version rebuilds the account's index.
    if (todo[0]?.originId !== firstOrigin) await raiseKnowledgeVersion(tx, accountId);
    if (todo.length > 0) await tx.enqueue('embed-knowledge', { accountId });
  });
}
