import { TZDate } from '@date-fns/tz';
import type { Analytics, Dashboard, UpcomingSend } from '@reply-agent/contract';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';
import { HOUR, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import type { AccountRow } from '../db/schema/index.ts';
import { BUDGETS } from '../pipeline/budgets.ts';
import {
  countOf,
  countsByDay,
  countsSince,
  tallyUnsent,
  type UnsentTally,
} from '../repositories/counts.repository.ts';
import { peopleAtLimit } from '../repositories/dm-limit.repository.ts';
import { tallyDrafts } from '../repositories/drafts.repository.ts';
import { isMissed } from '../repositories/items.repository.ts';
import { hasKnowledge } from '../repositories/knowledge.repository.ts';
import { nextToGo } from '../repositories/sends.repository.ts';
import { dmWindowEnd } from '../rules/windows.ts';
import { catchUpSince } from './switch.service.ts';
import { nameOf, sumOf } from './views.ts';

const UPCOMING_SHOWN = 3;

/** The start of the day that lies `daysAgo` back, in the owner's time zone. */
function dayStart(account: AccountRow, now: Date, daysAgo: number): TZDate {
  return startOfDay(subDays(new TZDate(now, account.timeZone), daysAgo));
}

function backlogOf(
  ctx: Context,
  account: AccountRow,
  waiting: UnsentTally[],
  now: Date,
): Dashboard['backlog'] {
  const lanes = Object.entries(BUDGETS).flatMap(([kind, budget]) => {
    const roomAt = account[budget.roomAt];
    const count = sumOf(waiting.filter((tally) => tally.kind === kind));
    if (!roomAt || count === 0 || roomAt <= shift(now, -HOUR)) return [];
    const hours = Math.ceil(count / ctx.config[budget.perHour]) - 1;
    return roomAt > now || hours > 0
      ? [{ count, clearsAt: Math.max(roomAt.getTime(), now.getTime()) + hours * HOUR }]
      : [];
  });
  return lanes.length === 0
    ? null
    : {
        count: sumOf(lanes),
        clearsAt: new Date(Math.max(...lanes.map((lane) => lane.clearsAt))).toISOString(),
      };
}

async function upcomingSends(ctx: Context, accountId: string): Promise<UpcomingSend[]> {
  return (await nextToGo(ctx.db.orm, accountId, UPCOMING_SHOWN)).map(
    ({ send, person, automationText }) => ({
      id: send.id,
      draftId: send.draftId,
      source: send.source,
      kind: send.kind,
      username: nameOf(person),
      text: automationText ?? send.text,
      dueAt: send.dueAt.toISOString(),
    }),
  );
}

export async function getDashboard(ctx: Context, account: AccountRow): Promise<Dashboard> {
  const { orm } = ctx.db;
  const now = ctx.clock.now();
  const [today, week, draftTallies, unsent, atLimit, missedWhileOff, upcoming, knows] =
    await Promise.all([
      countsSince(orm, account.id, new Date(+dayStart(account, now, 0))),
      countsSince(orm, account.id, new Date(+dayStart(account, now, 6))),
      tallyDrafts(orm, account.id),
      tallyUnsent(orm, account.id),
      countOf(orm, sql`${peopleAtLimit(account, now)} p`),
      countOf(orm, sql`items where ${isMissed(account.id, catchUpSince(now))}`),
      upcomingSends(ctx, account.id),
      hasKnowledge(orm, account.id),
    ]);
  const pending = draftTallies.filter((tally) => tally.state === 'pending');
  const windowEnds = pending.flatMap(({ oldestInboundAt }) =>
    oldestInboundAt ? dmWindowEnd({ lastInboundAt: oldestInboundAt }).toISOString() : [],
  );
  const waiting = unsent.filter((tally) => tally.state === 'waiting');
  const stopped = (isDraft: boolean): number =>
    sumOf(unsent.filter((tally) => tally.state === 'stopped' && tally.isDraft === isDraft));
  return {
    today,
    week,
    missedWhileOff,
    upcoming,
    hasKnowledge: knows,
    peopleAtLimit: atLimit,
    pendingReviews: sumOf(pending),
    failedDrafts: sumOf(draftTallies) - sumOf(pending),
    firstExpiresAt: windowEnds.sort()[0] ?? null,
    stopped: { drafts: stopped(true), automations: stopped(false) },
    waiting: sumOf(waiting),
    backlog: backlogOf(ctx, account, waiting, now),
  };
}

export async function getAnalytics(
  ctx: Context,
  account: AccountRow,
  dayCount: number,
): Promise<Analytics> {
  const starts = Array.from({ length: dayCount }, (_, i) =>
    dayStart(account, ctx.clock.now(), dayCount - 1 - i),
  );
  const rows = await countsByDay(
    ctx.db.orm,
    account.id,
    starts.map((start) => new Date(+start)),
  );
  const total = (key: keyof Analytics['sentiment']): number =>
    rows.reduce((sum, row) => sum + row[key], 0);
  return {
    days: starts.map((start, i) => {
      const row = rows.find(({ day }) => day === i + 1);
      return {
        date: format(start, 'yyyy-MM-dd'),
        received: row?.received ?? 0,
        autoReplied: row?.autoReplied ?? 0,
      };
    }),
    sentiment: {
      positive: total('positive'),
      neutral: total('neutral'),
      negative: total('negative'),
    },
  };
}
