import type { DmMeter, Reason } from '@reply-agent/contract';
import { DAY } from '../clock.ts';

/** A DM holds its slot for this long after it was claimed. */
export const DM_SLOT_MS = DAY;

/** A person's use of the limit, from the claim times (ms, ascending) of the DMs that count. */
export function dmMeter(claims: number[], limit: number, now: Date): DmMeter {
  const held = claims.filter((claim) => claim + DM_SLOT_MS > now.getTime());
  // Under a lowered limit several slots must free before one more DM fits.
  const freeing = held[held.length - limit];
  return {
    used: held.length,
    limit,
    nextSlotAt: freeing === undefined ? null : new Date(freeing + DM_SLOT_MS).toISOString(),
  };
}

/** Why one more DM does not fit, if so. `promised` are DMs that wait or are drafted already. */
export function checkDmLimit(meter: DmMeter, promised = 0): Reason | null {
  if (meter.used + promised < meter.limit) return null;
  return { code: 'dm_limit', ...(meter.nextSlotAt && { freesAt: meter.nextSlotAt }) };
}
