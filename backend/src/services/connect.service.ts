import {
  isTimeZone,
  type ConnectResult,
  type RouteBody,
  type RouteOutput,
} from '@reply-agent/contract';
import { and, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';
import { MINUTE, shift } from '../clock.ts';
import type { Context, Owner } from '../context.ts';
import type { Tx } from '../db/database.ts';
import {
  accounts,
  connectAttempts,
  connections,
  users,
  type AccountRow,
} from '../db/schema/index.ts';
import type { Grant } from '../instagram/client.ts';
import { GraphError } from '../instagram/errors.ts';
import { Refusal } from '../refusal.ts';
import { dropUnusedConnections, findAccounts } from '../repositories/accounts.repository.ts';
import { found } from '../repositories/rows.ts';
import { anyOf } from '../repositories/sql.ts';
import { digest, newSecret } from '../secrets.ts';
import { prepareAccount } from './connection.service.ts';
import { toSocialAccount } from './views.ts';

const ATTEMPT_MS = 15 * MINUTE;
const APP_RETURN_URL = 'replyagent://connect-return';

function redirectUri(ctx: Context): string {
  return `${ctx.config.publicUrl}/api/oauth/callback`;
}

function expired(): never {
  throw new Refusal(400, { code: 'connect_expired' });
}

export async function startConnect(
  ctx: Context,
  owner: Owner,
  returnTo: 'app' | 'web',
  origin: string | undefined,
): Promise<RouteOutput<'startConnect'>> {
  const state = newSecret();
  const url = ctx.instagram.authorizeUrl(redirectUri(ctx), state);
  const webOrigin = ctx.config.webOrigins.find((each) => each === origin) ?? ctx.config.publicUrl;
  await ctx.db.orm.insert(connectAttempts).values({
    userId: owner.userId,
    stateHash: digest(state),
    expiresAt: shift(ctx.clock.now(), ATTEMPT_MS),
    returnUrl: returnTo === 'app' ? APP_RETURN_URL : `${webOrigin}/connect-return`,
  });
  return { url, state };
}

/** The open attempt of a `state`. Its code is bound to the first state that it comes with, since another app could catch it. */
async function pairAttempt(
  ctx: Context,
  state: string,
  code: string | undefined,
): Promise<typeof connectAttempts.$inferSelect> {
  const codeHash = code ? digest(code) : null;
  const [attempt] = await ctx.db.orm
    .update(connectAttempts)
    .set({ codeHash })
    .where(
      and(
        eq(connectAttempts.stateHash, digest(state)),
        gt(connectAttempts.expiresAt, ctx.clock.now()),
        sql`not is_used and (code_hash is null or code_hash = ${codeHash})
        and not exists (select 1 from connect_attempts o where o.code_hash = ${codeHash} and o.id <> connect_attempts.id)`,
      ),
    )
    .returning();
  return attempt ?? expired();
}

/** Where Meta's redirect is passed on to: the app that started this attempt. */
export async function returnUrlFor(
  ctx: Context,
  { state, code }: { state: string; code?: string | undefined },
): Promise<string> {
  const { returnUrl } = await pairAttempt(ctx, state, code);
  return `${returnUrl}?${new URLSearchParams(code ? { code, state } : { error: 'access_denied', state })}`;
}

/** The shared accounts that the plan allows, or null if the user must pick one. */
function allowedByPlan(
  owner: Owner,
  shared: Grant['accounts'],
  connected: AccountRow[],
): Grant['accounts'] | null {
  if (owner.plan === 'pro') return shared;
  if (connected.length === 0) return shared.length === 1 ? shared : null;
  const reconnected = shared.filter((each) =>
    connected.some((account) => account.platformAccountId === each.platformAccountId),
  );
  if (reconnected.length === 0) throw new Refusal(403, { code: 'plan_required' });
  return reconnected;
}

async function saveAccounts(
  ctx: Context,
  tx: Tx,
  owner: Owner,
  grant: Grant,
  timeZone: string | undefined,
): Promise<AccountRow[] | null> {
  // The user's row is locked so that two connects at once cannot both pass the plan's limit.
  await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, owner.userId))
    .for('no key update');
  const allowed = allowedByPlan(
    owner,
    grant.accounts,
    await findAccounts(tx, eq(accounts.userId, owner.userId)),
  );
  if (!allowed) return null;
  const taken = await findAccounts(
    tx,
    ne(accounts.userId, owner.userId),
    anyOf(
      accounts.platformAccountId,
      allowed.map((each) => each.platformAccountId),
    ),
  );
  if (taken.length > 0) throw new Refusal(409, { code: 'account_taken' });

  const now = ctx.clock.now();
  const connection = found(
    await tx
      .insert(connections)
      .values({ userId: owner.userId, sealedToken: ctx.vault.seal(grant.token), createdAt: now })
      .returning(),
  );
  const saved = await tx
    .insert(accounts)
    .values(
      allowed.map((each) => ({
        ...each,
        userId: owner.userId,
        connectionId: connection.id,
        grantIds: grant.platformIds,
        connectedAt: now,
        ...(timeZone && isTimeZone(timeZone) && { timeZone }),
      })),
    )
    .onConflictDoUpdate({
      target: [accounts.userId, accounts.platformAccountId],
      set: {
        connectionId: connection.id,
        grantIds: grant.platformIds,
        username: sql`excluded.username`,
        avatarUrl: sql`excluded.avatar_url`,
        status: 'active',
        blockReason: null,
        blockedUntil: null,
        connectedAt: sql`case when accounts.disconnected_at is null then accounts.connected_at else excluded.connected_at end`,
        disconnectedAt: null,
      },
    })
    .returning();
  await dropUnusedConnections(tx, owner.userId);
  return saved;
}

