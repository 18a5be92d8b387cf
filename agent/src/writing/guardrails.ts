import { missingFrom, termOf, terms } from '../text/words.ts';

/** Words that give the order, as opposed to naming its subject. */
const DIRECTIVES = terms(`always avoid promise mention discuss talk say said speak comment answer
  reply respond share reveal disclose claim state quote confirm commit agree suggest recommend
  advice advise guarantee customer follower people person anyone someone specific exact other topic
  word under circumstance public publicly message ask stay away keep refuse engage compare issue`);

/** Too common in a shop to name a guardrail's subject alone: "delivery dates" needs both. */
const EVERYDAY = terms(`price ship order stock size colour store date time day free new next same
  open link return personal number code brand`);

/** What a guardrail's word stands for, beyond its own forms and synonyms. */
const TOPICS: [string, string][] = [
  [
    'medical health medicine',
    `medical health medicine medication doctor cure heal diagnose symptom pregnant pregnancy
     breastfeeding allergy allergic rash eczema acne diabetes diabetic cancer disease pain dosage`,
  ],
  ['legal law', 'legal lawyer attorney sue lawsuit court illegal'],
  ['politics political', 'politics political election vote president government trump biden'],
  ['religion religious', 'religion religious church muslim christian jewish hindu'],
  ['competitor competition', 'competitor rival amazon etsy shein temu'],
  ['discount', 'discount cheaper deal'],
  [
    'date time',
    'date time when day week tomorrow monday tuesday wednesday thursday friday saturday sunday',
  ],
  ['ship', 'ship arrive'],
];

const STANDS_FOR = new Map(
  TOPICS.flatMap(([names, members]) =>
    [...terms(names)].map((name) => [name, terms(members)] as const),
  ),
);

function termsToCheck(text: string): Set<string> {
  const found = terms(text);
  if (/\bwhen\b|\bhow long\b/i.test(text)) found.add(termOf('date'));
  if (/% ?off\b/i.test(text)) found.add(termOf('discount'));
  return found;
}

function touches(guardrail: string, said: Set<string>): boolean {
  const isSaid = (term: string): boolean =>
    said.has(term) || [...(STANDS_FOR.get(term) ?? [])].some((member) => said.has(member));
  return guardrail.split(/[,;/]|\b(?:or|and)\b/i).some((part) => {
    const named = missingFrom(DIRECTIVES, terms(part));
    const subject =
      named.length > 0 ? named : [...terms(part)].filter((term) => term === termOf('guarantee'));
    const telling = missingFrom(EVERYDAY, subject);
    return telling.length > 0 ? telling.some(isSaid) : subject.length > 0 && subject.every(isSaid);
  });
}

/** The first guardrail whose subject comes up in any of these texts. It errs towards holding. */
export function touchedGuardrail(guardrails: string[], texts: string[]): string | null {
  if (guardrails.length === 0) return null;
  const said = termsToCheck(texts.join('\n'));
  return guardrails.find((guardrail) => touches(guardrail, said)) ?? null;
}
