import type { CallKind, Fault } from '../world/faults.ts';
import type { Account } from '../world/state.ts';
import type { World } from '../world/world.ts';

export const GRAPH_VERSION = 'v27.0';

/** One Graph request. Query, form and JSON parameters are merged, as Meta merges them. */
export interface Call {
  world: World;
  method: string;
  node: string;
  edge: string;
  params: Record<string, unknown>;
  token: string;
  fault?: Fault;
}

/** What a request turned out to ask for. */
export interface Operation {
  kind: CallKind;
  /** The account that the token must have been granted. */
  account?: Account;
  /** Whose faults apply, for a call that addresses no one account. */
  accountIds?: Iterable<string>;
  /** Does the work. A string is JSON that is already written. */
  run(): object | string;
}

/** A parameter as text, whichever way it was sent. */
export function param(call: Call, name: string): string | undefined {
  const value = call.params[name];
  return ['string', 'number', 'boolean'].includes(typeof value) ? String(value) : undefined;
}
