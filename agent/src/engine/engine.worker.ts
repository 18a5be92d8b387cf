import { LRUCache } from 'lru-cache';
import { createMiniLm, toBytes } from '../matching/embedder.ts';
import { findAnswer, type Finding, type Question } from '../matching/find-answer.ts';
import { KnowledgeIndex } from '../matching/knowledge-index.ts';
import type { DraftInput, StoredEntry } from '../types.ts';

type Account = DraftInput['account'];

const CACHE_BYTES = 160 * 1024 * 1024;

const embed = createMiniLm();
const indexes = new LRUCache<string, { version: number; index: KnowledgeIndex }>({
  maxSize: CACHE_BYTES,
  // The largest account may exceed the estimate, and must still leave room for small ones.
  sizeCalculation: ({ index }) => Math.min(index.bytes, CACHE_BYTES * 0.75),
});
const building = new Map<number, KnowledgeIndex>();
const askedVectors = new LRUCache<string, Float32Array>({
  max: 2000,
  fetchMethod: (text) => embed(text),
});

const tasks = {
  /** `unloaded` asks the caller to load the account's entries and try again. */
  async find(task: { account: Account; question: Question }): Promise<Finding | null | 'unloaded'> {
    const cached = indexes.get(task.account.key);
    if (!cached || cached.version < task.account.version) {
      indexes.delete(task.account.key);
      return 'unloaded';
    }
    return findAnswer(cached.index, task.question, (text) => askedVectors.forceFetch(text));
  },

  addPage(task: { build: number; entries: StoredEntry[] }): void {
    const index = building.get(task.build);
    if (!index) throw new Error('The worker restarted while knowledge was loading');
    index.add(task.entries);
  },

  startBuild(task: { build: number }): void {
    building.set(task.build, new KnowledgeIndex());
  },

  /** Without an account, the build failed and is dropped. */
  endBuild({ build, account }: { build: number; account: Account | null }): void {
    const index = building.get(build);
    building.delete(build);
    if (!index || !account || (indexes.peek(account.key)?.version ?? -1) > account.version) return;
    indexes.set(account.key, { version: account.version, index });
  },

  async embedText(task: { text: string }): Promise<Uint8Array> {
    return toBytes(await embed(task.text));
  },
};

/** What the engine's worker can be asked to do. */
export type Tasks = typeof tasks;

export const { find, addPage, startBuild, endBuild, embedText } = tasks;
export default find;
