import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Piscina } from 'piscina';
import type { Finding, Question } from '../matching/find-answer.ts';
import type { AgentDraft, DraftInput, Engine, EngineOptions } from '../types.ts';
import { createModelWriter, type ModelWriter } from '../writing/model-writer.ts';
import { writeDraft } from '../writing/write-draft.ts';
import type { Tasks } from './engine.worker.ts';

type Account = DraftInput['account'];

/** A live question waits behind at most one page of this many entries. */
const PAGE_ENTRIES = 1000;
/** While live questions wait, background embedding gets one text in this long. */
const BACKGROUND_PAUSE_MS = 250;

class WorkerEngine implements Engine {
  private pool: Piscina | undefined;
  private isClosed = false;
  private liveQuestions = 0;
  private builds = 0;
  private backgroundTurn: Promise<unknown> = Promise.resolve();
  private readonly loading = new Map<string, Promise<void>>();
  private readonly options: EngineOptions;
  private readonly writer: ModelWriter | null;

  constructor(options: EngineOptions) {
    this.options = options;
    this.writer = options.modelServer ? createModelWriter(options.modelServer) : null;
  }

  draft(input: DraftInput): Promise<AgentDraft> {
    return writeDraft(input, (question) => this.find(input.account, question), this.writer);
  }

  async embed(texts: string[]): Promise<Uint8Array[]> {
    const vectors: Uint8Array[] = [];
    for (const text of texts) {
      const vector = this.backgroundTurn.then(async () => {
        if (this.liveQuestions > 0) await sleep(BACKGROUND_PAUSE_MS);
        return this.run('embedText', { text });
      });
      this.backgroundTurn = vector.catch(() => undefined);
      vectors.push(await vector);
    }
    return vectors;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.pool?.destroy(), this.writer?.close()]);
  }

  private async run<Name extends keyof Tasks>(
    name: Name,
    task: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    if (this.isClosed) throw new Error('The engine is closed');
    this.pool ??= new Piscina({
      filename: join(this.options.workersDir, 'engine.js'),
      minThreads: 1,
      maxThreads: 1,
      concurrentTasksPerWorker: 64,
      atomics: 'disabled',
    });
    return (await this.pool.run(task, { name })) as Awaited<ReturnType<Tasks[Name]>>;
  }

  private async find(account: Account, question: Question): Promise<Finding | null> {
    for (;;) {
      this.liveQuestions += 1;
      const result = await this.run('find', { account, question }).finally(() => {
        this.liveQuestions -= 1;
      });
      if (result !== 'unloaded') return result;
      await this.loadOnce(account);
    }
  }

  /** One load at a time for an account: a draft that needs a newer version asks again after it. */
  private loadOnce(account: Account): Promise<void> {
    const load =
      this.loading.get(account.key) ??
      this.load(account).finally(() => this.loading.delete(account.key));
    this.loading.set(account.key, load);
    return load;
  }

  private async load(account: Account): Promise<void> {
    const build = (this.builds += 1);
    await this.run('startBuild', { build });
    let loaded: Account | null = null;
    try {
      for await (const page of this.options.loadEntries(account.key)) {
        for (let at = 0; at < page.length; at += PAGE_ENTRIES) {
          await this.run('addPage', { build, entries: page.slice(at, at + PAGE_ENTRIES) });
        }
      }
      loaded = account;
    } finally {
      await this.run('endBuild', { build, account: loaded });
    }
  }
}

/** The agent. Its worker thread starts with the first question, and its model with the first vector. */
export function createEngine(options: EngineOptions): Engine {
  return new WorkerEngine(options);
}
