import { withFullStop } from '../text/sentences.ts';
import { termOf, terms } from '../text/words.ts';

export interface Cell {
  column: string;
  value: string;
  /** The terms with which a question asks for this column. */
  topics: Set<string>;
}

const [PRICE, STOCK, SIZE, COLOUR, MATERIAL, LINK, BUY] =
  'price stock size colour material link buy'.split(' ').map(termOf) as [
    string,
    string,
    string,
    string,
    string,
    string,
    string,
  ];

/** Columns that a shop keeps for itself. They are never put into a reply. */
const PRIVATE_COLUMN =
  /\b(?:wholesale|supplier|vendor|margin|markup|profit|internal|private|cogs|cost (?:price|per item)|(?:unit|our|purchase) cost|(?:buy|buying|purchase) price|e ?mail|phone|customer)\b/i;
const NO = /^(?:no|n|false|0|none|out of stock|sold out|unavailable)$/i;
const YES = /^(?:yes|y|true|[1-9]\d*|in stock|available)$/i;

function topicsOf(column: string): Set<string> {
  const topics = terms(column);
  if (/\b(?:qty|quantity|inventory)\b/i.test(column)) topics.add(STOCK);
  if (topics.has(LINK)) topics.add(BUY);
  return topics;
}

/** The cells of a row's `Column: value` lines that a customer may be told. */
export function cellsOf(answer: string): Cell[] {
  const cells = answer.split('\n').map((line) => {
    const at = line.indexOf(': ');
    const column = line.slice(0, Math.max(at, 0)).replace(/_/g, ' ');
    return { column, value: line.slice(at < 0 ? 0 : at + 2), topics: topicsOf(column) };
  });
  const hasPrice = cells.some(({ column }) => /price/i.test(column));
  return cells.filter(
    ({ column }) => !PRIVATE_COLUMN.test(column) && !(hasPrice && /^cost\b/i.test(column)),
  );
}

/** The cells that a question's terms ask for. Of two for one topic, the closer name wins. */
export function askedCells(cells: Cell[], asked: Set<string>): { cells: Cell[]; isClear: boolean } {
  const unasked = (cell: Cell): number =>
    [...cell.topics].filter((term) => !asked.has(term)).length;
  const chosen = new Set<Cell>();
  let isClear = true;
  for (const term of asked) {
    const [first, second] = cells
      .filter((cell) => cell.topics.has(term))
      .sort((a, b) => unasked(a) - unasked(b));
    if (first) chosen.add(first);
    if (first && second && (term === PRICE || unasked(first) === unasked(second))) isClear = false;
  }
  return { cells: [...chosen], isClear };
}

/** What to say of a row when no column was asked for. */
export function overviewCells(cells: Cell[]): Cell[] {
  const known = askedCells(cells, new Set([PRICE, STOCK, LINK])).cells;
  return known.length > 0 ? known : cells.slice(0, 3);
}

function priceOf(cell: Cell, cells: Cell[]): string {
  const currency =
    /\p{Sc}|\b(?:USD|EUR|GBP|INR|CAD|AUD|CHF|JPY|BRL|MXN)\b/iu.exec(cell.column)?.[0] ??
    cells.find(({ column }) => /^currency$/i.test(column))?.value;
  if (!currency || !/^[\d.,\s]+$/.test(cell.value)) return cell.value;
  return currency.length === 1 ? currency + cell.value : `${cell.value} ${currency.toUpperCase()}`;
}

/** What a cell says of its row, to follow the row's name. Null if it has no natural wording. */
function predicateOf(cell: Cell, cells: Cell[], isPlural: boolean): string | null {
  const { topics, value, column } = cell;
  const [is, comes] = isPlural ? ['are', 'come'] : ['is', 'comes'];
  const isYesOrNo = /^(?:yes|no|true|false)$/i.test(value);
  if (topics.has(STOCK)) {
    const saysGone = /\b(?:sold|out)\b/i.test(column);
    if (!NO.test(value) && !YES.test(value)) return null;
    return NO.test(value) === saysGone ? `${is} in stock` : `${is} out of stock right now`;
  }
  if (isYesOrNo) return null;
  if (/^(?:(?:retail|unit) )?(?:price|cost)\b(?! per)/i.test(column))
    return `${is} ${priceOf(cell, cells)}`;
  if (topics.size > 1) return null;
  if (topics.has(SIZE) || topics.has(COLOUR)) return `${comes} in ${value}`;
  return topics.has(MATERIAL) ? `${is} made of ${value}` : null;
}

/** Cells as sentences: "The Linen Dress is $89 and comes in S, M, L." */
export function describeRow(name: string, told: Cell[], cells: Cell[]): string {
  const bare = name.replace(/^the /i, '');
  const isPlural = /[^su']s$/i.test(bare);
  const predicates: string[] = [];
  const others: string[] = [];
  for (const cell of told) {
    const predicate = predicateOf(cell, cells, isPlural);
    if (predicate) predicates.push(predicate);
    else if (cell.topics.has(LINK)) others.push(`You can find the ${bare} here: ${cell.value}`);
    else others.push(withFullStop(`${cell.column} for the ${bare}: ${cell.value}`));
  }
  const list = new Intl.ListFormat('en-GB').format(predicates);
  return [...(list ? [withFullStop(`The ${bare} ${list}`)] : []), ...others].join(' ');
}

/** "Is it $20?" asks for the price without the word. */
export function quotedTopics(question: string): string[] {
  return /\p{Sc}/u.test(question) ? [PRICE] : [];
}

/** The terms that ask whether something can be had, when a question has none of its own. */
export function impliedTopics(question: string): string[] {
  return /\b(?:do|does|have) (?:you|u|it) (?:still )?(?:have|sell|carry|got)\b/i.test(question)
    ? [STOCK]
    : [];
}
