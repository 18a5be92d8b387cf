import { z } from 'zod';
import { defineRoutes } from './route.ts';

export const Analytics = z.object({
  /** Each day in the owner's time zone: its comments and DMs, and how many of them got an automatic reply. */
  days: z.array(z.object({ date: z.iso.date(), received: z.int(), autoReplied: z.int() })),
  /** Of the period's comments. */
  sentiment: z.object({ positive: z.int(), neutral: z.int(), negative: z.int() }),
});
export type Analytics = z.infer<typeof Analytics>;

export const insightRoutes = defineRoutes({
  getAnalytics: {
    method: 'GET',
    path: '/accounts/:id/analytics',
    summary: 'Auto-reply rate per day, and comment sentiment',
    query: z.object({ days: z.coerce.number<number>().int().min(1).max(31).default(14) }),
    response: Analytics,
  },
});
