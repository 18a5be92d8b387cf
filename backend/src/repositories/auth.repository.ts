import { and, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { knownDevices, oneTimeSecrets, sessions, users, type UserRow } from '../db/schema/index.ts';
import { digest } from '../secrets.ts';

export async function userByEmail(db: Queryable, email: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.email, email)))[0];
}

export async function userById(db: Queryable, id: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.id, id)))[0];
}

export async function sessionByToken(
  db: Queryable,
  token: string,
): Promise<{ sessionId: string; userId: string; plan: UserRow['plan'] } | undefined> {
  const rows = await db
    .select({ sessionId: sessions.id, userId: users.id, plan: users.plan })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, digest(token)));
  return rows[0];
}

export async function isKnownDevice(
  db: Queryable,
  userId: string,
  deviceId: string,
): Promise<boolean> {
  return (
    (await db.$count(
      knownDevices,
      and(eq(knownDevices.userId, userId), eq(knownDevices.deviceHash, digest(deviceId))),
    )) > 0
  );
}

/** Uses up a one-time secret and returns its value, if it is still good. */
export async function takeSecret(
  db: Queryable,
  purpose: string,
  by: { id: string } | { value: string },
  now: Date,
): Promise<string | undefined> {
  const rows = await db
    .delete(oneTimeSecrets)
    .where(
      and(
        eq(oneTimeSecrets.purpose, purpose),
        'id' in by ? eq(oneTimeSecrets.id, by.id) : eq(oneTimeSecrets.value, by.value),
        gt(oneTimeSecrets.expiresAt, now),
      ),
    )
    .returning();
  return rows[0]?.value;
}
