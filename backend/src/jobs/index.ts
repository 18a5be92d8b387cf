import { SECOND } from '../clock.ts';
import type { Context } from '../context.ts';
import type { JobName, JobPayloads } from '../db/jobs.ts';
import { inParallel } from '../in-parallel.ts';
import { repeat, type Stoppable } from '../repeat.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import { accountsLackingVectors } from '../repositories/knowledge.repository.ts';
import { sendingPause } from '../rules/pause.ts';
import { checkConnection } from '../services/connection.service.ts';
import { prune } from '../services/events.service.ts';
import { embedKnowledge, readFile } from '../services/indexing.service.ts';
import { learnFromReview } from '../services/learning.service.ts';
import { notifyOwners } from '../services/notifications.service.ts';
import { checkReceipts } from '../services/push.service.ts';
import { fetchProfiles, notePost, sweep } from '../services/sweep.service.ts';

const NOTIFY_MS = 3 * SECOND;

interface Job<N extends JobName> {
  run(ctx: Context, data: JobPayloads[N]): Promise<void>;
  /** For a scheduled job, which one of the servers runs. */
  cron?: string;
}

async function checkConnections(ctx: Context): Promise<void> {
  const unpaused = (await findAccounts(ctx.db.orm)).filter(
    (account) => !sendingPause(account, ctx.clock.now()),
  );
  await inParallel(unpaused, (account) => checkConnection(ctx, account));
  await checkReceipts(ctx);
}

export const JOBS: { [N in JobName]: Job<N> } = {
  'read-file': { run: (ctx, { fileId }) => readFile(ctx, fileId) },
  'embed-knowledge': { run: (ctx, { accountId }) => embedKnowledge(ctx, accountId) },
  'learn-from-review': { run: (ctx, { draftId }) => learnFromReview(ctx, draftId) },
  'sync-posts': { run: notePost },
  'fetch-profiles': { run: (ctx, { subscriberIds }) => fetchProfiles(ctx, subscriberIds) },
  sweep: { run: sweep, cron: '*/10 * * * *' },
  'check-connections': { run: checkConnections, cron: '7 * * * *' },
  prune: { run: prune, cron: '23 3 * * *' },
};

async function startWorker<N extends JobName>(
  ctx: Context,
  name: N,
  hasSchedules: boolean,
): Promise<void> {
  const { boss, workers } = ctx.db;
  const { run, cron } = JOBS[name];
  // The heartbeat is what lets another server, or this one after a crash, take over a job within seconds.
  await boss.createQueue(name, {
    heartbeatSeconds: 10,
    retryLimit: 5,
    retryDelay: 2,
    retryBackoff: true,
    deleteAfterSeconds: 3600,
    ...(cron && { policy: 'exclusive', retryLimit: 0 }),
  });
  const id = await boss.work<JobPayloads[N]>(
    name,
    { pollingIntervalSeconds: cron ? 10 : 3 },
    async (jobs) => {
      try {
        for (const job of jobs) await run(ctx, job.data);
      } catch (error: unknown) {
        ctx.log.error({ err: error, job: name }, 'A job failed');
        // pg-boss stores what is thrown, and a query's error holds its parameters.
        throw new Error(`${name} failed`);
      } finally {
        // Otherwise a worker sleeps a whole polling interval between the jobs of a backlog.
        boss.notifyWorker(id);
      }
    },
  );
  workers.set(name, id);
  if (cron && hasSchedules) await boss.schedule(name, cron);
}

/** Starts pg-boss's workers and schedules, and the task that sends pushes. */
export async function startJobs(ctx: Context, hasSchedules: boolean): Promise<Stoppable> {
  const { boss } = ctx.db;
  await boss.start();
  for (const name of Object.keys(JOBS) as JobName[]) await startWorker(ctx, name, hasSchedules);
  await ctx.db.transaction(async (tx) => {
    for (const accountId of await accountsLackingVectors(tx))
      await tx.enqueue('embed-knowledge', { accountId });
    if (hasSchedules)
      for (const name of ['check-connections', 'sweep'] as const) await tx.enqueue(name, {});
  });
  const notifier = repeat(ctx.log, NOTIFY_MS, () => notifyOwners(ctx));
  return {
    async stop() {
      await notifier.stop();
      await boss.stop({ timeout: 12 * SECOND });
    },
  };
}
