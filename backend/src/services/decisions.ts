import { byteLength, LIMITS, type Reason } from '@reply-agent/contract';
import { shift } from '../clock.ts';
import { sends, subscribers } from '../db/schema/index.ts';
import type { Ledger } from '../pipeline/ledger.ts';
import { addSend, changeDraft, holdDraft, requeue } from '../pipeline/outbox.ts';
import { dueAtFor } from '../pipeline/route-item.ts';
import { Refusal } from '../refusal.ts';
import type { DraftRecord } from '../repositories/drafts.repository.ts';
import { dmMeter } from '../rules/dm-limit.ts';
import { checkPerson } from '../rules/gate.ts';
import { isDmWindowOpen } from '../rules/windows.ts';
import { requireTypable } from './inbox.service.ts';
import { canRetry } from './queue.service.ts';

/** One request of the owner's about one draft, under the account's lock. */
export interface Request {
  ledger: Ledger;
  record: DraftRecord;
  device: string;
  /** The version that the owner was looking at. */
  version?: number | undefined;
  text?: string | undefined;
  /** Whether an edited text is to be kept as an answer. */
  remember?: boolean | undefined;
}

/** A compare-and-set. Repeating a decision changes nothing, and a conflicting one throws. */
export type Decision = (request: Request) => void;

function refuse(reason: Reason): never {
  throw new Refusal(409, reason);
}

function requireCurrent(
  { record, version }: Request,
  ...states: DraftRecord['draft']['state'][]
): void {
  const { draft } = record;
  if (!states.includes(draft.state) || (version !== undefined && version !== draft.version))
    refuse({ code: 'draft_conflict' });
}

/** Whether this very approval has been made: a plain one does not repeat an edit. */
function isAlreadyApproved({ record: { draft }, text, version }: Request): boolean {
  if (!['approved', 'edited', 'posted'].includes(draft.state)) return false;
  if (text !== undefined) return text === draft.text;
  return (
    draft.text === draft.agentText ||
    (draft.state === 'approved' && (version === undefined || version === draft.version - 1))
  );
}

function accept(request: Request, source: 'approved' | 'owner', dueAt: Date): void {
  const { ledger, record, device } = request;
  const { draft, person, item } = record;
  const text = request.text ?? draft.text;
  const isDm = draft.sourceType === 'dm';
  if (isDm && byteLength(text) > LIMITS.dmBytes)
    throw new Refusal(400, { code: 'too_large', limit: '1,000 bytes for a DM' });
  const send = addSend(ledger, person, item, {
    kind: isDm ? 'dm' : 'public_reply',
    source,
    text,
    draftId: draft.id,
    dueAt,
  });
  const decision = text === draft.agentText ? 'approved' : 'edited';
  changeDraft(ledger, draft, {
    text,
    state: request.text === undefined ? 'approved' : 'edited',
    decision,
    decidedAt: ledger.now,
    isRemembered: request.remember === true && decision === 'edited',
    sendId: send.id,
  });
  const isOnlyUnread = isDm && person.unread === 1 && item.at >= (person.lastInboundAt ?? item.at);
  if (isOnlyUnread) ledger.update(subscribers, person, { unread: 0 });
  ledger.event('changed', 'draft', draft, { code: `draft_${decision}` }, device);
}

/** Approves the draft, with `text` in place of its own if given. It goes once the delay and the undo time have passed. */
export const approve: Decision = (request) => {
  if (isAlreadyApproved(request)) return;
  requireCurrent(request, 'pending');
  const { ledger, record } = request;
  const { draft, person, item } = record;
  if (draft.sourceType === 'dm') {
    if (!isDmWindowOpen(person, ledger.now)) refuse({ code: 'window_closed' });
    const refusal = checkPerson(
      person,
      dmMeter(record.claims, ledger.account(draft.accountId).dmLimitPerPerson, ledger.now),
    );
    if (refusal) refuse(refusal);
  }
  accept(
    request,
    'approved',
    new Date(
      Math.max(dueAtFor(ledger, item).getTime(), shift(ledger.now, LIMITS.undoMs).getTime()),
    ),
  );
};

/** Approval among many, which a holding reply is left out of. */
export const approveInBulk: Decision = (request) => {
  const { draft } = request.record;
  if (draft.kind === 'holding' && draft.state === 'pending') refuse({ code: 'holding_reply' });
  approve(request);
};

/** Sends a DM draft as the owner's own words: at once, outside the limit, and pausing the AI there. */
export const sendAsOwner: Decision = (request) => {
  if (isAlreadyApproved(request)) return;
  requireCurrent(request, 'pending');
  const { ledger, record } = request;
  if (record.draft.sourceType !== 'dm') refuse({ code: 'draft_conflict' });
  requireTypable(ledger, record.person);
  accept(request, 'owner', ledger.now);
  ledger.update(subscribers, record.person, { aiPaused: true, unread: 0 });
};

export const reject: Decision = (request) => {
  const {
    ledger,
    record: { draft },
    device,
  } = request;
  if (draft.state === 'rejected') return;
  requireCurrent(request, 'pending', 'failed');
  const reason = { code: 'rejected_by_owner' } as const;
  // Dismissing a failure says nothing about the draft's quality, and cannot be undone into a second send.
  changeDraft(
    ledger,
    draft,
    draft.state === 'failed'
      ? { state: 'rejected' }
      : { state: 'rejected', reason, decision: 'rejected', decidedAt: ledger.now },
  );
  ledger.event('skipped', 'draft', draft, reason, device);
};

/** Undoes a rejection, or takes back a reply that has not left, whoever approved it. */
export const undo: Decision = (request) => {
  const { ledger, record, device } = request;
  const { draft, send, item } = record;
  if (draft.state === 'pending') return;
  if (draft.state !== 'rejected' && send?.state !== 'waiting' && send?.state !== 'stopped')
    refuse({ code: 'too_late' });
  requireCurrent(request, 'approved', 'edited', 'rejected');
  if (item.withdrawn) refuse({ code: item.withdrawn });
  const reason = (draft.decision && draft.held) ?? { code: 'held_by_owner' };
  if (send && draft.state !== 'rejected')
    return requeue(ledger, { ...record, send }, reason, device);
  if (draft.decision !== 'rejected') refuse({ code: 'draft_conflict' });
  holdDraft(ledger, draft, reason, device);
};

export const sendNow: Decision = (request) => {
  const {
    ledger,
    record: { draft, send },
  } = request;
  if (send && ['sending', 'sent', 'unconfirmed'].includes(send.state)) return;
  requireCurrent(request, 'approved', 'edited');
  if (send?.state !== 'waiting') refuse({ code: 'stopped' });
  ledger.update(sends, send, { dueAt: ledger.now });
  ledger.signal('sendsDue', draft.accountId);
  ledger.touch(draft.accountId);
};

export const retry: Decision = (request) => {
  const { ledger, record, device } = request;
  if (record.draft.state === 'pending' || record.draft.state === 'posted') return;
  requireCurrent(request, 'failed');
  if (!canRetry(record, ledger.now)) refuse(record.draft.reason ?? { code: 'draft_conflict' });
  holdDraft(ledger, record.draft, { code: 'retried' }, device);
};
