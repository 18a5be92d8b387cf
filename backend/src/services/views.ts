import type { SocialAccount, SwitchResult } from '@reply-agent/contract';
import type { AccountRow } from '../db/schema/index.ts';
import { sendingPause } from '../rules/pause.ts';

export function isoOrNull(time: Date | null | undefined): string | null {
  return time?.toISOString() ?? null;
}

/** Instagram withholds some names, and the owner must still tell those people apart. */
export function nameOf(person: { username: string | null; platformUserId: string }): string {
  return person.username ?? `Instagram user …${person.platformUserId.slice(-4)}`;
}

export function toSocialAccount(account: AccountRow, now: Date): SocialAccount {
  const { id, userId, platformAccountId, username, avatarUrl, status, enabled } = account;
  const pause = sendingPause(account, now);
  return {
    id,
    userId,
    platformAccountId,
    username,
    avatarUrl,
    status,
    enabled,
    sendingPause: pause && { reason: pause.reason, until: isoOrNull(pause.until) },
  };
}

export function sumOf(tallies: { count: number }[]): number {
  return tallies.reduce((sum, tally) => sum + tally.count, 0);
}

export function toSwitchState(
  account: AccountRow,
): Pick<SwitchResult, 'enabled' | 'version' | 'switchedAt'> {
  const { enabled, switchVersion, switchedAt } = account;
  return { enabled, version: switchVersion, switchedAt: isoOrNull(switchedAt) };
}
