import { eq, lte, sql, type SQL } from 'drizzle-orm';
import { MINUTE, SECOND, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { accounts, drafts, items, sends, subscribers } from '../db/schema/index.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import { closesBy, findDrafts } from '../repositories/drafts.repository.ts';
import {
  findOutgoing,
  isUnsent,
  knownPlatformIds,
  type Outgoing,
} from '../repositories/sends.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { checkExpiry } from '../rules/gate.ts';
import { DM_WINDOW_MS, PRIVATE_REPLY_WINDOW_MS, STALE_PUBLIC_REPLY_MS } from '../rules/windows.ts';
import { accessFor } from './access.ts';
import { withLedger, type Ledger } from './ledger.ts';
import { applyVerdict, endDraft, endSend } from './outbox.ts';
import { confirmSend } from './own-messages.ts';
import { markUnconfirmed } from './settle.ts';

const STALE_CLAIM_MS = 30 * SECOND;
const GIVE_UP_MS = 10 * MINUTE;
const LOOK_UP_EVERY_MS = 2 * MINUTE;
const LOOK_UPS_PER_ROUND = 20;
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
  const mayBeOver = sql`${isUnsent} and case ${sends.kind}
    when 'dm' then ${subscribers.lastInboundAt} <= ${shift(now, -DM_WINDOW_MS)}
    when 'private_reply' then ${items.at} <= ${shift(now, -PRIVATE_REPLY_WINDOW_MS)}
    else ${sends.createdAt} <= ${shift(now, -STALE_PUBLIC_REPLY_MS)} and ${sends.source} <> 'approved' end`;
  await forEachSend(ctx, mayBeOver, (ledger, outgoing) => {
    const verdict = checkExpiry({ ...outgoing, now: ledger.now });
    if (verdict) applyVerdict(ledger, outgoing, verdict);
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

/** Asks Instagram whether a send went out. Returns its id there, or null if it is not there or Instagram cannot say. */
export async function lookUp(
  ctx: Context,
  { send, person, item }: Outgoing,
): Promise<string | null> {
  const [account] = await findAccounts(ctx.db.orm, eq(accounts.id, send.accountId));
  if (!account) return null;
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

/** Everything that happens because time has passed: dead servers' claims, closed windows, unconfirmed sends. */
export async function runTimers(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const isAbandoned = sql`${sends.state} = 'sending' and ${sends.claimedAt} <= ${shift(now, -STALE_CLAIM_MS)}`;
  await forEachSend(ctx, isAbandoned, (ledger, { send }) => markUnconfirmed(ledger, send));
  await endExpired(ctx, now);
  const due = await findOutgoing(
    ctx.db.orm,
    sql`${sends.state} = 'unconfirmed'`,
    lte(sends.dueAt, now),
  );
  await Promise.all(
    due.slice(0, LOOK_UPS_PER_ROUND).map((outgoing) => settleUnconfirmed(ctx, outgoing)),
  );
}
