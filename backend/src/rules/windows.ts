import type { SendKind } from '@reply-agent/contract';
import { DAY, HOUR, shift } from '../clock.ts';

export const DM_WINDOW_MS = DAY;
export const PRIVATE_REPLY_WINDOW_MS = 7 * DAY;
export const STALE_PUBLIC_REPLY_MS = DAY;
/** A DM draft with this long left goes to the top of the queue, and the owner is told. */
export const EXPIRING_SOON_MS = 2 * HOUR;

/** When Instagram stops accepting a DM to someone. It has always been shut if they never wrote. */
export function dmWindowEnd(person: { lastInboundAt: Date | null }): Date {
  return person.lastInboundAt ? shift(person.lastInboundAt, DM_WINDOW_MS) : new Date(0);
}

/** Whether Instagram would still accept this kind of send. */
export function isWindowOpen(
  kind: SendKind,
  person: { lastInboundAt: Date | null },
  item: { at: Date } | null,
  now: Date,
): boolean {
  if (kind === 'public_reply') return true;
  if (kind === 'dm') return now < dmWindowEnd(person);
  return item !== null && now < shift(item.at, PRIVATE_REPLY_WINDOW_MS);
}
