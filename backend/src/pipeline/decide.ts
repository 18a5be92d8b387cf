import type { Context } from '../context.ts';
import { accounts } from '../db/schema/index.ts';
import {
  closeArrivals,
  countFailure,
  waitingArrivals,
  type Arrival,
} from '../repositories/arrivals.repository.ts';
import { wakeRunsAwaiting } from '../repositories/automations.repository.ts';
import type { ItemWithPerson } from '../repositories/items.repository.ts';
import { amendMessage } from './amendments.ts';
import { withLedger, type Ledger } from './ledger.ts';
import { recordOwnMessages } from './own-messages.ts';
import type { NewPostWatch } from './posts-sync.ts';
import { loadPeople, recordItem, type Written } from './record.ts';
import { routeItems, skipItem } from './route-item.ts';
import { loadTriggers, type TriggerSet } from './trigger-match.ts';

/** Small enough that neither the kill switch nor intake waits long. Embedded, each commit costs more. */
const BATCH_ARRIVALS = { postgres: 128, embedded: 256 };
const MAX_PER_ACCOUNT = 128;
export const MAX_DECIDE_ATTEMPTS = 3;

function isWritten(arrival: Arrival): arrival is Written {
  return arrival.event.type === 'comment' || arrival.event.type === 'message';
}

function isOwn({ event }: Written): boolean {
  return event.type === 'comment' ? event.isOwn : event.isEcho;
}

function afterDms(ledger: Ledger, recorded: ItemWithPerson[]): void {
  const senders = [
    ...new Set(recorded.filter(({ item }) => item.kind === 'dm').map(({ person }) => person)),
  ];
  if (senders.length === 0) return;
  ledger.also(
    wakeRunsAwaiting(
      senders.map((person) => person.id),
      ledger.now,
    ),
  );
  const unnamed = senders.filter(
    (person) => !person.avatarUrl && (!person.username || person.unread === 1),
  );
  if (unnamed.length > 0)
    ledger.enqueue('fetch-profiles', { subscriberIds: unnamed.map((person) => person.id) });
}

async function decideAll(ledger: Ledger, arrivals: Arrival[], triggers: TriggerSet): Promise<void> {
  const connected = arrivals.filter((arrival) => !ledger.account(arrival.accountId).disconnectedAt);
  const written = connected.filter(isWritten);
  const personOf = await loadPeople(ledger, written);

  const recorded: ItemWithPerson[] = [];
  for (const arrival of written.filter((each) => !isOwn(each))) {
    const person = personOf(arrival);
    const item = recordItem(ledger, arrival, person);
    if (arrival.event.type === 'message' && arrival.event.isStandby)
      skipItem(ledger, item, { code: 'other_app' });
    else recorded.push({ item, person });
  }
  await routeItems(ledger, recorded, triggers);
  afterDms(ledger, recorded);
  await recordOwnMessages(ledger, written.filter(isOwn), personOf);

  for (const { accountId, event, receivedAt } of connected) {
    if (event.type === 'unsend' || event.type === 'edit')
      await amendMessage(ledger, accountId, event);
    if (!event.isSwept)
      ledger.update(accounts, ledger.account(accountId), { lastWebhookAt: receivedAt });
  }
  ledger.also(closeArrivals(arrivals, ledger.now));
}

/** Decides an account's arrivals one at a time, so that one that throws fails alone. */
async function decideSingly(ctx: Context, accountId: string): Promise<void> {
  for (const arrival of await waitingArrivals(ctx.db.orm, [accountId], MAX_PER_ACCOUNT)) {
    try {
      await withLedger(ctx, [accountId], async (ledger) => {
        const stillWaiting = await waitingArrivals(ledger.tx, [accountId], MAX_PER_ACCOUNT);
        await decideAll(
          ledger,
          stillWaiting.filter(({ key }) => key === arrival.key),
          await loadTriggers(ledger.tx, [accountId]),
        );
      });
    } catch (error: unknown) {
      ctx.log.error({ err: error }, 'Could not decide an arrival');
      await withLedger(ctx, [accountId], async (ledger) => {
        if ((await countFailure(ledger.tx, arrival)) < MAX_DECIDE_ATTEMPTS) return;
        ledger.also(closeArrivals([arrival], ledger.now));
        ledger.accountEvent('error', accountId, { code: 'processing_failed' });
      });
    }
  }
}

/** Records and decides one batch of stored arrivals. Returns the accounts that may have more. */
export async function decideArrivals(
  ctx: Context,
  watch: NewPostWatch,
  accountIds: string[],
): Promise<string[]> {
  const size = BATCH_ARRIVALS[ctx.db.embedded ? 'embedded' : 'postgres'];
  const perAccount = Math.min(MAX_PER_ACCOUNT, Math.ceil(size / accountIds.length));
  try {
    return await withLedger(
      ctx,
      accountIds,
      async (ledger) => {
        const waiting = await waitingArrivals(ledger.tx, accountIds, perAccount);
        if (waiting.length === 0) return [];
        const triggers = await loadTriggers(ledger.tx, accountIds);
        const arrivals = await watch.sift(ledger, waiting, triggers);
        await decideAll(ledger, arrivals, triggers);
        return accountIds.filter(
          (id) => arrivals.filter((arrival) => arrival.accountId === id).length === perAccount,
        );
      },
      { isBackground: true },
    );
  } catch (error: unknown) {
    ctx.log.warn({ err: error }, 'A Decide batch failed; taking its arrivals one by one');
    for (const accountId of accountIds) await decideSingly(ctx, accountId);
    return [];
  }
}
