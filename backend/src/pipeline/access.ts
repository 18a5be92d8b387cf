import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import type { AccountRow } from '../db/schema/index.ts';
import type { AccountAccess } from '../instagram/types.ts';
import { Refusal } from '../refusal.ts';
import { sealedTokenOf } from '../repositories/accounts.repository.ts';

/** What a Graph call needs to act as this account. */
export async function accessFor(
  ctx: Context,
  account: AccountRow,
  db: Queryable = ctx.db.orm,
): Promise<AccountAccess> {
  const sealed = account.connectionId && (await sealedTokenOf(db, account.connectionId));
  if (!sealed) throw new Refusal(409, { code: 'token_revoked' });
  try {
    return { platformAccountId: account.platformAccountId, token: ctx.vault.open(sealed) };
  } catch {
    // Sealed under another SECRET_KEY: reconnecting mends it, as for any expired token.
    throw new Refusal(409, { code: 'token_expired' });
  }
}
