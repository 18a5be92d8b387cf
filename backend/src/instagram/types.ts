import type { Reason, SendKind } from '@reply-agent/contract';

interface EventBase {
  platformAccountId: string;
  /** Unique per account: a redelivery, or the sweep finding it again, gives the same key. */
  key: string;
  /** Instagram's timestamp, in milliseconds. */
  at: number;
  /** Found by the sweep, not delivered by a webhook. */
  isSwept?: true;
}

export interface CommentEvent extends EventBase {
  type: 'comment';
  platformId: string;
  personId: string;
  username: string | null;
  text: string;
  /** The organic post, also for a comment on its boosted copy; for a live comment, the broadcast. */
  mediaId: string;
  /** The boosted copy that it was written on. */
  adMediaId: string | null;
  parentId: string | null;
  isLive: boolean;
  /** Written by the account itself. */
  isOwn: boolean;
}

export interface MessageEvent extends EventBase {
  type: 'message';
  platformId: string;
  /** The other party, also in an echo. */
  personId: string;
  username: string | null;
  text: string;
  /** An open set: `image`, `audio`, `ig_post`, `story_reply`, `story_mention`, `unsupported`… */
  attachment: string | null;
  /** Sent by the account itself. */
  isEcho: boolean;
  /** Another app controls the thread. */
  isStandby: boolean;
}

export interface UnsendEvent extends EventBase {
  type: 'unsend';
  platformId: string;
}

export interface EditEvent extends EventBase {
  type: 'edit';
  platformId: string;
  text: string;
}

/** Something that happened on Instagram, in our words. Its text is well formed and has no NUL. */
export type InstagramEvent = CommentEvent | MessageEvent | UnsendEvent | EditEvent;

/** What a Graph call needs to act as an account. */
export interface AccountAccess {
  platformAccountId: string;
  token: string;
}

export interface SendRequest {
  kind: SendKind;
  personId: string;
  /** Set for public and private replies. For a look-up it is the thread's top-level comment. */
  commentId: string | null;
  text: string;
}

/** How a send ended. `client.send(access, request)` never throws. */
export type SendResult =
  | { outcome: 'sent'; platformId: string }
  /** It may or may not have been delivered. */
  | { outcome: 'unknown' }
  /** Nothing was sent, and trying again may work. */
  | { outcome: 'retry'; reason: Reason }
  /** Nothing was sent, and the account must wait: for `ms`, or if null until it is reconnected. */
  | { outcome: 'paused'; reason: Reason; ms: number | null }
  | { outcome: 'token_dead'; status: 'expired' | 'revoked' }
  | { outcome: 'refused'; reason: Reason };
