import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { fromDrizzle, type PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { SECOND } from '../clock.ts';
import type { Config } from '../config.ts';
import { distPath } from '../paths.ts';
import { repeat } from '../repeat.ts';
import { openEmbedded, type Embedded } from './embedded.ts';
import { createBoss, type JobName, type JobPayloads } from './jobs.ts';
import { runUpkeep } from './upkeep.ts';

export type Queryable = Omit<NodePgDatabase, 'transaction'>;

/** A transaction. Inside one, use nothing else: the embedded database has one connection and would deadlock. */
export type Tx = Queryable & {
  /** Adds a job that commits with the transaction. */
  enqueue<N extends JobName>(name: N, data: JobPayloads[N]): Promise<void>;
  afterCommit(action: () => void): void;
};

export interface Database {
  orm: Queryable;
  pool: pg.Pool;
  boss: PgBoss;
  /** Null on PostgreSQL. */
  embedded: Embedded | null;
  /** This process's pg-boss workers, which are woken when their job commits. */
  workers: Map<JobName, string>;
  /** On the embedded database, background transactions take turns, so a request waits for one at most. */
  transaction<T>(work: (tx: Tx) => Promise<T>, options?: { isBackground?: boolean }): Promise<T>;
  /** Called by intake: background work gives way while webhooks are arriving. */
  noteIntake(): void;
  close(): Promise<void>;
}

const MIGRATION_LOCK = 7_416_001;
const UPKEEP_MS = 2 * SECOND;
const MAX_GIVE_WAY_MS = 50;
/** Fewer commits than this during one background transaction is a trickle, which needs no room made. */
const BUSY_INTAKE = 2;
const ORM_OPTIONS = { casing: 'snake_case' } as const;

function createPool(config: Config, embedded: Embedded | null, log: Logger): pg.Pool {
  const pool = new pg.Pool(
    embedded
      ? {
          host: embedded.socketDir,
          port: 5432,
          user: 'postgres',
          database: 'postgres',
          ssl: false,
          max: 1,
          idleTimeoutMillis: 0,
        }
      : {
          connectionString: config.databaseUrl ?? '',
          max: 12,
          idleTimeoutMillis: 0,
          connectionTimeoutMillis: 4 * SECOND,
          options: '-c jit=off -c random_page_cost=1.1',
        },
  );
  pool.on('error', (error) => log.warn({ err: error }, 'Lost a database connection'));
  // A connection that dies while borrowed fails its query; unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

async function migrateUnderLock(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client, ORM_OPTIONS), { migrationsFolder: distPath('migrations') });
  } finally {
    await client.query(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
    client.release();
  }
}

/** Opens and migrates the database. A guest may share the embedded one with a running server. */
export async function openDatabase(
  config: Config,
  log: Logger,
  options: { canBeGuest?: boolean } = {},
): Promise<Database> {
  const embedded = config.databaseUrl
    ? null
    : await openEmbedded(config.dataDir, options.canBeGuest ?? false);
  const pool = createPool(config, embedded, log);
  if (embedded?.isHost !== false) await migrateUnderLock(pool);
  const upkeep = embedded?.isHost ? repeat(log, UPKEEP_MS, () => runUpkeep(pool)) : null;
  const boss = createBoss(pool, embedded !== null, log);
  const workers = new Map<JobName, string>();
  // Drizzle works out column names once per instance, so each connection keeps its own.
  const orms = new WeakMap<pg.PoolClient, NodePgDatabase>();

  async function transact<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const orm = orms.get(client) ?? drizzle(client, ORM_OPTIONS);
    orms.set(client, orm);
    const actions: (() => void)[] = [];
    const result = await orm
      .transaction((inner) =>
        work(
          Object.assign(inner, {
            afterCommit: (action: () => void) => void actions.push(action),
            async enqueue(name: JobName, data: object) {
              await boss.send(name, data, { db: fromDrizzle(inner, sql) });
              const worker = workers.get(name);
              if (worker) actions.push(() => boss.notifyWorker(worker));
            },
          }) as unknown as Tx,
        ),
      )
      .finally(() => client.release());
    for (const action of actions) action();
    return result;
  }

  let intakeCommits = 0;
  let turn: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    let startedAt = 0;
    const result = turn.then(() => {
      startedAt = performance.now();
      return transact(work);
    });
    turn = result
      .catch(() => undefined)
      .then(async () => {
        const isBusy = intakeCommits >= BUSY_INTAKE;
        intakeCommits = 0;
        if (isBusy) await setTimeout(Math.min(MAX_GIVE_WAY_MS, performance.now() - startedAt));
      });
    return result;
  }

  return {
    orm: drizzle(pool, ORM_OPTIONS),
    pool,
    boss,
    embedded,
    workers,
    transaction: (work, { isBackground } = {}) =>
      embedded && isBackground ? inTurn(work) : transact(work),
    noteIntake: () => void (intakeCommits += 1),
    async close() {
      await upkeep?.stop();
      await pool.end();
      await embedded?.close();
    },
  };
}
