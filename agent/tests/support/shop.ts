import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import {
  DEFAULT_VOICE,
  type DraftInput,
  type Engine,
  type Entry,
  type FileType,
  type StoredEntry,
} from '../../src/index.ts';
import { readFile } from '../../src/reading/read-file.ts';

const path = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

/** Bundles the workers as the build does, inside the checkout so that they find its packages. */
export async function bundleWorkers() {
  mkdirSync(path('../../../.cache'), { recursive: true });
  const dir = mkdtempSync(path('../../../.cache/workers-'));
  await build({
    entryPoints: {
      engine: path('../../src/engine/engine.worker.ts'),
      reader: path('../../src/reading/reader.worker.ts'),
    },
    outdir: dir,
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
  });
  return { dir, remove: () => rmSync(dir, { recursive: true }) };
}

export async function entriesOf(content: string | Uint8Array, type: FileType) {
  const result = await readFile(Buffer.from(content), type);
  if (!result.ok) throw new Error(result.reason.code);
  return result.entries;
}

export function sample(name: string) {
  return readFileSync(path(`../../samples/${name}`), 'utf8');
}

/** Entries as the backend would keep them: embedded if an engine is given. */
export async function stored(entries: Entry[], engine?: Engine) {
  const result: StoredEntry[] = [];
  for (const entry of entries) {
    const vectors = (await engine?.embed(entry.phrasings)) ?? [];
    const phrasings = entry.phrasings.map((text, at) => ({ text, vector: vectors[at] ?? null }));
    result.push({ ...entry, id: entry.title, source: entry.title, phrasings });
  }
  return result;
}

export function message(text: string, more: Partial<DraftInput> = {}): DraftInput {
  return {
    account: { key: 'shop', version: 1 },
    channel: 'comment',
    text,
    username: 'follower_22',
    caption: null,
    thread: [],
    voice: DEFAULT_VOICE,
    seed: 1,
    ...more,
  };
}
