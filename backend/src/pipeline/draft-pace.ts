/** Writing a batch should take about this long, since every other account waits for it. */
const TARGET_MS = 50;
const MAX_BATCH = 96;

/**
 * How many items to draft at once. Praise and known questions take microseconds and are best filed
 * in large batches; a new question needs an embedding, and a few of those fill the time.
 */
export class DraftPace {
  private size: number;

  constructor(private minPerAccount: number) {
    this.size = minPerAccount;
  }

  perAccount(accountCount: number): number {
    return Math.max(this.minPerAccount, Math.floor(this.size / accountCount));
  }

  note(drafted: number, ms: number): void {
    this.size = Math.min(MAX_BATCH, 2 * drafted, Math.ceil((drafted * TARGET_MS) / ms));
  }
}
