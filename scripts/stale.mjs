// Dependency-free, because it runs before anything is installed.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
const IGNORED = new Set(['node_modules', 'tests', 'dist', '.expo', 'ios', 'android']);

/** The files at or under a path of the checkout. */
export function filesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !IGNORED.has(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function hashOf(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn))
    hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** Runs `make` unless `stamp` shows that it has been run on these very inputs. */
export async function ifStale(stamp, inputs, make) {
  const path = join(ROOT, stamp);
  const hash = hashOf(inputs);
  if (existsSync(path) && readFileSync(path, 'utf8') === hash) return;
  await make();
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, hash);
}
