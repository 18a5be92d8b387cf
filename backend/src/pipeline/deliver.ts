import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import type { AccountRow } from '../db/schema/index.ts';
import type { AccountAccess, SendResult } from '../instagram/types.ts';
import { Refusal } from '../refusal.ts';
import type { Candidate } from '../repositories/sends.repository.ts';
import { accessFor } from './access.ts';
import { claimDueSends } from './gate.ts';
import { groupCommit } from './group-commit.ts';
import { withLedger, type Ledger } from './ledger.ts';
import { settleSends, type Attempt } from './settle.ts';

const MAX_PER_ACCOUNT = 16;

/** Claims one shard's sends and makes their calls: the only caller of Instagram's send APIs. */
export class Courier {
  /** Calls that have not been settled yet. */
  readonly deliveries = new Set<Promise<void>>();
  private inFlight = new Map<string, number>();
  private total = 0;
  /** Accounts that were turned away while every slot was taken. */
  private starved = new Set<string>();
  /** By connection; a reconnect makes a new one. */
  private tokens = new LRUCache<string, string>({ max: 10_000 });
  private settle: (attempt: Attempt) => Promise<void>;

  constructor(
    private ctx: Context,
    private slots: number,
  ) {
    this.settle = groupCommit((attempts: Attempt[]) => settleSends(ctx, attempts));
  }

  /** Sends what is due for these accounts. Returns those that have more. */
  async dispatch(accountIds: string[]): Promise<Iterable<string>> {
    const ready = accountIds.filter((id) => this.hasSlot(id));
    if (ready.length === 0) return [];
    const perLane = Math.min(MAX_PER_ACCOUNT, Math.ceil((this.slots - this.total) / ready.length));
    const taken: string[] = [];
    try {
      const { calls, unfinished } = await withLedger(
        this.ctx,
        ready,
        async (ledger) => {
          const claims = await claimDueSends(
            ledger,
            perLane,
            (id) => this.hasSlot(id) && taken.push(this.count(id, 1)) > 0,
          );
          const calls: [Candidate, AccountAccess | null, string | null][] = [];
          for (const claimed of claims.claimed) {
            const account = ledger.account(claimed.send.accountId);
            calls.push([claimed, await this.accessOf(ledger, account), account.connectionId]);
          }
          return { calls, unfinished: claims.unfinished };
        },
        { isBackground: true },
      );
      for (const call of calls) {
        const delivery = this.deliver(...call).finally(() => this.deliveries.delete(delivery));
        this.deliveries.add(delivery);
      }
      return unfinished;
    } catch (error: unknown) {
      for (const id of taken) this.count(id, -1);
      throw error;
    }
  }

  private hasSlot(accountId: string): boolean {
    if (this.total >= this.slots) this.starved.add(accountId);
    return this.total < this.slots && (this.inFlight.get(accountId) ?? 0) < MAX_PER_ACCOUNT;
  }

  private count(accountId: string, change: number): string {
    this.total += change;
    this.inFlight.set(accountId, (this.inFlight.get(accountId) ?? 0) + change);
    return accountId;
  }

  /** Null if the token cannot be read, which must not hold up the other accounts of the batch. */
  private async accessOf(ledger: Ledger, account: AccountRow): Promise<AccountAccess | null> {
    const key = String(account.connectionId);
    try {
      const token = this.tokens.get(key) ?? (await accessFor(this.ctx, account, ledger.tx)).token;
      this.tokens.set(key, token);
      return { platformAccountId: account.platformAccountId, token };
    } catch (error: unknown) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  private async deliver(
    { send, person, item }: Candidate,
    access: AccountAccess | null,
    connectionId: string | null,
  ): Promise<void> {
    const commentId = send.kind === 'dm' ? null : (item?.platformId ?? null);
    const request = {
      kind: send.kind,
      personId: person.platformUserId,
      commentId,
      text: send.text,
    };
    const result: SendResult = access
      ? await this.ctx.instagram.send(access, request)
      : { outcome: 'token_dead', status: 'expired' };
    try {
      await this.settle({ send, result, connectionId });
    } catch (error: unknown) {
      // The claim goes stale, and the timer then treats the send as unconfirmed.
      this.ctx.log.error({ err: error }, 'Could not settle a send');
    }
    // Only now, so that a crash can leave no more unconfirmed sends than there are slots.
    this.count(send.accountId, -1);
    this.ctx.bus.emit('sendsDue', [...this.starved, send.accountId]);
    this.starved.clear();
  }
}
