import { z } from 'zod';
import type { Push } from '../push-relay.ts';
import { accountOf } from '../world/content.ts';
import { faultSchema } from '../world/faults.ts';
import {
  ControlError,
  SEND_KINDS,
  settingsSchema,
  type SendRecord,
  type Settings,
  type World,
} from '../world/world.ts';
import { account, command } from './command.ts';

const timeoutMs = z.int().min(1).default(10_000);
const logFilter = z.object({
  account: account.optional(),
  kind: z.enum(SEND_KINDS).optional(),
  /** Only what came after this `seq`. */
  after: z.int().min(0).default(0),
});

const idOf = (world: World, key: string | undefined): string | undefined =>
  key === undefined ? undefined : accountOf(world, key).id;

function readLog<T extends SendRecord>(
  world: World,
  log: T[],
  filter: z.output<typeof logFilter>,
): T[] {
  const accountId = idOf(world, filter.account);
  return log
    .slice(filter.after)
    .filter(
      (send) =>
        (!accountId || send.accountId === accountId) && (!filter.kind || send.kind === filter.kind),
    );
}

/** Applies the settings that are given and keeps the rest. */
export function withSettings(settings: Settings, changes: Partial<Settings>): Settings {
  const given = Object.entries(changes).filter(
    ([name, value]) => name in settings && value !== undefined,
  );
  return { ...settings, ...Object.fromEntries(given) };
}

/** Controls for how Instagram behaves, and the records of what it was asked to do. */
export const conditionCommands = {
  configure: command(settingsSchema.partial().shape, (world, changes) => {
    world.settings = withSettings(world.settings, changes);
  }),

  addFault: command(faultSchema.shape, (world, input) => ({
    id: world.faults.add({ ...input, account: idOf(world, input.account) }).id,
  })),

  clearFaults: command(
    {
      id: z.int().optional(),
      account: account.optional(),
      type: faultSchema.shape.type.optional(),
    },
    (world, filter) => world.faults.clear({ ...filter, account: idOf(world, filter.account) }),
  ),

  waitForFault: command({ id: z.int(), hits: z.int().default(1), timeoutMs }, (world, input) =>
    world.faults.untilHit(input.id, input.hits, AbortSignal.timeout(input.timeoutMs)).catch(() => {
      throw new ControlError(`Fault ${input.id} did not strike ${input.hits} calls in time.`);
    }),
  ),

  flush: command({ timeoutMs }, (world, input) => world.webhooks.flush(input.timeoutMs)),

  holdWebhooks: command({}, (world) => world.webhooks.hold()),

  releaseWebhooks: command({ isReversed: z.boolean().default(false) }, (world, input) =>
    world.webhooks.release(input.isReversed),
  ),

  requests: command(logFilter.shape, (world, filter) => readLog(world, world.requests, filter)),

  deliveries: command(logFilter.shape, (world, filter) => readLog(world, world.deliveries, filter)),

  counts: command({}, ({ requests, deliveries }) => ({
    requests: requests.length,
    deliveries: deliveries.length,
  })),

  pushes: command({ to: z.string().optional() }, ({ pushRelay }, { to }): Push[] =>
    pushRelay.pushes.filter((push) => !to || push.to === to),
  ),

  unregisterDevice: command(
    { token: z.string(), reportedIn: z.enum(['ticket', 'receipt']).default('ticket') },
    ({ pushRelay }, { token, reportedIn }) => {
      pushRelay.unregistered.set(token, reportedIn);
    },
  ),
};
