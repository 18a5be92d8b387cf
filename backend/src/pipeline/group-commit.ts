import { setImmediate } from 'node:timers/promises';

const MAX_GROUP = 256;

interface Entry<T> {
  value: T;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/**
 * Turns many small writes into few commits: what arrives during one write goes in the next. A group
 * that fails is retried one by one, so that a bad value fails alone.
 */
export function groupCommit<T>(write: (values: T[]) => Promise<void>): (value: T) => Promise<void> {
  const waiting: Entry<T>[] = [];
  let isWriting = false;

  async function commit(group: Entry<T>[]): Promise<void> {
    try {
      await write(group.map((entry) => entry.value));
      for (const entry of group) entry.resolve();
    } catch (error: unknown) {
      if (group.length === 1) group[0]?.reject(error);
      else await Promise.all(group.map((entry) => commit([entry])));
    }
  }

  async function flush(): Promise<void> {
    isWriting = true;
    while (waiting.length > 0) {
      await setImmediate();
      await commit(waiting.splice(0, MAX_GROUP));
    }
    isWriting = false;
  }

  return (value) =>
    new Promise((resolve, reject) => {
      waiting.push({ value, resolve, reject });
      if (!isWriting) void flush();
    });
}
