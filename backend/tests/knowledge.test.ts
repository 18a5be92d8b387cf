import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../src/clock.ts';
import { refusal, times } from './support/file-world.ts';
import { FAQ, QUESTIONS } from './support/owner.ts';
import { startWorld } from './support/world.ts';

const world = await startWorld();
afterAll(world.close);
const [SHIPPING] = QUESTIONS;

describe('uploads', () => {
  test('a wrong type or a file over 10 MB is refused, and nothing is kept', async () => {
    const owner = await world.newOwner();
    await expect(owner.upload('menu.xlsx', 'x')).rejects.toMatchObject({ status: 415 });
    await expect(owner.upload('big.pdf', new Uint8Array(12 * 1024 * 1024))).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining('10 MB'),
    });
    expect(await owner.all('listKnowledge')).toEqual([]);
  });

  test.each([
    ['broken.pdf', 'not a PDF', 'damaged'],
    ['blank.txt', ' \n', 'no text'],
    ['faq.CSV', 'Question,Answer\nWhy?,"Because\n', 'row 2'],
  ])('%s fails with its reason', async (name, content, reason) => {
    const owner = await world.newOwner();
    await owner.upload(name, content).then(world.settle);
    expect(await owner.all('listKnowledge')).toMatchObject([
      { status: 'failed', error: expect.stringContaining(reason), chunkCount: 0 },
    ]);
  });

  test('reading goes on after a restart, and stores each entry once', async () => {
    const owner = await world.newOwner();
    expect(await owner.upload('faq.csv', FAQ)).toMatchObject({ status: 'processing' });
    await world.restart();
    await world.advance(10 * MINUTE);
    expect(await owner.all('listKnowledge')).toMatchObject([
      { status: 'ready', chunkCount: QUESTIONS.length, indexedPercent: 100 },
    ]);
    const entries = await world.sql('select 1 from entries where account_id = $1', [owner.id]);
    expect(entries).toHaveLength(QUESTIONS.length);
  });
});

