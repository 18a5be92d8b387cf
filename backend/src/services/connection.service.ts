import type { ConnectionHealth, Reason } from '@reply-agent/contract';
import { arrayContains, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { accounts, type AccountRow } from '../db/schema/index.ts';
import { PERMISSIONS } from '../instagram/client.ts';
import { GraphError } from '../instagram/errors.ts';
import type { AccountAccess } from '../instagram/types.ts';
import { accessFor } from '../pipeline/access.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { syncPosts } from '../pipeline/posts-sync.ts';
import { pauseSending } from '../pipeline/settle.ts';
import { withdrawAccount } from '../pipeline/withdraw.ts';
import { dropUnusedConnections } from '../repositories/accounts.repository.ts';
import { sendingPause } from '../rules/pause.ts';
import { isoOrNull } from './views.ts';

/** Runs a read from Instagram that nothing depends on. A dead token pauses the account; other failures are logged. */
export async function tryInstagram<T>(
  ctx: Context,
  account: AccountRow,
  call: (access: AccountAccess) => Promise<T>,
): Promise<T | null> {
  try {
    return await call(await accessFor(ctx, account));
  } catch (error: unknown) {
    ctx.log.warn({ err: error, accountId: account.id }, 'An Instagram call failed');
    const failure = error instanceof GraphError ? error.failure : null;
    if (failure?.outcome !== 'token_dead') return null;
    await withLedger(ctx, [account.id], (ledger) => {
      const current = ledger.account(account.id);
      if (current.connectionId === account.connectionId)
        pauseSending(ledger, current, { status: failure.status });
    });
    return null;
  }
}

/** Renews the webhook subscription, and refreshes the profile and permissions. */
export async function checkConnection(ctx: Context, account: AccountRow): Promise<void> {
  const [isSubscribed, profile, permissions] = await Promise.all([
    tryInstagram(ctx, account, (access) => ctx.instagram.subscribe(access).then(() => true)),
    tryInstagram(ctx, account, (access) => ctx.instagram.ownProfile(access)),
    tryInstagram(ctx, account, (access) => ctx.instagram.permissions(access)),
  ]);
  await ctx.db.orm
    .update(accounts)
    .set({
      ...profile,
      ...(permissions && { permissions }),
      isSubscribed: isSubscribed ?? false,
      checkedAt: ctx.clock.now(),
    })
    .where(eq(accounts.id, account.id));
  ctx.bus.emit('accountChanged', account.id);
}

/** Readies an account that has just been connected. */
export async function prepareAccount(ctx: Context, account: AccountRow): Promise<void> {
  await Promise.all([
    checkConnection(ctx, account),
    tryInstagram(ctx, account, () => syncPosts(ctx, account)),
    // A creator account may get no message webhooks until it has made one Conversations call.
    tryInstagram(ctx, account, (access) => ctx.instagram.messagesSince(access, ctx.clock.now())),
  ]);
}

export function connectionHealth(account: AccountRow, now: Date): ConnectionHealth {
  const permissions = PERMISSIONS.map((name) => ({
    name,
    isGranted: account.permissions.includes(name),
  }));
  const problems: (Reason | false | undefined)[] = [
    sendingPause(account, now)?.reason,
    !account.isSubscribed && { code: 'not_subscribed' },
    permissions.some(({ isGranted }) => !isGranted) && { code: 'permission_missing' },
  ];
  return {
    lastWebhookAt: isoOrNull(account.lastWebhookAt),
    checkedAt: isoOrNull(account.checkedAt),
    isSubscribed: account.isSubscribed,
    permissions,
    problems: problems.filter((problem) => !!problem),
  };
}

export async function disconnect(ctx: Context, account: AccountRow): Promise<void> {
  const access = await accessFor(ctx, account).catch(() => null);
  await withLedger(ctx, [account.id], async (ledger) => {
    await withdrawAccount(ledger, account.id);
    ledger.update(accounts, ledger.account(account.id), {
      disconnectedAt: ledger.now,
      connectionId: null,
      status: 'revoked',
    });
    ledger.touch(account.id);
    await ledger.flush();
    await dropUnusedConnections(ledger.tx, account.userId);
  });
  if (access)
    await ctx.instagram
      .unsubscribe(access)
      .catch((error: unknown) => ctx.log.warn({ err: error }, 'Could not unsubscribe'));
}

/** The accounts that one of Meta's callbacks means: the one with that id, or all of the grant that has it. */
async function accountsNamedBy(ctx: Context, platformId: string): Promise<AccountRow[]> {
  const { orm } = ctx.db;
  const direct = await orm
    .select()
    .from(accounts)
    .where(eq(accounts.platformAccountId, platformId));
  return direct.length > 0
    ? direct
    : orm
        .select()
        .from(accounts)
        .where(arrayContains(accounts.grantIds, [platformId]));
}

/** The owner removed the app at Meta: sending pauses until they reconnect. */
export async function deauthorize(ctx: Context, platformId: string): Promise<void> {
  const named = await accountsNamedBy(ctx, platformId);
  await withLedger(
    ctx,
    named.map((account) => account.id),
    (ledger) => {
      for (const account of ledger.accounts) pauseSending(ledger, account, { status: 'revoked' });
    },
  );
}

/** Erases the accounts with everything that came from them. */
export async function deleteData(ctx: Context, platformId: string): Promise<void> {
  const named = await accountsNamedBy(ctx, platformId);
  await ctx.db.transaction(async (tx) => {
    await tx.delete(accounts).where(
      inArray(
        accounts.id,
        named.map((account) => account.id),
      ),
    );
    for (const { userId } of named) await dropUnusedConnections(tx, userId);
  });
  for (const { id } of named) ctx.bus.emit('accountChanged', id);
}
