import type { Channel, DraftKind, Reason } from '@reply-agent/contract';
import type { AccountRow } from '../db/schema/accounts.ts';

export interface DraftRequest {
  account: AccountRow;
  channel: Channel;
  text: string;
  username: string | null;
  caption: string | null;
  /** Earlier messages, oldest first. */
  thread: { isOurs: boolean; text: string }[];
}

export interface WrittenDraft {
  kind: DraftKind;
  text: string;
  confidence: number;
  /** The knowledge entry that answers, and how to name it to the owner. */
  entryId: string | null;
  source: string | null;
  /** Set when the wording itself needs a review, such as for a guardrail. */
  hold: Reason | null;
}

/** The pipeline's view of the agent. It is never called inside a transaction. */
export interface Drafter {
  draft(request: DraftRequest): Promise<WrittenDraft>;
  close(): Promise<void>;
}
