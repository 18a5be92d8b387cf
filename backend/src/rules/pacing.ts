import type { DraftKind, SendKind, SendSource } from '@reply-agent/contract';
import { SECOND, shift } from '../clock.ts';
import type { ItemRow } from '../db/schema/items.ts';

const MAX_JITTER = 0.2;

/** When a reply is due: the delay counts from the arrival, plus 0–20%. `random` is in [0, 1). */
export function replyDueAt(receivedAt: Date, delaySec: number, random: number): Date {
  return shift(receivedAt, Math.round(delaySec * SECOND * (1 + MAX_JITTER * random)));
}

/** How long to wait after the given number of refused attempts. */
export function backoffMs(attempts: number): number {
  return 5 * SECOND * 3 ** (attempts - 1);
}

type Labelled = Pick<ItemRow, 'isQuestion' | 'purchaseIntent' | 'isComplaint' | 'flagged'>;

/** The priority of what cannot wait: the owner's own words, and a DM that must go while on air. */
export const AT_ONCE = 0;

/** Who gets the hourly budget first; lower is sooner. DMs have no budget and keep their order. */
export function sendPriority(kind: SendKind, source: SendSource, item: Labelled | null): number {
  if (source === 'owner' || source === 'live') return AT_ONCE;
  if (source === 'broadcast') return 4;
  if (kind === 'dm' || source === 'approved') return 1;
  return item?.isQuestion || item?.purchaseIntent ? 2 : 3;
}

/** A draft's place in the approval queue; lower is sooner. */
export function draftUrgency(item: Labelled, kind: DraftKind): number {
  if (item.isComplaint) return 0;
  return item.flagged || kind === 'thanks' ? 2 : 1;
}
