import type { Pool } from 'pg';

const GROWTH = 1.25;
const MIN_GROWTH_BYTES = 64 * 1024;
const CHECKPOINT_BYTES = 64 * 1024 * 1024;

/**
 * Returns a task that does what the embedded database never does by itself: it vacuums and analyses
 * the tables that have grown, and checkpoints once enough has been logged.
 */
export function createUpkeep(pool: Pool): () => Promise<void> {
  const sizes = new Map<string, number>();
  return async () => {
    const { rows } = await pool.query<{ name: string; bytes: number }>(`
      select c.oid::regclass::text as name, pg_relation_size(c.oid)::float8 as bytes from pg_class c
      where c.relkind = 'r' and c.relnamespace::regnamespace::text in ('public', 'pgboss')`);
    for (const { name, bytes } of rows) {
      if (bytes <= (sizes.get(name) ?? 0) * GROWTH + MIN_GROWTH_BYTES) continue;
      await pool.query(`vacuum (analyze) ${name}`);
      sizes.set(name, bytes);
    }
    const log = await pool.query(
      `select 1 from pg_control_checkpoint() where pg_current_wal_lsn() - redo_lsn > ${CHECKPOINT_BYTES}`,
    );
    if (log.rowCount) await pool.query('checkpoint');
  };
}
