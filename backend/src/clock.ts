/** The only source of time. Tests pass one that they can move. */
export interface Clock {
  now(): Date;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A time `ms` later, or earlier if negative. */
export function shift(time: Date, ms: number): Date {
  return new Date(time.getTime() + ms);
}
