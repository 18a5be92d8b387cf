// Builds what is stale in dist/. With `server` as its argument it leaves out the web app.
import { execSync } from 'node:child_process';
import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { filesIn, ifStale, ROOT } from './stale.mjs';

const SERVER_SOURCES = ['contract/src', 'agent/src', 'simulator/src', 'backend/src'];
const dist = (...parts) => join(ROOT, 'dist', ...parts);

async function buildServer() {
  const workers = SERVER_SOURCES.flatMap(filesIn).filter((file) => file.endsWith('.worker.ts'));
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const options = {
    absWorkingDir: ROOT,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
  await Promise.all([
    build({
      ...options,
      entryPoints: ['backend/src/main/cli.ts'],
      outfile: dist('bin', 'reply-agent.js'),
      banner: { js: '#!/usr/bin/env node' },
    }),
    build({
      ...options,
      entryPoints: workers.map((file) => ({ in: file, out: basename(file, '.worker.ts') })),
      outdir: dist('workers'),
    }),
  ]);
  rmSync(dist('migrations'), { recursive: true, force: true });
  cpSync(join(ROOT, 'backend/migrations'), dist('migrations'), { recursive: true });
}

function buildWeb() {
  console.log('Building the web app. The first time takes a minute or two.');
  const fresh = join('.cache', 'web');
  execSync(`npx expo export --platform web --output-dir ${join('..', fresh)}`, {
    cwd: join(ROOT, 'mobile'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
  for (const file of filesIn(fresh).filter((name) => /\.(js|css|ttf)$/.test(name)))
    writeFileSync(join(ROOT, `${file}.gz`), gzipSync(readFileSync(join(ROOT, file))));
  rmSync(dist('web'), { recursive: true, force: true });
  renameSync(join(ROOT, fresh), dist('web'));
}

await ifStale(
  'dist/.server-stamp',
  [...SERVER_SOURCES, 'backend/migrations', 'package-lock.json', 'scripts/build.mjs'],
  buildServer,
);
if (process.argv[2] !== 'server')
  await ifStale('dist/.web-stamp', ['mobile', 'contract/src', 'package-lock.json'], buildWeb);
