import type { ReadFailure } from '../types.ts';

/** Stops reading with a reason that the owner can act on. */
export class Unreadable extends Error {
  readonly reason: { code: ReadFailure } & Record<string, string | number>;

  constructor(code: ReadFailure, params: Record<string, string | number> = {}) {
    super(code);
    this.reason = { ...params, code };
  }
}
