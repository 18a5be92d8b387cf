import type { Passkey, RouteBody, RouteOutput, Session } from '@reply-agent/contract';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { and, eq } from 'drizzle-orm';
import { MINUTE, shift } from '../clock.ts';
import type { Context, Owner } from '../context.ts';
import { oneTimeSecrets, passkeys, type PasskeyRow } from '../db/schema/index.ts';
import { Refusal } from '../refusal.ts';
import { takeSecret } from '../repositories/auth.repository.ts';
import { found } from '../repositories/rows.ts';
import { getUser, openSession } from './auth.service.ts';

const CHALLENGE_MS = 5 * MINUTE;
const SIGN_IN = 'passkey-sign-in';
type Challenge = RouteOutput<'startPasskeyLogin'>;

function relyingParty(ctx: Context): string {
  return new URL(ctx.config.publicUrl).hostname;
}

function refuse(): never {
  throw new Refusal(400, { code: 'passkey_refused' });
}

async function keepChallenge(
  ctx: Context,
  purpose: string,
  options: { challenge: string },
): Promise<Challenge> {
  const rows = await ctx.db.orm
    .insert(oneTimeSecrets)
    .values({ purpose, value: options.challenge, expiresAt: shift(ctx.clock.now(), CHALLENGE_MS) })
    .returning();
  return { challengeId: found(rows).id, options: { ...options } };
}

async function expectations(
  ctx: Context,
  purpose: string,
  id: string,
): Promise<{ expectedChallenge: string; expectedOrigin: string[]; expectedRPID: string }> {
  const { webOrigins, androidApp } = ctx.config;
  const android = androidApp
    ? [
        `android:apk-key-hash:${Buffer.from(androidApp.certSha256.replaceAll(':', ''), 'hex').toString('base64url')}`,
      ]
    : [];
  const expectedChallenge =
    (await takeSecret(ctx.db.orm, purpose, { id }, ctx.clock.now())) ?? refuse();
  return {
    expectedChallenge,
    expectedOrigin: [...webOrigins, ...android],
    expectedRPID: relyingParty(ctx),
  };
}

function toPasskey({ id, name, createdAt }: PasskeyRow): Passkey {
  return { id, name, createdAt: createdAt.toISOString() };
}

export async function listPasskeys(ctx: Context, owner: Owner): Promise<Passkey[]> {
  return (
    await ctx.db.orm
      .select()
      .from(passkeys)
      .where(eq(passkeys.userId, owner.userId))
      .orderBy(passkeys.createdAt)
  ).map(toPasskey);
}

export async function startRegistration(ctx: Context, owner: Owner): Promise<Challenge> {
  const user = await getUser(ctx, owner.userId);
  return keepChallenge(
    ctx,
    `passkey-for-${user.id}`,
    await generateRegistrationOptions({
      rpName: 'Reply Agent',
      rpID: relyingParty(ctx),
      userName: user.email,
      userID: new TextEncoder().encode(user.authSubject),
      excludeCredentials: (await listPasskeys(ctx, owner)).map(({ id }) => ({ id })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    }),
  );
}

export async function addPasskey(
  ctx: Context,
  owner: Owner,
  body: RouteBody<'addPasskey'>,
): Promise<Passkey> {
  const expected = await expectations(ctx, `passkey-for-${owner.userId}`, body.challengeId);
  // The library checks the response's shape as it verifies it.
  const result = await verifyRegistrationResponse({
    ...expected,
    response: body.response as unknown as RegistrationResponseJSON,
  }).catch(refuse);
  const { id, publicKey, counter } = result.registrationInfo?.credential ?? refuse();
  const [row] = await ctx.db.orm
    .insert(passkeys)
    .values({
      id,
      userId: owner.userId,
      name: owner.device,
      publicKey: Buffer.from(publicKey).toString('base64'),
      counter,
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  return toPasskey(row ?? refuse());
}

export async function removePasskey(ctx: Context, owner: Owner, id: string): Promise<void> {
  found(
    await ctx.db.orm
      .delete(passkeys)
      .where(and(eq(passkeys.userId, owner.userId), eq(passkeys.id, id)))
      .returning(),
  );
}

export async function startLogin(ctx: Context): Promise<Challenge> {
  return keepChallenge(
    ctx,
    SIGN_IN,
    await generateAuthenticationOptions({ rpID: relyingParty(ctx), userVerification: 'required' }),
  );
}

export async function loginWithPasskey(
  ctx: Context,
  body: RouteBody<'loginWithPasskey'>,
): Promise<Session> {
  const expected = await expectations(ctx, SIGN_IN, body.challengeId);
  const passkey =
    (
      await ctx.db.orm
        .select()
        .from(passkeys)
        .where(eq(passkeys.id, String(body.response.id)))
    )[0] ?? refuse();
  const credential = {
    id: passkey.id,
    publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64')),
    counter: passkey.counter,
  };
  const result = await verifyAuthenticationResponse({
    ...expected,
    credential,
    response: body.response as unknown as AuthenticationResponseJSON,
  }).catch(refuse);
  if (!result.verified) refuse();
  await ctx.db.orm
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter })
    .where(eq(passkeys.id, passkey.id));
  return openSession(ctx, await getUser(ctx, passkey.userId));
}
