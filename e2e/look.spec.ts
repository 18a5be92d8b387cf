import AxeBuilder from '@axe-core/playwright';
import { expect, QUESTIONS, test } from './support.ts';

const LONG_NAME = 'a.very.long.handle_no1.example';

/** Fills an account with awkward content, and returns a path to every screen. */
async function furnish(world, owner) {
  await owner.trigger({ dmText: 'The large planter is $48.', publicReply: 'Check your DMs!' });
  const flow = await owner.api('createFlow', {
    kind: 'flow',
    name: 'Welcome',
    active: true,
    steps: [
      { id: 'a', kind: 'message', text: 'Welcome!' },
      { id: 'b', kind: 'wait', waitMin: 60 },
    ],
  });
  await owner.api('createProduct', { name: 'Large planter', price: 48, currency: 'USD' });
  await owner.api('planPost', { caption: 'Spring glazes', scheduledFor: new Date().toISOString() });
  await owner.api('createBroadcast', { filter: {}, text: 'Kiln opening at noon', sendAt: null });
  for (const text of [QUESTIONS[0], QUESTIONS[1]]) owner.dm(text, 'rio.example');
  owner.comment('Price?');
  await world.advance(60_000);
  owner.dm('Could you hold one until Friday?', 'rio.example');
  owner.dm('My planter arrived chipped. Can I get a refund?', LONG_NAME);
  owner.comment('هل يمكن غسل الكوب الكبير في غسالة الصحون؟', 'jun.example');
  owner.comment(
    'Check out my channel and subscribe for free followers http://spam.example',
    'spam.example',
  );
  owner.comment(QUESTIONS[2], 'theo.example');
  await world.settle();
  const { id } = (await owner.all('listConversations', { q: 'rio' }))[0];
  return [
    '',
    'review',
    'inbox',
    'inbox?tab=subscribers',
    'automations',
    'train',
    'train?tab=knowledge',
    'train?tab=sandbox',
    'more',
    'settings',
    `conversation/${id}`,
    `draft/${(await owner.drafts())[0].id}`,
    `subscribers/${id}`,
    'monitor',
    'activity',
    'analytics',
    'moderation',
    'posts',
    'products',
    'products/new',
    'scheduled-posts',
    'scheduled-posts/new',
    'triggers/new',
    'live',
    'flows',
    `flows/${flow.id}`,
    'sequences',
    'broadcasts',
    'broadcasts/new',
    'answer',
    'learned',
    'password',
    'plan',
    'connect',
  ];
}

for (const [colorScheme, width] of [
  ['light', 360],
  ['dark', 390],
]) {
  test(`every screen passes axe in ${colorScheme}, and fits ${width} px`, async ({
    page,
    world,
    open,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({
      width: Number(process.env.SCREENSHOT_WIDTH ?? width),
      height: 844,
    });
    const owner = await open('/', { hasFaq: true, mode: 'auto', dmLimitPerPerson: 2 });
    for (const [index, path] of (await furnish(world, owner)).entries()) {
      await page.goto(`${world.url}/${path}`);
      await expect(page.getByRole('main')).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      if (process.env.SCREENSHOTS)
        await page.waitForTimeout(400).then(() =>
          page.screenshot({
            path: `${process.env.SCREENSHOTS}/${colorScheme}-${String(index).padStart(2, '0')}.png`,
          }),
        );
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      expect
        .soft(
          violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          path,
        )
        .toEqual([]);
      expect
        .soft(await page.evaluate(() => document.body.scrollWidth <= innerWidth), path)
        .toBe(true);
    }
  });
}
