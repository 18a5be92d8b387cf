import { fileURLToPath } from 'node:url';
import {
  AGENT_LIMITS,
  createEngine,
  createReader,
  DEFAULT_VOICE,
  entryFromAnswer,
  entryFromProduct,
  labelText,
  type StoredEntry,
} from '../src/index.ts';
import { printTable } from './support/data.ts';

const workersDir = fileURLToPath(new URL('../../dist/workers', import.meta.url));
const PAGE = 2000;
const ROUNDS = 30;
const rows: [string, string][] = [];

async function time(name: string, rounds: number, work: (round: number) => unknown): Promise<void> {
  const start = performance.now();
  for (let round = 0; round < rounds; round++) await work(round);
  rows.push([name, `${((performance.now() - start) / rounds).toFixed(2)} ms`]);
}

function noteMemory(when: string): void {
  rows.push([`Process memory ${when}`, `${Math.round(process.memoryUsage.rss() / 2 ** 20)} MB`]);
}

/** The largest account allowed: embedded questions first, then products. */
function entryAt(at: number, vector: Uint8Array | null): StoredEntry {
  const isEmbedded = at < AGENT_LIMITS.embeddedPhrasings;
  const entry = isEmbedded
    ? entryFromAnswer({ question: `Do you ship to zone ${at}?`, answer: `Yes, by route ${at}.` })
    : entryFromProduct({ name: `Linen shirt ${at}`, price: `$${at % 90}` });
  const phrasings = entry.phrasings.map((text) => ({ text, vector: isEmbedded ? vector : null }));
  return { ...entry, id: String(at), source: 'generated', phrasings };
}

let vector: Uint8Array | null = null;
const engine = createEngine({
  workersDir,
  async *loadEntries(key) {
    const size = key === 'large' ? AGENT_LIMITS.entries : 50;
    for (let start = 0; start < size; start += PAGE) {
      const length = Math.min(PAGE, size - start);
      yield await Promise.resolve(
        Array.from({ length }, (_unused, at) => entryAt(start + at, vector)),
      );
    }
  },
});

function draft(key: string, text: string): Promise<unknown> {
  const message = { text, username: null, caption: null, thread: [] };
  return engine.draft({
    ...message,
    account: { key, version: 1 },
    channel: 'dm',
    voice: DEFAULT_VOICE,
    seed: 0,
  });
}

await time('Label a comment', 5000, (round) => labelText(`Love it! Do you ship to zone ${round}?`));
await time('Thank for praise', 2000, () => draft('small', 'Love this!'));
noteMemory('before the model');
await time('Start the worker and load the model', 1, async () => {
  [vector = null] = await engine.embed(['Do you ship there?']);
});
await time('Verbatim question, 50 entries', 500, () => draft('small', 'Do you ship to zone 7?'));
await time('New question, 50 entries', ROUNDS, (round) =>
  draft('small', `can you deliver to zone ${round}`),
);
noteMemory('with the model');
await Promise.all([
  time('Build the index of 200,000 entries', 1, () => draft('large', 'Do you ship to zone 7?')),
  time('Another account’s question meanwhile', ROUNDS, (round) =>
    draft('small', `zone ${round} delivery?`),
  ),
]);
await time('New question, 200,000 entries', ROUNDS, (round) =>
  draft('large', `do you post to area ${round}`),
);
await time('Product price, 200,000 entries', ROUNDS, (round) =>
  draft('large', `price of linen shirt ${50_000 + round}`),
);
noteMemory('with 200,000 entries');
await engine.close();

const reader = createReader({ workersDir });
const csv = Array.from({ length: 40_000 }, (_unused, at) => `Linen shirt ${at},$${at % 90},yes`);
await time('Read a 1 MB CSV', 1, () =>
  reader.read(Buffer.from(['Name,Price,Stock', ...csv].join('\n')), 'csv'),
);
await reader.close();
printTable('Speed', ['Work', 'Mean'], rows);
