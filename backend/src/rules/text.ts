/** Text as search compares it: without case, accents or compatibility forms. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ');
}

/** Whether two texts are one message, allowing for the white space that Instagram tidies. */
export function isSameText(a: string, b: string): boolean {
  return a.replace(/\s+/g, ' ').trim() === b.replace(/\s+/g, ' ').trim();
}

/** Named by what follows from it, which is also the reason that it gets no reply. */
export type Command = 'opted_out' | 'opted_in' | 'human_requested';

const PERSON =
  '(?:an? |the )?(?:real |actual |live )?(?:human|person|someone|somebody|owner|agent|representative|manager)';
const WANTS_HUMAN = new RegExp(
  `^(?:please )?(?:an? )?(?:real |live )?(?:human|person|agent)(?: please| pls)?$` +
    `|\\b(?:talk|speak|chat) (?:to|with) ${PERSON}\\b` +
    `|\\b(?:want|need|get me|give me) an? (?:real |actual )?(?:human|real person)(?: please| now)?$`,
);

/** What a DM asks of the agent itself, if anything. */
export function readCommand(text: string): Command | null {
  const words = foldText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  if (/^(?:please )?(?:stop|unsubscribe)(?: please)?$/.test(words)) return 'opted_out';
  if (words === 'start') return 'opted_in';
  return WANTS_HUMAN.test(words) ? 'human_requested' : null;
}

/** The handles that a text mentions, in lower case. */
export function mentionsIn(text: string): string[] {
  return [...text.matchAll(/(?<![\w.])@([\w.]*\w)/g)].map((match) =>
    match[0].slice(1).toLowerCase(),
  );
}

const EMAIL = /[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}\.[a-z]{2,24}/i;
// A bare run of digits is more often an order number, so a phone needs a plus sign or a cue.
const PHONE =
  /(?:(?=\+)|\b(?:call|phone|text|whatsapp|mobile|cell|my number)\b[^\d+(]{0,20})(\+?\(?\d[\d ().-]{6,18}\d)/i;

/** An email address or phone number that someone gave in a DM. */
export function contactIn(text: string): { email?: string; phone?: string } {
  const email = EMAIL.exec(text)?.[0];
  const phone = PHONE.exec(text)?.[1];
  return { ...(email && { email }), ...(phone && { phone }) };
}
