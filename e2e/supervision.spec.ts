import {
  button,
  card,
  cards,
  drag,
  expect,
  field,
  press,
  QUESTIONS,
  shown,
  tab,
  test,
  texts,
  visit,
} from './support.ts';

const [SHIPPING, DISHWASHER, HOURS] = QUESTIONS;
const MINUTE = 60_000;
const ask =
  (...questions) =>
  (shop) =>
    questions.forEach((text, i) => shop.comment(text, `fan${i}.example`));

test('swiping approves and rejects, without pressing anything, and each can be undone', async ({
  page,
  world,
  open,
}) => {
  const owner = await open('/review', { hasFaq: true }, ask(SHIPPING, DISHWASHER));
  await drag(page, button(card(page, SHIPPING), 'Edit'), 60, 0);
  await expect(cards(page)).toHaveCount(2);
  await drag(page, card(page, SHIPPING), 160, 0);
  await expect(cards(page)).toHaveText([/dishwasher/]);
  await button(page, 'Undo').click();
  await expect(cards(page)).toHaveCount(2);
  await drag(page, card(page, DISHWASHER), -160, 0);
  await expect(shown(page, 'Rejected')).toBeVisible();
  await drag(page, card(page, SHIPPING), 160, 0);
  await expect(button(page, 'Send now')).toBeVisible();
  await world.advance(MINUTE);
  expect(texts(owner)).toEqual([expect.stringContaining('Canada')]);
});

test('a double tap decides one draft, and fifty can be cleared with each reply going to its own comment', async ({
  page,
  world,
  open,
}) => {
  const owner = await open(
    '/review',
    {},
    ask(...Array.from({ length: 52 }, (_, i) => `What about number ${i}?`)),
  );
  await button(cards(page).first(), 'Reject').dblclick({ delay: 60 });
  await expect(tab(page, 'Review, 51 waiting')).toBeVisible();
  const expected = [];
  for (const [i, { original }] of (await owner.drafts()).entries()) {
    await press(page, original.text, i % 2 ? 'Approve' : 'Reject');
    await expect(card(page, original.text)).toHaveCount(0);
    if (i % 2) expected.push(original.username);
  }
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await expect(tab(page, /^Review$/)).toBeVisible();
  await world.advance(MINUTE);
  expect(
    owner
      .delivered()
      .map((sent) => sent.username)
      .sort(),
  ).toEqual(expected.sort());
});

test('bulk approval leaves holding replies out, and "reject all matching" can be undone', async ({
  page,
  world,
  open,
}) => {
  const owner = await open(
    '/review',
    { hasFaq: true },
    ask(SHIPPING, DISHWASHER, 'Could my cat ride a unicycle?'),
  );
  await expect(cards(page)).toHaveCount(3);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Approve 3').click();
  await expect(shown(page, 'A holding reply needs its own review')).toBeVisible();
  await button(page, 'Close').click();
  await world.advance(MINUTE);
  expect(owner.delivered()).toHaveLength(2);

  await button(page, 'Select').click();
  await button(page, 'Reject all matching').click();
  await button(page, 'Reject them').click();
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await page.getByText('1 rejected').locator('..').getByRole('button').click();
  await expect(cards(page)).toHaveCount(1);
});

test('new drafts wait behind a pill, and one decided on another device leaves at once', async ({
  page,
  browser,
  world,
  open,
}) => {
  const owner = await open('/review', { hasFaq: true }, ask(SHIPPING, HOURS));
  await expect(cards(page)).toHaveCount(2);
  const other = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await visit(other, world, owner, '/review');
  await expect(cards(other)).toHaveCount(2);

  owner.comment('My mug arrived broken, this is terrible', 'ada.example');
  await expect(button(page, '1 new')).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  await other.keyboard.press('j');
  await other.keyboard.press('r');
  await expect(card(page, SHIPPING)).toHaveCount(0);
  await button(page, '1 new').click();
  const tops = () =>
    Promise.all(['broken', HOURS].map(async (text) => (await card(page, text).boundingBox()).y));
  await expect
    .poll(async () => (await tops()).reduce((first, second) => first < second))
    .toBe(true);
  await other.close();
});

