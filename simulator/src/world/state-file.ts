import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { State } from './state.ts';

const SAVE_INTERVAL_MS = 1000;

/** The state that an earlier run saved, if there was one. */
export function loadState(file: string): State | undefined {
  if (!existsSync(file)) return undefined;
  try {
    return deserialize(readFileSync(file)) as State;
  } catch (cause: unknown) {
    throw new Error(`${file} is not a saved simulator. Delete it to start afresh.`, { cause });
  }
}

/** Saves changes every second, atomically. The returned function saves once more and stops. */
export function keepSaved(file: string, state: State): () => void {
  let saved: Buffer = Buffer.alloc(0);
  const save = (): void => {
    const bytes = serialize(state);
    if (bytes.equals(saved)) return;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(`${file}.part`, bytes, { mode: 0o600, flush: true });
    renameSync(`${file}.part`, file);
    saved = bytes;
  };
  save();
  const timer = setInterval(save, SAVE_INTERVAL_MS).unref();
  return () => {
    clearInterval(timer);
    save();
  };
}
