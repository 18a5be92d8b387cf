import type {
  BulkDecision,
  BulkResult,
  Draft,
  RouteBody,
  RouteOutput,
} from '@reply-agent/contract';
import { eq, lte, type SQL } from 'drizzle-orm';
import type { Context, Owner } from '../context.ts';
import { newId } from '../db/schema/columns.ts';
import { drafts, sends, type AccountRow } from '../db/schema/index.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { endSend, requeue } from '../pipeline/outbox.ts';
import { confirmSend } from '../pipeline/own-messages.ts';
import { lookUp } from '../pipeline/look-ups.ts';
import { Refusal } from '../refusal.ts';
import { findDraftRecords, matchesFilter } from '../repositories/drafts.repository.ts';
import { found } from '../repositories/rows.ts';
import { findOutgoing, isUnsent } from '../repositories/sends.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { approveInBulk, reject, retry, undo, type Decision, type Request } from './decisions.ts';
import { draftRecord, toDraft } from './queue.service.ts';

const CHUNK = 500;

/** Who is deciding, in which account. */
export interface Reviewer {
  owner: Owner;
  account: AccountRow;
}

type Choice = Pick<Request, 'version' | 'text' | 'remember'> & { id: string };

interface Outcome {
  id: string;
  draft: Draft | null;
  refusal: Refusal | null;
}

function attempt(decision: Decision, request: Request): Refusal | null {
  try {
    decision(request);
    return null;
  } catch (error: unknown) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function decideEach(
  ctx: Context,
  { owner, account }: Reviewer,
  decision: Decision,
  choices: Choice[],
): Promise<Outcome[]> {
  return withLedger(ctx, [account.id], async (ledger) => {
    const chosen = [
      eq(drafts.accountId, account.id),
      anyOf(
        drafts.id,
        choices.map(({ id }) => id),
      ),
    ];
    const records = await findDraftRecords(ledger.tx, ledger.now, chosen);
    const refusals = choices.map(({ id, ...choice }) => {
      const record = records.find(({ draft }) => draft.id === id);
      return record
        ? attempt(decision, { ...choice, ledger, record, device: owner.device })
        : new Refusal(404, { code: 'not_found' });
    });
    await ledger.flush();
    const after = (await findDraftRecords(ledger.tx, ledger.now, chosen)).map((record) =>
      toDraft(record, ledger.account(account.id), ledger.now),
    );
    return choices.map(({ id }, i) => ({
      id,
      draft: after.find((draft) => draft.id === id) ?? null,
      refusal: refusals[i] ?? null,
    }));
  });
}

/** Decides one draft. A refusal carries the draft as it now stands. */
export async function decideOne(
  ctx: Context,
  reviewer: Reviewer,
  decision: Decision,
  choice: Choice,
): Promise<Draft> {
  const { draft, refusal } = found(await decideEach(ctx, reviewer, decision, [choice]));
  if (draft && !refusal) return draft;
  throw new Refusal(refusal?.status ?? 404, refusal?.reason ?? { code: 'not_found' }, { draft });
}

export async function decideMany(
  ctx: Context,
  reviewer: Reviewer,
  { action, drafts: choices }: BulkDecision,
): Promise<BulkResult> {
  const outcomes = await decideEach(
    ctx,
    reviewer,
    { approve: approveInBulk, reject, undo }[action],
    choices,
  );
  return {
    items: outcomes.map((outcome) => ({ ...outcome, refusal: outcome.refusal?.reason ?? null })),
  };
}

/** Applies a decision to every matching draft, a chunk at a time, and moves them to `batchId`. */
async function decideMatching(
  ctx: Context,
  { owner, account }: Reviewer,
  decision: Decision,
  conditions: (SQL | undefined)[],
  batchId: string | null,
): Promise<number> {
  for (let total = 0; ;) {
    const results = await withLedger(ctx, [account.id], async (ledger) =>
      (await findDraftRecords(ledger.tx, ledger.now, conditions, CHUNK)).map((record) => {
        const refusal = attempt(decision, { ledger, record, device: owner.device });
        ledger.update(drafts, record.draft, { batchId });
        return refusal;
      }),
    );
    total += results.filter((refusal) => !refusal).length;
    if (results.length < CHUNK) return total;
  }
}

export async function rejectMatching(
  ctx: Context,
  reviewer: Reviewer,
  body: RouteBody<'rejectMatchingDrafts'>,
): Promise<RouteOutput<'rejectMatchingDrafts'>> {
  const batchId = newId();
  const matching = [
    matchesFilter(reviewer.account.id, body),
    eq(drafts.state, 'pending'),
    lte(drafts.createdAt, new Date(body.upTo)),
  ];
  return { batchId, count: await decideMatching(ctx, reviewer, reject, matching, batchId) };
}

export function undoRejectMatching(
  ctx: Context,
  reviewer: Reviewer,
  batchId: string,
): Promise<number> {
  return decideMatching(
    ctx,
    reviewer,
    undo,
    [
      eq(drafts.accountId, reviewer.account.id),
      eq(drafts.state, 'rejected'),
      eq(drafts.batchId, batchId),
    ],
    null,
  );
}

/** Retries a failed draft. If it may have gone out, Instagram is asked first, and then the owner. */
export async function retryDraft(
  ctx: Context,
  reviewer: Reviewer,
  id: string,
  { version, isConfirmed }: RouteBody<'retryDraft'>,
): Promise<Draft> {
  const record = await draftRecord(ctx, id);
  const { draft, send } = record;
  if (draft.state === 'failed' && send?.wasUnconfirmed) {
    const platformId = await lookUp(ctx, { ...record, send });
    if (!platformId && !isConfirmed)
      throw new Refusal(
        409,
        { code: 'may_have_posted' },
        { draft: toDraft(record, reviewer.account, ctx.clock.now()) },
      );
    if (platformId) {
      await withLedger(ctx, [draft.accountId], async (ledger) => {
        for (const outgoing of await findOutgoing(
          ledger.tx,
          eq(sends.id, send.id),
          eq(sends.state, 'failed'),
        ))
          await confirmSend(ledger, outgoing, platformId);
      });
    }
  }
  return decideOne(ctx, reviewer, retry, { id, version });
}

/** Takes a send out of "Going out soon": a draft returns to the queue, and anything else is cancelled. */
export function holdSend(
  ctx: Context,
  { owner, account }: Reviewer,
  sendId: string,
): Promise<void> {
  return withLedger(ctx, [account.id], async (ledger) => {
    const [outgoing] = await findOutgoing(ledger.tx, eq(sends.id, sendId), isUnsent);
    if (!outgoing) throw new Refusal(409, { code: 'too_late' });
    if (outgoing.draft) requeue(ledger, outgoing, { code: 'held_by_owner' }, owner.device);
    else endSend(ledger, outgoing, 'cancelled', { code: 'cancelled_by_owner' });
  });
}
