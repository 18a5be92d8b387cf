import { tidy, words } from '../text/words.ts';
import type { Entry } from '../types.ts';
import { faqEntry, rowEntry } from './entries.ts';

export interface TableRow {
  cells: string[];
  location: string | null;
}

const QUESTION_COLUMN =
  /^(?:\w+ )?(?:questions?|q|faqs?|query|prompt|frage|pregunta|pergunta)(?: text| \d+)?$/;
const ANSWER_COLUMN =
  /^(?:\w+ )?(?:answers?|a|reply|responses?|antwort|respuesta|resposta|reponse)(?: text)?$/;
const NAME_COLUMNS = [
  /^(?:(?:product|item|service) )?(?:name|title)$/,
  /^(?:product|item|service|dish|treatment|model|article)s?$/,
];
const AMOUNT = /^\p{Sc}?\s?\d[\d.,\s]*\p{Sc}?$/u;
const SAMPLE_ROWS = 50;
const HEADER_WITHIN = 12;

function filled(row: TableRow): string[] {
  return row.cells.filter((cell) => cell.trim() !== '');
}

/** The positions of the columns whose name matches, however it is cased or spaced. */
function columnsNamed(header: string[], pattern: RegExp): number[] {
  return header.flatMap((name, at) => (pattern.test(words(name).join(' ')) ? [at] : []));
}

/** The value that occurs most often. The larger wins a tie. */
export function commonest(values: number[]): number {
  const count = (value: number): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((a, b) => count(b) - count(a) || b - a)[0] ?? 0;
}

function isFaqHeader(cells: string[]): boolean {
  return [QUESTION_COLUMN, ANSWER_COLUMN].every((name) => columnsNamed(cells, name).length > 0);
}

/** Where the table starts, below any title rows. */
function findStart(rows: TableRow[]): number {
  const top = rows.slice(0, HEADER_WITHIN);
  const named = top.findIndex(
    (row) =>
      isFaqHeader(row.cells) ||
      (filled(row).length > 1 && NAME_COLUMNS.some((name) => columnsNamed(row.cells, name).length)),
  );
  if (named >= 0) return named;
  const width = commonest(rows.slice(0, SAMPLE_ROWS).map((row) => filled(row).length));
  return Math.max(
    0,
    top.findIndex((row) => filled(row).length >= Math.max(2, width - 1)),
  );
}

/** The first column in which most sampled cells pass the test, or -1. */
function columnWhere(rows: TableRow[], test: (cell: string) => boolean): number {
  const sample = rows.slice(0, SAMPLE_ROWS);
  return (sample[0]?.cells ?? []).findIndex(
    (_cell, at) =>
      sample.filter((row) => test(tidy(row.cells[at] ?? ''))).length > sample.length / 2,
  );
}

/** Rows with one answer become phrasings of one entry. */
function faqEntries(rows: TableRow[], questionsAt: number[], answerAt: number): Entry[] {
  const groups = new Map<string, { questions: string[]; answer: string; row: TableRow }>();
  for (const row of rows) {
    const questions = questionsAt.map((at) => tidy(row.cells[at] ?? '')).filter(Boolean);
    const answer = row.cells[answerAt] ?? '';
    const key = tidy(answer);
    if (questions.length === 0 || key === '') continue;
    const group = groups.get(key) ?? { questions: [], answer, row };
    group.questions.push(...questions);
    groups.set(key, group);
  }
  return [...groups.values()].map((group) =>
    faqEntry(group.questions, group.answer, group.row.location),
  );
}

function rowEntries(header: string[], rows: TableRow[]): Entry[] {
  const [nameAt = columnWhere(rows, (cell) => /\p{L}{3}/u.test(cell) && !/^\S*\d\S*$/.test(cell))] =
    NAME_COLUMNS.flatMap((name) => columnsNamed(header, name));
  const entries = rows.map((row) => {
    const name = tidy(row.cells[nameAt] ?? '') || (filled(row)[0] ?? '');
    const cells = row.cells.map((value, at): [string, string] => [
      header[at]?.trim() || (AMOUNT.test(value) && /\p{Sc}/u.test(value) ? 'Price' : 'Details'),
      value,
    ]);
    return rowEntry(name, cells, row.location);
  });
  const seen = new Set<string>();
  return entries.filter(({ answer }) => !seen.has(answer) && seen.add(answer));
}

/** The entries of a table: an FAQ if it has questions and answers, and otherwise one for each row. */
export function tableEntries(allRows: TableRow[]): Entry[] {
  const rows = allRows.filter((row) => row.cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
  const table = rows.slice(findStart(rows));
  const first = table[0]?.cells ?? [];
  const isData = first.some((cell) => /\?\s*$/.test(cell) && words(cell).length > 2);
  const hasHeader = isFaqHeader(first) || !(isData || first.some((cell) => AMOUNT.test(cell)));
  const header = hasHeader ? first : [];
  const headerLine = header.join('\t');
  const body = table.filter((row) => row.cells.join('\t') !== headerLine);

  if (isFaqHeader(header)) {
    const [answerAt = 1] = columnsNamed(header, ANSWER_COLUMN);
    return faqEntries(body, columnsNamed(header, QUESTION_COLUMN), answerAt);
  }
  const questionAt = columnWhere(body, (cell) => cell.endsWith('?'));
  if (questionAt >= 0 && questionAt === first.length - 2) {
    return faqEntries(body, [questionAt], questionAt + 1);
  }
  return rowEntries(header, body);
}
