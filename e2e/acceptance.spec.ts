import {
  button,
  card,
  cards,
  expect,
  field,
  PASSWORD,
  press,
  QUESTIONS,
  shown,
  tab,
  test,
  texts,
} from './support.ts';

const [SHIPPING, DISHWASHER, HOURS] = QUESTIONS;
const MINUTE = 60_000;

test('acceptance check 1: empty start', async ({ page, world }) => {
  const { email } = await world.newUser();
  await page.goto(world.url);
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Connect Account' })).toBeVisible();
  await page.goto(`${world.url}/`);
  await expect(page.getByRole('heading', { name: 'Connect Account' })).toBeVisible();
  await expect(tab(page, 'Home')).toHaveCount(0);
});

test('acceptance check 2: kill switch', async ({ page, world, open }) => {
  const owner = await open('/', { hasFaq: true, mode: 'auto' });
  await page.getByRole('switch', { name: 'Agent' }).click();
  await expect(shown(page, 'Agent is off')).toBeVisible();
  owner.comment(SHIPPING);
  await world.advance(MINUTE);
  await expect(shown(page, '1 message arrived while off')).toBeVisible();
  await expect(page.getByTestId('pending-count')).toHaveText('0');
  expect(owner.requests()).toEqual([]);
  await tab(page, 'Inbox').click();
  await expect(shown(page, 'Agent is off. Nothing automatic goes out.')).toBeVisible();
});

test('acceptance check 3: supervised hold', async ({ page, open }) => {
  const owner = await open('/review', { hasFaq: true });
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  owner.comment(SHIPPING);
  await expect(card(page, SHIPPING)).toContainText('Supervised mode');
  await expect(card(page, SHIPPING)).toContainText('5 to 8 days');
});

test('acceptance check 4: threshold', async ({ page, world, open }) => {
  const owner = await open('/review', { hasFaq: true, mode: 'auto', threshold: 80 });
  const candidates = [
    'can the big one go in the dishwasher',
    'open on sunday?',
    'do you do classes for kids',
    'can you wrap it',
    'is paypal ok',
    'where are you based',
    'when can I visit',
  ];
  const scored = await Promise.all(
    candidates.map(async (text) => ({
      question: text,
      ...(await owner.api('runSandbox', { text })),
    })),
  );
  const [middling] = scored.sort(
    (a, b) => Math.abs(a.confidence - 65) - Math.abs(b.confidence - 65),
  );
  expect(middling.confidence).toBeGreaterThanOrEqual(50);
  expect(middling.confidence).toBeLessThan(80);
  owner.comment(middling.question);
  await world.advance(MINUTE);
  await expect(card(page, middling.question)).toContainText('Low confidence');
  await expect(card(page, middling.question)).toContainText(`${middling.confidence}%`);
  expect(owner.requests()).toEqual([]);
});

test('acceptance check 5: edit and approve', async ({ page, open }) => {
  const owner = await open('/review', { hasFaq: true }, (shop) => shop.comment(SHIPPING));
  await press(page, SHIPPING, 'Edit');
  await field(page, 'Your reply').fill('We do, and it is free this week.');
  await button(page, 'Approve').click();
  await expect(shown(page, /Posts in \d+ s/)).toBeVisible();
  await button(page, 'Send now').click();
  await expect(shown(page, 'Posted')).toBeVisible();
  expect(texts(owner)).toEqual(['We do, and it is free this week.']);
});

test('acceptance check 6: reject', async ({ page, world, open }) => {
  const owner = await open('/review', { hasFaq: true }, (shop) => shop.comment(SHIPPING));
  await press(page, SHIPPING, 'Reject');
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await expect(shown(page, 'Rejected')).toBeVisible();
  await world.advance(MINUTE);
  expect(owner.requests()).toEqual([]);
});

