import type { DmMeter, Reason, SendSource } from '@reply-agent/contract';
import { shift } from '../clock.ts';
import type { AccountRow, ItemRow, SendRow, SubscriberRow } from '../db/schema/index.ts';
import { settingsHold } from './decide.ts';
import { checkDmLimit } from './dm-limit.ts';
import { isAiPaused, sendingPause } from './pause.ts';
import { STALE_PUBLIC_REPLY_MS, windowEnd } from './windows.ts';

export const PUBLIC_REPLIES_PER_PERSON_AND_POST = 3;

export interface GateFacts {
  now: Date;
  account: Pick<
    AccountRow,
    'enabled' | 'switchVersion' | 'mode' | 'threshold' | 'status' | 'blockReason' | 'blockedUntil'
  >;
  send: Pick<SendRow, 'kind' | 'source' | 'switchVersion' | 'createdAt'>;
  person: Pick<SubscriberRow, 'lastInboundAt' | 'optedOut' | 'aiPaused' | 'aiPausedUntil'>;
  item: Pick<ItemRow, 'at' | 'withdrawn'> | null;
  confidence: number;
  /** The answer that the draft repeats has been changed or deleted since. */
  isOutdated: boolean;
  /** What would go out. Null once its automation is switched off or deleted. */
  text: string | null;
  meter: DmMeter;
  /** Automatic public replies to this person on this post in the last 24 hours. */
  publicReplies: number;
  hasBudget: boolean;
}

export type Verdict =
  | { action: 'send' }
  | { action: 'wait' | 'requeue' | 'stopped' | 'skipped' | 'cancelled' | 'failed'; reason: Reason };

/** The gate's four columns. Any source added later is an automation, and so is fully bound. */
type Sender = 'agent' | 'automation' | 'approved' | 'owner';

export function senderOf(source: SendSource): Sender {
  return source === 'agent' || source === 'approved' || source === 'owner' ? source : 'automation';
}

type Check = (facts: GateFacts, sender: Sender) => Verdict | null;

const stillWanted: Check = ({ item, text }, sender) => {
  if (sender === 'owner') return null;
  if (item?.withdrawn) return { action: 'cancelled', reason: { code: item.withdrawn } };
  return text === null ? { action: 'cancelled', reason: { code: 'automation_off' } } : null;
};

type Timed = Pick<GateFacts, 'send' | 'person' | 'item'>;

/** When a send's time runs out, as things stand. The person writing again puts a DM's off. */
export function expiryOf({ send, person, item }: Timed): Date | null {
  return send.kind === 'public_reply' && send.source !== 'approved'
    ? shift(send.createdAt, STALE_PUBLIC_REPLY_MS)
    : windowEnd(send.kind, person, item);
}

/** Ends a send whose time has run out. The timer asks this too, while the account is paused. */
export function checkExpiry(facts: Timed & { now: Date }): Verdict | null {
  const expiry = expiryOf(facts);
  if (!expiry || facts.now < expiry) return null;
  return facts.send.kind === 'public_reply'
    ? { action: 'skipped', reason: { code: 'stale' } }
    : { action: 'failed', reason: { code: 'window_closed' } };
}

const switchedOn: Check = ({ account, send }, sender) => {
  const isApprovedSince = sender === 'approved' && send.switchVersion === account.switchVersion;
  if (account.enabled || sender === 'owner' || isApprovedSince) return null;
  return { action: 'stopped', reason: { code: 'stopped' } };
};

const stillTrue: Check = ({ isOutdated }, sender) =>
  isOutdated && (sender === 'agent' || sender === 'approved')
    ? { action: 'requeue', reason: { code: 'source_changed' } }
    : null;

const stillAutomatic: Check = ({ account, confidence }, sender) => {
  const reason = sender === 'agent' ? settingsHold(account, confidence) : null;
  return reason && { action: 'requeue', reason };
};

const notPausedHere: Check = ({ send, person, now }, sender) => {
  if (send.kind !== 'dm' || sender === 'owner' || sender === 'approved' || !isAiPaused(person, now))
    return null;
  return {
    action: sender === 'agent' ? 'requeue' : 'skipped',
    reason: { code: 'conversation_paused' },
  };
};

/** Why this person may get no DM that the owner did not type, if so. Approval previews this. */
export function checkPerson(person: { optedOut: boolean }, meter: DmMeter): Reason | null {
  return person.optedOut ? { code: 'opted_out' } : checkDmLimit(meter);
}

const personAllows: Check = ({ send, person, meter }, sender) => {
  const reason =
    send.kind === 'public_reply' || sender === 'owner' ? null : checkPerson(person, meter);
  return reason && { action: sender === 'approved' ? 'requeue' : 'skipped', reason };
};

const fewPublicReplies: Check = ({ send, publicReplies }, sender) =>
  send.kind === 'public_reply' &&
  sender !== 'approved' &&
  publicReplies >= PUBLIC_REPLIES_PER_PERSON_AND_POST
    ? { action: 'skipped', reason: { code: 'public_reply_limit' } }
    : null;

const instagramAllows: Check = ({ account, now }, sender) => {
  const pause = sendingPause(account, now);
  return pause && { action: sender === 'owner' ? 'failed' : 'wait', reason: pause.reason };
};

const withinBudget: Check = ({ hasBudget }, sender) =>
  hasBudget || sender === 'owner' ? null : { action: 'wait', reason: { code: 'hourly_budget' } };

const CHECKS: Check[] = [
  stillWanted,
  checkExpiry,
  switchedOn,
  stillTrue,
  stillAutomatic,
  notPausedHere,
  personAllows,
  fewPublicReplies,
  instagramAllows,
  withinBudget,
];

/** The one gate that everything outgoing passes, at the moment of sending. */
export function checkGate(facts: GateFacts): Verdict {
  const sender = senderOf(facts.send.source);
  for (const check of CHECKS) {
    const verdict = check(facts, sender);
    if (verdict) return verdict;
  }
  return { action: 'send' };
}
