import type { Context } from '../context.ts';
import type { InstagramEvent } from '../instagram/types.ts';
import { storeArrivals } from '../repositories/arrivals.repository.ts';
import { groupCommit } from './group-commit.ts';

/** Returns a function that resolves once events are durably stored, each at most once. */
export function createIntake(ctx: Context): (events: InstagramEvent[]) => Promise<void> {
  const store = groupCommit(async (deliveries: InstagramEvent[][]) => {
    const accountIds = await ctx.db.intake((db) =>
      storeArrivals(db, deliveries.flat(), ctx.clock.now()),
    );
    if (accountIds.length > 0) ctx.bus.emit('arrivalsStored', accountIds);
  });
  return (events) => ctx.db.turns.whileStoring(store(events));
}
