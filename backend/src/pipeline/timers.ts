import { sql, type SQL } from 'drizzle-orm';
import { SECOND, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { drafts, sends } from '../db/schema/index.ts';
import { closesBy, findDrafts } from '../repositories/drafts.repository.ts';
import { findOutgoing, isUnsent, type Outgoing } from '../repositories/sends.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { checkExpiry, expiryOf } from '../rules/gate.ts';
import { withLedger, type Ledger } from './ledger.ts';
import { applyVerdict, endDraft } from './outbox.ts';
import { markUnconfirmed } from './settle.ts';

const STALE_CLAIM_MS = 30 * SECOND;
const CHUNK = 500;

/** Finds sends without a lock, then finds them again and acts under it. */
async function forEachSend(
  ctx: Context,
  where: SQL,
  act: (ledger: Ledger, outgoing: Outgoing) => void,
): Promise<void> {
  const found = (await findOutgoing(ctx.db.orm, where)).map(({ send }) => send);
  while (found.length > 0) {
    const chunk = found.splice(0, CHUNK);
    await withLedger(
      ctx,
      chunk.map((send) => send.accountId),
      async (ledger) => {
        for (const outgoing of await findOutgoing(
          ledger.tx,
          anyOf(
            sends.id,
            chunk.map((send) => send.id),
          ),
          where,
        ))
          act(ledger, outgoing);
      },
      { isBackground: true },
    );
  }
}

async function endExpired(ctx: Context, now: Date): Promise<void> {
  const mayBeOver = sql`${isUnsent} and ${sends.expiresAt} <= ${now}`;
  await forEachSend(ctx, mayBeOver, (ledger, outgoing) => {
    const verdict = checkExpiry({ ...outgoing, now: ledger.now });
    if (verdict) applyVerdict(ledger, outgoing, verdict);
    else ledger.update(sends, outgoing.send, { expiresAt: expiryOf(outgoing) });
  });

  const accountIds = [
    ...new Set((await findDrafts(ctx.db.orm, closesBy(now))).map((draft) => draft.accountId)),
  ];
  if (accountIds.length === 0) return;
  await withLedger(ctx, accountIds, async (ledger) => {
    for (const draft of await findDrafts(
      ledger.tx,
      anyOf(drafts.accountId, accountIds),
      closesBy(now),
    ))
      endDraft(ledger, draft, 'failed', { code: 'window_closed' });
  });
}

/** Everything that happens because time has passed: dead servers' claims and closed windows. */
export async function runTimers(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const isAbandoned = sql`${sends.state} = 'sending' and ${sends.claimedAt} <= ${shift(now, -STALE_CLAIM_MS)}`;
  await forEachSend(ctx, isAbandoned, (ledger, { send }) => markUnconfirmed(ledger, send));
  await endExpired(ctx, now);
}
