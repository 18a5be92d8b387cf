import type { Sentiment } from '@reply-agent/contract';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { isContentWord } from '../text/words.ts';
import type { Labels } from '../types.ts';
import type { Wording } from './features.ts';
import { predict, type Weights } from './linear.ts';
import { ABUSE, COMPLAINT, PURCHASE, QUESTION, SPAM, TO_THE_SHOP } from './patterns.ts';

/** The trained part of the labels. */
export type LabelWeights = Record<'spam' | 'purchase' | 'positive' | 'negative', Weights>;

/** A question is far more often a customer's than a spammer's. */
const SPAM_AT = { question: 0.8, other: 0.35 };
const PURCHASE_AT = 0.42;
const FEELING_AT = 0.36;
const HOSTILE_EMOJI = 4;

const obscenities = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** Only a match that starts a word counts, so that ordinary words which contain one pass. */
function isObscene(text: string): boolean {
  return (
    text.includes('🖕') ||
    obscenities
      .getAllMatches(text)
      .some(({ startIndex }) => !/\p{L}/u.test(text[startIndex - 1] ?? ''))
  );
}

function sentimentOf(wording: Wording, weights: LabelWeights, isAsking: boolean): Sentiment {
  const { positive, negative, emojiPositive, emojiNegative } = wording.valence;
  if (emojiNegative > emojiPositive + positive) return 'negative';
  if (emojiPositive > emojiNegative && negative === 0) return 'positive';
  if (wording.words.length === 0 || (isAsking && positive + negative === 0)) return 'neutral';
  const good = predict(weights.positive, wording.features);
  const bad = predict(weights.negative, wording.features);
  if (bad > good && bad >= FEELING_AT) return 'negative';
  return good >= 0.5 ? 'positive' : 'neutral';
}

/** The model learned on YouTube, where "check this out" is never a friend being tagged. */
function readsAsSpam(wording: Wording, weights: LabelWeights, isQuestion: boolean): boolean {
  const plain = wording.words.join(' ');
  if (SPAM.test(plain)) return true;
  const isOrdinary = wording.hasMention || TO_THE_SHOP.test(plain);
  if (plain === '' || (isOrdinary && !wording.features.has('#link'))) return false;
  return predict(weights.spam, wording.features) >= SPAM_AT[isQuestion ? 'question' : 'other'];
}

/** The labels that these weights give. Cross-validation passes its own. */
export function classify(wording: Wording, weights: LabelWeights): Labels {
  const { text, features, valence } = wording;
  const plain = wording.words.join(' ');
  const isQuestion = /[?¿؟？]/.test(text) || QUESTION.test(plain);
  const isComplaint = COMPLAINT.test(plain) || valence.emojiNegative >= HOSTILE_EMOJI;
  const isSpam = readsAsSpam(wording, weights, isQuestion);
  // The model's prior alone passes the cut-off, so a greeting, or words that it has never seen, must not.
  const hasBuyingWord = wording.words.some(
    (word) => isContentWord(word) && (weights.purchase[word] ?? 0) > 0,
  );
  const wantsToBuy =
    PURCHASE.test(plain) || (hasBuyingWord && predict(weights.purchase, features) >= PURCHASE_AT);
  return {
    sentiment: isComplaint ? 'negative' : sentimentOf(wording, weights, isQuestion || wantsToBuy),
    purchaseIntent: wantsToBuy && !isSpam && !isComplaint,
    flagged: isSpam || ABUSE.test(plain) || isObscene(text),
    isComplaint,
    isQuestion,
  };
}
