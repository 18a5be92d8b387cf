import type { Plan } from '@reply-agent/contract';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, newId } from './columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().$defaultFn(newId),
  authSubject: text().notNull().unique(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  plan: text().$type<Plan>().notNull(),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;
