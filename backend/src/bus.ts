import type { EventEmitter } from 'node:events';
import type { AgentEvent } from '@reply-agent/contract';

/** In-process signals, fired after a commit. They only speed things up: the database is the truth. */
export type Bus = EventEmitter<{
  /** New events, in `seq` order for each account. `held` events name new pending drafts. */
  events: [events: AgentEvent[]];
  accountChanged: [accountId: string];
  sessionsEnded: [sessionIds: string[]];
  /** Work is waiting for a stage of the pipeline. */
  arrivalsStored: [accountIds: string[]];
  draftsWanted: [accountIds: string[]];
  sendsDue: [accountIds: string[]];
}>;
