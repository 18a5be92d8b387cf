import { setTimeout } from 'node:timers/promises';
import type { App } from './app.ts';

/** Runs the pipeline and the jobs until neither has anything left to do now. */
export async function drainApp({ ctx, pipeline }: App): Promise<void> {
  for (;;) {
    await pipeline.drain();
    const { rowCount } = await ctx.db.pool.query(
      `select 1 from pgboss.job where state in ('created', 'active') and name = any($1) limit 1`,
      [[...ctx.db.workers.keys()]],
    );
    if (!rowCount) return;
    await setTimeout(15);
  }
}
