import { createHmac } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { Agent, request } from 'undici';
import { ControlError, HOUR_MS, type SimulatorOptions } from './world.ts';

/** One element of a webhook's `entry`. */
export interface Entry {
  id: string;
  time: number;
  changes?: object[];
  messaging?: object[];
}

const MAX_BATCH = 1000;
const ANSWER_DEADLINE_MS = 5000;
const FIRST_RETRY_MS = 100;
const SLOWEST_RETRY_MS = 2000;
const GIVE_UP_MS = 36 * HOUR_MS;

/** A body and its headers as Meta sends them: `/` and non-ASCII escaped, then signed. */
export function signWebhook(
  appSecret: string,
  payload: object,
): { body: string; headers: Record<string, string> } {
  const body = JSON.stringify(payload)
    .replaceAll('/', '\\/')
    .replace(
      /[\u0080-\uffff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
  const signature = createHmac('sha256', appSecret).update(body).digest('hex');
  return {
    body,
    headers: { 'content-type': 'application/json', 'x-hub-signature-256': `sha256=${signature}` },
  };
}

/** Delivers webhooks in order for each account. A refused one steps aside and is retried. */
export class Webhooks {
  url: string | undefined;
  private readonly agent = new Agent({
    connections: 32,
    headersTimeout: ANSWER_DEADLINE_MS,
    bodyTimeout: ANSWER_DEADLINE_MS,
  });
  private readonly lanes = new Map<string, Entry[]>();
  private readonly changes = new EventEmitter().setMaxListeners(0);
  private held: Entry[] | null = null;
  private unanswered = 0;
  private lastFailure = 'no answer';
  private isClosed = false;

  constructor(private readonly options: SimulatorOptions) {
    this.url = options.webhookUrl;
  }

  send(entry: Entry): void {
    if (this.held) this.held.push(entry);
    else this.enqueue(entry.id, [entry]);
  }

  /** Keeps webhooks back until `release`. */
  hold(): void {
    this.held ??= [];
  }

  /** Sends what was kept back as one batch across accounts. */
  release(isReversed: boolean): void {
    const entries = this.held ?? [];
    this.held = null;
    this.enqueue('released', isReversed ? entries.reverse() : entries);
  }

  /** Resolves once every webhook that is not held has been acknowledged. */
  async flush(timeoutMs: number): Promise<void> {
    if (this.unanswered === 0) return;
    await once(this.changes, 'idle', { signal: AbortSignal.timeout(timeoutMs) }).catch(() => {
      throw new ControlError(`${this.unanswered} webhooks are unacknowledged: ${this.lastFailure}`);
    });
  }

  /** Resolves once the account's queued webhooks have each been tried. */
  async untilTried(accountId: string): Promise<void> {
    if (this.lanes.has(accountId)) await once(this.changes, `tried ${accountId}`);
  }

  /** Posts to the app's server, and to no other. */
  async post(
    path: string | undefined,
    message: { body: string; headers: Record<string, string> },
  ): Promise<{ status: number; body: string }> {
    if (!this.url) throw new ControlError('No webhook address is set.');
    const target = new URL(this.url);
    if (path) target.pathname = path;
    const answer = await request(target, { method: 'POST', dispatcher: this.agent, ...message });
    return { status: answer.statusCode, body: await answer.body.text() };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.agent.destroy();
  }

  private enqueue(key: string, entries: Entry[]): void {
    if (!this.url) return;
    this.unanswered += entries.length;
    const lane = this.lanes.get(key);
    if (lane) lane.push(...entries);
    else void this.drain(key, entries);
  }

  private async drain(key: string, lane: Entry[]): Promise<void> {
    this.lanes.set(key, lane);
    // The answer to a send leaves first, so that its echo normally comes second.
    await setImmediate();
    while (lane.length > 0) {
      const batch = lane.splice(0, MAX_BATCH);
      if (await this.attempt(batch)) this.finish(batch);
      else void this.retry(batch);
    }
    this.lanes.delete(key);
    this.changes.emit(`tried ${key}`);
  }

  private async retry(batch: Entry[]): Promise<void> {
    const { clock } = this.options;
    const giveUpAt = clock.now().getTime() + GIVE_UP_MS;
    let wait = FIRST_RETRY_MS;
    do {
      await setTimeout(wait, undefined, { ref: false });
      wait = Math.min(wait * 2, SLOWEST_RETRY_MS);
    } while (!this.isClosed && clock.now().getTime() < giveUpAt && !(await this.attempt(batch)));
    this.finish(batch);
  }

  private async attempt(entry: Entry[]): Promise<boolean> {
    try {
      const message = signWebhook(this.options.appSecret, { object: 'instagram', entry });
      const { status } = await this.post(undefined, message);
      if (status === 200) return true;
      this.lastFailure = `HTTP ${status}`;
    } catch (error: unknown) {
      this.lastFailure = String(error);
    }
    return false;
  }

  private finish(batch: Entry[]): void {
    this.unanswered -= batch.length;
    if (this.unanswered === 0) this.changes.emit('idle');
  }
}
