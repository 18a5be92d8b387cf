import type { Pool } from 'pg';

const MIN_CHANGED_ROWS = 500;
const CHANGED_SHARE = 0.25;
const CHECKPOINT_BYTES = 64 * 1024 * 1024;

/**
 * Does what the embedded database never does by itself: vacuums and analyses the tables that have
 * changed much, and checkpoints once enough has been logged.
 */
export async function runUpkeep(pool: Pool): Promise<void> {
  await pool.query('select pg_stat_force_next_flush()');
  const { rows } = await pool.query<{ name: string }>(`
    select s.relid::regclass::text as name from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where c.relkind = 'r' and s.n_mod_since_analyze > ${MIN_CHANGED_ROWS} + ${CHANGED_SHARE} * greatest(c.reltuples, 0)`);
  for (const { name } of rows) await pool.query(`vacuum (analyze) ${name}`);
  const log = await pool.query(
    `select 1 from pg_control_checkpoint() where pg_current_wal_lsn() - redo_lsn > ${CHECKPOINT_BYTES}`,
  );
  if (log.rowCount) await pool.query('checkpoint');
}
