import { clauses, sentences } from '../text/sentences.ts';
import { NEGATORS, isContentWord, withoutMentions, wordSet } from '../text/words.ts';
import type { Labels } from '../types.ts';
import { readWording } from './features.ts';
import { KEEN } from './patterns.ts';
import { isWarmWord } from './valence.ts';

/** A message that needs no knowledge. `mixed` is warm, but says more than praise. */
export type SmallTalk = 'praise' | 'emoji' | 'gratitude' | 'mixed' | 'greeting';

const GREETING =
  /^(?:(?:hi+|hello|hey|hiya|good (?:morning|afternoon|evening)|there|guys|sir|madam|team)(?: |$))+$/;
/** Warm words such as "useful" or "successful" are as often part of a question or a report. */
const COMPLIMENT =
  /\b(?:lov(?:e|ed|es|ely|ing)|luv|ador\w+|obsessed|beaut\w+|gorgeous|stunning|amazing|awesome|wonderful|fantastic|fab\w*|brilliant|incredible|excellent|perfect\w*|superb|great|best|nice|cute|pretty|cool|sweet|wow|fire|slay|iconic|dreamy|goals|yum\w*|deli(?:sh|cious)|congrat\w+|favou?rite|excited|elegant|(?:so|looks?|very) good|good (?:job|work|one))\b/;
const ASKS_INDIRECTLY =
  /. (?:what(?! an? )|which|how|where|when|who|why|any)\b|^(?:have|has) |\bfor (?!you\b)/;
/** Warm words that mourn or mock. */
const NOT_PRAISE =
  /\b(?:rip|rest (?:in|easy)|condolences?|passed away|funeral|tested positive|nice try|good luck with|yeah right)\b/;
/** Warmth about the past or about a price ("was great", "wow, $48") may be no praise. */
const REPORTS = /\bwas\b|\p{Sc}/iu;
const GRATITUDE = /\b(?:thanks?|thankyou|thx|ty|cheers)\b/;
const ASKS_OR_OBJECTS = wordSet(`but though although however except if wish until unless need want
  please pls plz help send tell give looking suggest recommend cancel return refund exchange change
  waiting late again yet only used`);
const INTENSIFIERS = wordSet(`so much such absolutely totally super truly always look looks looking
  work job post pic photo new most lot many keep simply well`);
/** "Love this green dress" names the thing that it praises, and no more. */
const MAX_OTHER_WORDS = 2;

function asksOrObjects(word: string): boolean {
  return ASKS_OR_OBJECTS.has(word) || NEGATORS.has(word);
}

function namesSomething(word: string): boolean {
  return isContentWord(word) && !isWarmWord(word) && !INTENSIFIERS.has(word);
}

/** "Cool, a hole on day one": a clause with a subject of its own and no warmth may be sarcasm. */
function hasColdClause(text: string): boolean {
  return clauses(text)
    .map((clause) => readWording(clause).words)
    .some((clause) => clause.some(namesSomething) && !clause.some(isWarmWord));
}

/** "Love your work! Do you ship to Canada?" asks what its second sentence asks. */
export function withoutCompliments(text: string): string {
  const isBareCompliment = (sentence: string): boolean => {
    const { words } = readWording(sentence);
    const saysMore = words.some((word) => namesSomething(word) || asksOrObjects(word));
    return !sentence.includes('?') && !saysMore && COMPLIMENT.test(words.join(' '));
  };
  return (
    sentences(text)
      .filter((sentence) => !isBareCompliment(sentence))
      .join(' ') || text
  );
}

/** Which kind of small talk a message is, or null if it may need an answer. */
export function smallTalkOf(text: string, labels: Labels): SmallTalk | null {
  if (labels.flagged || labels.isComplaint) return null;
  const { words, valence } = readWording(text);
  const plain = words.join(' ').replace(/\b(?:cant|cannot) wait\b/, 'excited');
  if (GREETING.test(plain)) return 'greeting';
  if (labels.isQuestion || valence.negative + valence.emojiNegative > 0) return null;
  if (KEEN.test(plain)) return 'mixed';
  if (labels.purchaseIntent || labels.sentiment !== 'positive' || NOT_PRAISE.test(plain))
    return null;
  if (plain === '') return valence.emojiPositive > 0 ? 'emoji' : null;

  const said = plain.split(' ');
  if (said.some(asksOrObjects)) return null;
  const others = said.filter(namesSomething);
  if (!said.some(isWarmWord) && valence.emojiPositive === 0) return null;
  if (REPORTS.test(text) || others.length > MAX_OTHER_WORDS || hasColdClause(withoutMentions(text)))
    return 'mixed';
  if (GRATITUDE.test(plain)) return others.length === 0 ? 'gratitude' : 'mixed';
  const isCompliment = COMPLIMENT.test(plain) || (valence.emojiPositive > 0 && others.length === 0);
  return isCompliment && !ASKS_INDIRECTLY.test(plain) ? 'praise' : 'mixed';
}
