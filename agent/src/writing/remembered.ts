import { ATTRIBUTES } from '../matching/blind-spots.ts';
import { faqEntry } from '../reading/entries.ts';
import { missingFrom, terms, tidy, withoutMentions, words } from '../text/words.ts';
import type { Entry, Voice } from '../types.ts';
import { withName } from './built-in.ts';
import { PHRASEBOOKS } from './voice.ts';

/** A reply that the owner edited, and asked the agent to remember. */
export interface Edit {
  message: string;
  reply: string;
  username: string | null;
  caption: string | null;
  voice: Voice;
}

const POINTS = /\b(?:this|these|that|those|it|they|them|ones?|my|mine)\b/i;

/** Whether a question means the same under any post and from anyone. */
function standsAlone(question: string): boolean {
  return !POINTS.test(question) && missingFrom(ATTRIBUTES, terms(question)).length > 0;
}

/** The reply without the person's name, or the greeting and sign-off that the writer adds again. */
function bodyOf({ reply, username, voice }: Edit): string {
  const { hello, opener } = PHRASEBOOKS[voice.tone];
  const greeting = withName(voice.greeting, username);
  const opening = [`${greeting}!`, greeting, ...hello, ...opener].find(
    (each) => each.length > 1 && reply.startsWith(`${each} `),
  );
  const signOff = withName(voice.signOff, username);
  const body = reply.slice(
    opening?.length,
    signOff && reply.endsWith(signOff) ? -signOff.length : undefined,
  );
  // A username holds only letters, digits, dots and underscores.
  const name = username?.replace(/\W/g, '\\$&');
  return name ? body.replace(new RegExp(`,? ?@?(?<![\\w./])${name}(?!\\.?\\w)`, 'gi'), '') : body;
}

/** The entry for a remembered reply, or null if it or its question has no words. */
export function entryFromEdit(edit: Edit): Entry | null {
  const question = withoutMentions(edit.message);
  const answer = bodyOf(edit);
  if (words(question).length === 0 || tidy(answer) === '') return null;
  const entry = faqEntry([question], answer, null);
  return standsAlone(question) ? entry : { ...entry, onlyUnder: edit.caption ?? '' };
}
