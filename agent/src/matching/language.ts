import { words } from '../text/words.ts';

/** Shorter texts are too often mistaken for another language. */
const MIN_WORDS = 3;
const ENGLISH_SHARE_OF_BEST = 0.75;

/** Whether a text is in another language than English, which is all that the embedding model reads. */
export async function isForeign(text: string): Promise<boolean> {
  if (/[¿¡]|(?!\p{Script=Latin})\p{L}/u.test(text.normalize('NFKD'))) return true;
  if (words(text).length < MIN_WORDS) return false;
  const { eld } = await import('eld/extrasmall');
  const result = eld.detect(text);
  const scores = result.getScores();
  return (scores.en ?? 0) < ENGLISH_SHARE_OF_BEST * (scores[result.language] ?? 0);
}
