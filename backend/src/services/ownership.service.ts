import { Id } from '@reply-agent/contract';
import type { Context } from '../context.ts';
import type { AccountRow } from '../db/schema/index.ts';
import { Refusal } from '../refusal.ts';
import { accountOwning } from '../repositories/accounts.repository.ts';

/** The table behind each `/<resource>/:id`. */
const TABLES: Record<string, string> = {
  accounts: 'accounts',
  broadcasts: 'broadcasts',
  comments: 'items',
  conversations: 'subscribers',
  drafts: 'drafts',
  flows: 'flows',
  knowledge: 'knowledge_files',
  phrasings: 'phrasings',
  posts: 'posts',
  products: 'products',
  sends: 'sends',
  subscribers: 'subscribers',
  triggers: 'triggers',
};

/** The user's account that an object belongs to. Anyone else's object is not found. */
export async function owningAccount(
  ctx: Context,
  userId: string,
  resource: string,
  id: unknown,
): Promise<AccountRow> {
  const table = TABLES[resource];
  const validId = Id.safeParse(id).data;
  const account =
    table && validId ? await accountOwning(ctx.db.orm, userId, table, validId) : undefined;
  if (!account) throw new Refusal(404, { code: 'not_found' });
  return account;
}
