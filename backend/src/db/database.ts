import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { SECOND } from '../clock.ts';
import type { Config } from '../config.ts';
import { distPath } from '../paths.ts';
import { repeat } from '../repeat.ts';
import { openEmbedded, type Embedded } from './embedded.ts';
import { createBoss, type JobName, type JobPayloads } from './jobs.ts';
import { BEGIN_BY_KEY, preparing } from './prepared.ts';
import { Turns } from './turns.ts';
import { refreshPlans, runUpkeep } from './upkeep.ts';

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
  turns: Turns;
  /** With `inTurnOf` it is background work, which waits for its turn in that account's shard. */
  transaction<T>(
    work: (tx: Tx) => Promise<T>,
    options?: { inTurnOf?: string | undefined },
  ): Promise<T>;
  /** Runs intake's one statement with a plan that is made once. */
  intake<T>(write: (db: Queryable) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const MIGRATION_LOCK = 7_416_001;
const POSTGRES_SHARDS = 4;
const UPKEEP_MS = 2 * SECOND;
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
  const isGuest = embedded?.isHost === false;
  if (!isGuest) await migrateUnderLock(pool);
  const upkeep = isGuest
    ? null
    : repeat(log, UPKEEP_MS, () => (embedded ? runUpkeep : refreshPlans)(pool));
  const boss = createBoss(pool, embedded !== null, log);
  const workers = new Map<JobName, string>();
  // Drizzle works out column names once per instance, so each connection keeps its own.
  const orms = new WeakMap<pg.PoolClient, { plain: Queryable; prepared: Queryable }>();
  function ormsOf(client: pg.PoolClient): { plain: Queryable; prepared: Queryable } {
    const own = orms.get(client) ?? {
      plain: drizzle(client, ORM_OPTIONS),
      prepared: drizzle({ client: preparing(client), ...ORM_OPTIONS }),
    };
    orms.set(client, own);
    return own;
  }

  async function transact<T>(work: (tx: Tx) => Promise<T>, isBackground = false): Promise<T> {
    const client = await pool.connect();
    const actions: (() => void)[] = [];
    const tx: Tx = Object.assign(
      Object.create(ormsOf(client)[isBackground ? 'prepared' : 'plain']),
      {
        afterCommit: (action: () => void) => void actions.push(action),
        async enqueue(name: JobName, data: object) {
          await boss.send(name, data, {
            db: { executeSql: (text, values) => client.query(text, values) },
          });
          const worker = workers.get(name);
          if (worker) actions.push(() => boss.notifyWorker(worker));
        },
      },
    );
    let result: T;
    try {
      await client.query(isBackground ? BEGIN_BY_KEY : 'begin');
      result = await work(tx);
      await client.query('commit');
    } catch (error: unknown) {
      // On a dead connection this fails too, and the first error is the one that explains why.
      await client.query('rollback').catch(() => undefined);
      throw error;
    } finally {
      client.release();
    }
    for (const action of actions) action();
    return result;
  }

  const turns = new Turns(embedded ? 1 : POSTGRES_SHARDS);
  return {
    orm: drizzle(pool, ORM_OPTIONS),
    pool,
    boss,
    embedded,
    workers,
    turns,
    transaction: (work, { inTurnOf } = {}) =>
      inTurnOf ? turns.take(inTurnOf, () => transact(work, true)) : transact(work),
    async intake(write) {
      const client = await pool.connect();
      return write(ormsOf(client).prepared).finally(() => client.release());
    },
    async close() {
      await upkeep?.stop();
      await pool.end();
      await embedded?.close();
    },
  };
}
