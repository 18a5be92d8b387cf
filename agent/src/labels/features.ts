import { mentionsSomeone, withoutMentions, words } from '../text/words.ts';
import type { Features } from './linear.ts';
import { measureValence, type Valence } from './valence.ts';

/** Instagram's longest comment. */
const MAX_CHARS = 2200;

export interface Wording {
  text: string;
  /** Without the handles that it mentions, which are names and not what it says. */
  words: string[];
  hasMention: boolean;
  valence: Valence;
  features: Features;
}

/** Reads a text once for all the labels: its words and word pairs, links and feeling. */
export function readWording(fullText: string): Wording {
  const text = fullText.slice(0, MAX_CHARS);
  const wordList = words(withoutMentions(text)).map((word) =>
    word.replace(/(\p{L})\1{2,}/gu, '$1'),
  );
  const valence = measureValence(text, wordList);
  const features: Features = new Map([['#bias', 1]]);
  const value = 1 / Math.sqrt(Math.max(wordList.length, 4) / 4);
  wordList.forEach((word, at) => {
    features.set(word, value);
    features.set(`${wordList[at - 1] ?? '^'} ${word}`, value);
  });
  if (/https?:|www\./i.test(text)) features.set('#link', 1);
  if (text.includes('?')) features.set('#question', 1);
  features.set('#positive', Math.min(valence.positive, 6) / 3);
  features.set('#negative', Math.min(valence.negative, 6) / 3);
  return { text, words: wordList, hasMention: mentionsSomeone(text), valence, features };
}