test('offline, the queue stays readable, actions are off and the switch is refused; then it catches up', async ({
  page,
  context,
  world,
  open,
}) => {
  const owner = await open('/', { hasFaq: true }, ask(SHIPPING));
  await button(page, /reply to review/).click();
  await expect(cards(page)).toHaveCount(1);
  await context.setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(button(card(page, SHIPPING), 'Approve')).toBeDisabled();
  await tab(page, 'Home').click();
  await page.getByRole('switch', { name: 'Agent' }).click();
  await expect(shown(page, 'You are offline, so nothing was changed.')).toBeVisible();
  await button(page, 'Live monitor').click();
  await expect(shown(page, 'Reconnecting…')).toBeVisible();

  owner.comment(HOURS, 'late.example');
  await world.settle();
  await context.setOffline(false);
  await expect(button(page, /Held · late.example/)).toHaveCount(1);
  await expect(shown(page, /^Live$/)).toBeVisible();
  expect((await owner.api('getSettings')).enabled).toBe(true);
});

test('the monitor reconnects after a restart of the server, with no gap', async ({
  page,
  world,
  open,
}) => {
  const owner = await open('/monitor');
  await expect(shown(page, 'Nothing yet')).toBeVisible();
  const restart = world.restart();
  await expect(shown(page, 'Reconnecting…')).toBeVisible();
  owner.comment('Anyone there?');
  await restart;
  await expect(button(page, /Comment received · mara.example/)).toHaveCount(1);
});

test('an edit survives a failed request and a reload', async ({ page, open }) => {
  await open('/review', { hasFaq: true }, ask(SHIPPING));
  await press(page, SHIPPING, 'Edit');
  await field(page, 'Your reply').fill('My own careful words');
  await page.route('**/api/drafts/*', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await button(page, 'Approve').click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Your reply')).toHaveValue('My own careful words');
});

test('Home can hold a reply, and switching on says what becomes of stopped ones', async ({
  page,
  open,
}) => {
  const owner = await open(
    '/',
    { hasFaq: true, mode: 'auto', replyDelaySec: 600 },
    ask(SHIPPING, HOURS),
  );
  await button(page, 'Hold').first().click();
  await expect(page.getByTestId('pending-count')).toHaveText('1');
  await page.getByRole('switch', { name: 'Agent' }).click();
  await expect(shown(page, '1 reply was stopped')).toBeVisible();
  await page.getByRole('switch', { name: 'Agent' }).click();
  await expect(shown(page, '1 stopped reply returns to Review.')).toBeVisible();
  await button(page, 'Switch on').click();
  await expect(page.getByTestId('pending-count')).toHaveText('2');
  expect(owner.requests()).toEqual([]);
});

test('a failed reply says why, and a dead token raises a banner', async ({ page, world, open }) => {
  const owner = await open('/review', { hasFaq: true, mode: 'auto' });
  world.instagram.deleteComment({ commentId: owner.comment(SHIPPING).id });
  await world.advance(MINUTE);
  await page.getByRole('checkbox', { name: 'Failed 1' }).click();
  await expect(card(page, SHIPPING)).toContainText('The comment was deleted');
  await expect(button(page, 'Open in Instagram')).toBeVisible();
  owner.fault({ type: 'dead_token' });
  owner.comment(HOURS);
  await world.advance(MINUTE);
  await expect(shown(page, 'Instagram’s connection has expired')).toBeVisible();
  await expect(button(page, 'Reconnect')).toBeVisible();
});

test('approving past the DM limit explains why not, and offers the owner’s own message', async ({
  page,
  world,
  open,
}) => {
  const owner = await open('/', { hasFaq: true }, (shop) =>
    [SHIPPING, HOURS].forEach((text) => shop.dm(text)),
  );
  await owner.api('approveDraft', {}, (await owner.drafts())[0].id);
  await owner.api('updateSettings', { dmLimitPerPerson: 1 });
  await world.advance(MINUTE);
  await button(page, /At DM limit: 1/).click();
  await expect(page.getByRole('checkbox', { name: 'At the limit' })).toBeChecked();
  await expect(button(page, /mara.example/)).toBeVisible();
  await tab(page, 'Review').click();
  await expect(card(page, HOURS)).toContainText('1 of 1 DMs used');
  await press(page, HOURS, 'Approve');
  await button(page, 'Send as my own message').click();
  await expect.poll(() => owner.delivered().length).toBe(2);
});

test('Settings changes the mode, threshold and limit', async ({ page, open }) => {
  const owner = await open('/settings');
  await expect(shown(page, 'Too few reviews')).toBeVisible();
  await page.getByRole('radio', { name: 'Auto', exact: true }).click();
  await button(page, 'Raise: Confidence threshold').click({ clickCount: 2, delay: 30 });
  await button(page, 'Lower: DM limit per person').click();
  await expect
    .poll(() => owner.api('getSettings'))
    .toMatchObject({ mode: 'auto', threshold: 72, dmLimitPerPerson: 4 });
});
