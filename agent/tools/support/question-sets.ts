import { readFileSync } from 'node:fs';
import { faqEntry } from '../../src/reading/entries.ts';
import { readFile } from '../../src/reading/read-file.ts';
import type { Entry, FileType } from '../../src/types.ts';
import { OUT_OF_SCOPE, readLines, readRows, type Row } from './data.ts';

/** Knowledge, and questions whose label is a text that the right reply contains. */
export interface QuestionSet {
  name: string;
  /** Which phrasing an entry keeps, or null if it keeps them all. */
  phrasing: number | null;
  entries: Entry[];
  questions: Row[];
}

export const PUBLIC_SETS = {
  SOFMattress: 'hint3-sofmattress',
  Curekart: 'hint3-curekart',
  CLINC150: 'clinc150',
  Banking77: 'banking77',
  Powerplay11: 'hint3-powerplay11',
};

/** One-phrasing figures are pooled over these choices of the phrasing that is kept. */
const KEPT_PHRASINGS = [0, 1, 2];

function publicSet(
  folder: string,
  name: string,
  set: string,
  phrasing: number | null,
): QuestionSet {
  const faq = readRows(folder, set, 'faq');
  // Banking77 has no unanswerable questions, so every fourth topic is left out to make near misses.
  const labels = [...new Set(faq.map(({ label }) => label))]
    .sort()
    .filter((_label, at) => set !== 'banking77' || at % 4 !== 3);
  // The sets have no answer texts. These stand in, and give the matcher no clue.
  const answers = new Map(labels.map((label, at) => [label, `Zq${at}x.`]));
  const entries = [...answers].map(([label, answer]) => {
    const all = faq.filter((row) => row.label === label).map(({ text }) => text);
    const kept = phrasing === null ? all : all.slice(phrasing % all.length).slice(0, 1);
    return faqEntry(kept, answer, null);
  });
  const questions = readRows(folder, set, 'dev').map(({ text, label }) => ({
    text,
    label: answers.get(label) ?? OUT_OF_SCOPE,
  }));
  return { name, phrasing, entries, questions };
}

/** The sample shop's model-labelled questions, against one of its files. */
export async function sampleSet(name: string, file: string, type: FileType): Promise<QuestionSet> {
  const samples = new URL('../../samples/', import.meta.url);
  const result = await readFile(readFileSync(new URL(file, samples)), type);
  if (!result.ok) throw new Error(`${file}: ${result.reason.code}`);
  const questions = readLines(new URL('questions.jsonl', samples));
  return { name, phrasing: 0, entries: result.entries, questions };
}

/** Every FAQ set: the public ones, whole and with one phrasing an entry, and the sample shop. */
export async function readFaqSets(folder: string): Promise<QuestionSet[]> {
  const sets = Object.entries(PUBLIC_SETS).flatMap(([name, set]) =>
    [null, ...KEPT_PHRASINGS].map((phrasing) => publicSet(folder, name, set, phrasing)),
  );
  return [...sets, await sampleSet('Sample shop', 'faq.csv', 'csv')];
}
