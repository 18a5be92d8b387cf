import { writeFileSync } from 'node:fs';
import { createCachedEmbed } from './support/cached-embed.ts';
import { dataFolder } from './support/data.ts';
import { ALWAYS_SURE, fitConfidence, runSet, type Outcome } from './support/outcomes.ts';
import { readFaqSets } from './support/question-sets.ts';

const embed = createCachedEmbed();
const outcomes: Outcome[] = [];
for (const set of await readFaqSets(dataFolder('train:confidence'))) {
  outcomes.push(...(await runSet(set, embed, ALWAYS_SURE)));
}
const constants = `${JSON.stringify(fitConfidence(outcomes), null, 2)}\n`;
writeFileSync(new URL('../src/matching/confidence.json', import.meta.url), constants);
console.log(constants);
