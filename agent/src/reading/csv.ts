import Papa from 'papaparse';
import type { Entry } from '../types.ts';
import { plainTextEntries } from './prose.ts';
import { commonest, tableEntries } from './table.ts';
import { Unreadable } from './unreadable.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROWS = 50;
/** The line with which Excel names its separator. */
const SEPARATOR_HINT = /^"?sep=.*/i;

/**
 * The separator that splits the most rows evenly, or null for a single column. Title rows and
 * decimal commas mislead the parser's own guess.
 */
function findDelimiter(text: string): string | null {
  const fits = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROWS });
    const widths = data.filter((row) => row.join('').trim()).map((row) => row.length);
    const split = widths.filter((width) => width > 1);
    const width = commonest(split);
    const evenRows = split.filter((other) => other === width).length;
    return { delimiter, score: split.length * 2 >= widths.length ? split.length + evenRows : 0 };
  });
  const [best] = fits.sort((a, b) => b.score - a.score);
  return best?.score ? best.delimiter : null;
}

/** The entries of a CSV file, as any spreadsheet saves it. */
export function csvEntries(fileText: string): Entry[] {
  const text = fileText.replace(SEPARATOR_HINT, '');
  const delimiter = findDelimiter(text);
  if (delimiter === null) return plainTextEntries(text.replace(/^"|"$/gm, ''));

  // A space before an opening quote would hide it from the parser.
  const padding = new RegExp(`(?<=[${delimiter}]|^) (?="(?!"))`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(padding, ''), { delimiter });
  const [error] = errors;
  if (error) throw new Unreadable('file_unclosed_quote', { row: (error.row ?? 0) + 1 });

  // A typed file leaves the commas of its last column unquoted.
  const widths = data.slice(0, SAMPLE_ROWS).map((cells) => cells.length);
  const firstWidth = widths.find((width) => width > 1) ?? 0;
  const rows = data.map((cells, at) => {
    const rest = cells.slice(firstWidth);
    const isSpill = rest.length > 0 && rest.every((cell) => /^ \S/.test(cell));
    const last = cells.slice(firstWidth - 1).join(delimiter);
    return {
      cells:
        isSpill && !cells[1]?.startsWith(' ') ? [...cells.slice(0, firstWidth - 1), last] : cells,
      location: `row ${at + 1}`,
    };
  });
  return tableEntries(rows);
}
