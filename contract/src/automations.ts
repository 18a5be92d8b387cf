import { z } from 'zod';
import { Tag } from './audience.ts';
import {
  Channel,
  DmText,
  Done,
  Id,
  pageOf,
  PageQuery,
  ReplyText,
  Timestamp,
  typedText,
} from './common.ts';
import { Reason } from './reasons.ts';
import { defineRoutes } from './route.ts';

const TriggerFields = z.object({
  keywords: z
    .array(typedText(100).min(1))
    .min(1, 'Add at least one keyword.')
    .max(50, 'Use at most 50 keywords.'),
  channel: Channel,
  publicReply: ReplyText.nullable().default(null),
  dmText: DmText.nullable().default(null),
  /** A flow or sequence to start. */
  flowId: Id.nullable().default(null),
  scope: z.enum(['one', 'all', 'next']).default('all'),
  postId: Id.nullable().default(null),
  active: z.boolean().default(true),
});

export const TriggerInput = TriggerFields.refine((t) => t.publicReply ?? t.dmText ?? t.flowId, {
  path: ['dmText'],
  message: 'Add at least one action.',
})
  .refine((t) => t.channel === 'comment' || !t.publicReply, {
    path: ['publicReply'],
    message: 'A DM has no public reply.',
  })
  .refine((t) => t.channel === 'comment' || t.scope === 'all', {
    path: ['scope'],
    message: 'A DM belongs to no post.',
  })
  .refine((t) => t.scope !== 'one' || t.postId, { path: ['postId'], message: 'Pick a post.' });
export type TriggerInput = z.infer<typeof TriggerInput>;

export const Trigger = TriggerFields.extend({ id: Id, accountId: Id });
export type Trigger = z.infer<typeof Trigger>;

export const FlowKind = z.enum(['flow', 'sequence']);
export type FlowKind = z.infer<typeof FlowKind>;

const StepId = typedText(64).min(1);
const WAIT_RANGE = 'Wait from 1 minute to 7 days.';
export const FlowStep = z.discriminatedUnion('kind', [
  z.object({ id: StepId, kind: z.literal('message'), text: DmText }),
  z.object({
    id: StepId,
    kind: z.literal('wait'),
    waitMin: z
      .int(WAIT_RANGE)
      .min(1, WAIT_RANGE)
      .max(7 * 24 * 60, WAIT_RANGE),
  }),
  z.object({ id: StepId, kind: z.literal('tag'), tag: Tag }),
]);
export type FlowStep = z.infer<typeof FlowStep>;

const FlowFields = z.object({
  kind: FlowKind,
  name: typedText(80).min(1, 'Give it a name.'),
  steps: z.array(FlowStep).min(1, 'Add at least one step.').max(30, 'Use at most 30 steps.'),
  active: z.boolean(),
});
export const FlowInput = FlowFields.refine(
  (f) => new Set(f.steps.map((step) => step.id)).size === f.steps.length,
  { path: ['steps'], message: 'Each step needs its own id.' },
).refine((f) => f.kind === 'flow' || f.steps.every((step) => step.kind !== 'tag'), {
  path: ['steps'],
  message: 'A sequence has only messages and waits.',
});
export type FlowInput = z.infer<typeof FlowInput>;

export const Flow = FlowFields.extend({ id: Id, accountId: Id, running: z.int() });
export type Flow = z.infer<typeof Flow>;

/** People with any of the tags (everyone, if there are none), optionally only those who want to buy. */
export const AudienceFilter = z.object({
  tags: z.array(Tag).max(20).default([]),
  purchaseIntent: z.boolean().optional(),
});
export type AudienceFilter = z.infer<typeof AudienceFilter>;

export const BroadcastState = z.enum([
  'draft',
  'scheduled',
  'sending',
  'sent',
  'failed',
  'cancelled',
]);
export type BroadcastState = z.infer<typeof BroadcastState>;

/** With `sendAt` it is scheduled; without, it is a draft. */
export const BroadcastInput = z.object({
  filter: AudienceFilter,
  text: DmText,
  sendAt: Timestamp.nullable(),
});
export type BroadcastInput = z.infer<typeof BroadcastInput>;

export const Broadcast = BroadcastInput.extend({
  id: Id,
  accountId: Id,
  state: BroadcastState,
  sentCount: z.int(),
  skipped: z.array(z.object({ reason: Reason, count: z.int() })),
});
export type Broadcast = z.infer<typeof Broadcast>;

export const automationRoutes = defineRoutes({
  listTriggers: {
    method: 'GET',
    path: '/accounts/:id/triggers',
    summary: 'Triggers, in the order that they are tried',
    query: PageQuery,
    response: pageOf(Trigger),
  },
  createTrigger: {
    method: 'POST',
    path: '/accounts/:id/triggers',
    summary: 'Add a trigger',
    body: TriggerInput,
    response: Trigger,
  },
  getTrigger: { method: 'GET', path: '/triggers/:id', summary: 'One trigger', response: Trigger },
  updateTrigger: {
    method: 'PUT',
    path: '/triggers/:id',
    summary: 'Replace a trigger; deactivating cancels what is waiting',
    body: TriggerInput,
    response: Trigger,
  },
  deleteTrigger: {
    method: 'DELETE',
    path: '/triggers/:id',
    summary: 'Delete a trigger and cancel what is waiting',
    response: Done,
  },
  listFlows: {
    method: 'GET',
    path: '/accounts/:id/flows',
    summary: 'Flows and sequences',
    query: PageQuery.extend({ kind: FlowKind.optional() }),
    response: pageOf(Flow),
  },
  createFlow: {
    method: 'POST',
    path: '/accounts/:id/flows',
    summary: 'Add a flow or sequence',
    body: FlowInput,
    response: Flow,
  },
  getFlow: { method: 'GET', path: '/flows/:id', summary: 'One flow or sequence', response: Flow },
  updateFlow: {
    method: 'PUT',
    path: '/flows/:id',
    summary: 'Replace a flow; deactivating ends its runs',
    body: FlowInput,
    response: Flow,
  },
  deleteFlow: {
    method: 'DELETE',
    path: '/flows/:id',
    summary: 'Delete a flow and end its runs',
    response: Done,
  },
  startFlow: {
    method: 'POST',
    path: '/subscribers/:id/flows',
    summary: 'Start a flow for this person',
    body: z.object({ flowId: Id }),
    response: Done,
  },
  listBroadcasts: {
    method: 'GET',
    path: '/accounts/:id/broadcasts',
    summary: 'Broadcasts, newest first (Pro)',
    query: PageQuery,
    response: pageOf(Broadcast),
  },
  previewAudience: {
    method: 'POST',
    path: '/accounts/:id/broadcasts/audience',
    summary: 'How many match, and how many can be reached now (Pro)',
    body: AudienceFilter,
    response: z.object({ matching: z.int(), reachable: z.int() }),
  },
  createBroadcast: {
    method: 'POST',
    path: '/accounts/:id/broadcasts',
    summary: 'Add a broadcast (Pro)',
    body: BroadcastInput,
    response: Broadcast,
  },
  getBroadcast: {
    method: 'GET',
    path: '/broadcasts/:id',
    summary: 'One broadcast, with its results',
    response: Broadcast,
  },
  updateBroadcast: {
    method: 'PUT',
    path: '/broadcasts/:id',
    summary: 'Replace a broadcast that has not started (Pro)',
    body: BroadcastInput,
    response: Broadcast,
  },
  cancelBroadcast: {
    method: 'POST',
    path: '/broadcasts/:id/cancel',
    summary: 'Cancel what has not gone out',
    response: Broadcast,
  },
});
