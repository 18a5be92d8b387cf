import { describe, expect, test } from 'vitest';
import { MINUTE } from '../src/clock.ts';
import { fileWorld, refusal } from './support/file-world.ts';

const world = await fileWorld();
const PARKING = 'Is there parking nearby?';
const ask = (owner, text) => owner.api('runSandbox', { text });

/** Waits for the one pending draft, decides it, and lets it post. */
async function review(owner, route, body = {}) {
  await world.settle();
  const [draft] = await owner.drafts();
  await owner.api(route, body, draft.id);
  await world.advance(MINUTE);
  return draft;
}
const remember = (owner, text) => review(owner, 'editDraft', { text, remember: true });

describe('an approved question', () => {
  const question = 'can the mugs go in the dishwasher';
  async function taught() {
    const owner = await world.newOwner({ hasFaq: true });
    owner.comment(question);
    return { owner, before: (await review(owner, 'approveDraft')).confidence };
  }

  test('is learned, and goes when its file is deleted', async () => {
    const { owner, before } = await taught();
    expect((await ask(owner, question)).confidence).toBeGreaterThan(before);
    await owner.api('deleteKnowledge', {}, (await owner.all('listKnowledge'))[0].id);
    expect(await ask(owner, question)).toMatchObject({ source: null });
    expect(await world.sql('select from phrasings where account_id = $1', [owner.id])).toEqual([]);
  });

  test('is listed and can be forgotten, which a file’s own phrasing cannot', async () => {
    const { owner, before } = await taught();
    const learned = await owner.all('listLearned');
    expect(learned).toMatchObject([
      { question, answer: expect.stringContaining('dishwasher safe') },
    ]);
    await owner.api('forgetLearned', {}, learned[0].id);
    expect([await owner.all('listLearned'), (await ask(owner, question)).confidence]).toEqual([
      [],
      before,
    ]);
    const [own] = await world.sql('select id from phrasings where account_id = $1', [owner.id]);
    expect(await refusal(owner.api('forgetLearned', {}, own.id))).toBe('404 not_found');
  });
});

describe('an edited reply', () => {
  test('is not reused unless the owner asks, nor after an undo', async () => {
    const owner = await world.newOwner();
    owner.comment(PARKING);
    await world.settle();
    const [{ id }] = await owner.drafts();
    await owner.api('editDraft', { text: 'Use the code 4471.', remember: true }, id);
    await owner.api('undoDraft', {}, id);
    await review(owner, 'editDraft', { text: 'Use the code 4471, Mara.' });
    expect([owner.delivered().length, await owner.all('listKnowledge')]).toEqual([1, []]);
  });

  test('is remembered without the person’s name or the trimmings, and a later one replaces it', async () => {
    const owner = await world.newOwner();
    await owner.api('updateVoice', { greeting: 'Hello {name}', signOff: '– Clay' });
    for (const spaces of ['five', 'six']) {
      owner.comment(PARKING);
      await remember(owner, `Hello mara.example! We have ${spaces} spaces, @mara.example. – Clay`);
    }
    expect(await owner.all('listKnowledge')).toMatchObject([
      { type: 'answer', name: PARKING, answer: 'We have six spaces.' },
    ]);
    await owner.api('updateSettings', { mode: 'auto' });
    owner.comment(PARKING, 'jun.example');
    await world.advance(MINUTE);
    expect(owner.delivered().at(-1).text).toMatch(
      /^Hello jun.example! We have six spaces\..* – Clay$/,
    );
  });

  test('to a question about "this" posts by itself only under the same post', async () => {
    const owner = await world.newOwner();
    const [mug, vase, bowl] = ['A mug', 'A vase', 'A bowl'].map(
      (caption) => world.instagram.publish({ account: owner.shop.id, caption }).id,
    );
    await owner.api('syncPosts');
    const question = 'How much is this?';
    for (const [postId, price] of [
      [mug, '$28'],
      [vase, '$22'],
    ]) {
      owner.comment(question, 'mara.example', { postId });
      await remember(owner, `It is ${price}.`);
    }
    await owner.api('updateSettings', { mode: 'auto' });
    for (const postId of [vase, bowl]) owner.comment(question, 'jun.example', { postId });
    owner.dm(question, 'jun.example');
    await world.advance(MINUTE);
    expect(owner.delivered().slice(2)).toMatchObject([{ text: expect.stringContaining('$22') }]);
    expect(await owner.drafts()).toHaveLength(2);
  });

  test('is forgotten when its message is unsent', async () => {
    const owner = await world.newOwner();
    const { id } = owner.dm(PARKING);
    await remember(owner, 'We have six spaces.');
    expect(await owner.all('listKnowledge')).toHaveLength(1);
    world.instagram.unsend({ messageId: id });
    await world.settle();
    expect([await owner.all('listKnowledge'), (await ask(owner, PARKING)).source]).toEqual([
      [],
      null,
    ]);
  });
});
