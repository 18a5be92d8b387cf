import { join } from 'node:path';
import { Piscina } from 'piscina';
import { AGENT_LIMITS } from '../limits.ts';
import type { FileType, Reader, ReadResult } from '../types.ts';

export interface ReaderOptions {
  /** The folder that holds the bundled `reader.js`. */
  workersDir: string;
  timeoutMs?: number;
  heapMb?: number;
}

/** Reads one file at a time, in a worker that ends when it has nothing to do. */
export function createReader(options: ReaderOptions): Reader {
  const { workersDir, timeoutMs = AGENT_LIMITS.readMs, heapMb = AGENT_LIMITS.readHeapMb } = options;
  const pool = new Piscina({
    filename: join(workersDir, 'reader.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 1000,
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
  });
  let turn: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function readNow(bytes: Uint8Array, type: FileType): Promise<ReadResult> {
    if (isClosed) throw new Error('The reader is closed');
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return (await pool.run({ bytes, type }, { signal })) as ReadResult;
    } catch (error) {
      if (signal.aborted) return { ok: false, reason: { code: 'file_too_slow' } };
      if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      return { ok: false, reason: { code: 'file_too_complex' } };
    }
  }

  return {
    read(bytes, type) {
      // A file's time starts with its turn, not while it waits behind another.
      const result = turn.then(() => readNow(bytes, type));
      turn = result.catch(() => undefined);
      return result;
    },
    close() {
      isClosed = true;
      return pool.destroy();
    },
  };
}
