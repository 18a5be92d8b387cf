import { sql } from 'drizzle-orm';
import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { bytea } from './columns.ts';

/** Socket.IO's PostgreSQL adapter passes large messages between servers through this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).default(sql`now()`),
  payload: bytea(),
});
