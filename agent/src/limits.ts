/** Names the model that made a stored vector. */
export const EMBEDDING_MODEL = 'minilm-l6-v2';

/** The bounds on knowledge and on what the agent writes. */
export const AGENT_LIMITS = {
  entries: 200_000,
  embeddedPhrasings: 20_000,
  unzippedBytes: 100 * 1024 * 1024,
  readMs: 60_000,
  readHeapMb: 512,
  titleChars: 200,
  phrasingChars: 600,
  answerChars: 4000,
  /** Leaves room in Instagram's 1,000 bytes for the automation notice. */
  dmBytes: 790,
} as const;
