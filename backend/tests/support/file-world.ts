import { afterAll, expect } from 'vitest';
import { startWorld } from './world.ts';

/** One world for a test file, which fails the file if the server logged an error. */
export async function fileWorld(options) {
  const world = await startWorld(options);
  afterAll(async () => {
    await world.close();
    expect(world.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });
  return world;
}

/** A call's refusal, as `status code`. */
export const refusal = (call) =>
  call.then(
    () => 'accepted',
    (error) => `${error.status} ${error.body?.error.code ?? error}`,
  );

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
