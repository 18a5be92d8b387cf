import type {
  AudienceFilter,
  Broadcast,
  BroadcastInput,
  Page,
  PageQuery,
  RouteOutput,
} from '@reply-agent/contract';
import { sql } from 'drizzle-orm';
import { shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { broadcasts, subscribers, type BroadcastRow } from '../db/schema/index.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { cancelAutomation } from '../pipeline/outbox.ts';
import { Refusal } from '../refusal.ts';
import { tallyBroadcasts, type BroadcastTally } from '../repositories/automations.repository.ts';
import { toPage } from '../repositories/paging.ts';
import { found, ownedRow, ownedRows } from '../repositories/rows.ts';
import { countWhere } from '../repositories/sql.ts';
import { inAudience } from '../repositories/subscribers.repository.ts';
import { DM_WINDOW_MS } from '../rules/windows.ts';
import { isoOrNull, sumOf } from './views.ts';

function toBroadcast(row: BroadcastRow, tallies: BroadcastTally[]): Broadcast {
  const own = tallies.filter((tally) => tally.broadcastId === row.id);
  const missed = [
    { reason: { code: 'window_closed' } as const, count: row.unreachable },
    ...own.flatMap(({ state, reason, count }) =>
      reason && ['skipped', 'failed', 'cancelled'].includes(state) ? { reason, count } : [],
    ),
  ];
  const reasons = new Map(
    missed.filter(({ count }) => count > 0).map(({ reason }) => [reason.code, reason]),
  );
  return {
    ...row,
    sendAt: isoOrNull(row.sendAt),
    sentCount: sumOf(own.filter((tally) => tally.state === 'sent')),
    skipped: [...reasons.values()].map((reason) => ({
      reason,
      count: sumOf(missed.filter((each) => each.reason.code === reason.code)),
    })),
  };
}

function toColumns({
  filter,
  text,
  sendAt,
}: BroadcastInput): Pick<BroadcastRow, 'filter' | 'text' | 'sendAt' | 'wakeAt' | 'state'> {
  const at = sendAt ? new Date(sendAt) : null;
  return { filter, text, sendAt: at, wakeAt: at, state: at ? 'scheduled' : 'draft' };
}

export async function listBroadcasts(
  ctx: Context,
  accountId: string,
  query: PageQuery,
): Promise<Page<Broadcast>> {
  const rows = await ownedRows(ctx.db.orm, broadcasts, accountId, query, 'newest');
  const tallies = await tallyBroadcasts(
    ctx.db.orm,
    rows.map((row) => row.id),
  );
  return toPage(
    rows,
    query.limit,
    (row) => row.id,
    (row) => toBroadcast(row, tallies),
  );
}

export async function getBroadcast(
  ctx: Context,
  accountId: string,
  id: string,
): Promise<Broadcast> {
  return toBroadcast(
    await ownedRow(ctx.db.orm, broadcasts, accountId, id),
    await tallyBroadcasts(ctx.db.orm, [id]),
  );
}

export async function previewAudience(
  ctx: Context,
  accountId: string,
  filter: AudienceFilter,
): Promise<RouteOutput<'previewAudience'>> {
  const reachable = countWhere(sql`last_inbound_at > ${shift(ctx.clock.now(), -DM_WINDOW_MS)}`);
  return found(
    await ctx.db.orm
      .select({ matching: countWhere(), reachable })
      .from(subscribers)
      .where(inAudience(accountId, filter)),
  );
}

export async function createBroadcast(
  ctx: Context,
  accountId: string,
  input: BroadcastInput,
): Promise<Broadcast> {
  return toBroadcast(
    found(
      await ctx.db.orm
        .insert(broadcasts)
        .values({ ...toColumns(input), accountId })
        .returning(),
    ),
    [],
  );
}

export function updateBroadcast(
  ctx: Context,
  accountId: string,
  id: string,
  input: BroadcastInput,
): Promise<Broadcast> {
  return withLedger(ctx, [accountId], async (ledger) => {
    const row = await ownedRow(ledger.tx, broadcasts, accountId, id);
    if (row.state !== 'draft' && row.state !== 'scheduled')
      throw new Refusal(409, { code: 'already_started' });
    ledger.update(broadcasts, row, toColumns(input));
    return toBroadcast(row, []);
  });
}

export async function cancelBroadcast(
  ctx: Context,
  accountId: string,
  id: string,
): Promise<Broadcast> {
  await withLedger(ctx, [accountId], async (ledger) => {
    const row = await ownedRow(ledger.tx, broadcasts, accountId, id);
    if (row.state === 'sent' || row.state === 'failed')
      throw new Refusal(409, { code: 'too_late' });
    ledger.update(broadcasts, row, { state: 'cancelled', wakeAt: null });
    await cancelAutomation(ledger, accountId, id);
  });
  return getBroadcast(ctx, accountId, id);
}
