import { EventEmitter } from 'node:events';
import { createEngine, createReader } from '@reply-agent/agent';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Context } from '../context.ts';
import { openDatabase } from '../db/database.ts';
import { InstagramClient } from '../instagram/client.ts';
import { createVault } from '../instagram/vault.ts';
import { startJobs } from '../jobs/index.ts';
import { OperatorError } from '../operator-error.ts';
import { distPath } from '../paths.ts';
import { startPipeline, type Pipeline } from '../pipeline/index.ts';
import { startRealtime } from '../realtime/sockets.ts';
import { storedEntries } from '../repositories/knowledge.repository.ts';
import { buildServer } from '../routes/server.ts';
import { createLog } from './log.ts';

export interface AppOptions {
  clock?: Clock;
  random?: () => number;
  log?: Logger;
  /** Off where scheduled jobs are run by hand. */
  hasSchedules?: boolean;
}

export interface App {
  ctx: Context;
  pipeline: Pipeline;
  /** Takes no more requests, lets calls to Instagram finish and be settled, then closes everything. */
  stop(): Promise<void>;
}

/** Builds the whole server and starts listening. */
export async function startApp(config: Config, options: AppOptions = {}): Promise<App> {
  const log = options.log ?? createLog(config.logLevel);
  const db = await openDatabase(config, log);
  const workersDir = distPath('workers');
  const ctx: Context = {
    config,
    log,
    db,
    clock: options.clock ?? { now: () => new Date() },
    random: options.random ?? Math.random,
    bus: new EventEmitter(),
    vault: createVault(config.secretKey),
    instagram: new InstagramClient(config.meta),
    agent: {
      reader: createReader({ workersDir }),
      engine: createEngine({
        workersDir,
        modelServer: config.llm,
        loadEntries: (accountId) => storedEntries(db.orm, accountId),
      }),
    },
  };

  const jobs = await startJobs(ctx, options.hasSchedules ?? true);
  const server = await buildServer(ctx);
  const realtime = startRealtime(ctx, server.server);
  const pipeline = startPipeline(ctx);
  async function stop(): Promise<void> {
    await realtime.stop();
    // A connection that was busy when closing began would otherwise linger for its whole keep-alive time.
    const sweeper = setInterval(() => server.server.closeIdleConnections(), 50);
    await server.close().finally(() => clearInterval(sweeper));
    await pipeline.stop();
    await jobs.stop();
    await Promise.all([ctx.agent.engine.close(), ctx.agent.reader.close(), ctx.instagram.close()]);
    await db.close();
  }

  await server.listen({ host: config.host, port: config.port }).catch(async (error: unknown) => {
    await stop();
    throw new OperatorError(
      `Cannot listen on ${config.host}:${config.port}. Set HOST or PORT. (${String(error)})`,
    );
  });
  return { ctx, pipeline, stop };
}
