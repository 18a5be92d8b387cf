import { missingFrom, NEGATORS, terms, tokens } from '../text/words.ts';
import { ATTRIBUTES, BUYING } from './blind-spots.ts';
import type { IndexedEntry, Shelf } from './knowledge-index.ts';
import {
  askedCells,
  cellsOf,
  describeRow,
  impliedTopics,
  overviewCells,
  quotedTopics,
} from './row-facts.ts';

export interface RowMatch {
  entry: IndexedEntry;
  facts: string;
  confidence: number;
}

const CONFIDENCE = { named: 90, fromContext: 80, partlyNamed: 76, unsure: 50, weak: 20 };
const ROWS_COMPARED = 12;

interface Reading extends RowMatch {
  /** How many of the subject's terms the row has, less a little for those of its name not said. */
  fit: number;
  isNamed: boolean;
}

/** The reply that a row gives to a question, and whether it has all, or none, of what is asked. */
export function answerFromRow(
  entry: IndexedEntry,
  question: string,
): { facts: string; isWhole: boolean; isBeside: boolean } {
  const name = terms(entry.title);
  const cells = cellsOf(entry.answer).filter(({ value }) => value !== entry.title);
  const rest = missingFrom(name, terms(question));
  const topics = new Set(
    rest.length > 0 ? [...rest, ...quotedTopics(question)] : impliedTopics(question),
  );
  const asked = askedCells(cells, topics);
  // "In blue" or "in XL" is answered by the short cell that lists it.
  const listing = cells.filter(
    ({ value }) => value.length <= 60 && rest.some((term) => terms(value).has(term)),
  );
  const told = [...new Set([...asked.cells, ...listing])];
  const answered = new Set(told.flatMap((cell) => [...cell.topics, ...terms(cell.value)]));
  const isWhole =
    told.length > 0 &&
    asked.isClear &&
    missingFrom(answered, rest).length === 0 &&
    !tokens(question).some((word) => NEGATORS.has(word)) &&
    !/\b(?:when|why|who|my)\b/i.test(question);
  const facts = describeRow(entry.title, told.length > 0 ? told : overviewCells(cells), cells);
  return { facts, isWhole, isBeside: told.length === 0 && missingFrom(BUYING, rest).length > 0 };
}

function read(
  entry: IndexedEntry,
  question: string,
  subject: Set<string>,
  isOwn: boolean,
): Reading {
  const name = terms(entry.title);
  const unsaid = missingFrom(subject, name).length;
  const said = name.size - unsaid;
  const isNamed = said > 0 && unsaid === 0;
  const inCells = terms(entry.answer);
  const extra = isOwn ? missingFrom(name, subject).filter((term) => inCells.has(term)).length : 0;
  const { facts, isWhole, isBeside } = answerFromRow(entry, question);
  let confidence =
    said * 2 >= name.size && said > 0 && !isBeside ? CONFIDENCE.unsure : CONFIDENCE.weak;
  if (isWhole && isNamed) confidence = isOwn ? CONFIDENCE.named : CONFIDENCE.fromContext;
  else if (isWhole && isOwn && said >= 2) confidence = CONFIDENCE.partlyNamed;
  else if (isWhole && said > 0) confidence = CONFIDENCE.unsure;
  return { entry, facts, confidence, isNamed, fit: said + extra / 2 - unsaid / 100 };
}

function bestRow(
  shelf: Shelf,
  question: string,
  subject: Set<string>,
  isOwn: boolean,
): RowMatch | null {
  const [best, ...others] = shelf
    .byTerms(subject, ROWS_COMPARED)
    .map((entry) => read(entry, question, subject, isOwn))
    .filter((reading) => reading.facts !== '')
    .sort((a, b) => b.fit - a.fit);
  if (!best) return null;
  const bestName = terms(best.entry.title);
  const hasRival = others.some((other) => {
    if (other.facts === best.facts) return false;
    const isSecondProduct =
      other.isNamed && missingFrom(bestName, terms(other.entry.title)).length > 0;
    return isSecondProduct || (best.isNamed ? other.fit === best.fit : best.fit - other.fit < 0.25);
  });
  return hasRival ? { ...best, confidence: Math.min(best.confidence, CONFIDENCE.unsure) } : best;
}

/**
 * The row that a question names, or that the context names when it asks "how much is this?". Rows go
 * by words, because to an embedding the blue dress and the red dress are nearly the same.
 */
export function matchRow(shelf: Shelf, question: string, context: string): RowMatch | null {
  const own = bestRow(shelf, question, new Set(missingFrom(ATTRIBUTES, terms(question))), true);
  if (own && own.confidence > CONFIDENCE.unsure) return own;
  const implied = bestRow(shelf, question, terms(context), false);
  const isAboutIt = implied !== null && answerFromRow(implied.entry, question).isWhole;
  return isAboutIt && implied.confidence > (own?.confidence ?? 0) ? implied : own;
}
