import {
  Draft,
  type DraftCounts,
  type DraftThread,
  type Page,
  type ReasonCode,
  type RouteQuery,
} from '@reply-agent/contract';
import { eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { drafts, type AccountRow } from '../db/schema/index.ts';
import { conversationUrl, postUrl } from '../instagram/links.ts';
import {
  findDraftRecords,
  matchesFilter,
  queuePlaces,
  tallyDrafts,
  type DraftRecord,
} from '../repositories/drafts.repository.ts';
import { threadBefore } from '../repositories/items.repository.ts';
import { IdCursor, readCursor, toPage } from '../repositories/paging.ts';
import { found } from '../repositories/rows.ts';
import { anyOf } from '../repositories/sql.ts';
import { dmMeter } from '../rules/dm-limit.ts';
import { dmWindowEnd, isDmWindowOpen } from '../rules/windows.ts';
import { isoOrNull, nameOf, sumOf } from './views.ts';

const QueueCursor = z.tuple([z.int().min(0).max(9), z.uuid(), z.uuid()]);
const THREAD_LINES = 20;
/** Failures that another try cannot mend. */
const FINAL_FAILURES: ReasonCode[] = [
  'comment_unavailable',
  'person_unavailable',
  'already_replied',
  'other_app',
];

export function canRetry({ draft, item, person }: DraftRecord, now: Date): boolean {
  if (
    draft.state !== 'failed' ||
    item.withdrawn ||
    (draft.reason && FINAL_FAILURES.includes(draft.reason.code))
  )
    return false;
  return draft.sourceType === 'comment' || isDmWindowOpen(person, now);
}

export function toDraft(record: DraftRecord, account: AccountRow, now: Date): Draft {
  const { draft, item, person, post, send } = record;
  const isDm = draft.sourceType === 'dm';
  // The schema drops the row's other columns.
  return Draft.parse({
    ...draft,
    sourceId: item.id,
    reason: draft.state === 'pending' ? draft.held : draft.reason,
    createdAt: draft.createdAt.toISOString(),
    expiresAt: isDm ? dmWindowEnd(person).toISOString() : null,
    original: {
      text: item.text,
      username: nameOf(person),
      avatarUrl: person.avatarUrl,
      at: item.at.toISOString(),
    },
    post: post && { id: post.id, caption: post.caption, thumbUrl: post.thumbUrl },
    instagramUrl: isDm
      ? conversationUrl(person.username)
      : postUrl(post?.permalink, account.username),
    dmMeter: isDm ? dmMeter(record.claims, account.dmLimitPerPerson, now) : null,
    send: send && {
      id: send.id,
      state: send.state,
      reason: send.reason,
      dueAt: send.dueAt.toISOString(),
    },
    canRetry: canRetry(record, now),
  } satisfies Draft);
}

export async function listDrafts(
  ctx: Context,
  account: AccountRow,
  query: RouteQuery<'listDrafts'>,
): Promise<Page<Draft>> {
  const { orm } = ctx.db;
  const now = ctx.clock.now();
  const filter = matchesFilter(account.id, query);
  if (query.state !== 'pending') {
    const cursor = readCursor(IdCursor, query.cursor);
    const records = await findDraftRecords(
      orm,
      now,
      [
        filter,
        query.state && eq(drafts.state, query.state),
        cursor ? lt(drafts.id, cursor) : undefined,
      ],
      query.limit + 1,
    );
    return toPage(
      records,
      query.limit,
      ({ draft }) => draft.id,
      (record) => toDraft(record, account, now),
    );
  }
  const places = await queuePlaces(
    orm,
    filter,
    now,
    readCursor(QueueCursor, query.cursor),
    query.limit + 1,
  );
  const page = toPage(
    places,
    query.limit,
    (place) => place,
    ([, , id]) => id,
  );
  const records = await findDraftRecords(orm, now, [anyOf(drafts.id, page.items)]);
  records.sort((a, b) => page.items.indexOf(a.draft.id) - page.items.indexOf(b.draft.id));
  return {
    ...page,
    items: records
      .filter(({ draft }) => draft.state === 'pending')
      .map((record) => toDraft(record, account, now)),
  };
}

export async function draftRecord(ctx: Context, id: string): Promise<DraftRecord> {
  return found(await findDraftRecords(ctx.db.orm, ctx.clock.now(), [eq(drafts.id, id)]));
}

export async function countDrafts(ctx: Context, accountId: string): Promise<DraftCounts> {
  const tallies = await tallyDrafts(ctx.db.orm, accountId);
  const pending = tallies.filter((tally) => tally.state === 'pending');
  const dms = pending.reduce((sum, tally) => sum + tally.dms, 0);
  return {
    pending: sumOf(pending),
    dms,
    comments: sumOf(pending) - dms,
    failed: sumOf(tallies) - sumOf(pending),
    reasons: pending
      .flatMap(({ heldReason, count }) => (heldReason ? { code: heldReason, count } : []))
      .sort((a, b) => a.code.localeCompare(b.code)),
    newestAt:
      pending
        .flatMap((tally) => isoOrNull(tally.newestAt) ?? [])
        .sort()
        .at(-1) ?? null,
  };
}

export async function draftThread(
  ctx: Context,
  account: AccountRow,
  id: string,
): Promise<DraftThread> {
  const { item, person } = await draftRecord(ctx, id);
  const lines = await threadBefore(ctx.db.orm, item, THREAD_LINES);
  return {
    items: lines.map((line) => ({
      ...line,
      username: line.isOurs ? account.username : (line.username ?? nameOf(person)),
      at: line.at.toISOString(),
    })),
  };
}
