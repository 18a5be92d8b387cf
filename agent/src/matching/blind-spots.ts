import { QUESTION } from '../labels/patterns.ts';
import { clauses, sentences } from '../text/sentences.ts';
import {
  isContentWord,
  missingFrom,
  NEGATORS,
  termOf,
  terms,
  tokens,
  words,
  wordSet,
} from '../text/words.ts';
import type { IndexedEntry, Phrasing } from './knowledge-index.ts';
import { textOf } from './ranking.ts';

/** What embeddings cannot see. Each one keeps a draft from posting. */
export type BlindSpot =
  'negation' | 'particular' | 'swap' | 'condition' | 'no_subject' | 'story' | 'several_questions';

export interface Comparison {
  question: string;
  /** The post's caption, or empty. */
  context: string;
  entry: IndexedEntry;
  phrasing: Phrasing;
}

/** What can be asked about any product. */
export const ATTRIBUTES = terms('price size stock colour link material buy');

export const BUYING = terms('buy');
const CAN_BE_HAD = terms('available buy');

function countryNames(): string[] {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  return letters.flatMap((first) => letters.flatMap((second) => names.of(first + second) ?? []));
}

function spaced(text: string): string {
  return ` ${tokens(text).join(' ')} `;
}

const REGIONS = 'Europe EU Asia Africa England Scotland Wales Korea Turkey UAE Dubai Hawaii Alaska';
const PLACES = [...new Set([...countryNames(), ...REGIONS.split(' '), 'Hong Kong'].map(spaced))];
const EVERYWHERE = /\b(?:worldwide|(?:every|any|all) countr(?:y|ies)|(?:around|in) the world)\b/i;
/** An entry that names one member of a family says nothing about the others. */
const FAMILIES = [
  'red blue green yellow black white pink purple orange brown grey navy beige gold silver',
  'monday tuesday wednesday thursday friday saturday sunday',
  'small medium large xs xl xxl',
].map(terms);

const PHRASINGS_SAMPLED = 30;

function isNegated(text: string): boolean {
  const asked = text.replace(
    /\b(?:or|if) not?\b|\bno(?:\.| ?\d)|^no,|\b(?:not sure|don.?t know)\b/gi,
    '',
  );
  return tokens(asked).some((word) => NEGATORS.has(word));
}

/** A plain question may match a negated phrasing, if the entry is mostly asked plainly. */
function differsInNegation({ question, entry, phrasing }: Comparison): boolean {
  if (isNegated(question)) return !isNegated(phrasing.text);
  const sample = entry.phrasings.slice(0, PHRASINGS_SAMPLED);
  const negated = sample.filter(({ text }) => isNegated(text));
  return isNegated(phrasing.text) && negated.length * 2 >= sample.length;
}

function hasNumber(term: string): boolean {
  return /\d/.test(term);
}

/** A place, colour, day, size or number that the entry does not speak of. */
function namesOtherParticular({ question, entry, phrasing }: Comparison, said: string): boolean {
  const [askedWords, saidWords] = [spaced(question), spaced(said)];
  const isUnsaid = (phrase: string): boolean =>
    askedWords.includes(phrase) && !saidWords.includes(phrase);
  const isElsewhere = PLACES.some((place) => isUnsaid(place) || isUnsaid(` from${place}`));
  if (isElsewhere && !EVERYWHERE.test(entry.answer)) return true;
  const unsaid = missingFrom(terms(said), terms(question));
  const own = [...terms(phrasing.text)];
  if (unsaid.some(hasNumber) && own.some(hasNumber)) return true;
  return FAMILIES.some(
    (family) => unsaid.some((term) => family.has(term)) && own.some((term) => family.has(term)),
  );
}

/** "How much is shipping?" where the entry's question and answer are about one country. */
function assumesPlace({ question, entry, phrasing }: Comparison): boolean {
  const placesIn = (text: string): string[] => {
    const said = spaced(text);
    return PLACES.filter((place) => said.includes(place));
  };
  const answered = placesIn(entry.answer);
  return (
    placesIn(question).length === 0 &&
    placesIn(phrasing.text).some((place) => answered.includes(place))
  );
}

/** The words on either side of each content word that is counted. */
function slotsOf(text: string, isCounted: (term: string) => boolean): string[] {
  const list = tokens(text);
  return list.flatMap((word, at) => {
    if (!isContentWord(word) || !isCounted(termOf(word))) return [];
    const [before, after] = [list[at - 1], list[at + 1]];
    return [
      ...(before ? [`${termOf(before)} _`] : []),
      ...(after && isContentWord(after) ? [`_ ${termOf(after)}`] : []),
    ];
  });
}

const CORE_SHARE = 0.6;

