import { Readable } from 'node:stream';

const CONCURRENCY = 8;

/** Works through a list a few items at a time, for work that mostly waits for Instagram. */
export function inParallel<T extends object>(
  items: T[],
  work: (item: T) => Promise<void>,
): Promise<void> {
  return Readable.from(items).forEach(work, { concurrency: CONCURRENCY });
}
