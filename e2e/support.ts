import { test as base, expect } from '@playwright/test';
import { startWorld } from '../backend/tests/support/world.ts';

export { expect };
export { PASSWORD, QUESTIONS } from '../backend/tests/support/owner.ts';

export const test = base.extend({
  world: [
    async ({}, provide) => {
      const world = await startWorld({ isClockRunning: true });
      await provide(world);
      await world.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  page: async ({ page, world }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    // The server's clock and the browser's start each test together.
    world.jump(Date.now() - world.clock.now());
    await provide(page);
    expect(errors).toEqual([]);
  },
  /** Makes an owner with these settings, and opens the app signed in as them. */
  open: async ({ page, world }, provide) => {
    await provide(async (path, options = {}, prepare = () => {}) => {
      const owner = await world.newOwner(options);
      await prepare(owner);
      await world.settle();
      await visit(page, world, owner, path);
      return owner;
    });
  },
});

export async function visit(page, world, { token }, path) {
  await page.addInitScript(
    (state) =>
      localStorage.session ??
      localStorage.setItem('session', JSON.stringify({ state, version: 0 })),
    { token },
  );
  await page.goto(world.url + path);
}

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const cards = (page) => page.getByTestId('draft-card').filter({ visible: true });
export const card = (page, text) => cards(page).filter({ hasText: text });

/** Presses a card's button once the queue is still: a tap just after a card has moved is ignored. */
export async function press(page, text, name) {
  await page.waitForTimeout(400);
  await button(card(page, text), name).click();
}

export async function drag(page, locator, dx, dy) {
  const { x, y, width, height } = await locator.boundingBox();
  const from = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 12 });
  await page.mouse.up();
}

export const texts = (owner, kind) => owner.delivered(kind).map((sent) => sent.text);
