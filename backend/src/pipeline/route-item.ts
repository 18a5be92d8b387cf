import type { Reason } from '@reply-agent/contract';
import { items, subscribers, type ItemRow, type TriggerRow } from '../db/schema/index.ts';
import { startRun } from '../repositories/automations.repository.ts';
import type { ItemWithPerson } from '../repositories/items.repository.ts';
import { usedDedupeKeys } from '../repositories/sends.repository.ts';
import { decideArrival, wasSwitchedOff } from '../rules/decide.ts';
import { replyDueAt } from '../rules/pacing.ts';
import type { Command } from '../rules/text.ts';
import type { Ledger } from './ledger.ts';
import { addSend } from './outbox.ts';
import type { TriggerSet } from './trigger-match.ts';

/** How events name an item. */
export function refTypeOf(item: ItemRow): 'comment' | 'dm' {
  return item.kind === 'dm' ? 'dm' : 'comment';
}

/** Ends an item without a reply, saying why. */
export function skipItem(ledger: Ledger, item: ItemRow, reason: Reason): void {
  ledger.update(items, item, { outcome: 'skipped', reason });
  ledger.event('skipped', refTypeOf(item), item, reason);
}

/** When an automatic reply to this item is due. */
export function dueAtFor(ledger: Ledger, item: ItemRow): Date {
  // One person's DMs share their jitter, from the random end of their id, and so keep their order.
  const random =
    item.kind === 'dm' ? parseInt(item.subscriberId.slice(-4), 16) / 2 ** 16 : ledger.ctx.random();
  return replyDueAt(item.receivedAt, ledger.account(item.accountId).replyDelaySec, random);
}

function applyCommand(ledger: Ledger, { item, person }: ItemWithPerson, command: Command): void {
  if (command === 'human_requested') ledger.update(subscribers, person, { aiPaused: true });
  else if (!person.optChangedAt || person.optChangedAt <= item.at) {
    ledger.update(subscribers, person, {
      optedOut: command === 'opted_out',
      optChangedAt: item.at,
    });
  }
  skipItem(ledger, item, { code: command });
}

function fireTrigger(ledger: Ledger, { item, person }: ItemWithPerson, trigger: TriggerRow): void {
  const dueAt = dueAtFor(ledger, item);
  const common = { source: 'trigger', automationId: trigger.id, dueAt } as const;
  if (trigger.dmText) {
    addSend(ledger, person, item, {
      ...common,
      kind: item.kind === 'dm' ? 'dm' : 'private_reply',
      hasFollowUp: trigger.publicReply !== null,
    });
  } else if (trigger.publicReply)
    addSend(ledger, person, item, { ...common, kind: 'public_reply' });
}

function liveKey(item: ItemRow): string {
  return `live:${item.mediaId}:${item.subscriberId}`;
}

/** Decides recorded items: applies a command, skips, fires an automation, or leaves them to the agent. */
export async function routeItems(
  ledger: Ledger,
  recorded: ItemWithPerson[],
  triggers: TriggerSet,
): Promise<void> {
  const live = recorded.map(({ item }) => item).filter((item) => item.kind === 'live');
  const liveDms = await usedDedupeKeys(
    ledger.tx,
    live.map((item) => item.accountId),
    live.map(liveKey),
  );

  for (const { item, person } of recorded) {
    const account = ledger.account(item.accountId);
    const trigger = triggers.match(item);
    const usedKey = `${account.id} ${liveKey(item)}`;
    const decision = decideArrival({
      account,
      item,
      wasOff: wasSwitchedOff(account, item),
      hasTrigger: trigger !== null,
      hasLiveDm: liveDms.has(usedKey),
    });

    if (decision.action === 'command') applyCommand(ledger, { item, person }, decision.command);
    else if (decision.action === 'skip') skipItem(ledger, item, decision.reason);
    else if (decision.action === 'draft') {
      ledger.update(items, item, { outcome: 'drafting', reason: null, leasedUntil: null });
      ledger.signal('draftsWanted', account.id);
    } else {
      ledger.update(items, item, { outcome: 'automated', reason: null });
      if (trigger) {
        fireTrigger(ledger, { item, person }, trigger);
        if (trigger.flowId) await joinFlow(ledger, { item, person }, trigger, trigger.flowId);
      } else {
        liveDms.add(usedKey);
        addSend(ledger, person, item, {
          kind: 'private_reply',
          source: 'live',
          dedupeKey: liveKey(item),
        });
      }
    }
  }
}

async function joinFlow(
  ledger: Ledger,
  { item, person }: ItemWithPerson,
  trigger: TriggerRow,
  flowId: string,
): Promise<void> {
  const { rows } = await ledger.tx.execute(
    startRun(flowId, person, ledger.now, dueAtFor(ledger, item)),
  );
  if (rows.length === 0 && !trigger.dmText && !trigger.publicReply)
    skipItem(ledger, item, { code: 'flow_not_started' });
}
