import { z } from 'zod';
import { Id, pageOf, PageQuery, Timestamp, typedText } from './common.ts';
import { defineRoutes } from './route.ts';

export const Tag = typedText(40).min(1, 'Write a tag.').toLowerCase();
export const SubscriberSource = z.enum(['comment', 'dm', 'live']);
export type SubscriberSource = z.infer<typeof SubscriberSource>;

export const Subscriber = z.object({
  id: Id,
  accountId: Id,
  platformUserId: z.string(),
  username: z.string(),
  avatarUrl: z.string().nullable(),
  source: SubscriberSource,
  tags: z.array(z.string()),
  notes: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  purchaseIntent: z.boolean(),
  createdAt: Timestamp,
});
export type Subscriber = z.infer<typeof Subscriber>;

export const JourneyEvent = z.object({
  type: z.enum(['comment', 'live', 'dm', 'reply', 'flow']),
  at: Timestamp,
  ref: Id,
  text: z.string(),
});
export const SubscriberDetail = Subscriber.extend({ journey: z.array(JourneyEvent) });
export type SubscriberDetail = z.infer<typeof SubscriberDetail>;

export const SubscriberChange = z
  .object({
    tags: z.array(Tag).max(30, 'Use at most 30 tags.'),
    notes: typedText(2000),
    email: z.email('Enter an email address.').max(254).nullable(),
    phone: z
      .string()
      .regex(/^\+?[\d ().-]{5,24}$/, 'Enter a phone number.')
      .nullable(),
  })
  .partial();
export type SubscriberChange = z.infer<typeof SubscriberChange>;

export const SubscriberQuery = PageQuery.extend({
  tag: Tag.optional(),
  purchaseIntent: z.stringbool().optional(),
  source: SubscriberSource.optional(),
});
export type SubscriberQuery = z.infer<typeof SubscriberQuery>;

export const audienceRoutes = defineRoutes({
  listSubscribers: {
    method: 'GET',
    path: '/accounts/:id/subscribers',
    summary: 'Everyone who commented or wrote, newest first',
    query: SubscriberQuery,
    response: pageOf(Subscriber),
  },
  listTags: {
    method: 'GET',
    path: '/accounts/:id/tags',
    summary: 'The tags in use',
    response: pageOf(z.string()),
  },
  getSubscriber: {
    method: 'GET',
    path: '/subscribers/:id',
    summary: 'A person, with the last 100 steps of their journey',
    response: SubscriberDetail,
  },
  updateSubscriber: {
    method: 'PATCH',
    path: '/subscribers/:id',
    summary: 'Change the fields given',
    body: SubscriberChange,
    response: SubscriberDetail,
  },
});
