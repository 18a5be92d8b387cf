import { AGENT_LIMITS } from '../limits.ts';
import { clip } from '../text/sentences.ts';
import { tidy } from '../text/words.ts';
import type { Entry } from '../types.ts';

const CELL_CHARS = 1000;

function entry(content: Entry): Entry {
  const phrasings = content.phrasings.map((text) => clip(tidy(text), AGENT_LIMITS.phrasingChars));
  const lines = content.answer.split(/[\r\n]+/).map(tidy);
  return {
    ...content,
    title: clip(tidy(content.title), AGENT_LIMITS.titleChars),
    answer: clip(lines.filter(Boolean).join('\n'), AGENT_LIMITS.answerChars),
    phrasings: [...new Set(phrasings)],
  };
}

/** An answer with the ways in which it is asked for. */
export function faqEntry(questions: string[], answer: string, location: string | null): Entry {
  return entry({ kind: 'faq', title: questions[0] ?? '', location, answer, phrasings: questions });
}

/** A named thing and its filled cells, as `[column, value]`. */
export function rowEntry(name: string, cells: [string, string][], location: string | null): Entry {
  const answer = cells
    .filter(([, value]) => value.trim() !== '')
    .map(
      ([column, value]) => `${tidy(column.replace(/:/g, ' '))}: ${clip(tidy(value), CELL_CHARS)}`,
    )
    .join('\n');
  return entry({ kind: 'row', title: name, location, answer, phrasings: [name] });
}

/** A few sentences of prose. The heading is matched too, since it often names the subject. */
export function passageEntry(heading: string | null, text: string, location: string | null): Entry {
  const phrasings = [heading ? `${heading}: ${text}` : text];
  return entry({ kind: 'passage', title: heading ?? text, location, answer: text, phrasings });
}

/** The entry for a question and answer that the owner typed. */
export function entryFromAnswer(typed: { question: string; answer: string }): Entry {
  return faqEntry([typed.question], typed.answer, null);
}

/** The entry for a product, which answers like a row of a price list. `price` is as it is shown. */
export function entryFromProduct({ name, price }: { name: string; price: string }): Entry {
  return rowEntry(name, Object.entries({ Name: name, Price: price }), null);
}
