// Runs a command with TEST_DATABASE_URL set, starting a throwaway PostgreSQL unless one is given.
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../backend/src/main/free-port.ts';

const NOBODY = 65534;
const DEBIAN = '/usr/lib/postgresql';

function run(env) {
  const [command, ...args] = process.argv.slice(2);
  process.exitCode =
    spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, ...env } }).status ?? 1;
}

async function runWithThrowaway() {
  const port = await freePort();
  const data = mkdtempSync(join(tmpdir(), 'reply-agent-pg-'));
  // PostgreSQL refuses to run as root, and Debian keeps its programs off the PATH.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) chownSync(data, NOBODY, NOBODY);
  const bin = existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin') : '';
  const pg = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', data, ...args], {
      ...user,
      cwd: data,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const options = `-p ${port} -k ${data} -h 127.0.0.1 -c max_connections=200`;
  pg('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  pg('pg_ctl', '-w', '-l', join(data, 'log'), '-o', options, 'start');
  try {
    run({
      TEST_DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/postgres`,
      TEST_PG_CTL: join(bin, 'pg_ctl'),
      TEST_PG_DATA: data,
      TEST_PG_OPTIONS: options,
    });
  } finally {
    pg('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(data, { recursive: true, force: true });
  }
}

if (process.env.TEST_DATABASE_URL) run({});
else await runWithThrowaway();
