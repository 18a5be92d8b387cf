import type { Channel, DraftKind, Reason, Sentiment } from '@reply-agent/contract';

/** What the words of one comment or DM say about it. */
export interface Labels {
  sentiment: Sentiment;
  purchaseIntent: boolean;
  /** Looks like spam or abuse. */
  flagged: boolean;
  isComplaint: boolean;
  isQuestion: boolean;
}

export type FileType = 'pdf' | 'docx' | 'txt' | 'csv';

/** A question with its answer, a row of a table (or a product), or a passage of prose. */
export type EntryKind = 'faq' | 'row' | 'passage';

/** One thing that the agent can answer with. */
export interface Entry {
  kind: EntryKind;
  /** The first question, the row's name or the passage's heading. At most 200 characters. */
  title: string;
  /** Where it is in its file, such as `row 12` or `page 3`. */
  location: string | null;
  /** The owner's facts. A row has one `Column: value` line for each cell. */
  answer: string;
  /** The texts that questions are matched against, each with its own vector. Never empty. */
  phrasings: string[];
  /** Set if it is sure only under the post with this caption. Empty if that post is not known. */
  onlyUnder?: string | null;
}

export type ReadFailure =
  | 'file_empty'
  | 'file_scanned'
  | 'file_password'
  | 'file_damaged'
  | 'file_unclosed_quote'
  | 'file_too_complex'
  | 'file_too_slow'
  | 'file_too_many_entries';

export type ReadResult =
  { ok: true; entries: Entry[] } | { ok: false; reason: Reason & { code: ReadFailure } };

/** Turns uploads into entries, in a worker with time and memory limits. */
export interface Reader {
  /** A bad file resolves with its reason. Rejects only if the reader is closed or cannot start. */
  read(bytes: Uint8Array, type: FileType): Promise<ReadResult>;
  close(): Promise<void>;
}

/** An entry as the backend keeps it. */
export interface StoredEntry {
  id: string;
  kind: EntryKind;
  title: string;
  answer: string;
  /** How to name it to the owner, such as `prices.csv, row 12`. */
  source: string;
  onlyUnder?: Entry['onlyUnder'];
  /** `vector` is null until embedded, or if another model than `EMBEDDING_MODEL` made it. */
  phrasings: { text: string; vector: Uint8Array | null }[];
}

export type Tone = 'friendly' | 'professional' | 'playful' | 'custom';
export type EmojiUse = 'none' | 'some' | 'lots';

export interface Voice {
  tone: Tone;
  /** Free text. Only a model server can follow it. */
  instructions: string;
  guardrails: string[];
  /** Empty for the tone's own. `{name}` stands for the person's username. */
  greeting: string;
  signOff: string;
  emojiUse: EmojiUse;
}

export interface DraftInput {
  /** `version` must change with every change to the account's entries. */
  account: { key: string; version: number };
  channel: Channel;
  text: string;
  username: string | null;
  caption: string | null;
  /** Earlier messages, oldest first. */
  thread: { isOurs: boolean; text: string }[];
  voice: Voice;
  /** Any number. It picks among wordings, and never changes the confidence. */
  seed: number;
}

export interface AgentDraft {
  kind: DraftKind;
  text: string;
  /** A whole number from 0 to 100. */
  confidence: number;
  entryId: string | null;
  source: string | null;
  /** `guardrail`, `unsupported_fact`, `writer_unavailable` or `not_indexed`. */
  hold: Reason | null;
}

/** The operator's own OpenAI-compatible server. */
export interface ModelServer {
  /** Such as `http://127.0.0.1:11434/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string | null | undefined;
  timeoutMs?: number | undefined;
}

export interface EngineOptions {
  /** The folder that holds the bundled `engine.js`. */
  workersDir: string;
  /** All of an account's entries, in pages of about 2,000. Called once per account and version. */
  loadEntries(accountKey: string): AsyncIterable<StoredEntry[]>;
  modelServer?: ModelServer | null | undefined;
}

/** Matches questions in a worker thread and writes drafts. */
export interface Engine {
  draft(input: DraftInput): Promise<AgentDraft>;
  /** One vector for each text, for storage. Live drafts go first. */
  embed(texts: string[]): Promise<Uint8Array[]>;
  close(): Promise<void>;
}