for (const mode of ['auto', 'supervised']) {
  for (const [pace, gap] of [
    ['a second', 1000],
    ['minutes', 5 * MINUTE],
  ]) {
    test(`acceptance check 7: DM limit, ${mode}, ${pace} apart`, async ({ page, world, open }) => {
      const owner = await open('/monitor', { hasFaq: true, mode, dmLimitPerPerson: 2 });
      for (const question of [SHIPPING, DISHWASHER, HOURS]) {
        owner.dm(question);
        await world.advance(gap);
      }
      for (const draft of await owner.drafts()) await owner.api('approveDraft', {}, draft.id);
      await world.advance(MINUTE);
      expect(texts(owner)).toEqual([
        expect.stringContaining('Canada'),
        expect.stringContaining('dishwasher'),
      ]);
      await expect(button(page, /Skipped · mara.example/)).toContainText('DM limit reached');
      await button(page, /Skipped · mara.example/).click();
      await expect(shown(page, '2 of 2 automatic DMs used')).toBeVisible();
      await expect(shown(page, 'The agent did not answer: DM limit reached.')).toBeVisible();
    });
  }

  test(`acceptance check 8: conversation pause, ${mode}`, async ({ page, world, open }) => {
    const owner = await open('/inbox', { hasFaq: true, mode }, (shop) =>
      shop.dm('', 'mara.example', { attachment: 'image' }),
    );
    await button(page, /mara.example/).click();
    await expect(shown(page, '[Photo]')).toBeVisible();
    await page.getByRole('switch', { name: 'Pause AI here' }).click();
    await expect(page.getByRole('switch', { name: 'Pause AI here' })).toBeChecked();
    owner.dm(SHIPPING);
    await world.advance(MINUTE);
    await expect(shown(page, 'Draft · tap to review')).toBeVisible();
    expect(owner.requests()).toEqual([]);
    await field(page, 'Message').fill('We do! I will post it myself.');
    await button(page, 'Send').click();
    await expect(shown(page, /You · Sent/)).toBeVisible();
    expect(texts(owner)).toEqual(['We do! I will post it myself.']);
  });
}

test('acceptance check 9: keyword trigger', async ({ page, world, open }) => {
  const owner = await open('/automations');
  await button(page, 'New trigger').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Add at least one keyword.')).toBeVisible();
  await field(page, 'Keywords').fill('price');
  await field(page, 'DM text').fill('It is $48.');
  await field(page, 'Public reply').fill('Check your DMs!');
  await button(page, 'Save').click();
  await expect(shown(page, 'On all posts · public reply + DM')).toBeVisible();
  owner.comment('Price?');
  await world.advance(MINUTE);
  expect(owner.delivered()).toMatchObject([
    { kind: 'private_reply', text: 'It is $48.' },
    { kind: 'public_reply', text: 'Check your DMs!' },
  ]);
});

test('acceptance check 10: knowledge upload', async ({ page, open }) => {
  const owner = await open('/train?tab=knowledge');
  async function upload(name, buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Upload a file').click(),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }
  await upload('catalogue.pdf', Buffer.alloc(12 * 1024 * 1024));
  await expect(shown(page, 'The limit is 10 MB')).toBeVisible();
  expect(await owner.all('listKnowledge')).toEqual([]);

  const rows = Array.from(
    { length: 2200 },
    (_, i) =>
      `How do I care for piece ${i}?,Piece ${i} likes ${'warm water and a soft cloth. '.repeat(15)}`,
  );
  const csv = Buffer.from(['Question,Answer', ...rows].join('\n'));
  expect(csv.length).toBeGreaterThan(1_000_000);
  await upload('care.csv', csv);
  await expect(shown(page, /Ready · 2200 answers/)).toBeVisible({ timeout: 60_000 });
  await button(page, 'Delete care.csv').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing taught yet')).toBeVisible();
});

test('acceptance check 11: sandbox', async ({ page, world, open }) => {
  const owner = await open('/train?tab=sandbox', { hasFaq: true, mode: 'auto' });
  await field(page, 'Sample comment').fill(SHIPPING);
  await button(page, 'Preview reply').click();
  await expect(shown(page, 'Would post')).toBeVisible();
  await expect(shown(page, '5 to 8 days')).toBeVisible();
  await expect(shown(page, /^\d+%$/)).toBeVisible();
  await world.advance(MINUTE);
  expect(owner.requests()).toEqual([]);
  expect(await owner.reasons('drafted')).toEqual([]);
});

test('acceptance check 12: account switch', async ({ page, world, open }) => {
  let second;
  await open('/inbox', {}, async (first) => {
    second = await world.newOwner({ user: first });
    first.dm('Hello first shop?', 'ada.example');
    first.comment('Is this one glazed?');
    second.dm('Hello second shop?', 'ben.example');
  });
  await expect(shown(page, 'ada.example')).toBeVisible();
  await button(page, /Switch account/).click();
  await button(page, new RegExp(second.shop.username)).click();
  await expect(shown(page, 'ben.example')).toBeVisible();
  await expect(page.getByText('ada.example')).toHaveCount(0);
  await tab(page, 'Home').click();
  await expect(page.getByTestId('pending-count')).toHaveText('1');
  await expect(button(page, /Comments: 0/)).toBeVisible();
  await tab(page, 'Review').click();
  await expect(cards(page)).toHaveText([/Hello second shop/]);
});
