import { eq } from 'drizzle-orm';
import { MINUTE, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { accounts, sends } from '../db/schema/index.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import {
  findOutgoing,
  knownPlatformIds,
  nextToLookUp,
  type Outgoing,
} from '../repositories/sends.repository.ts';
import { sendingPause } from '../rules/pause.ts';
import { accessFor } from './access.ts';
import { withLedger } from './ledger.ts';
import { endSend } from './outbox.ts';
import { confirmSend } from './own-messages.ts';

const GIVE_UP_MS = 10 * MINUTE;
const LOOK_UP_EVERY_MS = 2 * MINUTE;

/** Asks Instagram whether a send went out. Returns its id there, or null if it is not there or Instagram cannot say. */
export async function lookUp(
  ctx: Context,
  { send, person, item }: Outgoing,
): Promise<string | null> {
  const [account] = await findAccounts(ctx.db.orm, eq(accounts.id, send.accountId));
  // Calling while throttled lengthens the block.
  if (!account || sendingPause(account, ctx.clock.now())) return null;
  try {
    const request = {
      kind: send.kind,
      personId: person.platformUserId,
      commentId: item?.threadId ?? null,
      text: send.text,
    };
    const ids = await ctx.instagram.findSent(
      await accessFor(ctx, account),
      request,
      shift(send.createdAt, -MINUTE),
    );
    const known = await knownPlatformIds(ctx.db.orm, ids);
    return ids.find((id) => !known.has(id)) ?? null;
  } catch (error: unknown) {
    ctx.log.warn({ err: error }, 'Could not look up an unconfirmed send');
    return null;
  }
}

async function settleUnconfirmed(ctx: Context, found: Outgoing): Promise<void> {
  const platformId = await lookUp(ctx, found);
  await withLedger(ctx, [found.send.accountId], async (ledger) => {
    const [outgoing] = await findOutgoing(
      ledger.tx,
      eq(sends.id, found.send.id),
      eq(sends.state, 'unconfirmed'),
    );
    if (!outgoing) return;
    const { send } = outgoing;
    const giveUpAt = shift(send.claimedAt ?? send.createdAt, GIVE_UP_MS);
    if (platformId) await confirmSend(ledger, outgoing, platformId);
    else if (
      send.kind === 'private_reply' &&
      !send.wasResent &&
      !ledger.account(send.accountId).disconnectedAt
    ) {
      // Safe, because Instagram refuses a second private reply to a comment.
      ledger.update(sends, send, { state: 'waiting', wasResent: true });
      ledger.signal('sendsDue', send.accountId);
    } else if (giveUpAt <= ledger.now)
      endSend(ledger, outgoing, 'failed', { code: 'not_confirmed' });
    else
      ledger.update(sends, send, {
        dueAt: new Date(Math.min(giveUpAt.getTime(), ledger.now.getTime() + LOOK_UP_EVERY_MS)),
      });
  });
}

/**
 * Looks up one due DM and one due public reply for each account. Called once a second, that stays
 * within Instagram's two Conversations calls a second. Returns whether there were any.
 */
export async function lookUpUnconfirmed(ctx: Context): Promise<boolean> {
  const due = await nextToLookUp(ctx.db.orm, ctx.clock.now());
  await Promise.all(due.map((outgoing) => settleUnconfirmed(ctx, outgoing)));
  return due.length > 0;
}
