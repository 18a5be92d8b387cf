import { sentences } from '../text/sentences.ts';
import { tidy } from '../text/words.ts';
import type { Entry } from '../types.ts';
import { faqEntry, passageEntry } from './entries.ts';

/** A heading, paragraph or list item, or one finished line of a paragraph. */
export interface Block {
  text: string;
  location: string | null;
  isHeading: boolean;
  startsParagraph: boolean;
}

const QUESTION_MARK = /^(?:Q|Question)\s?\d*\s?[:.)–-]\s*/i;
const ANSWER_MARK = /^(?:A|Ans|Answer)\s?\d*\s?[:.)–-]\s+|^(?:A|Answer):/i;
const BULLET = /^(?:[-*•▪●–]|\d{1,2}[.)])\s+/;
const PASSAGE_CHARS = 320;
const QUESTION_CHARS = 200;
const ANSWER_CHARS = 700;
const WRAPPED_LINE_CHARS = 55;

/** Whether a line reads as a heading: short, with no figures and no sentence's ending. */
export function looksLikeHeading(text: string): boolean {
  return /^#+ |^(?:\d+\. )?\p{Lu}[\p{L} &/'’-]{1,50}$/u.test(text) && text.split(' ').length <= 6;
}

function continues(previous: string, line: string): boolean {
  if ([QUESTION_MARK, ANSWER_MARK, BULLET].some((mark) => mark.test(line))) return false;
  if (/[.!?:。]$/.test(previous)) return false;
  return /^\p{Ll}/u.test(line) || (previous.length >= WRAPPED_LINE_CHARS && !line.endsWith('?'));
}

/** The blocks of plain text or of a PDF page, with wrapped lines joined again. */
export function blocksOfLines(text: string, locate: (line: number) => string): Block[] {
  const groups: { lines: string[]; at: number; startsParagraph: boolean }[] = [];
  let previous = '';
  text.split('\n').forEach((rawLine, at) => {
    const line = tidy(rawLine).replace(/\*\*|^[-=_*]{3,}$/g, '');
    if (line && previous && continues(previous, line)) groups.at(-1)?.lines.push(line);
    else if (line) groups.push({ lines: [line], at, startsParagraph: previous === '' });
    previous = line;
  });
  return groups.map(({ lines, at, startsParagraph }) => {
    const joined = lines.join('\n').replace(/(?<=\p{Ll})-\n(?=\p{Ll})/gu, '');
    return {
      text: tidy(joined).replace(/^#+ /, ''),
      location: locate(at + 1),
      isHeading: looksLikeHeading(joined),
      startsParagraph,
    };
  });
}

/** The question that opens a block, and the answer that follows it on the same line, if any. */
function questionIn(block: Block): { question: string; rest: string } | null {
  const text = block.text.replace(BULLET, '');
  const unmarked = text.replace(QUESTION_MARK, '');
  const [first = ''] = sentences(unmarked);
  if (first.endsWith('?') && first.length <= QUESTION_CHARS) {
    const rest = unmarked.slice(first.length).trim();
    return rest.endsWith('?') ? { question: unmarked, rest: '' } : { question: first, rest };
  }
  return unmarked !== text && unmarked !== '' ? { question: unmarked, rest: '' } : null;
}

function extendsAnswer(answer: string, block: Block): boolean {
  if (ANSWER_MARK.test(block.text)) return answer === '';
  if (questionIn(block)) return false;
  if (answer === '') return !block.isHeading || !block.startsParagraph;
  if (block.isHeading || answer.length > ANSWER_CHARS) return false;
  return !block.startsParagraph || answer.endsWith(':') || BULLET.test(block.text);
}

/** The pair that starts at this block, and the position after it. */
function pairAt(blocks: Block[], start: number): { entry: Entry; next: number } | null {
  const block = blocks[start];
  const asked = block && questionIn(block);
  if (!asked) return null;
  let answer = asked.rest.replace(ANSWER_MARK, '');
  let next = start + 1;
  for (let line = blocks[next]; line && extendsAnswer(answer, line); line = blocks[++next]) {
    const separator = BULLET.test(line.text) || !/[.!:]$/.test(answer) ? '\n' : ' ';
    answer = `${answer}${separator}${line.text.replace(ANSWER_MARK, '')}`.trim();
  }
  return answer ? { entry: faqEntry([asked.question], answer, block.location), next } : null;
}

/** Packs a run of blocks into passages of a few sentences, within its paragraphs. */
function passagesOf(heading: Block | null, run: Block[]): Entry[] {
  if (heading && run.length === 0) return [passageEntry(null, heading.text, heading.location)];
  const passages: { text: string; location: string | null }[] = [];
  for (const block of run) {
    const pieces = sentences(block.text).flatMap(
      (text) => text.match(/.{1,600}(?: |$)|.{600}/gu) ?? [],
    );
    pieces.forEach((piece, at) => {
      const open = passages.at(-1);
      const isBreak = at === 0 && block.startsParagraph && !BULLET.test(block.text);
      if (open && !isBreak && open.text.length + piece.length <= PASSAGE_CHARS) {
        open.text += `${at === 0 && !/[.!?]$/.test(open.text) ? '\n' : ' '}${piece}`;
      } else passages.push({ text: piece, location: block.location });
    });
  }
  return passages.map(({ text, location }) => passageEntry(heading?.text ?? null, text, location));
}

/** A document's question-and-answer pairs where it has them, and passages for the rest. */
export function proseEntries(blocks: Block[]): Entry[] {
  const parts: Entry[][] = [];
  let heading: Block | null = null;
  let run: Block[] = [];
  for (let at = 0; at < blocks.length;) {
    const block = blocks[at] as Block;
    const pair = pairAt(blocks, at);
    at = pair?.next ?? at + 1;
    if (!pair && !block.isHeading) {
      run.push(block);
      continue;
    }
    if (run.length > 0 || !pair) parts.push(passagesOf(heading, run));
    if (pair) parts.push([pair.entry]);
    heading = pair ? null : block;
    run = [];
  }
  return [...parts, passagesOf(heading, run)].flat();
}

/** The entries of a text file. */
export function plainTextEntries(text: string): Entry[] {
  return proseEntries(blocksOfLines(text, (line) => `line ${line}`));
}
