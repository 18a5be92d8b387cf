import { stemmer } from 'stemmer';

/** A set from words separated by white space. */
export function wordSet(list: string): Set<string> {
  return new Set(list.trim().split(/\s+/));
}

/** One line, with single spaces and no control characters. */
export function tidy(text: string): string {
  return text.replace(/[\s\p{Cc}\u200b\ufeff]+/gu, ' ').trim();
}

/** Lower case, with plain letters for styled and accented ones, and no apostrophes. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’`\u200b]/gu, '')
    .toLowerCase();
}

/** The folded words and numbers of a text, in order. */
export function words(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}][\p{L}\p{N}\p{Mc}]*/gu) ?? [];
}

const MENTION = /(?<![\w.])@[\w.]+/g;

export function mentionsSomeone(text: string): boolean {
  return text.search(MENTION) >= 0;
}

/** The text without @mentions, which say who a message is for and not what it asks. */
export function withoutMentions(text: string): string {
  return tidy(text.replace(MENTION, ' '));
}

export const NEGATORS = wordSet(`no not never nothing none neither nor without cannot cant dont
  doesnt didnt wont wouldnt couldnt shouldnt isnt arent wasnt werent havent hasnt hadnt aint`);

/** Words that carry no subject: grammar, courtesy, and the verbs that any request uses. */
const FILLER = wordSet(`a an the i im ive id me my mine we us our you u ur your youre yours it its
  this that thats these those they them their he she his her there here is are am was were be been
  being do does did done doing have has had having can could will would shall should may might must
  to of in on at for from with by about as into onto up out over per and or but if so than then
  also too very really just still yet any anything some something all one ones what whats which who
  how hows why when where wheres please pls plz hi hii hello hey hiya dear sir mam madam guys thanks
  thank thx ok okay yes yeah oh wow omg kindly tell know let want wanna need like get got give make
  take go going come comes see show find use using offer provide sell carry accept possible able way
  wondering wonder quick question info information detail details item items product products thing
  things stuff ever even now currently usually normally right exactly again kind sort option options
  looking interested love lovely beautiful gorgeous cute nice another different typical average
  general instructions`);

/** Words that shops and their customers use for one thing. The first names the group. */
const SYNONYMS = `price cost pricing charge fee rate expensive pp
  ship shipment deliver delivery send postage dispatch
  stock available availability instock restock
  buy purchase order
  store shop showroom boutique outlet
  location located address based
  open hours close
  international internationally abroad overseas worldwide
  discount coupon promo sale
  pay payment
  colour color shade
  material fabric
  link url website site
  exchange swap
  refund reimburse moneyback chargeback
  wash clean launder washable
  voucher giftcard
  warranty guarantee
  custom customise customize personalise personalize bespoke
  wholesale bulk
  pickup collect
  contact reach
  change modify edit update
  book booking appointment reserve reservation
  kid child children
  work collaborate collab
  uk britain
  usa america`;

const GROUP_OF = new Map(
  SYNONYMS.split('\n').flatMap((line) => {
    const group = line.trim().split(' ');
    return group.map((word) => [stemmer(word), stemmer(group[0] ?? word)] as const);
  }),
);

const PHRASES: Record<string, string> = {
  'how much': 'price',
  'money back': 'refund',
  'gift card': 'voucher',
  'gift cards': 'voucher',
  'gift voucher': 'voucher',
  'gift vouchers': 'voucher',
  'pick up': 'pickup',
  'how many': 'many',
  'many days': 'long',
  'made of': 'material',
  'made from': 'material',
  'sold out': 'stock',
  'united kingdom': 'uk',
  'united states': 'usa',
  'the us': 'usa',
  'the states': 'usa',
};

/** The words of a text, with two-word names for one thing joined: `how much` is `price`. */
export function tokens(text: string): string[] {
  const result: string[] = [];
  for (const word of words(text)) {
    const phrase = PHRASES[`${result.at(-1)} ${word}`];
    if (phrase) result[result.length - 1] = phrase;
    else result.push(word);
  }
  return result;
}

/** Whether a word says what a text is about. */
export function isContentWord(word: string): boolean {
  return !FILLER.has(word) && !NEGATORS.has(word);
}

const knownTerms = new Map<string, string>();
const MAX_KNOWN_TERMS = 50_000;

/** The form that a word shares with its inflections and synonyms. */
export function termOf(word: string): string {
  let term = knownTerms.get(word);
  if (term === undefined) {
    const stem = stemmer(word);
    term = GROUP_OF.get(stem) ?? stem;
    if (knownTerms.size >= MAX_KNOWN_TERMS) knownTerms.clear();
    knownTerms.set(word, term);
  }
  return term;
}

/** What a text is about: the terms of its content words. */
export function terms(text: string): Set<string> {
  return new Set(tokens(text).filter(isContentWord).map(termOf));
}

/** The terms of `these` that `those` lacks. */
export function missingFrom(those: Set<string>, these: Iterable<string>): string[] {
  return [...these].filter((term) => !those.has(term));
}
