import type { EventDetail, Page, RouteQuery } from '@reply-agent/contract';
import { eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import { DAY, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { connectAttempts, events, oneTimeSecrets } from '../db/schema/index.ts';
import { findEvents } from '../repositories/events.repository.ts';
import { readCursor, toPage } from '../repositories/paging.ts';
import { nameOf } from './views.ts';

const KEEP_EVENTS_MS = 90 * DAY;

export async function listEvents(
  ctx: Context,
  accountId: string,
  { after, kind, cursor, limit }: RouteQuery<'listEvents'>,
): Promise<Page<EventDetail>> {
  const before = readCursor(z.int32(), cursor);
  const conditions = [
    after === undefined ? undefined : gt(events.seq, after),
    before === null ? undefined : lt(events.seq, before),
    kind && eq(events.kind, kind),
  ];
  return toPage(
    await findEvents(ctx.db.orm, accountId, conditions, limit + 1),
    limit,
    ({ event }) => event.seq,
    ({ event, person, text }) => ({
      ...event,
      at: event.at.toISOString(),
      username: person && nameOf(person),
      text,
    }),
  );
}

/** Removes old events and expired one-time values. A webhook's content is dropped as soon as it is decided. */
export async function prune(ctx: Context): Promise<void> {
  const { orm } = ctx.db;
  const now = ctx.clock.now();
  await orm.delete(events).where(lt(events.at, shift(now, -KEEP_EVENTS_MS)));
  await orm.delete(oneTimeSecrets).where(lt(oneTimeSecrets.expiresAt, now));
  await orm.delete(connectAttempts).where(lt(connectAttempts.expiresAt, now));
}
