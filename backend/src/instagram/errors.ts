import type { Reason, ReasonCode } from '@reply-agent/contract';
import { HOUR, MINUTE } from '../clock.ts';
import type { SendResult } from './types.ts';

export type Failure = Exclude<SendResult, { outcome: 'sent' }>;

/** A Graph call that failed. It carries our class of the error, never Meta's text. */
export class GraphError extends Error {
  constructor(readonly failure: Failure) {
    super(`Instagram call failed: ${'reason' in failure ? failure.reason.code : failure.outcome}`);
  }

  /** How to tell the owner. */
  get reason(): Reason {
    if (this.failure.outcome === 'token_dead') return { code: `token_${this.failure.status}` };
    return this.failure.outcome === 'unknown' ? { code: 'unreachable' } : this.failure.reason;
  }
}

const THROTTLE_MS = 15 * MINUTE;
const BLOCK_MS = 3 * HOUR;

const refused = (code: ReasonCode): Failure => ({ outcome: 'refused', reason: { code } });
const paused = (code: ReasonCode, ms: number | null): Failure => ({
  outcome: 'paused',
  reason: { code },
  ms,
});
const throttled = paused('throttled', THROTTLE_MS);

type Table = [numbers: number[], failure: Failure][];

const BY_SUBCODE: Table = [
  [[458], { outcome: 'token_dead', status: 'revoked' }],
  [[2534040, 2018352], throttled],
  [[1893063, 2018338], paused('sending_blocked', BLOCK_MS)],
  [[1772107], { outcome: 'unknown' }],
  [[2534022, 2018278, 2018065], refused('window_closed')],
  [[2534023], refused('already_replied')],
  [[2534025, 2534066, 33], refused('comment_unavailable')],
  [[2534014, 2018001, 1545041, 2018108, 2534001, 1545133], refused('person_unavailable')],
  [[2534038, 2534015], refused('text_refused')],
  [[2534037, 2018300], refused('other_app')],
  [[2534041], paused('messages_access_off', null)],
  [[2534029], paused('sending_blocked', null)],
];

const BY_CODE: Table = [
  [[190, 102], { outcome: 'token_dead', status: 'expired' }],
  [[4, 17, 32, 341, 613, 80002, 80006], throttled],
  [[368], paused('sending_blocked', BLOCK_MS)],
  [[1, 2, -1], { outcome: 'unknown' }],
  [[10900], refused('already_replied')],
  [[9010, 551, 10903, 230], refused('person_unavailable')],
  [[506], refused('text_refused')],
  [[9000001], refused('comment_unavailable')],
  [[2018300], refused('other_app')],
  [[36103], paused('sending_blocked', null)],
  // A bare 10 can also be one closed window, so it fails its send and does not pause the account.
  [[10], refused('permission_missing')],
];

function lookUp(table: Table, number: number | undefined): Failure | undefined {
  return table.find(([numbers]) => number !== undefined && numbers.includes(number))?.[1];
}

/** Classifies by subcode, then code; never by type or text, which vary. `waitMs` comes from the usage header. */
export function classify(
  status: number,
  error: { code: number; error_subcode?: number | undefined } | undefined,
  waitMs: number | null,
): Failure {
  const known =
    lookUp(BY_SUBCODE, error?.error_subcode) ??
    lookUp(BY_CODE, error?.code) ??
    (status === 429 ? throttled : undefined);
  if (known) return known === throttled && waitMs ? paused('throttled', waitMs) : known;
  if (!error || status >= 500) return { outcome: 'unknown' };
  if (error.code === 3 || (error.code >= 200 && error.code <= 299))
    return paused('permission_missing', null);
  return { outcome: 'refused', reason: { code: 'instagram_refused', errorCode: error.code } };
}
