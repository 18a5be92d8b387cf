import { writeFileSync } from 'node:fs';
import { dataFolder } from './support/data.ts';
import { readLabelledTexts, trainLabels } from './support/label-training.ts';

const weights = trainLabels(readLabelledTexts(dataFolder('train:labels')));
writeFileSync(
  new URL('../src/labels/weights.json', import.meta.url),
  `${JSON.stringify(weights, null, 2)}\n`,
);
for (const [label, own] of Object.entries(weights)) {
  console.log(`${label}: ${Object.keys(own).length} weights`);
}
