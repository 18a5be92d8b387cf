import { predict, type Features, type Weights } from '../labels/linear.ts';
import { sentences } from '../text/sentences.ts';
import { missingFrom, terms } from '../text/words.ts';
import { findBlindSpot, lacksSubject } from './blind-spots.ts';
import fitted from './confidence.json' with { type: 'json' };
import type { Embed } from './embedder.ts';
import type { IndexedEntry, KnowledgeIndex, Phrasing, Shelf } from './knowledge-index.ts';
import { isForeign } from './language.ts';
import { evidenceFor, isRestatement, rank, type Candidate, type Query } from './ranking.ts';
import { answerFromRow, matchRow } from './row-match.ts';

export interface Question {
  text: string;
  /** The post's caption, or empty. */
  context: string;
}

/** The entry that best answers a question. */
export interface Finding {
  entryId: string;
  source: string;
  /** The question that the entry answers, or its name or heading. */
  title: string;
  /** What to say, in the owner's words. */
  facts: string;
  confidence: number;
  isEmbedded: boolean;
  /** Other passages that a model server may draw on. */
  related: string[];
}

interface Match {
  entry: IndexedEntry;
  phrasing: Phrasing | undefined;
  confidence: number;
  facts?: string;
}

/** Turns the evidence for an FAQ match into a probability. */
export type Calibrate = (evidence: Features) => number;

const VERBATIM = 97;
const RESTATED = 80;
/** Below the default threshold, as is the most that a passage can reach. */
const BLIND_SPOT_CAP = 45;
const PASSAGE_CAP = 65;
const EMBEDDED_CHARS = 500;
const RELATED = 3;

function factsOf(entry: IndexedEntry, question: string): string {
  if (entry.kind === 'row') return answerFromRow(entry, question).facts;
  if (entry.kind === 'faq') return entry.answer;
  const asked = terms(question);
  const parts = sentences(entry.answer);
  const gaps = parts.map((part) => missingFrom(terms(part), asked).length);
  const best = gaps.indexOf(Math.min(...gaps));
  const start = Math.max(0, Math.min(best, parts.length - 2));
  return gaps[best] === asked.size ? entry.answer : parts.slice(start, start + 2).join(' ');
}

function matchVerbatim(index: KnowledgeIndex, { text, context }: Question): Match | null {
  const same = index.verbatim(text);
  const fitting = same.filter((each) => !lacksSubject({ question: text, context, ...each }));
  const first = fitting[0] ?? same[0];
  if (!first) return null;
  const isSure =
    fitting.length > 0 && fitting.every(({ entry }) => entry.answer === first.entry.answer);
  return { ...first, confidence: isSure ? VERBATIM : BLIND_SPOT_CAP };
}

function matchFaq(
  ranked: Candidate[],
  query: Query,
  context: string,
  shelf: Shelf,
  calibrate: Calibrate,
): Match | null {
  const [best] = ranked;
  if (!best) return null;
  const estimate = 100 * calibrate(evidenceFor(best, ranked, query, shelf));
  const floor = isRestatement(best, ranked, query) ? RESTATED : 0;
  const confidence = Math.min(VERBATIM - 1, Math.max(estimate, floor));
  const isBlind =
    confidence > BLIND_SPOT_CAP && findBlindSpot({ question: query.text, context, ...best });
  return { ...best, confidence: isBlind ? BLIND_SPOT_CAP : confidence };
}

/** Prose is near a question whether or not it answers it, so a passage never posts by default. */
function matchPassage([best]: Candidate[]): Match | null {
  return best
    ? { ...best, confidence: PASSAGE_CAP / (1 + Math.exp(-12 * (best.score - 0.33))) }
    : null;
}

function surest(matches: (Match | null)[]): Match | undefined {
  return matches.filter((match) => match !== null).sort((a, b) => b.confidence - a.confidence)[0];
}

function toFinding(match: Match, question: string, related: Candidate[]): Finding {
  const { entry } = match;
  return {
    entryId: entry.id,
    source: entry.source,
    title: entry.title,
    facts: match.facts ?? factsOf(entry, question),
    confidence: Math.round(match.confidence),
    isEmbedded: Boolean(match.phrasing?.vector),
    related: related
      .filter((other) => other.entry !== entry)
      .slice(0, RELATED)
      .map((other) => other.entry.answer),
  };
}

/** Looks a question up. A verbatim question or a named product costs no embedding. */
export async function findAnswer(
  index: KnowledgeIndex,
  question: Question,
  embed: Embed,
  calibrate: Calibrate = (evidence) => predict(fitted as Weights, evidence),
): Promise<Finding | null> {
  const { text, context } = question;
  const { faq, row, passage } = index.shelves;
  const verbatim = matchVerbatim(index, question);
  if (verbatim?.confidence === VERBATIM) return toFinding(verbatim, text, []);
  const found = row.size > 0 ? matchRow(row, text, context) : null;
  const named = found && { ...found, phrasing: found.entry.phrasings[0] };
  if (named && named.confidence > PASSAGE_CAP) return toFinding(named, text, []);
  if (verbatim) return toFinding(verbatim, text, []);

  const needsVector = (faq.hasVectors || passage.hasVectors) && /\p{L}/u.test(text);
  const vector = needsVector ? await embed(text.slice(0, EMBEDDED_CHARS)) : null;
  const query = { text, terms: terms(text), vector };
  const [pairs, passages] = [rank(faq, query), rank(passage, query)];
  const best = surest([
    matchFaq(pairs, query, context, faq, calibrate),
    named,
    matchPassage(passages),
  ]);
  if (!best) return null;
  const isUnread =
    text.length > EMBEDDED_CHARS || (best.confidence > BLIND_SPOT_CAP && (await isForeign(text)));
  const confidence = Math.min(best.confidence, isUnread ? BLIND_SPOT_CAP : 100);
  return toFinding({ ...best, confidence }, text, passages);
}
