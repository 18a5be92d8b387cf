import {
  AgentSettings,
  type ReasonCode,
  type SettingsChange,
  type SettingsEvidence,
} from '@reply-agent/contract';
import { eq } from 'drizzle-orm';
import { DAY, shift } from '../clock.ts';
import type { Context, Owner } from '../context.ts';
import { accounts, sends, type AccountRow } from '../db/schema/index.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { cancelSends, requeue } from '../pipeline/outbox.ts';
import { dmPeaksSince } from '../repositories/dm-limit.repository.ts';
import { lastReviewed } from '../repositories/drafts.repository.ts';
import { findOutgoing } from '../repositories/sends.repository.ts';
import { settingsHold } from '../rules/decide.ts';
import { toSwitchState } from './views.ts';

const EVIDENCE_REVIEWS = 200;

/** The settings whose changes are in the activity feed. */
const LOGGED = [
  ['mode', 'mode_changed'],
  ['threshold', 'threshold_changed'],
  ['replyDelaySec', 'delay_changed'],
  ['dmLimitPerPerson', 'dm_limit_changed'],
] as const satisfies [keyof SettingsChange, ReasonCode][];

export function toSettings(account: AccountRow): AgentSettings {
  return AgentSettings.parse({
    ...account,
    ...toSwitchState(account),
    accountId: account.id,
  });
}

export function updateSettings(
  ctx: Context,
  owner: Owner,
  accountId: string,
  change: SettingsChange,
): Promise<AgentSettings> {
  return withLedger(ctx, [accountId], async (ledger) => {
    const account = ledger.account(accountId);
    for (const [field, code] of LOGGED) {
      const to = change[field];
      if (to !== undefined && to !== account[field])
        ledger.accountEvent('changed', accountId, { code, from: account[field], to }, owner.device);
    }
    if (Object.keys(change).length > 0) ledger.update(accounts, account, change);
    ledger.touch(accountId);

    // The gate would catch these when they fall due; doing it now keeps Home truthful.
    if (change.liveDmEnabled === false)
      await cancelSends(
        ledger,
        { code: 'automation_off' },
        eq(sends.accountId, accountId),
        eq(sends.source, 'live'),
      );
    if (change.mode === undefined && change.threshold === undefined) return toSettings(account);
    for (const outgoing of await findOutgoing(
      ledger.tx,
      eq(sends.accountId, accountId),
      eq(sends.state, 'waiting'),
      eq(sends.source, 'agent'),
    )) {
      const reason = settingsHold(account, outgoing.draft?.confidence ?? 0);
      if (reason) requeue(ledger, outgoing, reason);
    }
    return toSettings(account);
  });
}

export async function settingsEvidence(ctx: Context, accountId: string): Promise<SettingsEvidence> {
  const reviewed = await lastReviewed(ctx.db.orm, accountId, EVIDENCE_REVIEWS);
  return {
    reviews: reviewed.map(({ confidence, caution, decision }) => ({
      confidence,
      canPost: caution === null,
      wasApprovedUnchanged: decision === 'approved',
    })),
    dmPeaks: await dmPeaksSince(ctx.db.orm, accountId, shift(ctx.clock.now(), -7 * DAY)),
  };
}
