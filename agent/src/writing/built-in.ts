import { createHash } from 'node:crypto';
import { byteLength, LIMITS, type Channel } from '@reply-agent/contract';
import { AGENT_LIMITS } from '../limits.ts';
import { wholeSentences, withFullStop } from '../text/sentences.ts';
import { tidy } from '../text/words.ts';
import type { DraftInput } from '../types.ts';
import { PHRASEBOOKS, type Line } from './voice.ts';

const EMOJI = /\p{Extended_Pictographic}/u;
const OPENS_ITSELF = /^(?:hi|hey|hello|thanks|thank you|sorry)\b/i;
/** Words that make a cheerful emoji out of place. */
const BAD_NEWS =
  /^no\b|\b(?:sorry|unfortunately|out of stock|can[’']?t|cannot|do(?:n[’']?t| not))\b/i;

/** Whether Instagram takes this text whole, with room in a DM for the automation notice. */
export function fitsChannel(text: string, channel: Channel): boolean {
  return channel === 'dm'
    ? byteLength(text) <= AGENT_LIMITS.dmBytes
    : text.length <= LIMITS.replyChars;
}

function pick(options: string[], seed: number, purpose: string): string {
  const roll = createHash('sha256').update(`${seed} ${purpose}`).digest().readUInt32BE();
  return options[roll % options.length] ?? '';
}

/** A greeting or sign-off with the person's name filled in. */
export function withName(text: string, username: string | null): string {
  return tidy(text.replace(/ ?\{name\}/gi, () => (username ? ` ${username}` : '')));
}

/** The owner's greeting or the tone's own, but only for the first message of a conversation. */
function greetingFor(input: DraftInput, own: string[]): string {
  if (input.channel === 'dm' && input.thread.length > 0) return '';
  const greeting = withName(input.voice.greeting, input.username);
  if (greeting === '') return pick(own, input.seed, 'greeting');
  return /[\p{L}\p{N}_]$/u.test(greeting) ? `${greeting}!` : greeting;
}

function emojiFor({ voice, seed }: DraftInput, body: string): string {
  if (voice.emojiUse === 'none' || BAD_NEWS.test(body)) return '';
  if (EMOJI.test(body + voice.greeting + voice.signOff)) return '';
  const { emojis } = PHRASEBOOKS[voice.tone];
  const first = pick(emojis, seed, 'emoji');
  if (voice.emojiUse === 'lots')
    return (
      first +
      pick(
        emojis.filter((one) => one !== first),
        seed,
        'more',
      )
    );
  return voice.tone === 'professional' ? '' : pick([first, first, ''], seed, 'whether');
}

/** The fullest wording that fits: the trimmings go before any of the body does. */
function assemble(input: DraftInput, opening: string, body: string, emoji: string): string {
  const signOff = withName(input.voice.signOff, input.username);
  const wordings = [
    [opening, body, emoji, signOff],
    [opening, body, signOff],
    [opening, body],
  ];
  const texts = wordings.map((parts) => parts.filter(Boolean).join(' '));
  return texts.find((text) => fitsChannel(text, input.channel)) ?? body;
}

/** A reply with no facts: a thank-you, or a holding reply that promises nothing. */
export function writeLine(input: DraftInput, line: Line): string {
  const book = PHRASEBOOKS[input.voice.tone];
  const body = pick(book[line], input.seed, line);
  const opening =
    line === 'gratitude' ? '' : greetingFor(input, line === 'greeting' ? book.hello : []);
  const isCheerful = !['unknown', 'remark', 'sorry'].includes(line);
  return assemble(input, opening, body, isCheerful ? emojiFor(input, body) : '');
}

/**
 * The owner's facts in their tone. `isWhole` is false if sentences had to be left out, and the result
 * is null if not even the first one fits.
 */
export function writeAnswer(
  input: DraftInput,
  facts: string,
  isComplaint: boolean,
): { text: string; isWhole: boolean } | null {
  const whole = withFullStop(facts);
  const body = wholeSentences(whole, (text) => fitsChannel(text, input.channel));
  if (body === '') return null;
  const book = PHRASEBOOKS[input.voice.tone];
  const isPlain = isComplaint || BAD_NEWS.test(body);
  const openers = isPlain ? [] : input.channel === 'dm' ? book.hello : book.opener;
  const opening = [
    OPENS_ITSELF.test(body) ? '' : greetingFor(input, openers),
    isComplaint ? pick(book.apology, input.seed, 'apology') : '',
  ];
  const emoji = isComplaint ? '' : emojiFor(input, body);
  return { text: assemble(input, opening.join(' ').trim(), body, emoji), isWhole: body === whole };
}
