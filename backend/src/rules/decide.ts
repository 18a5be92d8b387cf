import type { DmMeter, Reason } from '@reply-agent/contract';
import type { AccountRow } from '../db/schema/accounts.ts';
import type { ItemRow } from '../db/schema/items.ts';
import { checkDmLimit } from './dm-limit.ts';
import { mentionsIn, readCommand, type Command } from './text.ts';

type Switch = Pick<AccountRow, 'enabled' | 'switchedAt'>;

/** Whether the agent is off, or has been at any time since the item arrived. */
export function wasSwitchedOff(
  account: Switch,
  item: Pick<ItemRow, 'receivedAt' | 'isCatchUp'>,
): boolean {
  if (!account.enabled) return true;
  return !item.isCatchUp && account.switchedAt !== null && item.receivedAt < account.switchedAt;
}

export interface ArrivalFacts {
  account: Pick<AccountRow, 'mode' | 'username' | 'liveDmEnabled' | 'liveDmText'>;
  item: Pick<ItemRow, 'kind' | 'text' | 'isQuestion' | 'purchaseIntent' | 'isComplaint'>;
  wasOff: boolean;
  hasTrigger: boolean;
  /** This person already has the DM for this broadcast. */
  hasLiveDm: boolean;
}

export type ArrivalDecision =
  | { action: 'command'; command: Command }
  | { action: 'skip'; reason: Reason }
  | { action: 'live_dm' | 'trigger' | 'draft' };

function isForAnotherFollower({ account, item }: ArrivalFacts): boolean {
  if (item.kind !== 'comment' || item.isComplaint) return false;
  const mentions = mentionsIn(item.text);
  if (mentions.length === 0 || mentions.includes(account.username.toLowerCase())) return false;
  return !(item.isQuestion && item.purchaseIntent);
}

/** The first half of Decide: everything that needs no draft. The first row that applies wins. */
export function decideArrival(facts: ArrivalFacts): ArrivalDecision {
  const { account, item } = facts;
  const command = item.kind === 'dm' ? readCommand(item.text) : null;
  if (command) return { action: 'command', command };
  if (facts.wasOff && (account.mode === 'auto' || facts.hasTrigger || item.kind === 'live')) {
    return { action: 'skip', reason: { code: 'switched_off' } };
  }
  if (item.kind === 'live') {
    if (!account.liveDmEnabled || !account.liveDmText)
      return { action: 'skip', reason: { code: 'live_dm_off' } };
    return facts.hasLiveDm
      ? { action: 'skip', reason: { code: 'live_dm_repeat' } }
      : { action: 'live_dm' };
  }
  if (facts.hasTrigger) return { action: 'trigger' };
  if (!item.text.trim() || isForAnotherFollower(facts))
    return { action: 'skip', reason: { code: 'nothing_to_answer' } };
  return { action: 'draft' };
}

/** What is known of the sender of a DM. */
export interface DmFacts {
  optedOut: boolean;
  isAiPaused: boolean;
  meter: DmMeter;
  /** Their waiting DMs and pending DM drafts. */
  promised: number;
  isAnswerWaiting: boolean;
}

export interface DraftFacts {
  account: Pick<AccountRow, 'mode' | 'threshold'>;
  item: Pick<ItemRow, 'isComplaint' | 'flagged' | 'isCatchUp'>;
  draft: { confidence: number; hold: Reason | null };
  wasOff: boolean;
  /** Null for a comment. */
  dm: DmFacts | null;
}

export type DraftDecision = { action: 'skip' | 'hold'; reason: Reason } | { action: 'post' };

/** Why a draft needs the owner whatever the mode and threshold, if it does. */
export function contentHold({ item, draft }: Pick<DraftFacts, 'item' | 'draft'>): Reason | null {
  if (draft.hold?.code === 'guardrail') return draft.hold;
  if (item.isComplaint) return { code: 'complaint' };
  if (item.flagged) return { code: 'flagged' };
  return draft.hold;
}

/** Why the mode or the threshold keeps the agent from posting, if either does. */
export function settingsHold(account: DraftFacts['account'], confidence: number): Reason | null {
  if (account.mode === 'supervised') return { code: 'supervised' };
  return confidence < account.threshold ? { code: 'low_confidence' } : null;
}

function dmSkip(dm: DmFacts): Reason | null {
  if (dm.optedOut) return { code: 'opted_out' };
  return checkDmLimit(dm.meter, dm.promised) ?? (dm.isAnswerWaiting ? { code: 'duplicate' } : null);
}

/** The second half of Decide: post, hold or skip what the agent wrote. */
export function decideDraft(facts: DraftFacts): DraftDecision {
  const { account, dm } = facts;
  if (facts.wasOff && account.mode === 'auto')
    return { action: 'skip', reason: { code: 'switched_off' } };
  const skip = dm && dmSkip(dm);
  if (skip) return { action: 'skip', reason: skip };

  const bySettings = settingsHold(account, facts.draft.confidence);
  if (bySettings?.code === 'supervised') return { action: 'hold', reason: bySettings };
  if (dm?.isAiPaused) return { action: 'hold', reason: { code: 'conversation_paused' } };
  const hold =
    contentHold(facts) ??
    bySettings ??
    (facts.item.isCatchUp ? { code: 'caught_up' as const } : null);
  return hold ? { action: 'hold', reason: hold } : { action: 'post' };
}
