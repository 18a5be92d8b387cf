import type { Plan } from '@reply-agent/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { newId } from '../db/schema/columns.ts';
import { sessions, users, type UserRow } from '../db/schema/index.ts';
import { Refusal } from '../refusal.ts';
import { hashPassword } from './passwords.ts';

export async function insertUser(
  db: Queryable,
  user: { email: string; passwordHash: string; plan: Plan },
  now: Date,
): Promise<UserRow> {
  const [row] = await db
    .insert(users)
    .values({ ...user, authSubject: newId(), createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new Refusal(409, { code: 'email_taken' });
  return row;
}

/** Sets a password and ends the user's sessions, except one. Returns the ended sessions' ids. */
export async function replacePassword(
  db: Queryable,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<string[]> {
  await db
    .update(users)
    .set({ passwordHash: await hashPassword(password) })
    .where(eq(users.id, userId));
  const ended = await db
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
    )
    .returning();
  return ended.map((session) => session.id);
}
