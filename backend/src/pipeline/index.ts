import { SECOND } from '../clock.ts';
import type { Context } from '../context.ts';
import { repeat } from '../repeat.ts';
import { accountsWithWork, type WaitingWork } from '../repositories/arrivals.repository.ts';
import { advanceBroadcasts } from './broadcasts.ts';
import { decideArrivals } from './decide.ts';
import { Courier } from './deliver.ts';
import { DraftPace } from './draft-pace.ts';
import { draftItems } from './draft.ts';
import { advanceFlows } from './flows.ts';
import { withLedger } from './ledger.ts';
import { lookUpUnconfirmed } from './look-ups.ts';
import { NewPostWatch } from './posts-sync.ts';
import { Pump } from './pump.ts';
import { runTimers } from './timers.ts';

const POLL_MS = 500;
const TIMERS_MS = 10 * SECOND;
const MAX_IN_FLIGHT = 512;

type Stage = Exclude<keyof WaitingWork, 'id'>;

export interface Pipeline {
  /** Runs the timers, then every stage until none has work that is due. */
  drain(): Promise<void>;
  /** Takes no more work, and waits for the calls in flight to be settled. */
  stop(): Promise<void>;
}

async function advanceAutomations(ctx: Context, accountIds: string[]): Promise<string[]> {
  const hadWork = await withLedger(
    ctx,
    accountIds,
    async (ledger) => [await advanceFlows(ledger), await advanceBroadcasts(ledger)],
    { isBackground: true },
  );
  return hadWork.includes(true) ? accountIds : [];
}

/** Starts the stages. Each takes its work from the database; signals only save it waiting for the poll. */
export function startPipeline(ctx: Context): Pipeline {
  const watch = new NewPostWatch();
  const { turns } = ctx.db;
  const shards = Array.from({ length: turns.shardCount }, () => {
    const courier = new Courier(ctx, MAX_IN_FLIGHT / turns.shardCount);
    return {
      courier,
      deciding: new Pump(ctx.log, 128, (ids) => decideArrivals(ctx, watch, ids)),
      sending: new Pump(ctx.log, 128, (ids) => courier.dispatch(ids)),
    };
  });
  // A model server is slow, and can write several drafts side by side.
  const pace = new DraftPace(ctx.config.llm ? 6 : 1);
  const drafting = new Pump(ctx.log, 8, (ids) => draftItems(ctx, pace, ids));
  const automating = new Pump(ctx.log, 8, (ids) => advanceAutomations(ctx, ids));
  const pumps = [
    drafting,
    automating,
    ...shards.flatMap((shard) => [shard.deciding, shard.sending]),
  ];
  const wakeShards = (stage: 'deciding' | 'sending', ids: string[]): void =>
    ids.forEach((id) => shards[turns.shardOf(id)]?.[stage].wake([id]));
  const wake: Record<Stage, (ids: string[]) => void> = {
    hasArrivals: (ids) => wakeShards('deciding', ids),
    hasDrafting: (ids) => drafting.wake(ids),
    hasAutomations: (ids) => automating.wake(ids),
    hasSends: (ids) => wakeShards('sending', ids),
  };
  ctx.bus.on('arrivalsStored', wake.hasArrivals);
  ctx.bus.on('draftsWanted', wake.hasDrafting);
  ctx.bus.on('sendsDue', wake.hasSends);

  async function poll(): Promise<void> {
    const waiting = await accountsWithWork(ctx.db.orm, ctx.clock.now());
    for (const stage of Object.keys(wake) as Stage[]) {
      wake[stage](waiting.filter((work) => work[stage]).map((work) => work.id));
    }
  }

  async function untilIdle(): Promise<void> {
    for (;;) {
      const busy = [
        ...pumps.flatMap((pump) => pump.busy ?? []),
        ...shards.flatMap(({ courier }) => [...courier.deliveries]),
        ...watch.syncing.values(),
      ];
      if (busy.length === 0) return;
      await Promise.all(busy);
    }
  }

  const loops = [
    repeat(ctx.log, POLL_MS, poll),
    repeat(ctx.log, TIMERS_MS, () => runTimers(ctx)),
    repeat(ctx.log, SECOND, () => lookUpUnconfirmed(ctx)),
  ];
  return {
    async drain() {
      let hasChanged: boolean;
      const noteChange = (): void => void (hasChanged = true);
      ctx.bus.on('events', noteChange);
      await runTimers(ctx);
      do {
        hasChanged = await lookUpUnconfirmed(ctx);
        await poll();
        await untilIdle();
      } while (hasChanged);
      ctx.bus.off('events', noteChange);
    },
    async stop() {
      await Promise.all([...loops, ...pumps].map((part) => part.stop()));
      await untilIdle();
    },
  };
}
