import { createAccount, createPost } from './content.ts';
import { DAY_MS, type World } from './world.ts';

const STARTER_ACCOUNTS = [
  {
    username: 'clay.studio',
    name: 'Clay Studio',
    isProfessional: true,
    captions: [
      'Bud vases, thrown on a slow Sunday. No two are quite alike.',
      'Ramen bowls are back: deep, wide and glazed by hand.',
      'The teapot took eleven tries. It finally pours without a drip.',
      'Dinner plates for the long table, fresh from the kiln.',
      'The large planter, with a drainage hole and its own saucer.',
      'New speckled mugs are in the shop. Which glaze is yours?',
    ],
  },
  {
    username: 'wick.and.fern',
    name: 'Wick & Fern',
    isProfessional: true,
    captions: [
      'Cedar and fig candles, poured this morning.',
      'When the wax is gone, the jar becomes a planter.',
      'The winter candle is here: pine, smoke and orange peel.',
    ],
  },
  { username: 'just.me.example', name: 'Just me', isProfessional: false, captions: [] },
];

/** Gives a new Instagram two shops with a few weeks of posts, and a personal account. */
export function addStarterAccounts(world: World): void {
  for (const { captions, ...profile } of STARTER_ACCOUNTS) {
    const account = createAccount(world, profile);
    captions.forEach((caption, index) => {
      const createdAt = world.now() - (8 + 3 * (captions.length - 1 - index)) * DAY_MS;
      createPost(world, account, { caption, productType: 'FEED', createdAt });
    });
  }
}
