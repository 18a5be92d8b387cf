import { expect, test } from 'vitest';
import { labelText } from '../src/index.ts';
import { sample } from './support/shop.ts';

test.each(['Price?', 'how much is this', 'Do you ship to Canada?', 'I need this!!', 'link pls'])(
  'purchase intent: %s',
  (text) => expect(labelText(text)).toMatchObject({ purchaseIntent: true, flagged: false }),
);

test.each(['Love this!', '😍😍', '🔥', 'so beautiful ❤️'])('praise: %s', (text) =>
  expect(labelText(text)).toEqual({
    sentiment: 'positive',
    purchaseIntent: false,
    flagged: false,
    isComplaint: false,
    isQuestion: false,
  }),
);

test.each([
  '🤮',
  'My order arrived broken',
  'Worst service ever, thanks for nothing',
  'Great, three weeks and still no parcel',
  'I want my money back',
  'My planter arrived chipped',
  'the mug cracked after one wash',
  'Can I get a refund?',
  'I got sick after using your mug, is there lead in the glaze?',
  'My son cut his lip on the rim',
  'my lawyer will be in touch',
  'why does shipping take so long',
])('complaint: %s', (text) =>
  expect(labelText(text)).toMatchObject({ sentiment: 'negative', isComplaint: true }),
);

test.each([
  'Check out my channel and subscribe',
  'Get 10k followers now, link in my bio',
  'DM us for a collab',
  'Promote it on @best.pages',
  '@mara check out this channel http://spam.example',
  'fuck you',
  'you are an idiot',
])('flagged: %s', (text) => expect(labelText(text).flagged).toBe(true));

test('an ordinary shop question is neither a complaint nor flagged', () => {
  const questions = sample('questions.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).text as string);
  const more = [
    'What if it arrives damaged?',
    'What is your refund policy?',
    'Do you deliver to Scunthorpe?',
    'Is the cocktail dress in stock?',
    'constructor __proto__',
  ];
  const marked = [...questions, ...more].filter(
    (text) => labelText(text).flagged || labelText(text).isComplaint,
  );
  expect(marked).toEqual([]);
});

test.each([
  '@jun.example look at this',
  '@sarah_k check this out',
  '@worst.idea.ever @price.watch',
  'check your dms please',
  'love your channel',
])('tagging a friend, or speaking of the shop, is ordinary: %s', (text) =>
  expect(labelText(text)).toMatchObject({
    flagged: false,
    isComplaint: false,
    purchaseIntent: false,
  }),
);

test('a greeting, or words that the model has never seen, show no wish to buy', () => {
  const texts = ['Какая красота', 'qué bonito está todo', '真好看', 'bruh', 'hi', 'hello there'];
  expect(texts.filter((text) => labelText(text).purchaseIntent)).toEqual([]);
});
