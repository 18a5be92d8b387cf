import { setTimeout } from 'node:timers/promises';
import type { RouteOutput, SwitchRequest, SwitchResult } from '@reply-agent/contract';
import { eq, isNotNull } from 'drizzle-orm';
import { SECOND, shift } from '../clock.ts';
import type { Context, Owner } from '../context.ts';
import { accounts, items, sends, type AccountRow } from '../db/schema/index.ts';
import { withLedger, type Ledger } from '../pipeline/ledger.ts';
import { cancelSends, requeue } from '../pipeline/outbox.ts';
import { routeItems } from '../pipeline/route-item.ts';
import { loadTriggers } from '../pipeline/trigger-match.ts';
import { Refusal } from '../refusal.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import { findItemsWithPeople, isMissed } from '../repositories/items.repository.ts';
import { found } from '../repositories/rows.ts';
import {
  countUnsettled,
  findOutgoing,
  resumeAutomations,
  stopWaiting,
} from '../repositories/sends.repository.ts';
import { PRIVATE_REPLY_WINDOW_MS } from '../rules/windows.ts';
import { toSwitchState } from './views.ts';

const IN_FLIGHT_WAIT_MS = 2 * SECOND;
const IN_FLIGHT_POLL_MS = 20;
const CATCH_UP_CHUNK = 500;

function flip(ledger: Ledger, owner: Owner, account: AccountRow, enabled: boolean): void {
  if (account.enabled !== enabled) {
    ledger.update(accounts, account, { enabled, switchedAt: ledger.now });
    ledger.accountEvent(
      'changed',
      account.id,
      { code: enabled ? 'agent_on' : 'agent_off' },
      owner.device,
    );
  }
  // Raised by a repeated Off too, so that an On from before it is refused.
  ledger.update(accounts, account, { switchVersion: account.switchVersion + 1 });
  ledger.touch(account.id);
}

/** Stops everything waiting, and returns the accounts as they then stand. */
function switchOff(ctx: Context, owner: Owner, accountIds: string[]): Promise<AccountRow[]> {
  return withLedger(ctx, accountIds, async (ledger) => {
    for (const account of ledger.accounts) {
      flip(ledger, owner, account, false);
      await stopWaiting(ledger.tx, account.id);
    }
    return ledger.accounts;
  });
}

/** Gives the requests that are already with Instagram a moment to end. */
async function awaitInFlight(
  ctx: Context,
  accountIds: string[],
): Promise<RouteOutput<'stopAllAccounts'>> {
  const deadline = performance.now() + IN_FLIGHT_WAIT_MS;
  for (;;) {
    const { stopped, sending, unconfirmed } = await countUnsettled(ctx.db.orm, accountIds);
    if (sending === 0 || performance.now() >= deadline)
      return { stopped, inFlight: sending + unconfirmed };
    await setTimeout(IN_FLIGHT_POLL_MS);
  }
}

function switchOn(
  ctx: Context,
  owner: Owner,
  accountId: string,
  request: SwitchRequest,
): Promise<SwitchResult> {
  return withLedger(ctx, [accountId], async (ledger) => {
    const account = ledger.account(accountId);
    if (!account.enabled) {
      if (request.version !== undefined && request.version !== account.switchVersion)
        throw new Refusal(409, { code: 'switch_conflict' });
      flip(ledger, owner, account, true);
      const stopped = [eq(sends.accountId, accountId), eq(sends.state, 'stopped')];
      if (request.discardStopped) await cancelSends(ledger, { code: 'discarded' }, ...stopped);
      else {
        for (const outgoing of await findOutgoing(ledger.tx, ...stopped, isNotNull(sends.draftId)))
          requeue(ledger, outgoing, { code: 'stopped' });
        await resumeAutomations(ledger.tx, accountId);
        ledger.signal('sendsDue', accountId);
      }
    }
    return { ...toSwitchState(account), stopped: 0, inFlight: 0 };
  });
}

/** Sets the kill switch to a target state. */
export async function setSwitch(
  ctx: Context,
  owner: Owner,
  accountId: string,
  request: SwitchRequest,
): Promise<SwitchResult> {
  if (request.enabled) return switchOn(ctx, owner, accountId, request);
  const account = found(await switchOff(ctx, owner, [accountId]));
  return { ...toSwitchState(account), ...(await awaitInFlight(ctx, [accountId])) };
}

export async function stopAllAccounts(
  ctx: Context,
  owner: Owner,
): Promise<RouteOutput<'stopAllAccounts'>> {
  const owned = await findAccounts(ctx.db.orm, eq(accounts.userId, owner.userId));
  const accountIds = owned.map((account) => account.id);
  await switchOff(ctx, owner, accountIds);
  return awaitInFlight(ctx, accountIds);
}

/** The oldest arrival that catching up still looks at. */
export function catchUpSince(now: Date): Date {
  return shift(now, -PRIVATE_REPLY_WINDOW_MS);
}

/** Decides again what arrived while the agent was off. Returns how many items that was. */
export async function catchUp(ctx: Context, accountId: string): Promise<number> {
  for (let total = 0; ;) {
    const count = await withLedger(ctx, [accountId], async (ledger) => {
      if (!ledger.account(accountId).enabled) throw new Refusal(409, { code: 'switch_on_first' });
      const missed = await findItemsWithPeople(
        ledger.tx,
        isMissed(accountId, catchUpSince(ledger.now)),
        CATCH_UP_CHUNK,
      );
      for (const { item } of missed) ledger.update(items, item, { isCatchUp: true });
      await routeItems(ledger, missed, await loadTriggers(ledger.tx, [accountId]));
      ledger.touch(accountId);
      return missed.length;
    });
    total += count;
    if (count < CATCH_UP_CHUNK) return total;
  }
}
