import { setTimeout } from 'node:timers/promises';

/** In a flood of webhooks, background work rests for up to this many times as long as it last ran. */
const REST_FACTOR = 5;
const MAX_REST_MS = 300;
const LOOK_EVERY_MS = 8;
/** This many webhooks waiting to be stored are a flood. Steady traffic soon falls back under it. */
const FLOOD = 8;

/**
 * Schedules background transactions. Each account belongs to one shard, within which they take
 * turns, so that shards run side by side without waiting for each other's locks. All of them make
 * room for intake while it is flooded.
 */
export class Turns {
  private last: Promise<unknown>[] = [];
  private resting: Promise<void> = Promise.resolve();
  private webhooksWaiting = 0;
  private floodedAt = -Infinity;

  constructor(readonly shardCount: number) {}

  /** From the random end of the account's id. */
  shardOf(accountId: string): number {
    return parseInt(accountId.slice(-2), 16) % this.shardCount;
  }

  /** Counts a webhook as waiting until it has been stored. */
  async whileStoring(stored: Promise<void>): Promise<void> {
    this.webhooksWaiting += 1;
    if (this.webhooksWaiting >= FLOOD) this.floodedAt = performance.now();
    await stored.finally(() => (this.webhooksWaiting -= 1));
  }

  take<T>(accountId: string, work: () => Promise<T>): Promise<T> {
    const shard = this.shardOf(accountId);
    let startedAt = 0;
    const result = Promise.resolve(this.last[shard]).then(() => {
      startedAt = performance.now();
      return work();
    });
    this.last[shard] = result
      .catch(() => undefined)
      .then(() => {
        if (!this.wasFloodedSince(startedAt)) return undefined;
        const ms = Math.min(MAX_REST_MS, REST_FACTOR * (performance.now() - startedAt));
        return (this.resting = this.resting.then(() => this.rest(ms)));
      });
    return result;
  }

  private wasFloodedSince(time: number): boolean {
    return this.webhooksWaiting >= FLOOD || this.floodedAt >= time;
  }

  /** Waits this long, or until the flood is over. */
  private async rest(ms: number): Promise<void> {
    const deadline = performance.now() + ms;
    let lookedAt: number;
    do {
      lookedAt = performance.now();
      await setTimeout(LOOK_EVERY_MS);
    } while (this.wasFloodedSince(lookedAt) && performance.now() < deadline);
  }
}
