import { createReadStream, createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database, Tx } from '../db/database.ts';
import * as schema from '../db/schema/index.ts';
import { OperatorError } from '../operator-error.ts';

const FORMAT = 1;
const PARENTS = ['users', 'sessions', 'connections', 'accounts'];
/** Every table, each after those that it refers to. */
const TABLES = [
  ...new Set([
    ...PARENTS,
    ...Object.values(schema).flatMap((each) => (is(each, PgTable) ? getTableName(each) : [])),
  ]),
].filter((name) => name !== 'socket_io_attachments');
const Header = z.object({ replyAgentBackup: z.literal(FORMAT), migrations: z.int() });

async function migrationCount(tx: Tx): Promise<number> {
  return (await tx.execute(sql`select 1 from drizzle.__drizzle_migrations`)).rows.length;
}

async function* dump(tx: Tx): AsyncGenerator<string> {
  yield `${JSON.stringify({ replyAgentBackup: FORMAT, migrations: await migrationCount(tx) })}\n`;
  for (const table of TABLES) {
    await tx.execute(
      sql`declare dump cursor for select to_json(t)::text as line from ${sql.identifier(table)} t`,
    );
    for (;;) {
      // An upload's row can be 20 MB of text.
      const { rows } = await tx.execute<{ line: string }>(
        sql.raw(`fetch ${table === 'knowledge_files' ? 1 : 1000} from dump`),
      );
      if (rows.length === 0) break;
      yield `${table}\t[${rows.map((row) => row.line).join()}]\n`;
    }
    await tx.execute(sql`close dump`);
  }
}

/** Writes one consistent snapshot as gzipped lines of JSON, which either database can restore. */
export async function backup(db: Database, file: string): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read`);
    await pipeline(
      dump(tx),
      createGzip(),
      createWriteStream(`${file}.partial`, { mode: 0o600, flush: true }),
    );
  });
  await rename(`${file}.partial`, file);
}

async function load(tx: Tx, lines: AsyncIterable<string>): Promise<void> {
  let header: z.infer<typeof Header> | undefined;
  for await (const line of lines) {
    const table = line.slice(0, line.indexOf('\t'));
    if (!header) {
      header = Header.parse(JSON.parse(line));
      if (header.migrations !== (await migrationCount(tx)))
        throw new OperatorError(
          'This backup is from another version. Restore it with that version, then upgrade.',
        );
    } else if (TABLES.includes(table)) {
      await tx.execute(
        sql`insert into ${sql.identifier(table)} select * from json_populate_recordset(null::${sql.identifier(table)}, ${line.slice(table.length)}::json)`,
      );
    } else throw new Error('unknown table');
  }
  if (!header) throw new Error('no content');
}

/** Whatever was waiting may have gone out since the backup, so none of it is sent again. */
async function haltRestored(tx: Tx, now: Date): Promise<void> {
  await tx.update(schema.accounts).set({
    enabled: false,
    switchedAt: now,
    switchVersion: sql`switch_version + 1`,
    sweptAt: now,
  });
  await tx
    .update(schema.sends)
    .set({
      state: 'unconfirmed',
      reason: { code: 'unconfirmed' },
      wasUnconfirmed: true,
      wasResent: true,
      claimedAt: now,
      dueAt: now,
    })
    .where(sql`state in ('waiting', 'stopped', 'sending', 'unconfirmed')`);
  await tx
    .update(schema.drafts)
    .set({ held: { code: 'from_backup' }, heldReason: 'from_backup' })
    .where(sql`state = 'pending'`);
  await tx
    .update(schema.broadcasts)
    .set({ state: 'cancelled', wakeAt: null })
    .where(sql`state = 'sending' or wake_at <= ${now}`);
  // Only a run that is still in a wait step cannot have moved on since.
  await tx
    .update(schema.flowRuns)
    .set({ endedAt: now, wakeAt: null, reason: { code: 'restored' } })
    .where(
      sql`ended_at is null and (awaiting_since is not null or wake_at is null or wake_at <= ${now})`,
    );
}

/** Restores into an empty database. */
export async function restore(db: Database, file: string, now: Date): Promise<void> {
  await db.transaction(async (tx) => {
    if ((await tx.$count(schema.users)) > 0)
      throw new OperatorError(
        'This database already has users. Restore into an empty DATA_DIR or database.',
      );
    const input = new PassThrough();
    const reading = pipeline(createReadStream(file), createGunzip(), input);
    await Promise.all([reading, load(tx, createInterface({ input }))]).catch((error: unknown) => {
      throw error instanceof OperatorError
        ? error
        : new OperatorError(
            `${file} is missing, damaged or not a Reply Agent backup. Nothing was restored.`,
          );
    });
    await haltRestored(tx, now);
  });
}
