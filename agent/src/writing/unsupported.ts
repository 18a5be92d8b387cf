const ADDRESS =
  /(?:https?:\/\/|[\w.+-]+@)?(?:[a-z\d-]+\.)+[a-z]{2,}(?:[/?#][^\s<>"]*)?|https?:\/\/\S+|(?<!\w)@[\w.]+/gi;
const FIGURE = /(\p{Sc}) ?(\d+(?:[.,]\d+)*)|(\d+(?:[.,]\d+)*)(?: ?([\p{Sc}%]))?/gu;
/** "One" is left out: it is more often a pronoun. */
const NUMBER_WORDS = new Map(
  Object.entries({
    two: '2',
    three: '3',
    four: '4',
    five: '5',
    six: '6',
    seven: '7',
    eight: '8',
    nine: '9',
    ten: '10',
    eleven: '11',
    twelve: '12',
    fourteen: '14',
    fifteen: '15',
    twenty: '20',
    thirty: '30',
    forty: '40',
    fifty: '50',
    sixty: '60',
    seventy: '70',
    eighty: '80',
    ninety: '90',
    hundred: '100',
    thousand: '1000',
  }),
);
const UNIT_WORDS = new Map(
  Object.entries({
    dollars: '$',
    usd: '$',
    euros: '€',
    eur: '€',
    pounds: '£',
    gbp: '£',
    percent: '%',
  }),
);

function addressesIn(text: string): string[] {
  return (text.match(ADDRESS) ?? []).map((address) =>
    address.replace(/^(?:https?:\/\/)?(?:www\.)?|[.,!?)/]+$/gi, '').toLowerCase(),
  );
}

/** Each figure as `[amount, unit]`, so that "$39.00" and "39 dollars" are the same. */
function figuresIn(text: string): [string, string][] {
  const plain = text
    .normalize('NFKC')
    .replace(ADDRESS, ' ')
    .toLowerCase()
    .replace(/[a-z]+/g, (word) => NUMBER_WORDS.get(word) ?? UNIT_WORDS.get(word) ?? word);
  return [...plain.matchAll(FIGURE)].map(([, before, first, second, after]) => [
    (first ?? second ?? '').replace(/[.,]00$|,(?=\d{3}\b)/g, '').replace(',', '.'),
    before ?? after ?? '',
  ]);
}

/** Whether a reply gives a price, number, link or handle that the owner's own texts lack. */
export function hasUnsupportedFact(reply: string, sources: string[]): boolean {
  const source = sources.join('\n');
  const addresses = new Set(addressesIn(source));
  const figures = new Set(figuresIn(source).flatMap(([amount, unit]) => [amount, amount + unit]));
  return (
    addressesIn(reply).some((address) => !addresses.has(address)) ||
    figuresIn(reply).some(([amount, unit]) => !figures.has(amount + unit))
  );
}
