import type { Reason } from '@reply-agent/contract';
import { eq, type SQL } from 'drizzle-orm';
import { newId } from '../db/schema/columns.ts';
import {
  drafts,
  flowRuns,
  sends,
  subscribers,
  type DraftRow,
  type ItemRow,
  type SendRow,
  type SubscriberRow,
} from '../db/schema/index.ts';
import { findOutgoing, isUnsent, type Outgoing } from '../repositories/sends.repository.ts';
import { expiryOf, type Verdict } from '../rules/gate.ts';
import { sendPriority } from '../rules/pacing.ts';
import { foldText } from '../rules/text.ts';
import type { Ledger } from './ledger.ts';

type NewSend = Pick<SendRow, 'kind' | 'source'> &
  Partial<
    Pick<
      SendRow,
      | 'text'
      | 'dueAt'
      | 'draftId'
      | 'automationId'
      | 'runId'
      | 'stepId'
      | 'dedupeKey'
      | 'hasFollowUp'
    >
  >;

/** Puts a send in the outbox. It goes out only through the gate, and no sooner than it is due. */
export function addSend(
  ledger: Ledger,
  person: SubscriberRow,
  item: ItemRow | null,
  fields: NewSend,
): SendRow {
  const send: SendRow = {
    id: newId(),
    accountId: person.accountId,
    subscriberId: person.id,
    itemId: item?.id ?? null,
    draftId: null,
    automationId: null,
    runId: null,
    stepId: null,
    dedupeKey: null,
    hasFollowUp: false,
    text: '',
    searchText: null,
    hasNotice: false,
    state: 'waiting',
    reason: null,
    priority: sendPriority(fields.kind, fields.source, item),
    switchVersion: ledger.account(person.accountId).switchVersion,
    attempts: 0,
    wasUnconfirmed: false,
    wasResent: false,
    platformId: null,
    createdAt: ledger.now,
    dueAt: ledger.now,
    claimedAt: null,
    expiresAt: null,
    ...fields,
  };
  send.expiresAt = expiryOf({ send, person, item });
  ledger.insert(sends, send);
  if (send.dueAt <= ledger.now) ledger.signal('sendsDue', send.accountId);
  return send;
}

/** Changes a draft and raises its version, so that a decision made on the old one is refused. */
export function changeDraft(ledger: Ledger, draft: DraftRow, change: Partial<DraftRow>): void {
  ledger.update(drafts, draft, { ...change, version: draft.version + 1 });
}

/** Puts a draft in the approval queue. */
export function holdDraft(
  ledger: Ledger,
  draft: DraftRow,
  reason: Reason,
  device: string | null = null,
): void {
  changeDraft(ledger, draft, {
    state: 'pending',
    held: reason,
    heldReason: reason.code,
    reason: null,
    decision: null,
    isRemembered: false,
    batchId: null,
    sendId: null,
  });
  ledger.event('held', 'draft', draft, reason, device);
}

/** Ends a draft that will not go out. */
export function endDraft(
  ledger: Ledger,
  draft: DraftRow,
  state: 'rejected' | 'failed',
  reason: Reason,
): void {
  changeDraft(ledger, draft, { state, reason });
  ledger.event(state === 'failed' ? 'error' : 'skipped', 'draft', draft, reason);
}

/** What waits on a send's end: a trigger's public reply, and a flow's next step. */
function followUp(ledger: Ledger, { send, person, item }: Outgoing): void {
  if (send.runId) ledger.update(flowRuns, { id: send.runId }, { wakeAt: ledger.now });
  if (!send.hasFollowUp) return;
  ledger.update(sends, send, { hasFollowUp: false });
  const reply = addSend(ledger, person, item, {
    kind: 'public_reply',
    source: 'trigger',
    automationId: send.automationId,
  });
  if (send.state !== 'sent')
    endSend(ledger, { send: reply, person, item, draft: null }, 'skipped', { code: 'dm_not_sent' });
}

/** Ends a send that did not go out, and its draft with it. */
export function endSend(
  ledger: Ledger,
  outgoing: Outgoing,
  state: 'skipped' | 'cancelled' | 'failed',
  reason: Reason,
): void {
  const { send, draft } = outgoing;
  ledger.update(sends, send, { state, reason });
  if (draft?.sendId === send.id)
    endDraft(ledger, draft, state === 'failed' ? 'failed' : 'rejected', reason);
  else ledger.event(state === 'failed' ? 'error' : 'skipped', 'send', send, reason);
  followUp(ledger, outgoing);
}

/** Takes back an unsent send and returns its draft to the queue. */
export function requeue(
  ledger: Ledger,
  { send, draft }: Outgoing,
  reason: Reason,
  device: string | null = null,
): void {
  ledger.update(sends, send, { state: 'cancelled', reason });
  if (draft) holdDraft(ledger, draft, reason, device);
}

/** Carries out a verdict that takes a send out of the line. */
export function applyVerdict(ledger: Ledger, outgoing: Outgoing, verdict: Verdict): void {
  if (verdict.action === 'send' || verdict.action === 'wait') return;
  if (verdict.action === 'requeue') return requeue(ledger, outgoing, verdict.reason);
  if (verdict.action !== 'stopped')
    return endSend(ledger, outgoing, verdict.action, verdict.reason);
  ledger.update(sends, outgoing.send, { state: 'stopped', reason: verdict.reason });
  ledger.touch(outgoing.send.accountId);
}

/** Records that Instagram has the message. */
export function markSent(ledger: Ledger, outgoing: Outgoing, platformId: string | null): void {
  const { send, draft, person } = outgoing;
  const isDm = send.kind !== 'public_reply';
  ledger.update(sends, send, {
    state: 'sent',
    reason: null,
    platformId,
    searchText: isDm ? foldText(send.text) : null,
  });
  if (isDm) ledger.update(subscribers, person, { lastMessageAt: ledger.now });
  if (draft) changeDraft(ledger, draft, { state: 'posted', reason: null, sendId: send.id });
  if (draft?.isRemembered || (draft?.entryId && draft.decision === 'approved'))
    ledger.enqueue('learn-from-review', { draftId: draft.id });
  ledger.event('posted', draft ? 'draft' : 'send', draft ?? send);
  followUp(ledger, outgoing);
}

/** Cancels the waiting and stopped sends that meet every condition. */
export async function cancelSends(
  ledger: Ledger,
  reason: Reason,
  ...conditions: (SQL | undefined)[]
): Promise<void> {
  await ledger.flush();
  for (const outgoing of await findOutgoing(ledger.tx, isUnsent, ...conditions))
    endSend(ledger, outgoing, 'cancelled', reason);
}

/** Cancels what a trigger, flow or broadcast has waiting. */
export function cancelAutomation(
  ledger: Ledger,
  accountId: string,
  automationId: string,
): Promise<void> {
  return cancelSends(
    ledger,
    { code: 'automation_off' },
    eq(sends.accountId, accountId),
    eq(sends.automationId, automationId),
  );
}
