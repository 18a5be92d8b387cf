/** Every size and range that the app and the server both enforce. */
export const LIMITS = {
  replyChars: 1000,
  dmBytes: 1000,
  noticeBytes: 200,
  pageSize: { default: 50, max: 200 },
  bulkDrafts: 200,
  threshold: { min: 0, max: 100, default: 70 },
  replyDelaySec: { min: 0, max: 600, default: 30 },
  dmLimitPerPerson: { min: 1, max: 50, default: 5 },
  undoMs: 5000,
  /** A DM draft with this long left goes to the top of the queue, and the owner is told. */
  expiringSoonMs: 2 * 60 * 60 * 1000,
  minReviewsForEvidence: 20,
  passwordChars: { min: 8 },
  passwordBytes: 72,
  uploadBytes: 10 * 1024 * 1024,
  webhookBytes: 5 * 1024 * 1024,
  jsonBytes: 256 * 1024,
} as const;
