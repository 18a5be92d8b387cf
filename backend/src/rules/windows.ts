import type { SendKind } from '@reply-agent/contract';
import { DAY, shift } from '../clock.ts';

export const DM_WINDOW_MS = DAY;
export const PRIVATE_REPLY_WINDOW_MS = 7 * DAY;
export const STALE_PUBLIC_REPLY_MS = DAY;

type Person = { lastInboundAt: Date | null };

/** When Instagram stops accepting a DM to someone. It has always been shut if they never wrote. */
export function dmWindowEnd(person: Person): Date {
  return person.lastInboundAt ? shift(person.lastInboundAt, DM_WINDOW_MS) : new Date(0);
}

/** When Instagram stops accepting this kind of send. A public reply has no window. */
export function windowEnd(kind: SendKind, person: Person, item: { at: Date } | null): Date | null {
  if (kind === 'public_reply') return null;
  if (kind === 'dm') return dmWindowEnd(person);
  return item ? shift(item.at, PRIVATE_REPLY_WINDOW_MS) : new Date(0);
}

/** Whether Instagram would still accept a DM to this person. */
export function isDmWindowOpen(person: Person, now: Date): boolean {
  return now < dmWindowEnd(person);
}
