import type { Logger } from 'pino';

/**
 * Runs one stage of the pipeline, a batch of accounts at a time. Accounts take turns: one that has
 * more to do is returned by `run` and goes to the back.
 */
export class Pump {
  private queue = new Set<string>();
  private running: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private log: Logger,
    private batchSize: number,
    private run: (accountIds: string[]) => Promise<Iterable<string>>,
  ) {}

  wake(accountIds: Iterable<string>): void {
    for (const id of accountIds) this.queue.add(id);
    if (this.queue.size > 0 && !this.isStopped)
      this.running ??= Promise.resolve().then(() => this.loop());
  }

  /** The work in hand, or null when there is none. */
  get busy(): Promise<void> | null {
    return this.running;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.running;
  }

  private async loop(): Promise<void> {
    while (this.queue.size > 0 && !this.isStopped) {
      const batch = [...this.queue].slice(0, this.batchSize);
      for (const id of batch) this.queue.delete(id);
      try {
        for (const id of await this.run(batch)) this.queue.add(id);
      } catch (error: unknown) {
        // The work is still in the database, where the next poll finds it.
        this.log.error({ err: error }, 'A pipeline batch failed');
      }
    }
    this.running = null;
  }
}
