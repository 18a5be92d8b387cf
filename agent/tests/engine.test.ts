import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createEngine,
  entryFromAnswer,
  entryFromProduct,
  type DraftInput,
  type Engine,
  type StoredEntry,
} from '../src/index.ts';
import { bundleWorkers, entriesOf, message, sample, stored } from './support/shop.ts';

const knowledge = new Map<string, StoredEntry[] | Error>();
const loads: string[] = [];
let workers: Awaited<ReturnType<typeof bundleWorkers>>;
let engine: Engine;

const ask = (text: string, more?: Partial<DraftInput>) => engine.draft(message(text, more));
const on = (key: string, version = 1) => ({ account: { key, version } });

beforeAll(async () => {
  workers = await bundleWorkers();
  engine = createEngine({
    workersDir: workers.dir,
    async *loadEntries(key) {
      loads.push(key);
      const entries = knowledge.get(key) ?? [];
      if (entries instanceof Error) throw entries;
      yield entries;
    },
  });
  const shop = [
    ...(await entriesOf(sample('faq.csv'), 'csv')),
    ...(await entriesOf(sample('prices.csv'), 'csv')),
    entryFromProduct({ name: 'Silver Earrings', price: '$40' }),
  ];
  const tiny = [
    entryFromAnswer({ question: 'Do you ship to Canada?', answer: 'Yes, in about a week.' }),
    entryFromAnswer({ question: 'How much is the blue dress?', answer: 'It is $89.' }),
    entryFromAnswer({
      question: 'I want to cancel my order',
      answer: 'Cancel it in your account.',
    }),
  ];
  knowledge.set('shop', await stored(shop, engine));
  knowledge.set('tiny', await stored(tiny, engine));
  knowledge.set('prose', await stored(await entriesOf(sample('policies.txt'), 'txt'), engine));
});

afterAll(async () => {
  await engine.close();
  workers.remove();
});

describe('answers that post', () => {
  test('a verbatim question clears 90 and names its source', async () => {
    const draft = await ask('what is your RETURN policy');
    expect(draft).toMatchObject({
      kind: 'answer',
      source: 'What is your return policy?',
      hold: null,
    });
    expect(draft.confidence).toBeGreaterThanOrEqual(90);
  });

  test.each([
    ['shop', 'how long does shipping take?', '3 to 5 business days'],
    ['shop', 'Hi! do you have gift cards? 😍', 'start at $25'],
    ['shop', '@fernandflax where is your shop', '14 Alder Lane'],
    ['shop', 'can I swap it for another size?', 'exchanges are free'],
    ['tiny', 'can you deliver to canada', 'about a week'],
    ['tiny', 'price of the blue dress?', '$89'],
    ['tiny', 'Love your work! Do you ship to Canada?', 'about a week'],
    ['shop', 'How much is the red wrap dress?', 'The Red Wrap Dress is $95.'],
    ['shop', 'price of the blue dress', 'The Blue Wrap Dress is $89.'],
    ['shop', 'is the red wrap dress in stock?', 'is out of stock'],
    ['shop', 'does the harbour shirt come in XL?', 'comes in S, M, L, XL'],
    ['shop', 'how much are the silver earrings', 'The Silver Earrings are $40.'],
  ])('%s: %s', async (key, question, fact) => {
    const draft = await ask(question, on(key));
    expect(draft.text).toContain(fact);
    expect(draft.hold).toBeNull();
    expect(draft.confidence).toBeGreaterThanOrEqual(70);
  });

  test('the caption says what "this" is', async () => {
    const draft = await ask('How much is this?', {
      caption: 'The Harbour Shirt is back for spring',
    });
    expect(draft.text).toContain('$64');
    expect(draft.confidence).toBeGreaterThanOrEqual(70);
  });
});

