import { z } from 'zod';
import { Channel, Id, pageOf, PageQuery, ReplyText, Timestamp } from './common.ts';
import { LIMITS } from './limits.ts';
import { Reason, ReasonCode } from './reasons.ts';
import { defineRoutes } from './route.ts';
import { DmMeter, SendStatus } from './sends.ts';

export const DraftState = z.enum(['pending', 'approved', 'edited', 'rejected', 'posted', 'failed']);
export type DraftState = z.infer<typeof DraftState>;

/** A `holding` reply is what the agent writes when it has no answer. */
export const DraftKind = z.enum(['answer', 'thanks', 'holding']);
export type DraftKind = z.infer<typeof DraftKind>;

export const Draft = z.object({
  id: Id,
  accountId: Id,
  sourceType: Channel,
  sourceId: Id,
  /** Also the id of the conversation with this person. */
  subscriberId: Id,
  kind: DraftKind,
  text: z.string(),
  /** The agent's wording, kept when the owner edits. */
  agentText: z.string(),
  confidence: z.int(),
  state: DraftState,
  version: z.int(),
  heldReason: ReasonCode.nullable(),
  /** Why it is held, rejected or failed, with parameters for `describeReason`. */
  reason: Reason.nullable(),
  /** Why it needs the owner in any mode, such as a guardrail. Supervised mode hides this from `reason`. */
  caution: Reason.nullable(),
  /** Where the answer comes from, such as "faq.csv · Shipping". */
  source: z.string().nullable(),
  createdAt: Timestamp,
  /** When Instagram's window closes. Public replies have none. */
  expiresAt: Timestamp.nullable(),
  original: z.object({
    text: z.string(),
    username: z.string(),
    avatarUrl: z.string().nullable(),
    at: Timestamp,
  }),
  post: z.object({ id: Id, caption: z.string(), thumbUrl: z.string().nullable() }).nullable(),
  /** The post or the conversation, in Instagram. */
  instagramUrl: z.string(),
  dmMeter: DmMeter.nullable(),
  send: SendStatus.nullable(),
  /** Whether a failed draft can be tried again. */
  canRetry: z.boolean(),
});
export type Draft = z.infer<typeof Draft>;

export const DraftFilter = z.object({
  sourceType: Channel.optional(),
  heldReason: ReasonCode.optional(),
});
export type DraftFilter = z.infer<typeof DraftFilter>;

export const DraftCounts = z.object({
  pending: z.int(),
  dms: z.int(),
  comments: z.int(),
  failed: z.int(),
  reasons: z.array(z.object({ code: ReasonCode, count: z.int() })),
  /** The newest pending draft's `createdAt`, for "Reject all matching". */
  newestAt: Timestamp.nullable(),
});
export type DraftCounts = z.infer<typeof DraftCounts>;

/** What came before: the person's DMs, or the comment's thread. Oldest first. */
export const DraftThread = z.object({
  items: z.array(
    z.object({
      id: Id,
      isOurs: z.boolean(),
      username: z.string(),
      text: z.string(),
      at: Timestamp,
    }),
  ),
});
export type DraftThread = z.infer<typeof DraftThread>;

const Versioned = z.object({ version: z.int().optional() });

/** With `remember`, the text becomes an answer of the agent's once it has been posted. */
const Edit = Versioned.extend({ text: ReplyText, remember: z.boolean().optional() });

export const BulkDecision = z.object({
  action: z.enum(['approve', 'reject', 'undo']),
  drafts: z
    .array(Versioned.extend({ id: Id }))
    .min(1)
    .max(LIMITS.bulkDrafts),
});
export type BulkDecision = z.infer<typeof BulkDecision>;

export const BulkResult = z.object({
  items: z.array(z.object({ id: Id, draft: Draft.nullable(), refusal: Reason.nullable() })),
});
export type BulkResult = z.infer<typeof BulkResult>;

export const draftRoutes = defineRoutes({
  listDrafts: {
    method: 'GET',
    path: '/accounts/:id/drafts',
    summary: 'Drafts: pending ones most urgent first, others newest first',
    query: PageQuery.extend({ ...DraftFilter.shape, state: DraftState.optional() }),
    response: pageOf(Draft),
  },
  countDrafts: {
    method: 'GET',
    path: '/accounts/:id/drafts/counts',
    summary: 'Counts for the queue’s filters',
    response: DraftCounts,
  },
  decideDrafts: {
    method: 'POST',
    path: '/accounts/:id/drafts/bulk',
    summary: 'Decide several drafts, with a result for each; holding replies are not approved',
    body: BulkDecision,
    response: BulkResult,
  },
  rejectMatchingDrafts: {
    method: 'POST',
    path: '/accounts/:id/drafts/reject-matching',
    summary: 'Reject every matching pending draft created up to `upTo`',
    body: DraftFilter.extend({ upTo: Timestamp }),
    response: z.object({ count: z.int(), batchId: Id }),
  },
  undoRejectMatching: {
    method: 'POST',
    path: '/accounts/:id/drafts/reject-matching/undo',
    summary: 'Return those drafts to the queue',
    body: z.object({ batchId: Id }),
    response: z.object({ count: z.int() }),
  },
  getDraft: { method: 'GET', path: '/drafts/:id', summary: 'One draft', response: Draft },
  getDraftThread: {
    method: 'GET',
    path: '/drafts/:id/thread',
    summary: 'The messages before this one',
    response: DraftThread,
  },
  approveDraft: {
    method: 'POST',
    path: '/drafts/:id/approve',
    summary: 'Approve',
    body: Versioned,
    response: Draft,
  },
  rejectDraft: {
    method: 'POST',
    path: '/drafts/:id/reject',
    summary: 'Reject a pending draft, or dismiss a failed one',
    body: Versioned,
    response: Draft,
  },
  editDraft: {
    method: 'PATCH',
    path: '/drafts/:id',
    summary: 'Approve with new text',
    body: Edit,
    response: Draft,
  },
  undoDraft: {
    method: 'POST',
    path: '/drafts/:id/undo',
    summary: 'Undo a decision, or hold a reply that is still waiting',
    body: Versioned,
    response: Draft,
  },
  sendDraftNow: {
    method: 'POST',
    path: '/drafts/:id/send-now',
    summary: 'Skip the delay and the undo time',
    body: Versioned,
    response: Draft,
  },
  sendDraftAsOwner: {
    method: 'POST',
    path: '/drafts/:id/send-as-mine',
    summary: 'Send a DM draft as the owner’s own message, outside the DM limit',
    body: Edit.partial(),
    response: Draft,
  },
  retryDraft: {
    method: 'POST',
    path: '/drafts/:id/retry',
    summary:
      'Return a failed draft to the queue. One that may have gone out is looked up, then needs `isConfirmed`',
    body: Versioned.extend({ isConfirmed: z.boolean().optional() }),
    response: Draft,
  },
});
