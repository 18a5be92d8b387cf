import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface Stoppable {
  stop(): Promise<void>;
}

/** Runs `work` now and then `everyMs` after each run ends, so that runs never overlap. */
export function repeat(log: Logger, everyMs: number, work: () => Promise<unknown>): Stoppable {
  const abort = new AbortController();
  const loop = (async () => {
    while (!abort.signal.aborted) {
      await work().catch((error: unknown) => log.error({ err: error }, 'A periodic task failed'));
      await setTimeout(everyMs, undefined, { signal: abort.signal }).catch(() => undefined);
    }
  })();
  return {
    stop() {
      abort.abort();
      return loop;
    },
  };
}