describe('blind spots never post', () => {
  test.each([
    ['negation', 'tiny', "I don't want to cancel my order"],
    ['negation', 'shop', 'please do not cancel my order'],
    ['wrong colour', 'tiny', 'How much is the red dress?'],
    ['wrong product', 'tiny', 'How much is the blue hat?'],
    ['wrong product', 'shop', 'How much is the green wrap dress?'],
    ['one of two products', 'shop', 'How much is the wrap dress?'],
    ['a size not listed', 'shop', 'does the blue wrap dress come in XXL?'],
    ['wrong country', 'tiny', 'Do you ship to Mexico?'],
    ['wrong country', 'shop', 'Do you ship internationally to Japan?'],
    ['an added condition', 'tiny', 'Do you ship to Canada for free?'],
    ['the other direction', 'tiny', 'Do you ship from Canada?'],
    ['wrong city', 'tiny', 'do you ship to lagos'],
    ['a narrower subject', 'shop', 'how much does express shipping cost?'],
    ['no product known', 'tiny', 'how much is this?'],
    ['no product known', 'shop', 'how much is this?'],
    ['no product known', 'shop', 'Price?'],
    ['another language', 'tiny', '¿Hacen envíos a Canadá?'],
    ['another language', 'tiny', 'Livrez-vous au Canada ?'],
    ['disgust', 'shop', '🤮'],
    ['disgust', 'tiny', 'How much is the blue dress? 🤮'],
    ['two questions', 'shop', 'Do you sell gift cards? And is there parking?'],
    ['a story', 'shop', 'I ordered three weeks ago, how long does shipping take?'],
    ['a story', 'shop', 'You said Friday. How long does shipping take?'],
    ['a complaint', 'shop', 'Terrible service. What is your return policy?'],
  ])('%s (%s): %s', async (_spot, key, question) => {
    const draft = await ask(question, on(key));
    expect(draft.confidence).toBeLessThan(70);
    expect(draft.kind).not.toBe('thanks');
  });

  test('a complaint that names a product gets an apology, not its price', async () => {
    const draft = await ask('My market tote bag arrived ripped. Can I get a refund?');
    expect(draft).toMatchObject({ kind: 'holding', text: expect.stringMatching(/sorry/i) });
  });

  test('a question that a product’s row cannot answer does not get its price', async () => {
    expect((await ask('are the silver earrings hypoallergenic?')).text).not.toContain('$40');
    expect((await ask('I would like to buy the silver earrings')).text).toContain('$40');
  });

  test('a product’s name is never given as a fact about it', async () => {
    const draft = await ask('can you put my name on the silver earrings');
    expect(draft.text).not.toMatch(/: Silver Earrings/);
  });

  test('thanks for something is not answered as a question about it', async () => {
    expect((await ask('thanks for the gift card!')).confidence).toBeLessThan(70);
  });

  test('an answer for one country does not post to a question that names none', async () => {
    const question = 'How much is shipping to Canada?';
    const entry = entryFromAnswer({ question, answer: 'Canada is $12.' });
    const phrasings = [
      question,
      'shipping cost to Canada',
      'what is the shipping price for Canada',
    ];
    knowledge.set('canada', await stored([{ ...entry, phrasings }], engine));
    expect((await ask('how much is shipping', on('canada'))).confidence).toBeLessThan(70);
  });

  test('a price that the follower quotes is drafted with the real one, and held', async () => {
    const draft = await ask('are the silver earrings $20?');
    expect(draft.text).toContain('$40');
    expect(draft.confidence).toBeLessThan(70);
  });

  test('sad news with a warm word in it gets no thank-you', async () => {
    expect((await ask('my mum passed away and she loved your dresses')).kind).toBe('holding');
  });

  test('a caption with two products settles nothing', async () => {
    const caption = 'Harbour Shirt with the Garden Trousers';
    expect((await ask('how much?', { caption })).confidence).toBeLessThan(70);
  });

  test('an approved "how much is this?" does not answer for another post', async () => {
    const entry = entryFromAnswer({ question: 'How much is the blue dress?', answer: '$89.' });
    const phrasings = [...entry.phrasings, 'how much is this?'];
    knowledge.set('learned', await stored([{ ...entry, phrasings }], engine));
    const under = (caption: string) => ask('how much is this?', { ...on('learned'), caption });
    expect((await under('New hats')).confidence).toBeLessThan(70);
    expect((await under('Our blue dress')).confidence).toBeGreaterThanOrEqual(70);
  });

  test('prose is drafted but stays under 70', async () => {
    const draft = await ask('Are you open on Saturday?', on('prose'));
    expect(draft.text).toContain('Tuesday to Saturday');
    expect(draft.confidence).toBeLessThan(70);
  });

  test('a column that the shop keeps for itself is never told', async () => {
    const draft = await ask('what is the wholesale price of the harbour shirt?');
    expect(draft.text).not.toContain('$29');
    expect(draft.confidence).toBeLessThan(70);
  });
});

describe('indexes', () => {
  const hours = entryFromAnswer({ question: 'When are you open?', answer: 'Every day.' });

  test('a match without its embedding is held', async () => {
    knowledge.set('fresh', await stored([hours]));
    for (const question of ['When are you open?', 'when do you open']) {
      const draft = await ask(question, on('fresh'));
      expect(draft).toMatchObject({ kind: 'answer', hold: { code: 'not_indexed' } });
    }
  });

  test('entries load once a version, and a new version forgets deleted ones', async () => {
    knowledge.set('changing', await stored([hours], engine));
    await Promise.all([1, 2, 3].map(() => ask('When are you open?', on('changing'))));
    expect(loads.filter((key) => key === 'changing')).toHaveLength(1);
    knowledge.set('changing', []);
    const draft = await ask('When are you open?', on('changing', 2));
    expect(draft).toMatchObject({ kind: 'holding', entryId: null });
  });

  test('praise loads no knowledge', async () => {
    expect(await ask('Love this! 😍', on('untouched'))).toMatchObject({ kind: 'thanks' });
    expect(loads).not.toContain('untouched');
  });

  test('a failed load fails the draft, and the next draft tries again', async () => {
    knowledge.set('flaky', new Error('database down'));
    await expect(ask('When are you open?', on('flaky'))).rejects.toThrow('database down');
    knowledge.set('flaky', await stored([hours], engine));
    expect((await ask('When are you open?', on('flaky'))).text).toContain('Every day.');
  });

  test('a live question overtakes background embedding', async () => {
    const texts = Array.from({ length: 40 }, (_unused, at) => `passage number ${at}`);
    const background = engine.embed(texts).then(() => 'background');
    const live = ask('do you take paypal at all').then(() => 'live');
    expect(await Promise.race([background, live])).toBe('live');
    await background;
  });
});