describe('answers', () => {
  const ask = (owner, text) => owner.api('runSandbox', { text });

  test('a typed answer is listed and answers its own account only', async () => {
    const [owner, other] = [await world.newOwner({ mode: 'auto' }), await world.newOwner()];
    const question = 'Is there parking?';
    const added = await owner.api('addAnswer', { question, answer: 'Yes, behind the shop.' });
    await world.settle();
    expect(await owner.all('listKnowledge')).toMatchObject([{ type: 'answer', name: question }]);
    expect(await ask(owner, question)).toMatchObject({
      outcome: 'post',
      text: expect.stringContaining('behind the shop'),
    });
    expect(await ask(other, question)).toMatchObject({ source: null });
    await expect(other.api('deleteKnowledge', {}, added.id)).rejects.toMatchObject({ status: 404 });
  });

  test('a product answers with its price until it is deleted', async () => {
    const owner = await world.newOwner({ mode: 'auto' });
    const product = await owner.api('createProduct', {
      name: 'Speckled Mug',
      price: 24,
      currency: 'USD',
      imageUrl: null,
    });
    await world.settle();
    const question = 'How much is the speckled mug?';
    expect(await ask(owner, question)).toMatchObject({
      outcome: 'post',
      text: expect.stringContaining('$24'),
    });
    await owner.api('deleteProduct', {}, product.id);
    expect(await ask(owner, question)).toMatchObject({ outcome: 'review', source: null });
  });

  test('a changed price stops the replies that quote the old one, until the owner has seen that', async () => {
    const owner = await world.newOwner();
    const mug = { name: 'Speckled Mug', price: 24, currency: 'USD', imageUrl: null };
    const { id } = await owner.api('createProduct', mug);
    for (const from of ['mara.example', 'jun.example'])
      owner.comment('How much is the speckled mug?', from);
    await world.settle();
    const [approved, pending] = await owner.drafts();
    await owner.api('approveDraft', {}, approved.id);
    await owner.api('updateSettings', { mode: 'auto' });
    owner.comment('How much is the speckled mug?', 'ira.example');
    await world.settle();

    await owner.api('updateProduct', { ...mug, price: 28 }, id);
    await world.advance(MINUTE);
    expect(owner.requests()).toEqual([]);
    expect((await owner.drafts()).map((draft) => draft.heldReason)).toEqual(
      times(3, () => 'source_changed'),
    );
    expect(await refusal(owner.api('approveDraft', { version: pending.version }, pending.id))).toBe(
      '409 draft_conflict',
    );
    await owner.api('approveDraft', {}, approved.id);
    await world.advance(MINUTE);
    expect(owner.delivered()).toMatchObject([{ text: expect.stringContaining('$24') }]);
  });

  test('in supervised mode a draft still names the guardrail that it touches', async () => {
    const owner = await world.newOwner();
    await owner.api('updateVoice', { guardrails: ['never promise refunds'] });
    owner.dm('Can I get a refund?');
    await world.settle();
    const held = {
      reason: { code: 'supervised' },
      caution: { code: 'guardrail', guardrail: 'never promise refunds' },
    };
    expect([...(await owner.drafts()), await ask(owner, 'Can I get a refund?')]).toMatchObject([
      held,
      held,
    ]);
  });

  test('a new guardrail holds the waiting replies that touch it, and no others', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
    owner.comment('Do you offer gift wrapping?');
    owner.comment(SHIPPING, 'jun.example');
    await world.settle();
    await owner.api('updateVoice', { guardrails: ['never mention gift wrapping'] });
    await world.advance(MINUTE);
    expect(owner.delivered()).toMatchObject([{ text: expect.stringContaining('Canada') }]);
    expect(await owner.drafts()).toMatchObject([{ heldReason: 'guardrail' }]);
  });

  test('the sandbox follows the voice and the rules, and records nothing', async () => {
    const owner = await world.newOwner({ hasFaq: true, mode: 'auto' });
    await owner.api('updateVoice', {
      signOff: '– The studio',
      guardrails: ['never promise refunds'],
    });
    const events = await owner.all('listEvents');
    expect(await ask(owner, SHIPPING)).toMatchObject({
      outcome: 'post',
      text: expect.stringMatching(/– The studio$/),
      source: expect.stringContaining('faq.csv'),
    });
    expect(await ask(owner, 'Can I get a refund?')).toMatchObject({
      outcome: 'review',
      reason: { code: 'guardrail', guardrail: 'never promise refunds' },
    });
    await world.advance(MINUTE);
    expect(await owner.all('listEvents')).toEqual(events);
    expect(await owner.drafts()).toEqual([]);
    expect(owner.requests()).toEqual([]);
  });
});

test('a model server writes the reply, and an invented price or a failure holds it', async () => {
  const replies = ['We do ship to Canada, in 5 to 8 days!', 'We ship to Canada for $1.'];
  const server = createServer(async (request, response) => {
    await readText(request);
    const content = replies.shift();
    response
      .writeHead(content ? 200 : 500)
      .end(JSON.stringify({ choices: [{ message: { content } }] }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const env = { LLM_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`, LLM_MODEL: 'local' };
  const own = await startWorld({ env });
  onTestFinished(() => own.close().then(() => void server.close()));

  const owner = await own.newOwner({ hasFaq: true, mode: 'auto' });
  expect(await owner.api('getVoice')).toMatchObject({ writer: 'model_server' });
  for (const from of ['one.example', 'two.example', 'three.example']) {
    owner.comment(SHIPPING, from);
    await own.advance(MINUTE);
  }
  expect(owner.delivered()).toMatchObject([{ text: 'We do ship to Canada, in 5 to 8 days!' }]);
  const held = (await owner.drafts()).map((draft) => draft.heldReason);
  expect(held.sort()).toEqual(['unsupported_fact', 'writer_unavailable']);
});
