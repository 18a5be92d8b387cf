import { button, expect, field, PASSWORD, shown, tab, test } from './support.ts';

async function share(page, username) {
  await button(page, 'Connect Instagram').click();
  await page.waitForURL(/dialog\/oauth/);
  for (const box of await page.getByRole('checkbox').all()) await box.uncheck();
  await page.getByLabel(username).check();
  await page.getByRole('button', { name: /continue|allow|share/i }).click();
}

test('a new owner signs up, is refused a personal account, and connects a professional one', async ({
  page,
  world,
}) => {
  const shop = world.instagram.addAccount();
  await page.goto(`${world.url}/sign-up`);
  await field(page, 'Email').fill(`${crypto.randomUUID()}@shop.example`);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await share(page, 'just.me.example');
  await expect(shown(page, 'Professional account required')).toBeVisible();
  await button(page, 'Try again').click();
  await share(page, shop.username);
  await expect(shown(page, shop.username)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Agent is on')).toBeVisible();
  await expect(shown(page, 'The agent has no answers yet')).toBeVisible();
});

test('a passkey is added in Settings and signs in; signing out clears the cache', async ({
  page,
  context,
  open,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const owner = await open('/settings');
  await button(page, 'Add a passkey').click();
  await expect(button(page, 'Remove passkey')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(owner.id);
  await button(page, 'Use a passkey').click();
  await expect(shown(page, 'Agent is on')).toBeVisible();
});

test('a session that is ended elsewhere returns to Sign in', async ({ page, open }) => {
  const owner = await open('/');
  await expect(shown(page, 'Agent is on')).toBeVisible();
  await owner.call('logout');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('disconnecting the last account returns to Connect Account', async ({ page, open }) => {
  await open('/settings');
  await button(page, 'Disconnect account').click();
  await button(page, 'Disconnect').click();
  await expect(page.getByRole('heading', { name: 'Connect Account' })).toBeVisible();
});

test('on the free plan, broadcasts show an upgrade note that leads to the plan page', async ({
  page,
  world,
  open,
}) => {
  await open('/broadcasts', {}, (owner) =>
    world.sql(`update users set plan = 'free' where id = $1`, [owner.user.id]),
  );
  await button(page, 'See plans').click();
  await expect(shown(page, 'You are on Free')).toBeVisible();
});

test('at desktop width the tabs are a sidebar, and a deep link survives a reload', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await open('/analytics');
  await page.reload();
  await expect(shown(page, 'Nothing to chart yet')).toBeVisible();
  expect((await tab(page, 'More').boundingBox()).x).toBeLessThan(100);
  await tab(page, 'Inbox').click();
  await expect(shown(page, 'No DMs yet')).toBeVisible();
});
