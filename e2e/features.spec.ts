import { press, button, drag, expect, field, shown, tab, test, texts } from './support.ts';

const MINUTE = 60_000;

test('the live automation sends one DM per commenter', async ({ page, world, open }) => {
  const owner = await open('/automations');
  await button(page, 'Live automation: off').click();
  await page.getByRole('switch', { name: /DM people/ }).click();
  await field(page, 'DM text').fill('Here is the link.');
  await button(page, 'Save').click();
  await expect(button(page, 'Live automation: on')).toBeVisible();
  const postId = world.instagram.goLive({ account: owner.shop.id }).id;
  for (const text of ['me!', 'me again']) owner.comment(text, 'mara.example', { postId });
  await world.settle();
  expect(texts(owner)).toEqual(['Here is the link.']);
});

for (const [path, add] of [
  ['/flows', 'New flow'],
  ['/sequences', 'New sequence'],
]) {
  test(`${add}: steps are reordered, and it is started from a subscriber`, async ({
    page,
    world,
    open,
  }) => {
    const owner = await open(path, {}, (shop) => shop.dm('My email is mara@home.example'));
    await button(page, add).click();
    await field(page, 'Name').fill('Welcome');
    for (const step of ['Message', 'Message', 'Wait']) await button(page, step).click();
    await field(page, 'Step 1: message').fill('Second');
    await field(page, 'Step 2: message').fill('First');
    await page.getByTestId('handle-1').scrollIntoViewIfNeeded();
    await drag(page, page.getByTestId('handle-1'), 0, 200);
    await expect(field(page, 'Step 1: message')).toHaveValue('First');
    await button(page, 'Move step 3 up').click();
    await button(page, 'Save').click();
    await expect(shown(page, '3 steps')).toBeVisible();

    await page.goto(`${world.url}/inbox?tab=subscribers`);
    await button(page, /mara.example/).click();
    await expect(field(page, 'Email')).toHaveValue('mara@home.example');
    await button(page, 'Start Welcome').click();
    await expect.poll(() => texts(owner)).toEqual(['First']);
    await world.advance(61 * MINUTE);
    expect(texts(owner)).toEqual(['First', 'Second']);
  });
}

test('a subscriber is tagged, and a broadcast to that tag shows its reach and its results', async ({
  page,
  world,
  open,
}) => {
  const owner = await open('/inbox?tab=subscribers', {}, (shop) =>
    ['mara.example', 'jun.example'].forEach((from) => shop.dm('Hello?', from)),
  );
  await button(page, /mara.example/).click();
  await field(page, 'Tags').fill('VIP');
  await field(page, 'Notes').fill('Likes green');
  await button(page, 'Save').click();
  await expect(shown(page, 'From DMs · #vip')).toBeVisible();
  await tab(page, 'More').click();
  await button(page, 'Broadcasts').click();
  await button(page, 'New broadcast').click();
  await expect(shown(page, '2 match, and 2 can be reached now')).toBeVisible();
  await page.getByRole('checkbox', { name: '#vip' }).click();
  await expect(shown(page, '1 match, and 1 can be reached now')).toBeVisible();
  await field(page, 'Message').fill('Kiln opening at noon');
  await button(page, 'Tomorrow at 9').click();
  await expect(button(page, 'Schedule')).toBeVisible();
  await page.getByLabel('Send time').fill('2020-01-01T09:00');
  await button(page, 'Send now').click();
  await expect(shown(page, /Sent .* 1 sent, 0 skipped/)).toBeVisible();
  await world.settle();
  expect(owner.delivered()).toMatchObject([
    { username: 'mara.example', text: 'Kiln opening at noon' },
  ]);
});

test('hiding a flagged comment hides it on Instagram and withdraws its draft', async ({
  page,
  world,
  open,
}) => {
  let commentId;
  const owner = await open(
    '/moderation',
    {},
    (shop) =>
      (commentId = shop.comment(
        'Check out my channel and subscribe for free followers http://spam.example',
      ).id),
  );
  await button(page, 'Hide').click();
  await expect(shown(page, 'Nothing is flagged')).toBeVisible();
  expect(world.instagram.readComment({ commentId }).isHidden).toBe(true);
  expect(await owner.drafts()).toEqual([]);
});

test('a product and a typed answer become answers, and leaving a form asks first', async ({
  page,
  world,
  open,
}) => {
  const owner = await open('/products');
  await button(page, 'Add a product').click();
  await field(page, 'Name').fill('Large planter');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await field(page, 'Price').fill('48,50');
  await button(page, 'Save').click();
  await expect(shown(page, '$48.50')).toBeVisible();
  await page.goto(`${world.url}/answer`);
  await field(page, 'Question').fill('Do you take commissions?');
  await field(page, 'Answer').fill('We take a few each spring.');
  await button(page, 'Save').click();
  await expect(shown(page, 'Agent is on')).toBeVisible();
  await world.settle();
  expect(
    (await owner.api('runSandbox', { text: 'How much is the large planter?' })).text,
  ).toContain('$48.50');
  expect((await owner.api('runSandbox', { text: 'Do you take commissions?' })).text).toContain(
    'each spring',
  );
});

test('a remembered edit and a learned question are listed, and can be deleted', async ({
  page,
  world,
  open,
}) => {
  const [parking, mugs] = ['Is there parking nearby?', 'can the mugs go in the dishwasher'];
  const owner = await open('/review', { hasFaq: true }, (shop) =>
    [parking, mugs].map((text) => shop.comment(text)),
  );
  await press(page, mugs, 'Approve');
  await press(page, parking, 'Edit');
  await field(page, 'Your reply').fill('There are six spaces behind the shop.');
  await page.getByRole('checkbox', { name: 'Remember this answer' }).click();
  await button(page, 'Approve').click();
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await expect.poll(() => owner.drafts('edited')).toHaveLength(1);
  await world.advance(MINUTE);
  expect((await owner.api('runSandbox', { text: parking })).text).toContain('six spaces');

  await page.goto(`${world.url}/train?tab=knowledge`);
  await expect(shown(page, 'There are six spaces behind the shop.')).toBeVisible();
  await button(page, `Delete ${parking}`).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('six spaces')).toHaveCount(0);
  await button(page, 'Learned questions').click();
  await button(page, `Forget ${mugs}`).click();
  await expect(shown(page, 'Nothing learned yet')).toBeVisible();
});
