import type { Trigger, TriggerInput } from '@reply-agent/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { flows, posts, triggers } from '../db/schema/index.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { cancelAutomation } from '../pipeline/outbox.ts';
import { found, ownedRow } from '../repositories/rows.ts';

/** The input, once its post and flow are known to be the account's own. */
async function checked(tx: Tx, accountId: string, input: TriggerInput): Promise<TriggerInput> {
  const postId = input.scope === 'one' ? input.postId : null;
  if (postId) await ownedRow(tx, posts, accountId, postId);
  if (input.flowId) await ownedRow(tx, flows, accountId, input.flowId);
  return { ...input, postId };
}

export function createTrigger(
  ctx: Context,
  accountId: string,
  input: TriggerInput,
): Promise<Trigger> {
  return withLedger(ctx, [accountId], async ({ tx, now }) =>
    found(
      await tx
        .insert(triggers)
        .values({
          ...(await checked(tx, accountId, input)),
          accountId,
          createdAt: now,
          savedAt: now,
        })
        .returning(),
    ),
  );
}

export function updateTrigger(
  ctx: Context,
  accountId: string,
  id: string,
  input: TriggerInput,
): Promise<Trigger> {
  return withLedger(ctx, [accountId], async (ledger) => {
    const { tx, now } = ledger;
    const before = await ownedRow(tx, triggers, accountId, id);
    if (!input.active) await cancelAutomation(ledger, accountId, id);
    const savedAt = before.scope === 'next' ? before.savedAt : now;
    return found(
      await tx
        .update(triggers)
        .set({ ...(await checked(tx, accountId, input)), savedAt })
        .where(eq(triggers.id, id))
        .returning(),
    );
  });
}

export function deleteTrigger(ctx: Context, accountId: string, id: string): Promise<void> {
  return withLedger(ctx, [accountId], async (ledger) => {
    await cancelAutomation(ledger, accountId, id);
    await ledger.tx.delete(triggers).where(eq(triggers.id, id));
  });
}
