import type { Reason } from '@reply-agent/contract';
import { SECOND, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { accounts, sends, type AccountRow, type SendRow } from '../db/schema/index.ts';
import type { SendResult } from '../instagram/types.ts';
import { findOutgoing, type Outgoing } from '../repositories/sends.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { backoffMs } from '../rules/pacing.ts';
import { sendingPause } from '../rules/pause.ts';
import { withLedger, type Ledger } from './ledger.ts';
import { endSend, markSent } from './outbox.ts';

const MAX_RETRIES = 5;
/** An echo usually settles an unconfirmed send before the first look-up is needed. */
const FIRST_LOOK_UP_MS = 10 * SECOND;

/** One call to Instagram: the send as it was claimed, the connection used, and the answer. */
export interface Attempt {
  send: SendRow;
  connectionId: string | null;
  result: SendResult;
}

/** Nobody knows whether it went out. From here `dueAt` is the time of the next look-up. */
export function markUnconfirmed(ledger: Ledger, send: SendRow): void {
  ledger.update(sends, send, {
    state: 'unconfirmed',
    wasUnconfirmed: true,
    reason: { code: 'unconfirmed' },
    dueAt: shift(ledger.now, FIRST_LOOK_UP_MS),
  });
  ledger.touch(send.accountId);
}

/** Stops an account's sending, and tells its owner once. */
export function pauseSending(
  ledger: Ledger,
  account: AccountRow,
  change: Partial<Pick<AccountRow, 'status' | 'blockReason' | 'blockedUntil'>>,
): void {
  const before = sendingPause(account, ledger.now);
  ledger.update(accounts, account, change);
  const pause = sendingPause(account, ledger.now);
  if (pause && pause.reason.code !== before?.reason.code)
    ledger.accountEvent('error', account.id, pause.reason);
  ledger.touch(account.id);
}

/** Puts a refused send back in line. What the owner typed fails instead, so that it never goes out late. */
function waitAgain(
  ledger: Ledger,
  outgoing: Outgoing,
  reason: Reason,
  change: Partial<SendRow>,
): void {
  const { send } = outgoing;
  if (send.source === 'owner' || ledger.account(send.accountId).disconnectedAt)
    return endSend(ledger, outgoing, 'failed', reason);
  ledger.update(sends, send, { state: 'waiting', reason, ...change });
  ledger.touch(send.accountId);
}

function settle(ledger: Ledger, outgoing: Outgoing, { result, connectionId }: Attempt): void {
  const { send } = outgoing;
  if (result.outcome === 'sent') return markSent(ledger, outgoing, result.platformId);
  if (result.outcome === 'unknown') return markUnconfirmed(ledger, send);
  // After an unknown attempt of ours, "already replied" means that the attempt worked.
  if (
    result.outcome === 'refused' &&
    result.reason.code === 'already_replied' &&
    send.wasUnconfirmed
  )
    return markSent(ledger, outgoing, null);

  if (!send.wasUnconfirmed) ledger.update(sends, send, { claimedAt: null });
  if (result.outcome === 'refused') return endSend(ledger, outgoing, 'failed', result.reason);
  if (result.outcome === 'retry') {
    if (send.attempts > MAX_RETRIES) return endSend(ledger, outgoing, 'failed', result.reason);
    return waitAgain(ledger, outgoing, result.reason, {
      dueAt: shift(ledger.now, backoffMs(send.attempts)),
    });
  }

  const account = ledger.account(send.accountId);
  const change =
    result.outcome === 'token_dead'
      ? { status: result.status }
      : {
          blockReason: result.reason,
          blockedUntil: result.ms === null ? null : shift(ledger.now, result.ms),
        };
  // An answer to the old token says nothing about an account that was reconnected meanwhile.
  if (connectionId === account.connectionId) pauseSending(ledger, account, change);
  waitAgain(
    ledger,
    outgoing,
    sendingPause(account, ledger.now)?.reason ?? { code: 'unreachable' },
    { attempts: send.attempts - 1 },
  );
}

/** Records how calls ended, unless an echo or another server has settled them first. */
export function settleSends(ctx: Context, attempts: Attempt[]): Promise<void> {
  const byId = new Map(attempts.map((attempt) => [attempt.send.id, attempt]));
  return withLedger(
    ctx,
    [...new Set(attempts.map(({ send }) => send.accountId))],
    async (ledger) => {
      for (const outgoing of await findOutgoing(ledger.tx, anyOf(sends.id, [...byId.keys()]))) {
        const { send } = outgoing;
        const attempt = byId.get(send.id);
        if (!attempt) continue;
        const { result } = attempt;
        if (send.state === 'sent') {
          // Two like replies in one thread can each be matched to the other's echo.
          if (result.outcome === 'sent')
            ledger.update(sends, send, { platformId: result.platformId });
        } else if (
          result.outcome === 'sent' ||
          (send.state === 'sending' && send.attempts === attempt.send.attempts)
        ) {
          settle(ledger, outgoing, attempt);
        }
      }
    },
    { isBackground: true },
  );
}
