import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { EMBEDDING_MODEL } from '../../src/limits.ts';
import { createMiniLm, fromBytes, toBytes, type Embed } from '../../src/matching/embedder.ts';

const FILE = fileURLToPath(
  new URL(`../../../.cache/eval/${EMBEDDING_MODEL}.jsonl`, import.meta.url),
);

/** The live model behind a cache on disk, so that only the first run pays for embedding. */
export function createCachedEmbed(): Embed {
  const embed = createMiniLm();
  const lines = existsSync(FILE) ? readFileSync(FILE, 'utf8').split('\n').filter(Boolean) : [];
  const cache = new Map(lines.map((line) => JSON.parse(line) as [string, string]));
  mkdirSync(dirname(FILE), { recursive: true });
  return async (text) => {
    const cached = fromBytes(Buffer.from(cache.get(text) ?? '', 'base64'));
    if (cached) return cached;
    const vector = await embed(text);
    const encoded = Buffer.from(toBytes(vector)).toString('base64');
    cache.set(text, encoded);
    appendFileSync(FILE, `${JSON.stringify([text, encoded])}\n`);
    return vector;
  };
}
