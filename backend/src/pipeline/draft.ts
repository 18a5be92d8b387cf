import type { AgentDraft } from '@reply-agent/agent';
import { MINUTE, SECOND, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { newId } from '../db/schema/columns.ts';
import { accounts, drafts, items, type DraftRow } from '../db/schema/index.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import {
  draftingItems,
  leaseForDrafting,
  threadBefore,
  type DraftingItem,
} from '../repositories/items.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { contentHold, decideDraft, wasSwitchedOff, type DmFacts } from '../rules/decide.ts';
import { dmMeter } from '../rules/dm-limit.ts';
import { draftUrgency } from '../rules/pacing.ts';
import { isAiPaused } from '../rules/pause.ts';
import { MAX_DECIDE_ATTEMPTS } from './decide.ts';
import type { DraftPace } from './draft-pace.ts';
import { drafterFor, type Drafter } from './drafter.ts';
import { withLedger, type Ledger } from './ledger.ts';
import { addSend, changeDraft, holdDraft } from './outbox.ts';
import { dueAtFor, refTypeOf, skipItem } from './route-item.ts';

const LEASE_MS = MINUTE;
const RETRY_MS = 2 * SECOND;
const THREAD_LINES = 8;

async function write(
  ctx: Context,
  drafter: Drafter | undefined,
  { item, person, caption }: DraftingItem,
): Promise<AgentDraft | null> {
  if (!drafter) return null;
  try {
    // The built-in writer reads only a DM's thread, to greet once.
    const isThreadRead = ctx.config.llm !== null || item.kind === 'dm';
    const thread = isThreadRead ? await threadBefore(ctx.db.orm, item, THREAD_LINES) : [];
    return await drafter({
      channel: refTypeOf(item),
      text: item.text,
      username: person.username,
      caption,
      thread,
    });
  } catch (error: unknown) {
    ctx.log.error({ err: error }, 'Could not draft a reply');
    return null;
  }
}

function retryOrFail(ledger: Ledger, { item }: DraftingItem): void {
  if (item.attempts < MAX_DECIDE_ATTEMPTS)
    return ledger.update(items, item, { leasedUntil: shift(ledger.now, RETRY_MS) });
  const reason = { code: 'processing_failed' } as const;
  ledger.update(items, item, { outcome: 'failed', reason });
  ledger.event('error', refTypeOf(item), item, reason);
}

function fileDraft(
  ledger: Ledger,
  { item }: DraftingItem,
  { hold, ...written }: AgentDraft,
): DraftRow {
  const draft: DraftRow = {
    ...written,
    id: newId(),
    accountId: item.accountId,
    itemId: item.id,
    subscriberId: item.subscriberId,
    sourceType: refTypeOf(item),
    agentText: written.text,
    caution: contentHold({ item, draft: { confidence: written.confidence, hold } }),
    state: 'pending',
    version: 0,
    held: null,
    heldReason: null,
    reason: null,
    decision: null,
    decidedAt: null,
    isRemembered: false,
    batchId: null,
    sendId: null,
    urgency: draftUrgency(item, written.kind),
    createdAt: ledger.now,
  };
  ledger.insert(drafts, draft);
  ledger.update(items, item, { outcome: 'drafted' });
  ledger.event('drafted', 'draft', draft);
  return draft;
}

/** `earlier` are the DM drafts of this batch, which the query's counts do not have yet. */
function dmFacts(
  ledger: Ledger,
  found: DraftingItem,
  written: AgentDraft,
  earlier: DraftRow[],
): DmFacts {
  const { person } = found;
  const theirs = earlier.filter(
    (draft) => draft.subscriberId === person.id && draft.sourceType === 'dm',
  );
  const waitingEntries = [...found.waitingEntries, ...theirs.map((draft) => draft.entryId)];
  return {
    optedOut: person.optedOut,
    isAiPaused: isAiPaused(person, ledger.now),
    meter: dmMeter(found.claims, ledger.account(person.accountId).dmLimitPerPerson, ledger.now),
    promised: found.promised + theirs.length,
    isAnswerWaiting: written.entryId !== null && waitingEntries.includes(written.entryId),
  };
}

function decide(ledger: Ledger, found: DraftingItem, written: AgentDraft, filed: DraftRow[]): void {
  const { item, person } = found;
  const account = ledger.account(item.accountId);
  const dm = item.kind === 'dm' ? dmFacts(ledger, found, written, filed) : null;
  const decision = decideDraft({
    account,
    item,
    draft: written,
    wasOff: wasSwitchedOff(account, item),
    dm,
  });
  if (decision.action === 'skip') return skipItem(ledger, item, decision.reason);

  const draft = fileDraft(ledger, found, written);
  filed.push(draft);
  if (decision.action === 'hold') return holdDraft(ledger, draft, decision.reason);
  const send = addSend(ledger, person, item, {
    kind: dm ? 'dm' : 'public_reply',
    source: 'agent',
    text: draft.text,
    draftId: draft.id,
    dueAt: dueAtFor(ledger, item),
  });
  changeDraft(ledger, draft, { state: 'approved', sendId: send.id });
}

/** Drafts a few items of each account, outside any transaction, then decides them. Returns the accounts that had some. */
export async function draftItems(
  ctx: Context,
  pace: DraftPace,
  accountIds: string[],
): Promise<string[]> {
  const now = ctx.clock.now();
  const ids = await leaseForDrafting(
    ctx.db.orm,
    accountIds,
    pace.perAccount(accountIds.length),
    now,
    shift(now, LEASE_MS),
  );
  if (ids.length === 0) return [];
  const leased = await draftingItems(ctx.db.orm, ids, now);
  const busyIds = [...new Set(leased.map(({ item }) => item.accountId))];
  const drafters = new Map<string, Drafter>();
  for (const account of await findAccounts(ctx.db.orm, anyOf(accounts.id, busyIds)))
    drafters.set(account.id, await drafterFor(ctx, account));
  const startedAt = performance.now();
  const written = new Map(
    await Promise.all(
      leased.map(async (found) => {
        const draft = await write(ctx, drafters.get(found.item.accountId), found);
        return [found.item.id, { draft, text: found.item.text }] as const;
      }),
    ),
  );
  pace.note(leased.length, performance.now() - startedAt);

  await withLedger(
    ctx,
    busyIds,
    async (ledger) => {
      const filed: DraftRow[] = [];
      for (const found of await draftingItems(ledger.tx, ids, ledger.now)) {
        const { item } = found;
        const result = written.get(item.id);
        if (ledger.account(item.accountId).disconnectedAt)
          skipItem(ledger, item, { code: 'disconnected' });
        // A message that was edited meanwhile is drafted again.
        else if (result?.draft && result.text === item.text)
          decide(ledger, found, result.draft, filed);
        else retryOrFail(ledger, found);
      }
    },
    { isBackground: true },
  );
  return busyIds;
}
