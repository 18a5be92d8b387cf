import { z } from 'zod';
import type { PushRelay } from '../push-relay.ts';
import type { Faults } from './faults.ts';
import type { State } from './state.ts';
import type { Webhooks } from './webhooks.ts';

/** The behaviour that can be changed while the simulator runs. */
export const settingsSchema = z.strictObject({
  /** How long every Graph call takes, in real time. */
  latencyMs: z.number().min(0),
  /** Whether the account's own DMs and comments come back as webhooks. */
  hasEchoes: z.boolean(),
  privateRepliesPerHour: z.int().min(1),
  /** Meta's pages disagree on the unit of the 1,000 limit on a DM. */
  dmLimitUnit: z.enum(['bytes', 'characters']),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Messages offered on the page, grouped by the confidence the agent answers them with. */
export type Samples = Record<'high' | 'middling' | 'low', readonly string[]>;

/** The Meta app that this Instagram knows, and where and how the simulator runs. */
export interface SimulatorOptions extends Partial<Settings> {
  clock: { now(): Date };
  appId: string;
  appSecret: string;
  configId: string;
  /** Until there is one, webhooks go nowhere. */
  webhookUrl?: string;
  /** 127.0.0.1 unless given. */
  host?: string;
  /** A free port unless given. */
  port?: number;
  /** The origin in picture and paging links, when it is not the listening address. */
  publicUrl?: string;
  /** Keeps accounts, tokens, comments and threads across restarts. */
  stateFile?: string;
  samples?: Samples;
}

/** The three ways in which an app can put words before a follower. */
export const SEND_KINDS = ['public_reply', 'private_reply', 'dm'] as const;

/** A send as it arrived, before any check or fault. What could not be resolved is null. */
export interface SendRecord {
  seq: number;
  kind: (typeof SEND_KINDS)[number];
  accountId: string | null;
  recipientId: string | null;
  username: string | null;
  commentId: string | null;
  text: string;
  tag: string | null;
  at: string;
}

/** A send that reached the follower, whatever its caller was told. */
export interface Delivery extends SendRecord {
  /** The id of the comment or message that it became. */
  id: string;
}

/** Everything one simulator is made of; the first argument of its functions. */
export interface World {
  options: SimulatorOptions;
  settings: Settings;
  url: string;
  state: State;
  faults: Faults;
  webhooks: Webhooks;
  pushRelay: PushRelay;
  requests: SendRecord[];
  deliveries: Delivery[];
  now(): number;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** A request to the simulator's own controls that cannot be carried out. */
export class ControlError extends Error {
  readonly statusCode = 400;
}

/** Looks something up for a control, which is refused by name when it does not exist. */
export function existing<T>(items: Map<string, T>, key: string, what: string): T {
  const item = items.get(key);
  if (!item) throw new ControlError(`There is no ${what} "${key}".`);
  return item;
}
