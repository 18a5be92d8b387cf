import { describeReason, type Reason } from '@reply-agent/contract';

/** A request that cannot be carried out. `extra` is added to the answer, beside `error`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly reason: Reason,
    readonly extra: Record<string, unknown> = {},
  ) {
    super(describeReason(reason));
  }
}
