const SENTENCE_END =
  /(?<=[.!?]["”’)]?)(?<!\b(?:Mrs?|Ms|Dr|St|Ave|No|Rs|approx|incl|e\.g|i\.e|vs)\.)\s+(?=[^\p{Ll}])|(?<=[。！？])|\n+/u;

/** The sentences of a text. A line break also ends one. */
export function sentences(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** The stretches of a message between its punctuation marks. A question keeps its mark. */
export function clauses(text: string): string[] {
  return text.split(/[,.!;:…\n]| [-–—] |(?<=\?)/);
}

/** The longest start of a text that fits and ends with a whole sentence. Empty if none does. */
export function wholeSentences(text: string, fits: (text: string) => boolean): string {
  if (fits(text)) return text;
  let end = 0;
  for (const sentence of sentences(text)) {
    const next = text.indexOf(sentence, end) + sentence.length;
    if (!fits(text.slice(0, next))) break;
    end = next;
  }
  return text.slice(0, end);
}

/** At most `max` characters, ending with a whole sentence where one fits, or else an ellipsis. */
export function clip(text: string, max: number): string {
  return (
    wholeSentences(text, (start) => start.length <= max) ||
    (text && `${text.slice(0, max - 1).replace(/\s+\S{0,30}$|[\ud800-\udbff]$/, '')}…`)
  );
}

/** Ends a text with a full stop, unless it ends with punctuation, an emoji or an address. */
export function withFullStop(text: string): string {
  const endsWithAddress = /[/@]|\.[a-z]{2,}$/i.test(text.slice(text.lastIndexOf(' ') + 1));
  return /[\p{L}\p{N}%)\p{Sc}]$/u.test(text) && !endsWithAddress ? `${text}.` : text;
}
