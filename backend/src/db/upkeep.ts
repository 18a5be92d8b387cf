import type { Pool } from 'pg';

const MIN_CHANGED_ROWS = 500;
const CHECKPOINT_BYTES = 64 * 1024 * 1024;

/** Our tables in which more rows than this share have changed since they were last analysed. */
async function changedTables(pool: Pool, share: number): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(`
    select s.relid::regclass::text as name from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where c.relkind = 'r' and pg_has_role(c.relowner, 'usage')
      and s.n_mod_since_analyze > ${MIN_CHANGED_ROWS} + ${share} * greatest(c.reltuples, 0)`);
  return rows.map((row) => row.name);
}

/**
 * Analyses the tables that a burst has outgrown. PostgreSQL itself may take a minute, during which
 * plans made for a nearly empty table slow every account down.
 */
export async function refreshPlans(pool: Pool): Promise<void> {
  for (const name of await changedTables(pool, 4))
    await pool.query(`analyze (skip_locked) ${name}`);
}

/**
 * Does what the embedded database never does by itself: vacuums and analyses the tables that have
 * changed much, and checkpoints once enough has been logged.
 */
export async function runUpkeep(pool: Pool): Promise<void> {
  await pool.query('select pg_stat_force_next_flush()');
  for (const name of await changedTables(pool, 0.25)) await pool.query(`vacuum (analyze) ${name}`);
  const log = await pool.query(
    `select 1 from pg_control_checkpoint() where pg_current_wal_lsn() - redo_lsn > ${CHECKPOINT_BYTES}`,
  );
  if (log.rowCount) await pool.query('checkpoint');
}
