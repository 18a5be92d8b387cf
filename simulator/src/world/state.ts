import { randomBytes, randomInt } from 'node:crypto';

/** An Instagram account, with the indexes that keep every call free of scans. */
export interface Account {
  id: string;
  username: string;
  name: string;
  isProfessional: boolean;
  /** Empty while the app is not subscribed to the account's webhooks. */
  subscribedFields: string[];
  posts: Post[];
  live: Post | null;
  /** By username: a person has a different id with each account. */
  people: Map<string, Person>;
  messages: Message[];
  privateReplyTimes: number[];
}

/** A post, a reel, the ad made by boosting one, or a live broadcast. */
export interface Post {
  id: string;
  account: Account;
  caption: string;
  productType: 'FEED' | 'REELS' | 'AD' | 'LIVE';
  picture: string;
  createdAt: number;
  boost: { adId: string; originalId: string } | null;
  /** Top-level comments, oldest first. */
  comments: Comment[];
}

/** A follower as one account sees them, and their conversation with it. */
export interface Person {
  id: string;
  account: Account;
  username: string;
  conversationId: string;
  messages: Message[];
  /** When they last sent a DM, which opens the 24-hour window. */
  lastWroteAt: number | null;
  hasBlocked: boolean;
}

/** A comment, or a reply under one. */
export interface Comment {
  id: string;
  post: Post;
  author: Person | Account;
  text: string | undefined;
  parent: Comment | null;
  replies: Comment[];
  createdAt: number;
  isHidden: boolean;
  isDeleted: boolean;
  hasPrivateReply: boolean;
}

/** A DM in either direction. */
export interface Message {
  id: string;
  person: Person;
  isFromAccount: boolean;
  text: string | undefined;
  attachment: string | undefined;
  createdAt: number;
  edits: number;
  isDeleted: boolean;
}

/** What one login shared with the app: one token for zero or more accounts. */
export interface Grant {
  token: string;
  userId: string;
  accountIds: Set<string>;
  /** The subcode that calls get once the token has died. */
  deadSubcode: number | null;
}

/** All that this Instagram remembers. Plain data, so that it can be saved as it is. */
export interface State {
  serial: number;
  accounts: Map<string, Account>;
  accountsByUsername: Map<string, Account>;
  posts: Map<string, Post>;
  people: Map<string, Person>;
  conversations: Map<string, Person>;
  comments: Map<string, Comment>;
  messages: Map<string, Message>;
  grants: Map<string, Grant>;
  codes: Map<string, { accountIds: string[]; redirectUri?: string; issuedAt: number }>;
}

/** An Instagram with nobody on it. Ids start at random, so two runs do not reuse them. */
export function emptyState(): State {
  return {
    serial: randomInt(1e6, 1e10),
    accounts: new Map(),
    accountsByUsername: new Map(),
    posts: new Map(),
    people: new Map(),
    conversations: new Map(),
    comments: new Map(),
    messages: new Map(),
    grants: new Map(),
    codes: new Map(),
  };
}

const ID_PREFIXES = {
  account: '178414',
  post: '180000',
  comment: '179000',
  person: '102938',
  user: '122100',
  ad: '120200',
};

/** A 17-digit id: like Meta's, it is corrupted by any client that reads it as a number. */
export function nextId(state: State, kind: keyof typeof ID_PREFIXES): string {
  state.serial += 1;
  return ID_PREFIXES[kind] + String(state.serial).padStart(11, '0');
}

/** A random string for tokens, codes and message ids. */
export function opaqueId(prefix: string, bytes: number): string {
  return prefix + randomBytes(bytes).toString('base64url');
}
