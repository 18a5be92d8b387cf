import type { AgentEvent, EventKind, EventRefType, Reason } from '@reply-agent/contract';
import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { newId } from '../db/schema/columns.ts';
import { accounts, events, type AccountRow } from '../db/schema/index.ts';
import { lockAccounts } from '../repositories/accounts.repository.ts';
import { WriteBatch } from '../repositories/write-batch.ts';

/** What an event is about. */
export interface Subject {
  id: string;
  accountId: string;
  subscriberId: string | null;
}

type Signal = 'draftsWanted' | 'sendsDue';

/**
 * A transaction that holds its accounts' locks. Changes to items, drafts and sends are collected
 * here with their events, written together, and announced after the commit. Queries do not see
 * collected changes until `flush`.
 */
export class Ledger extends WriteBatch {
  private events: AgentEvent[] = [];
  private signals: Record<Signal, Set<string>> = { draftsWanted: new Set(), sendsDue: new Set() };
  private changed = new Set<string>();
  private jobs: Parameters<Tx['enqueue']>[] = [];

  constructor(
    readonly ctx: Context,
    readonly tx: Tx,
    readonly now: Date,
    private locked: Map<string, AccountRow>,
  ) {
    super();
  }

  get accounts(): AccountRow[] {
    return [...this.locked.values()];
  }

  /** A locked account, with its current settings. */
  account(id: string): AccountRow {
    const account = this.locked.get(id);
    if (!account) throw new Error('The account is not locked by this ledger');
    return account;
  }

  /** Records an event under the account's next `seq`. */
  event(
    kind: EventKind,
    refType: EventRefType,
    subject: Subject,
    reason: Reason | null = null,
    device: string | null = null,
  ): void {
    const account = this.account(subject.accountId);
    this.update(accounts, account, { eventSeq: account.eventSeq + 1 });
    const event = {
      id: newId(),
      accountId: account.id,
      seq: account.eventSeq,
      kind,
      refType,
      refId: subject.id,
      subscriberId: subject.subscriberId,
      reason,
      device,
    };
    this.insert(events, { ...event, at: this.now });
    this.events.push({ ...event, at: this.now.toISOString() });
  }

  /** Records an event about the account as a whole. */
  accountEvent(
    kind: EventKind,
    accountId: string,
    reason: Reason,
    device: string | null = null,
  ): void {
    this.event(kind, 'account', { id: accountId, accountId, subscriberId: null }, reason, device);
  }

  /** Wakes a stage of the pipeline after the commit. */
  signal(signal: Signal, accountId: string): void {
    this.signals[signal].add(accountId);
  }

  /** Tells open screens of a change that has no event. */
  touch(accountId: string): void {
    this.changed.add(accountId);
  }

  /** Adds a job that commits with the changes. */
  enqueue(...job: Parameters<Tx['enqueue']>): void {
    this.jobs.push(job);
  }

  override async flush(): Promise<void> {
    await super.flush(this.tx);
    for (const job of this.jobs.splice(0)) await this.tx.enqueue(...job);
  }

  /** Called once, after the commit. */
  announce(): void {
    const { bus } = this.ctx;
    if (this.signals.sendsDue.size) bus.emit('sendsDue', [...this.signals.sendsDue]);
    if (this.signals.draftsWanted.size) bus.emit('draftsWanted', [...this.signals.draftsWanted]);
    if (this.events.length) bus.emit('events', this.events);
    for (const accountId of this.changed) bus.emit('accountChanged', accountId);
  }
}

/** Runs `work` in one transaction under the accounts' locks. */
export function withLedger<T>(
  ctx: Context,
  accountIds: string[],
  work: (ledger: Ledger) => Promise<T> | T,
  { isBackground = false }: { isBackground?: boolean } = {},
): Promise<T> {
  return ctx.db.transaction(
    async (tx) => {
      const locked = await lockAccounts(tx, accountIds);
      const ledger = new Ledger(
        ctx,
        tx,
        ctx.clock.now(),
        new Map(locked.map((row) => [row.id, row])),
      );
      const result = await work(ledger);
      await ledger.flush();
      tx.afterCommit(() => ledger.announce());
      return result;
    },
    { inTurnOf: isBackground ? accountIds[0] : undefined },
  );
}
