import type { RouteBody, Session, User } from '@reply-agent/contract';
import { eq } from 'drizzle-orm';
import { HOUR, shift } from '../clock.ts';
import type { Context, Owner } from '../context.ts';
import { knownDevices, oneTimeSecrets, sessions, users, type UserRow } from '../db/schema/index.ts';
import { Refusal } from '../refusal.ts';
import {
  isKnownDevice,
  sessionByToken,
  takeSecret,
  userByEmail,
  userById,
} from '../repositories/auth.repository.ts';
import { digest, newSecret } from '../secrets.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { SignInThrottle } from './sign-in-throttle.ts';
import { insertUser, replacePassword } from './users.service.ts';

const FIRST_OWNER = 'first-owner';

function toUser({ id, authSubject, email, plan, createdAt }: UserRow): User {
  return { id, authSubject, email, plan, createdAt: createdAt.toISOString() };
}

export async function getUser(ctx: Context, userId: string): Promise<User> {
  const user = await userById(ctx.db.orm, userId);
  if (!user) throw new Refusal(401, { code: 'unauthorized' });
  return toUser(user);
}

export async function openSession(ctx: Context, user: User, deviceId?: string): Promise<Session> {
  const token = newSecret();
  await ctx.db.orm
    .insert(sessions)
    .values({ userId: user.id, tokenHash: digest(token), createdAt: ctx.clock.now() });
  if (deviceId)
    await ctx.db.orm
      .insert(knownDevices)
      .values({ userId: user.id, deviceHash: digest(deviceId) })
      .onConflictDoNothing();
  return { token, user };
}

/** The owner behind a session token. */
export async function authenticate(ctx: Context, token: unknown, device: string): Promise<Owner> {
  const session = typeof token === 'string' ? await sessionByToken(ctx.db.orm, token) : undefined;
  if (!session) throw new Refusal(401, { code: 'unauthorized' });
  return { ...session, device };
}

/** While the server has no user, a link with which the first one can sign up: good once, for an hour. */
export async function firstOwnerLink(ctx: Context): Promise<string | null> {
  if ((await ctx.db.orm.$count(users)) > 0) return null;
  const token = newSecret();
  await ctx.db.orm.insert(oneTimeSecrets).values({
    purpose: FIRST_OWNER,
    value: digest(token),
    expiresAt: shift(ctx.clock.now(), HOUR),
  });
  return `${ctx.config.publicUrl}/sign-up#${token}`;
}

export async function register(
  ctx: Context,
  { email, password, inviteToken, deviceId }: RouteBody<'register'>,
): Promise<Session> {
  if (!ctx.config.isSignupOpen && !inviteToken) throw new Refusal(403, { code: 'signup_closed' });
  const passwordHash = await hashPassword(password);
  const user = await ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now();
    const isInvited =
      inviteToken !== undefined &&
      (await takeSecret(tx, FIRST_OWNER, { value: digest(inviteToken) }, now)) !== undefined;
    const isFirstOwner = isInvited && (await tx.$count(users)) === 0;
    if (!isFirstOwner && !ctx.config.isSignupOpen)
      throw new Refusal(403, { code: 'signup_closed' });
    return insertUser(
      tx,
      { email, passwordHash, plan: isFirstOwner ? 'pro' : ctx.config.defaultPlan },
      now,
    );
  });
  return openSession(ctx, toUser(user), deviceId);
}

export async function login(
  ctx: Context,
  throttle: SignInThrottle,
  address: string,
  { email, password, deviceId }: RouteBody<'login'>,
): Promise<Session> {
  const user = await userByEmail(ctx.db.orm, email);
  const isKnown = user && deviceId && (await isKnownDevice(ctx.db.orm, user.id, deviceId));
  const forgive = throttle.admit(
    isKnown ? [`device ${deviceId}`] : [`address ${address}`, `email ${email}`],
  );
  if (!(await verifyPassword(password, user?.passwordHash ?? null)) || !user)
    throw new Refusal(401, { code: 'wrong_credentials' });
  forgive();
  return openSession(ctx, toUser(user), deviceId);
}

export async function logout(ctx: Context, owner: Owner): Promise<void> {
  await ctx.db.orm.delete(sessions).where(eq(sessions.id, owner.sessionId));
  ctx.bus.emit('sessionsEnded', [owner.sessionId]);
}

export async function changePassword(
  ctx: Context,
  throttle: SignInThrottle,
  owner: Owner,
  change: RouteBody<'changePassword'>,
): Promise<void> {
  const forgive = throttle.admit([`session ${owner.sessionId}`]);
  const user = await userById(ctx.db.orm, owner.userId);
  // Not a 401, which would sign the owner out for a slip of the thumb.
  if (!(await verifyPassword(change.currentPassword, user?.passwordHash ?? null)))
    throw new Refusal(403, { code: 'wrong_password' });
  forgive();
  ctx.bus.emit(
    'sessionsEnded',
    await replacePassword(ctx.db.orm, owner.userId, change.newPassword, owner.sessionId),
  );
}

/** Refuses a feature that the owner's plan lacks. */
export function requirePro(owner: Owner): void {
  if (owner.plan !== 'pro') throw new Refusal(403, { code: 'plan_required' });
}
