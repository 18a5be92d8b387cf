import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database.ts';
import type { ItemRow, TriggerRow } from '../db/schema/index.ts';
import { activeTriggers, type ActiveTrigger } from '../repositories/automations.repository.ts';
import { hasKeyword, toMatchable } from '../rules/keywords.ts';

const matchableKeywords = new LRUCache<string, string>({ max: 50_000, memoMethod: toMatchable });

export interface TriggerSet {
  /** The first trigger that fires for an item. */
  match(item: Pick<ItemRow, 'accountId' | 'kind' | 'text' | 'mediaId'>): TriggerRow | null;
  /** Whether a "next post" trigger of the account is still unbound. */
  awaitsPost(accountId: string): boolean;
}

/** The active triggers of some accounts, read once for a batch. */
export async function loadTriggers(db: Queryable, accountIds: string[]): Promise<TriggerSet> {
  const byAccount = new Map<string, ActiveTrigger[]>(accountIds.map((id) => [id, []]));
  for (const row of await activeTriggers(db, accountIds))
    byAccount.get(row.trigger.accountId)?.push(row);
  return {
    match(item) {
      const candidates = byAccount.get(item.accountId) ?? [];
      const text = candidates.length > 0 ? toMatchable(item.text) : '';
      const found = candidates.find(
        ({ trigger, mediaId }) =>
          trigger.channel === item.kind &&
          (trigger.scope === 'all' || (trigger.scope === 'one' && mediaId === item.mediaId)) &&
          trigger.keywords.some((keyword) => hasKeyword(text, matchableKeywords.memo(keyword))),
      );
      return found?.trigger ?? null;
    },
    awaitsPost: (accountId) =>
      byAccount.get(accountId)?.some((row) => row.trigger.scope === 'next') ?? false,
  };
}