/** The terms that most of an entry's phrasings share, and so name its subject. */
function coreTerms({ entry, phrasing }: Comparison): Set<string> {
  const all = entry.phrasings.slice(0, PHRASINGS_SAMPLED).map(({ text }) => terms(text));
  const isCore = (term: string): boolean =>
    all.filter((own) => own.has(term)).length >= CORE_SHARE * all.length;
  return new Set([...terms(phrasing.text)].filter(isCore));
}

/**
 * Another word in the subject's place ("the silk dress" for "the linen dress"), or one that narrows
 * it ("express shipping" for "shipping").
 */
function swapsSubject(comparison: Comparison, said: Set<string>): boolean {
  const core = coreTerms(comparison);
  const dropped = missingFrom(terms(comparison.question), core);
  const slots = new Set([
    ...slotsOf(comparison.phrasing.text, (term) => dropped.includes(term)),
    ...[...core].map((term) => `_ ${term}`),
  ]);
  const isMisspelt = (term: string): boolean =>
    dropped.some(
      (own) =>
        own.length === term.length + 1 &&
        [...own].some((_letter, at) => own.slice(0, at) + own.slice(at + 1) === term),
    );
  const isNew = (term: string): boolean => !said.has(term) && !isMisspelt(term);
  return slotsOf(comparison.question, isNew).some((slot) => slots.has(slot));
}

/**
 * "How much is this?" where the entry is about one thing and nothing says that this is it. It goes
 * by the entry's title, because an approved "how much?" was about the post that it was asked under.
 */
export function lacksSubject({ question, context, entry }: Comparison): boolean {
  if (typeof entry.onlyUnder === 'string') return context === '' || context !== entry.onlyUnder;
  const asked = terms(question);
  const points = /\b(?:this|these|that|those)\b/i.test(question) && entry.kind === 'row';
  const isBare =
    missingFrom(ATTRIBUTES, asked).length === 0 && missingFrom(BUYING, asked).length > 0;
  if (!points && !isBare) return false;
  const subject = missingFrom(ATTRIBUTES, terms(entry.title));
  return missingFrom(terms(`${question}\n${context}`), subject).length > 0;
}

/** "Do you ship to Canada for free?": the entry's "Yes" would agree to more than it was asked. */
function addsCondition({ question, entry, phrasing }: Comparison, said: Set<string>): boolean {
  if (!/^(?:yes|yep|sure|of course|absolutely|we do)\b/i.test(entry.answer)) return false;
  const asked = terms(question);
  const isSameQuestion = missingFrom(asked, terms(phrasing.text)).length === 0;
  return isSameQuestion && missingFrom(said, missingFrom(CAN_BE_HAD, asked)).length > 0;
}

function asksMore(question: string, said: Set<string>): boolean {
  const parts = sentences(question.replace(/\?\s*/g, '?\n'))
    .flatMap((part) =>
      part.split(/\b(?:and|also) (?=(?:how|what|when|where|do|does|can|is|are) )/i),
    )
    .map(terms)
    .filter((part) => part.size > 0);
  const isAsking = /\?[^?]*\w[^?]*\?|\b(?:and|also) (?:how|what|when|where|do|does|can|is|are) /i;
  return (
    isAsking.test(question) && parts.some((part) => missingFrom(said, part).length * 2 >= part.size)
  );
}

const IRREGULAR_PAST = wordSet(`got had was were been came went said told took sent paid bought
  gave fell burnt lost ago`);

/** The words with which a text tells, rather than asks, what has happened. */
function pastWords(text: string): string[] {
  return clauses(text)
    .filter((clause) => !clause.endsWith('?') && !QUESTION.test(words(clause).join(' ')))
    .flatMap(words)
    .filter((word) => IRREGULAR_PAST.has(word) || (/..[^e]ed$/.test(word) && isContentWord(word)));
}

/** "The gold came off. Is it dishwasher safe?": the general answer would pass over what happened. */
function tellsStory({ question, entry, phrasing }: Comparison, said: string): boolean {
  const untold = missingFrom(new Set(words(said)), pastWords(question));
  const own = [phrasing, ...entry.phrasings.slice(0, PHRASINGS_SAMPLED)];
  return untold.length > 0 && own.every(({ text }) => pastWords(text).length === 0);
}

/** The first reason why a close match may still be the wrong answer. */
export function findBlindSpot(comparison: Comparison): BlindSpot | null {
  const { question, entry, phrasing } = comparison;
  const said = textOf(entry, phrasing);
  if (differsInNegation(comparison)) return 'negation';
  if (namesOtherParticular(comparison, said) || assumesPlace(comparison)) return 'particular';
  if (swapsSubject(comparison, terms(said))) return 'swap';
  if (addsCondition(comparison, terms(said))) return 'condition';
  if (lacksSubject(comparison)) return 'no_subject';
  if (tellsStory(comparison, said)) return 'story';
  return asksMore(question, terms(said)) ? 'several_questions' : null;
}
