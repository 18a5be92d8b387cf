import type { Reason } from '@reply-agent/contract';
import type { AccountRow } from '../db/schema/accounts.ts';
import type { SubscriberRow } from '../db/schema/subscribers.ts';

export interface SendingPause {
  reason: Reason;
  until: Date | null;
}

/** Why Instagram will take nothing from this account just now, if so. */
export function sendingPause(
  account: Pick<AccountRow, 'status' | 'blockReason' | 'blockedUntil'>,
  now: Date,
): SendingPause | null {
  if (account.status !== 'active')
    return { reason: { code: `token_${account.status}` }, until: null };
  if (!account.blockReason || (account.blockedUntil && account.blockedUntil <= now)) return null;
  return { reason: account.blockReason, until: account.blockedUntil };
}

/** Whether the AI is paused in a conversation, from this app or by a reply in Instagram. */
export function isAiPaused(
  person: Pick<SubscriberRow, 'aiPaused' | 'aiPausedUntil'>,
  now: Date,
): boolean {
  return person.aiPaused || (person.aiPausedUntil !== null && now < person.aiPausedUntil);
}
