import type { Weights } from '../src/labels/linear.ts';
import constants from '../src/matching/confidence.json' with { type: 'json' };
import { createCachedEmbed } from './support/cached-embed.ts';
import { dataFolder, percent, printTable } from './support/data.ts';
import { reportLabels } from './support/label-report.ts';
import { ALWAYS_SURE, fitConfidence, runSet, wouldPost, type Outcome } from './support/outcomes.ts';
import { readFaqSets, sampleSet, type QuestionSet } from './support/question-sets.ts';

const folder = dataFolder('eval');
const embed = createCachedEmbed();
const sets = await readFaqSets(folder);
const names = [...new Set(sets.map(({ name }) => name))];

async function runAll(some: QuestionSet[], weights: Weights): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const set of some) outcomes.push(...(await runSet(set, embed, weights)));
  return outcomes;
}

/** Right posts of all posts / right posts of all answerable questions (number of posts). */
function figures(outcomes: Outcome[], threshold: number): string {
  if (outcomes.length === 0) return '';
  const posted = outcomes.filter((outcome) => wouldPost(outcome, threshold));
  const right = posted.filter(({ isRight }) => isRight).length;
  const answerable = outcomes.filter(({ isAnswerable }) => isAnswerable).length;
  return `${percent(right, posted.length)} / ${percent(right, answerable)} (${posted.length})`;
}

function reportFaq(heading: string, outcomes: Outcome[]): void {
  const rows = names.map((name) => {
    const own = outcomes.filter(({ set }) => set.name === name);
    const whole = own.filter(({ set }) => set.phrasing === null);
    const single = own.filter(({ set }) => set.phrasing !== null);
    return [name, figures(whole, 70), figures(whole, 90), figures(single, 70)];
  });
  printTable(heading, ['Set', 'At 70', 'At 90', 'At 70, one phrasing'], rows);
}

console.log(
  'Each cell: % of posts that are right / % of answerable questions posted right (posts).',
);
reportFaq('FAQ answers', await runAll(sets, constants));

const unfiltered = await runAll(sets, ALWAYS_SURE);
const heldOut: Outcome[] = [];
for (const name of names) {
  const refitted = fitConfidence(unfiltered.filter(({ set }) => set.name !== name));
  heldOut.push(
    ...(await runAll(
      sets.filter((set) => set.name === name),
      refitted,
    )),
  );
}
reportFaq('FAQ answers, with constants fitted on the other sets', heldOut);

const prose = await runAll([await sampleSet('Prose', 'policies.txt', 'txt')], constants);
printTable(
  `Answers from prose, ${prose.length} model-labelled questions`,
  ['Threshold', 'Figures'],
  [25, 50, 60, 70].map((threshold) => [threshold, figures(prose, threshold)]),
);

reportLabels(folder);
