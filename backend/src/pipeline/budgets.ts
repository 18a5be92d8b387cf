import { HOUR } from '../clock.ts';
import { accounts, type SendRow } from '../db/schema/index.ts';
import { budgetUse, type BudgetUse } from '../repositories/sends.repository.ts';
import type { Ledger } from './ledger.ts';

/** The kinds of send that have an hourly budget: its setting, and its columns on the account. */
export const BUDGETS = {
  private_reply: {
    perHour: 'privateRepliesPerHour',
    used: 'privateBudgetUsed',
    roomAt: 'privateBudgetAt',
  },
  public_reply: {
    perHour: 'publicRepliesPerHour',
    used: 'publicBudgetUsed',
    roomAt: 'publicBudgetAt',
  },
} as const;

/** Live DMs have a separate, far higher cap at Instagram. */
function budgetOf({ kind, source }: SendRow): (typeof BUDGETS)[keyof typeof BUDGETS] | null {
  return kind === 'dm' || source === 'live' ? null : BUDGETS[kind];
}

/**
 * The hourly budgets during one batch. An account keeps a running total that can only be too high,
 * so its sends are counted only when the batch could take that total past the budget.
 */
export class Budgets {
  private counted: BudgetUse[] = [];

  constructor(private ledger: Ledger) {}

  async prepare(batch: SendRow[]): Promise<void> {
    const { ledger } = this;
    const near = new Set<string>();
    for (const send of batch) {
      const budget = budgetOf(send);
      const account = ledger.account(send.accountId);
      if (budget && account[budget.used] + batch.length > ledger.ctx.config[budget.perHour])
        near.add(account.id);
    }
    if (near.size === 0) return;
    this.counted = await budgetUse(ledger.tx, [...near], ledger.now);
    for (const id of near)
      for (const [kind, { used }] of Object.entries(BUDGETS))
        ledger.update(accounts, ledger.account(id), { [used]: this.countOf(id, kind)?.used ?? 0 });
  }

  hasRoom(send: SendRow): boolean {
    const budget = budgetOf(send);
    const { ledger } = this;
    return (
      !budget || ledger.account(send.accountId)[budget.used] < ledger.ctx.config[budget.perHour]
    );
  }

  spend(send: SendRow): void {
    const budget = budgetOf(send);
    const account = this.ledger.account(send.accountId);
    if (budget) this.ledger.update(accounts, account, { [budget.used]: account[budget.used] + 1 });
  }

  /** Closes the lane until the oldest claim is an hour old. */
  close(send: SendRow): void {
    const budget = budgetOf(send);
    if (!budget) return;
    const { ledger } = this;
    const oldestMs = this.countOf(send.accountId, send.kind)?.oldestMs ?? ledger.now.getTime();
    ledger.update(accounts, ledger.account(send.accountId), {
      [budget.roomAt]: new Date(oldestMs + HOUR),
    });
    ledger.touch(send.accountId);
  }

  private countOf(accountId: string, kind: string): BudgetUse | undefined {
    return this.counted.find((use) => use.accountId === accountId && use.kind === kind);
  }
}
