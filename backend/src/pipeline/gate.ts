import type { SendKind } from '@reply-agent/contract';
import { sends, type AccountRow } from '../db/schema/index.ts';
import { dueCandidates, type Candidate, type Lane } from '../repositories/sends.repository.ts';
import { dmMeter } from '../rules/dm-limit.ts';
import { checkGate, senderOf } from '../rules/gate.ts';
import { AT_ONCE } from '../rules/pacing.ts';
import { sendingPause } from '../rules/pause.ts';
import { Budgets } from './budgets.ts';
import type { Ledger } from './ledger.ts';
import { applyVerdict } from './outbox.ts';

const ANY_PRIORITY = 9;

/** The lanes worth reading. Sends that could only be told to wait are left alone, however many. */
function lanesOf(account: AccountRow, now: Date): Lane[] {
  const lane = (kind: SendKind, isOpen: boolean): Lane => ({
    accountId: account.id,
    kind,
    upToPriority: isOpen ? ANY_PRIORITY : AT_ONCE,
  });
  if (sendingPause(account, now)) return [lane('dm', false)];
  const hasRoom = (roomAt: Date | null): boolean => !roomAt || roomAt <= now;
  return [
    lane('dm', true),
    lane('private_reply', hasRoom(account.privateBudgetAt)),
    ...(hasRoom(account.publicBudgetAt) ? [lane('public_reply', true)] : []),
  ];
}

function textOf({ send, draft, automationText }: Candidate): string | null {
  return senderOf(send.source) === 'automation' ? automationText : (draft?.text ?? send.text);
}

function claim(ledger: Ledger, { send, hasHadNotice }: Candidate, text: string): void {
  const account = ledger.account(send.accountId);
  const hasNotice =
    send.source === 'agent' && send.kind === 'dm' && account.noticeEnabled && !hasHadNotice;
  ledger.update(sends, send, {
    state: 'sending',
    reason: null,
    claimedAt: ledger.now,
    attempts: send.attempts + 1,
    hasNotice,
    text: hasNotice ? `${text}\n\n${account.noticeText}` : text,
  });
}

export interface Claims {
  claimed: Candidate[];
  /** Accounts whose line was not read to its end. */
  unfinished: Set<string>;
}

/**
 * Puts the locked accounts' due sends through the gate, and claims those that pass. `takeSlot` says
 * whether a call can start at once: a claim that queued could reach Instagram after a switch-off.
 */
export async function claimDueSends(
  ledger: Ledger,
  perLane: number,
  takeSlot: (accountId: string) => boolean,
): Promise<Claims> {
  const { now, tx } = ledger;
  const candidates = await dueCandidates(
    tx,
    ledger.accounts.flatMap((account) => lanesOf(account, now)),
    perLane,
    now,
  );
  const budgets = new Budgets(ledger);
  await budgets.prepare(candidates.map(({ send }) => send));
  const result: Claims = { claimed: [], unfinished: new Set() };
  const servedPeople = new Set<string>();
  const dealtWith = new Map<string, number>();

  for (const candidate of candidates) {
    const { send, person } = candidate;
    // One DM and one public reply per person per batch: it keeps their order, and the query's counts stay true.
    const turn = `${person.id} ${send.kind === 'public_reply'}`;
    if (servedPeople.has(turn)) {
      result.unfinished.add(send.accountId);
      continue;
    }
    const account = ledger.account(send.accountId);
    const text = textOf(candidate);
    const verdict = checkGate({
      ...candidate,
      now,
      account,
      text,
      confidence: candidate.draft?.confidence ?? 0,
      meter: dmMeter(candidate.claims, account.dmLimitPerPerson, now),
      hasBudget: budgets.hasRoom(send),
    });
    if (verdict.action === 'wait') {
      budgets.close(send);
      continue;
    }
    if (verdict.action === 'send' && text !== null) {
      servedPeople.add(turn);
      if (!takeSlot(account.id)) continue;
      budgets.spend(send);
      claim(ledger, candidate, text);
      result.claimed.push(candidate);
    } else applyVerdict(ledger, candidate, verdict);
    dealtWith.set(account.id, (dealtWith.get(account.id) ?? 0) + 1);
  }
  for (const [accountId, count] of dealtWith)
    if (count >= perLane) result.unfinished.add(accountId);
  for (const accountId of result.unfinished)
    if (!dealtWith.has(accountId)) result.unfinished.delete(accountId);
  return result;
}
