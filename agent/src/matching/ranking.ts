import type { Features } from '../labels/linear.ts';
import { isContentWord, missingFrom, terms, termOf, tokens } from '../text/words.ts';
import { dot } from './embedder.ts';
import type { IndexedEntry, Phrasing, Shelf } from './knowledge-index.ts';

export interface Query {
  text: string;
  terms: Set<string>;
  /** Null when nothing on the shelves is embedded yet. */
  vector: Float32Array | null;
}

export interface Candidate {
  entry: IndexedEntry;
  /** Its phrasing that is closest to the question. */
  phrasing: Phrasing;
  closest: number;
  centroid: number;
  spelling: number;
  score: number;
}

const BY_VECTOR = 8;
const BY_TERMS = 4;
const PHRASINGS_COMPARED = 5;
const UNEMBEDDED_COMPARED = 200;
const FILLER_WEIGHT = 0.2;

/** A text's letter triples as a vector of length 1, so that a misspelt word still counts. */
function spellingOf(text: string, shelf: Shelf): Map<string, number> {
  const grams = new Map<string, number>();
  for (const word of tokens(text)) {
    const term = termOf(word);
    const weight = isContentWord(word) ? shelf.rarity(term) : FILLER_WEIGHT;
    const padded = ` ${term} `;
    for (let at = 0; at + 3 <= padded.length; at++) {
      const gram = padded.slice(at, at + 3);
      grams.set(gram, (grams.get(gram) ?? 0) + weight);
    }
  }
  const length = Math.hypot(...grams.values()) || 1;
  return new Map([...grams].map(([gram, weight]) => [gram, weight / length]));
}

function compare(entry: IndexedEntry, query: Query, spell: (text: string) => number): Candidate {
  const { vector } = query;
  let unembedded = 0;
  const nearest = entry.phrasings
    .filter((phrasing) => phrasing.vector ?? unembedded++ < UNEMBEDDED_COMPARED)
    .map((phrasing) => ({
      phrasing,
      // Spelling stands in for a missing vector, so that an entry competes before it is embedded.
      cosine: vector && phrasing.vector ? dot(vector, phrasing.vector) : spell(phrasing.text),
    }))
    .sort((a, b) => b.cosine - a.cosine)
    .slice(0, PHRASINGS_COMPARED);
  const { phrasing = { text: '', vector: null }, cosine: closest = 0 } = nearest[0] ?? {};
  const centroid = vector && entry.centroid ? dot(vector, entry.centroid) : closest;
  const spelling = Math.max(0, ...nearest.map((near) => spell(near.phrasing.text)));
  const score = 0.35 * closest + 0.5 * centroid + 0.15 * spelling;
  return { entry, phrasing, closest, centroid, spelling, score };
}

/** A shelf's likeliest entries for a question, best first. */
export function rank(shelf: Shelf, query: Query): Candidate[] {
  const asked = spellingOf(query.text, shelf);
  const spell = (text: string): number =>
    [...spellingOf(text, shelf)].reduce(
      (sum, [gram, own]) => sum + own * (asked.get(gram) ?? 0),
      0,
    );
  const entries = new Set([
    ...(query.vector ? shelf.byVector(query.vector, BY_VECTOR) : []),
    ...shelf.byTerms(query.terms, BY_TERMS),
  ]);
  return [...entries]
    .map((entry) => compare(entry, query, spell))
    .sort((a, b) => b.score - a.score);
}

const PHRASINGS_READ = 200;

/** Everything that an entry says, in its phrasings and its answer. */
export function textOf(entry: IndexedEntry, closest: Phrasing): string {
  const phrasings = [closest, ...entry.phrasings.slice(0, PHRASINGS_READ)];
  return [...phrasings.map(({ text }) => text), entry.answer].join('\n');
}

/** The share of `these` terms, weighted by rarity, that are among `those`. */
function shareIn(those: Set<string>, these: Set<string>, shelf: Shelf): number {
  const weigh = (list: string[]): number => list.reduce((sum, term) => sum + shelf.rarity(term), 0);
  const all = [...these];
  return all.length === 0 ? 0.5 : weigh(all.filter((term) => those.has(term))) / weigh(all);
}

/** Where entries are few, even an unrelated question is far ahead of its runner-up. */
const RIVAL_FLOOR = 0.25;
const MAX_LEAD = 0.35;
/** Tells what happened and asks for nothing: "my order is cancelled". */
const REPORT =
  /^(?!.*(?:\?|\b(?:how|what|when|where|why|which|can|want|need|please|not)\b)).*\b(?:got|had|was|(?:is|have|been|i) \w+ed|this is)\b/i;

/** The evidence from which the confidence in the best candidate is worked out. */
export function evidenceFor(
  best: Candidate,
  ranked: Candidate[],
  query: Query,
  shelf: Shelf,
): Features {
  const { entry, phrasing } = best;
  const rivals = ranked.filter((other) => other.entry.answer !== entry.answer);
  const lead = (of: (candidate: Candidate) => number): number =>
    3 * Math.min(of(best) - Math.max(RIVAL_FLOOR, ...rivals.map(of)), MAX_LEAD);
  const margin = lead(({ score }) => score);
  // From 0 for an entry with one phrasing to 1 for ten or more.
  const depth = Math.log10(Math.min(entry.phrasings.length, 10));
  const said = terms(textOf(entry, phrasing));
  return new Map([
    ['#bias', 1],
    ['closest', best.closest],
    ['closestIfShallow', (1 - depth) * best.closest],
    ['centroid', best.centroid],
    ['spelling', best.spelling],
    ['margin', margin],
    ['closestLead', lead(({ closest }) => closest)],
    ['spellingLead', lead(({ spelling }) => spelling)],
    ['fieldLead', 3 * (best.score - Math.max(rivals[3]?.score ?? 0, 0.2))],
    ['depth', depth],
    ['depthByMargin', depth * margin],
    ['questionCovered', shareIn(said, query.terms, shelf)],
    ['phrasingCovered', shareIn(query.terms, terms(phrasing.text), shelf)],
    ['length', Math.log10(1 + query.terms.size)],
    ['unsaidTerms', Math.log2(1 + missingFrom(said, query.terms).length)],
    ['isReport', Number(REPORT.test(query.text) && !REPORT.test(phrasing.text))],
  ]);
}

const RESTATED = { closest: 0.7, lead: 0.12 };

function askingWords(text: string): string {
  return tokens(text)
    .filter((word) => /^(?:when|where|why|who)$/.test(word))
    .join();
}

/** Whether a question is the best phrasing over again, apart from filler, word order and synonyms. */
export function isRestatement(best: Candidate, ranked: Candidate[], query: Query): boolean {
  const own = terms(best.phrasing.text);
  const rival = ranked.find(({ entry }) => entry.answer !== best.entry.answer);
  return (
    own.size > 0 &&
    own.size === query.terms.size &&
    missingFrom(own, query.terms).length === 0 &&
    askingWords(query.text) === askingWords(best.phrasing.text) &&
    !REPORT.test(query.text) &&
    best.closest >= RESTATED.closest &&
    best.score - (rival?.score ?? 0) >= RESTATED.lead
  );
}
