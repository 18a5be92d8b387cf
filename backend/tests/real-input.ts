// Sends a real shop's customer messages through the whole server, and counts how each one ended.
// Run with: npm run real-input -- <data folder>
import assert from 'node:assert/strict';
import Papa from 'papaparse';
import { dataFolder, readRows } from '../../agent/tools/support/data.ts';
import { MINUTE } from '../src/clock.ts';
import prepareTemplate from './support/template.ts';
import { startWorld } from './support/world.ts';

const folder = dataFolder('real-input');
const answerFor = (label) => `Our answer on ${label}.`;
const faq = readRows(folder, 'hint3-sofmattress', 'faq');
const messages = readRows(folder, 'hint3-sofmattress', 'dev');
const csv = Papa.unparse(
  faq.map(({ text, label }) => ({ question: text, answer: answerFor(label) })),
);

await prepareTemplate();
const world = await startWorld();
try {
  for (const channel of ['comment', 'dm']) {
    const owner = await world.newOwner({ mode: 'auto' });
    await owner.upload('faq.csv', csv).then(world.settle);
    messages.forEach(({ text }, at) => owner[channel](text, `customer${at}.example`));
    await world.advance(10 * MINUTE);

    const [held, posted] = [await owner.drafts(), await owner.drafts('posted')];
    const skipped = await owner.reasons('skipped');
    assert.equal(held.length + posted.length + skipped.length, messages.length);
    assert.equal(owner.delivered().length, posted.length);
    const right = posted.filter(({ text, original }) =>
      text.includes(answerFor(messages[Number(/\d+/.exec(original.username))].label)),
    );

    await owner.api('approveDraft', {}, held[0].id);
    await world.advance(10 * MINUTE);
    assert.equal(owner.delivered().length, posted.length + 1);
    console.log(
      `${channel}: ${messages.length} messages, ${posted.length} posted (${right.length} right),`,
      `${held.length} held, ${skipped.length} skipped; the approved draft arrived once`,
    );
  }
} finally {
  await world.close();
}
