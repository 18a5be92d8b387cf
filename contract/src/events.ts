import { z } from 'zod';
import { Id, pageOf, PageQuery, Timestamp } from './common.ts';
import { Reason } from './reasons.ts';
import { defineRoutes } from './route.ts';

/** `changed` is something the owner did. */
export const EventKind = z.enum([
  'received',
  'drafted',
  'posted',
  'held',
  'skipped',
  'error',
  'changed',
]);
export type EventKind = z.infer<typeof EventKind>;

/** What `refId` names. */
export const EventRefType = z.enum(['comment', 'dm', 'draft', 'send', 'conversation', 'account']);
export type EventRefType = z.infer<typeof EventRefType>;

export const AgentEvent = z.object({
  id: Id,
  accountId: Id,
  /** Counts up by one per account, so a gap means missed events. */
  seq: z.int(),
  kind: EventKind,
  refType: EventRefType,
  refId: Id,
  subscriberId: Id.nullable(),
  reason: Reason.nullable(),
  /** The device on which the owner made a change. */
  device: z.string().nullable(),
  at: Timestamp,
});
export type AgentEvent = z.infer<typeof AgentEvent>;

/** An event with the person and the words it is about. */
export const EventDetail = AgentEvent.extend({
  username: z.string().nullable(),
  text: z.string().nullable(),
});
export type EventDetail = z.infer<typeof EventDetail>;

export const eventRoutes = defineRoutes({
  listEvents: {
    method: 'GET',
    path: '/accounts/:id/events',
    summary: 'Events, newest first; `after` keeps those past a `seq`',
    query: PageQuery.extend({
      after: z.coerce
        .number<number>()
        .int()
        .min(0)
        .max(2 ** 31 - 1)
        .optional(),
      kind: EventKind.optional(),
    }),
    response: pageOf(EventDetail),
  },
});
