import { and, lt, lte } from 'drizzle-orm';
import { SECOND, shift } from '../clock.ts';
import { broadcasts, subscribers, type BroadcastRow } from '../db/schema/index.ts';
import { tallyBroadcasts } from '../repositories/automations.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { findSubscribers, inAudience } from '../repositories/subscribers.repository.ts';
import { isDmWindowOpen } from '../rules/windows.ts';
import type { Ledger } from './ledger.ts';
import { addSend } from './outbox.ts';

/** The lock is let go between chunks, so the kill switch never waits for a whole audience. */
const CHUNK = 500;
const CHECK_EVERY_MS = 2 * SECOND;
const OPEN_STATES = ['waiting', 'sending', 'unconfirmed', 'stopped'];

async function advance(ledger: Ledger, broadcast: BroadcastRow): Promise<void> {
  const { cursor, id } = broadcast;
  const isConnected = !ledger.account(broadcast.accountId).disconnectedAt;
  const people = isConnected
    ? await findSubscribers(
        ledger.tx,
        [
          inAudience(broadcast.accountId, broadcast.filter),
          cursor ? lt(subscribers.id, cursor) : undefined,
        ],
        CHUNK,
      )
    : [];
  const last = people.at(-1);
  if (last) {
    const reachable = people.filter((person) => isDmWindowOpen(person, ledger.now));
    for (const person of reachable)
      addSend(ledger, person, null, {
        kind: 'dm',
        source: 'broadcast',
        automationId: id,
        dedupeKey: `${id}:${person.id}`,
      });
    return ledger.update(broadcasts, broadcast, {
      state: 'sending',
      cursor: last.id,
      unreachable: broadcast.unreachable + people.length - reachable.length,
    });
  }
  const states = (await tallyBroadcasts(ledger.tx, [id])).map((tally) => tally.state);
  if (states.some((state) => OPEN_STATES.includes(state)))
    return ledger.update(broadcasts, broadcast, { wakeAt: shift(ledger.now, CHECK_EVERY_MS) });
  ledger.update(broadcasts, broadcast, {
    state: states.includes('sent') ? 'sent' : 'failed',
    wakeAt: null,
  });
  ledger.touch(broadcast.accountId);
}

/** Puts the next chunk of each due broadcast in the outbox, or closes it. Returns whether there were any. */
export async function advanceBroadcasts(ledger: Ledger): Promise<boolean> {
  const accountIds = ledger.accounts.map((account) => account.id);
  const due = await ledger.tx
    .select()
    .from(broadcasts)
    .where(and(anyOf(broadcasts.accountId, accountIds), lte(broadcasts.wakeAt, ledger.now)));
  for (const broadcast of due) await advance(ledger, broadcast);
  return due.length > 0;
}
