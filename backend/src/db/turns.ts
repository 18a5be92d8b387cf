import { setTimeout } from 'node:timers/promises';

/** In a flood of webhooks, background work rests for up to this many times as long as it last ran. */
const REST_FACTOR = 3;
const MAX_REST_MS = 200;
const LOOK_EVERY_MS = 8;
/** Webhooks that queue up this deep between two commits are a flood. Steady traffic never does. */
const FLOOD_GROUP = 6;

/** Runs background work one piece at a time, and makes room for intake while it is flooded. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();
  private floodedCommits = 0;

  /** Notes a commit of intake's, and how many webhooks it held. */
  noteIntake(webhooks: number): void {
    if (webhooks >= FLOOD_GROUP) this.floodedCommits += 1;
  }

  take<T>(work: () => Promise<T>): Promise<T> {
    let startedAt = 0;
    const result = this.last.then(() => {
      startedAt = performance.now();
      return work();
    });
    this.last = result.catch(() => undefined).then(() => this.rest(performance.now() - startedAt));
    return result;
  }

  private async rest(workedMs: number): Promise<void> {
    const deadline = performance.now() + Math.min(MAX_REST_MS, REST_FACTOR * workedMs);
    while (this.floodedCommits > 0 && performance.now() < deadline) {
      this.floodedCommits = 0;
      await setTimeout(LOOK_EVERY_MS);
    }
  }
}
