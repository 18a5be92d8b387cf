import { SECOND } from '../clock.ts';
import type { Context } from '../context.ts';
import { repeat } from '../repeat.ts';
import { accountsWithWork } from '../repositories/arrivals.repository.ts';
import { advanceBroadcasts } from './broadcasts.ts';
import { decideArrivals } from './decide.ts';
import { Courier } from './deliver.ts';
import { draftItems } from './draft.ts';
import { advanceFlows } from './flows.ts';
import { withLedger } from './ledger.ts';
import { lookUpUnconfirmed } from './look-ups.ts';
import { NewPostWatch } from './posts-sync.ts';
import { Pump } from './pump.ts';
import { runTimers } from './timers.ts';

const POLL_MS = 500;
const TIMERS_MS = 10 * SECOND;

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
  const courier = new Courier(ctx);
  const pumps = {
    hasArrivals: new Pump(ctx.log, 128, (ids) => decideArrivals(ctx, watch, ids)),
    hasDrafting: new Pump(ctx.log, 8, (ids) => draftItems(ctx, ids)),
    hasAutomations: new Pump(ctx.log, 8, (ids) => advanceAutomations(ctx, ids)),
    hasSends: new Pump(ctx.log, 128, (ids) => courier.dispatch(ids)),
  };
  ctx.bus.on('arrivalsStored', (ids) => pumps.hasArrivals.wake(ids));
  ctx.bus.on('draftsWanted', (ids) => pumps.hasDrafting.wake(ids));
  ctx.bus.on('sendsDue', (ids) => pumps.hasSends.wake(ids));

  async function poll(): Promise<void> {
    const waiting = await accountsWithWork(ctx.db.orm, ctx.clock.now());
    for (const stage of Object.keys(pumps) as (keyof typeof pumps)[]) {
      pumps[stage].wake(waiting.filter((work) => work[stage]).map((work) => work.id));
    }
  }

  async function untilIdle(): Promise<void> {
    for (;;) {
      const busy = [
        ...Object.values(pumps).flatMap((pump) => pump.busy ?? []),
        ...courier.deliveries,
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
      await Promise.all([...loops, ...Object.values(pumps)].map((part) => part.stop()));
      await untilIdle();
    },
  };
}
