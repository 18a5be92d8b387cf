import { z } from 'zod';
import { Done, Id, Timestamp } from './common.ts';
import { defineRoutes } from './route.ts';
import { SendKind, SendSource } from './sends.ts';

export const PeriodCounts = z.object({
  comments: z.int(),
  autoReplies: z.int(),
  dmsSent: z.int(),
  held: z.int(),
});
export type PeriodCounts = z.infer<typeof PeriodCounts>;

export const UpcomingSend = z.object({
  id: Id,
  draftId: Id.nullable(),
  source: SendSource,
  kind: SendKind,
  username: z.string(),
  text: z.string(),
  dueAt: Timestamp,
});
export type UpcomingSend = z.infer<typeof UpcomingSend>;

export const Dashboard = z.object({
  today: PeriodCounts,
  week: PeriodCounts,
  pendingReviews: z.int(),
  firstExpiresAt: Timestamp.nullable(),
  failedDrafts: z.int(),
  peopleAtLimit: z.int(),
  /** Sends that the kill switch stopped. */
  stopped: z.object({ drafts: z.int(), automations: z.int() }),
  /** Comments and DMs that arrived while off, which "Catch up" would decide. */
  missedWhileOff: z.int(),
  /** The next few waiting sends, and how many wait in all. */
  upcoming: z.array(UpcomingSend),
  waiting: z.int(),
  /** Set while an hourly budget holds sends back. */
  backlog: z.object({ count: z.int(), clearsAt: Timestamp }).nullable(),
  hasKnowledge: z.boolean(),
});
export type Dashboard = z.infer<typeof Dashboard>;

export const dashboardRoutes = defineRoutes({
  getDashboard: {
    method: 'GET',
    path: '/accounts/:id/dashboard',
    summary: 'Home’s counts, in the owner’s time zone',
    response: Dashboard,
  },
  holdSend: {
    method: 'POST',
    path: '/sends/:id/hold',
    summary: 'Return a waiting draft to the queue, or cancel a waiting automation message',
    response: Done,
  },
});