async function connectGrant(
  ctx: Context,
  owner: Owner,
  attemptId: string,
  grant: Grant,
  timeZone: string | undefined,
): Promise<ConnectResult> {
  const saved = await ctx.db.transaction(async (tx) => {
    const rows = await saveAccounts(ctx, tx, owner, grant, timeZone);
    await tx
      .update(connectAttempts)
      .set({ sealedGrant: rows ? null : ctx.vault.seal(JSON.stringify(grant)) })
      .where(eq(connectAttempts.id, attemptId));
    return rows;
  });
  if (!saved) return { items: [], choice: { id: attemptId, accounts: grant.accounts } };
  await Promise.all(saved.map((account) => prepareAccount(ctx, account)));
  ctx.bus.emit(
    'sendsDue',
    saved.map((account) => account.id),
  );
  return { items: saved.map((account) => toSocialAccount(account, ctx.clock.now())), choice: null };
}

export async function connect(
  ctx: Context,
  owner: Owner,
  { code, state, timeZone }: RouteBody<'connect'>,
): Promise<ConnectResult> {
  const { id } = await pairAttempt(ctx, state, code);
  const used = await ctx.db.orm
    .update(connectAttempts)
    .set({ isUsed: true })
    .where(
      and(
        eq(connectAttempts.id, id),
        eq(connectAttempts.userId, owner.userId),
        eq(connectAttempts.isUsed, false),
      ),
    )
    .returning();
  if (used.length === 0) expired();

  const grant = await ctx.instagram.redeem(code, redirectUri(ctx)).catch((error: unknown) => {
    if (!(error instanceof GraphError) || error.failure.outcome !== 'refused') throw error;
    // Meta answers a personal account with an empty list, or with its bare "permission" code.
    return error.reason.code === 'permission_missing' ? null : expired();
  });
  if (!grant?.accounts.length) throw new Refusal(422, { code: 'professional_account_required' });
  return connectGrant(ctx, owner, id, grant, timeZone);
}

export async function pickAccount(
  ctx: Context,
  owner: Owner,
  { choiceId, platformAccountId, timeZone }: RouteBody<'pickAccount'>,
): Promise<ConnectResult> {
  const [attempt] = await ctx.db.orm
    .select()
    .from(connectAttempts)
    .where(
      and(
        eq(connectAttempts.id, choiceId),
        eq(connectAttempts.userId, owner.userId),
        isNotNull(connectAttempts.sealedGrant),
        gt(connectAttempts.expiresAt, ctx.clock.now()),
      ),
    );
  const grant = JSON.parse(ctx.vault.open(attempt?.sealedGrant ?? expired())) as Grant;
  const picked = found(
    grant.accounts.filter((each) => each.platformAccountId === platformAccountId),
  );
  return connectGrant(ctx, owner, choiceId, { ...grant, accounts: [picked] }, timeZone);
}
