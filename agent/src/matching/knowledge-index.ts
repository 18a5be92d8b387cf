import { terms, words } from '../text/words.ts';
import type { StoredEntry } from '../types.ts';
import { DIMENSIONS, dot, fromBytes } from './embedder.ts';

export interface Phrasing {
  text: string;
  vector: Float32Array | null;
}

export interface IndexedEntry extends Omit<StoredEntry, 'phrasings'> {
  phrasings: Phrasing[];
  /** The direction of its embedded phrasings taken together. */
  centroid: Float32Array | null;
}

const ENTRY_OVERHEAD_BYTES = 400;
/** A term in more entries than this says too little to be worth the walk, if others are rarer. */
const COMMON_TERM_ENTRIES = 20_000;

function centroidOf(vectors: Float32Array[]): Float32Array | null {
  if (vectors.length <= 1) return vectors[0] ?? null;
  const sum = new Float32Array(DIMENSIONS);
  for (const vector of vectors) vector.forEach((value, at) => (sum[at] = (sum[at] ?? 0) + value));
  const length = Math.sqrt(dot(sum, sum));
  return sum.map((value) => value / length);
}

function wordingKey(text: string): string {
  return words(text).join(' ');
}

function append<K, V>(map: Map<K, V[]>, key: K, value: V): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** The `count` items with the highest scores, best first, in one pass. */
function top<T>(scored: Iterable<[T, number]>, count: number): T[] {
  const best: [T, number][] = [];
  for (const item of scored) {
    if (best.length === count && item[1] <= (best.at(-1)?.[1] ?? 0)) continue;
    const at = best.findIndex(([, score]) => score < item[1]);
    best.splice(at < 0 ? best.length : at, 0, item);
    best.length = Math.min(best.length, count);
  }
  return best.map(([item]) => item);
}

/** Entries of one kind, searchable by their terms and by their vectors. */
export class Shelf {
  size = 0;
  private readonly postings = new Map<string, IndexedEntry[]>();
  private readonly embedded: IndexedEntry[] = [];

  get hasVectors(): boolean {
    return this.embedded.length > 0;
  }

  add(entry: IndexedEntry, text: string): void {
    this.size += 1;
    if (entry.centroid) this.embedded.push(entry);
    for (const term of terms(text)) append(this.postings, term, entry);
  }

  /** How telling a term is, from near 0 (every entry has it) to 1 (none has). */
  rarity(term: string): number {
    const count = this.postings.get(term)?.length ?? 0;
    return Math.log((this.size + 2) / (count + 1)) / Math.log(this.size + 2);
  }

  /** The entries that share the most telling terms with a question. */
  byTerms(asked: Set<string>, count: number): IndexedEntry[] {
    const scores = new Map<IndexedEntry, number>();
    for (const term of [...asked].sort((a, b) => this.rarity(b) - this.rarity(a))) {
      const entries = this.postings.get(term) ?? [];
      if (entries.length > COMMON_TERM_ENTRIES && scores.size > 0) break;
      const rarity = this.rarity(term);
      for (const entry of entries.slice(0, COMMON_TERM_ENTRIES)) {
        // Among equals, the shortest title has the fewest words that were not asked for.
        scores.set(entry, (scores.get(entry) ?? -entry.title.length / 1e5) + rarity);
      }
    }
    return top(scores, count);
  }

  /** The entries with a phrasing closest to a vector. */
  byVector(vector: Float32Array, count: number): IndexedEntry[] {
    const scored = this.embedded.map((entry): [IndexedEntry, number] => [
      entry,
      entry.phrasings.reduce(
        (best, { vector: own }) => Math.max(best, own ? dot(own, vector) : 0),
        0,
      ),
    ]);
    return top(scored, count);
  }
}

/** One account's knowledge at one version. */
export class KnowledgeIndex {
  readonly shelves = { faq: new Shelf(), row: new Shelf(), passage: new Shelf() };
  /** An estimate, for the cache's bound. */
  bytes = ENTRY_OVERHEAD_BYTES;
  private readonly byWording = new Map<string, IndexedEntry[]>();

  add(entries: StoredEntry[]): void {
    for (const stored of entries) {
      const phrasings = stored.phrasings.map(({ text, vector }) => ({
        text,
        vector: fromBytes(vector),
      }));
      const vectors = phrasings.flatMap(({ vector }) => (vector ? [vector] : []));
      const entry = { ...stored, phrasings, centroid: centroidOf(vectors) };
      const texts = phrasings.map(({ text }) => text);
      const searched = [...texts, entry.kind === 'row' ? entry.answer : ''].join('\n');
      this.shelves[entry.kind].add(entry, searched);
      // A row's or passage's first phrasing is its own text. The others are approved questions.
      const questions = entry.kind === 'faq' ? texts : texts.slice(1);
      for (const key of new Set(questions.map(wordingKey))) append(this.byWording, key, entry);
      this.bytes +=
        ENTRY_OVERHEAD_BYTES +
        3 * (searched.length + entry.answer.length) +
        vectors.length * DIMENSIONS * 6;
    }
  }

  /** The entries that have this very question, apart from case and punctuation. */
  verbatim(question: string): { entry: IndexedEntry; phrasing: Phrasing }[] {
    const key = wordingKey(question);
    const entries = key === '' ? [] : (this.byWording.get(key) ?? []);
    return entries.flatMap((entry) => {
      const phrasing = entry.phrasings.find(({ text }) => wordingKey(text) === key);
      return phrasing ? [{ entry, phrasing }] : [];
    });
  }
}
