import { labelText } from '@reply-agent/agent';
import { and, eq, sql } from 'drizzle-orm';
import { drafts, items, sends } from '../db/schema/index.ts';
import { messageKey } from '../instagram/shapes.ts';
import type { EditEvent, UnsendEvent } from '../instagram/types.ts';
import { closeArrivals } from '../repositories/arrivals.repository.ts';
import { findItems } from '../repositories/items.repository.ts';
import { forgetLearnedFrom } from '../repositories/knowledge.repository.ts';
import { findOutgoing, isUnsent } from '../repositories/sends.repository.ts';
import { foldText } from '../rules/text.ts';
import type { Ledger } from './ledger.ts';
import { requeue } from './outbox.ts';
import { withdrawItems } from './withdraw.ts';

/** Applies an unsend or an edit to our copy of a DM. */
export async function amendMessage(
  ledger: Ledger,
  accountId: string,
  event: UnsendEvent | EditEvent,
): Promise<void> {
  await ledger.flush();
  const { tx } = ledger;
  const [item] = await findItems(
    tx,
    eq(items.accountId, accountId),
    eq(items.platformId, event.platformId),
  );
  ledger.touch(accountId);

  if (event.type === 'edit') {
    if (!item || item.withdrawn === 'message_unsent') return;
    ledger.update(items, item, {
      text: event.text,
      searchText: foldText(event.text),
      ...labelText(event.text),
    });
    const replies = await findOutgoing(
      tx,
      isUnsent,
      eq(sends.subscriberId, item.subscriberId),
      eq(sends.itemId, item.id),
      sql`${sends.draftId} is not null`,
    );
    for (const reply of replies) requeue(ledger, reply, { code: 'message_edited' });
    return;
  }

  if (!item) {
    // Either the owner unsent their own, or the unsend overtook its message, which must then never be recorded.
    await tx
      .update(sends)
      .set({ text: '', searchText: null })
      .where(and(eq(sends.accountId, accountId), eq(sends.platformId, event.platformId)));
    await tx.execute(closeArrivals([{ accountId, key: messageKey(event.platformId) }], ledger.now));
    return;
  }
  await withdrawItems(ledger, eq(items.id, item.id), 'message_unsent');
  ledger.update(items, item, { text: '', searchText: null, attachment: null });
  await ledger.flush();
  await tx.delete(drafts).where(eq(drafts.itemId, item.id));
  await forgetLearnedFrom(tx, accountId, item.id);
}
