import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../../src/db/database.ts';
import { createLog } from '../../src/main/log.ts';
import { readConfig } from '../../src/main/settings.ts';
import { distPath } from '../../src/paths.ts';

export const SECRET_KEY = '5e'.repeat(32);
export const postgresUrl = process.env.TEST_DATABASE_URL;
const version = createHash('sha256')
  .update(readFileSync(distPath('migrations', 'meta', '_journal.json')))
  .digest('hex')
  .slice(0, 12);
const templateDir = distPath('..', '.cache', `database-${version}`);

async function migrate(env) {
  const db = await openDatabase(readConfig({ SECRET_KEY, ...env }), createLog('error'));
  await db.boss.start();
  await db.boss.stop();
  await db.close();
}

async function admin(text) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

const urlOf = (name) => Object.assign(new URL(postgresUrl), { pathname: name }).href;

/** Migrates one database of each kind, of which every test's is a copy. */
export default async function prepareTemplate() {
  if (!existsSync(templateDir)) {
    mkdirSync(join(templateDir, '..'), { recursive: true });
    const fresh = mkdtempSync(`${templateDir}-`);
    await migrate({ DATA_DIR: fresh });
    renameSync(fresh, templateDir);
  }
  if (
    postgresUrl &&
    !(await admin(`select from pg_database where datname = 'template_${version}'`)).rowCount
  ) {
    await admin(`create database template_${version}`);
    await migrate({ DATABASE_URL: urlOf(`template_${version}`) });
  }
}

/** The settings for a fresh, migrated database, and how to remove it. */
export async function freshDatabase(isPostgres = !!postgresUrl) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'reply-agent-test-'));
  const name = `test_${crypto.randomUUID().slice(0, 8)}`;
  if (isPostgres) await admin(`create database ${name} template template_${version}`);
  else cpSync(join(templateDir, 'database'), join(DATA_DIR, 'database'), { recursive: true });
  return {
    env: { SECRET_KEY, DATA_DIR, ...(isPostgres && { DATABASE_URL: urlOf(name) }) },
    async remove() {
      if (isPostgres) await admin(`drop database ${name} with (force)`);
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
