import { z } from 'zod';
import { Done, Id } from './common.ts';
import { defineRoutes } from './route.ts';

/** The notification category that carries the "Pause agent" button. */
export const PUSH_CATEGORY = 'supervision';

/** What a push carries: ids only, never anyone's words. */
export const PushData = z.object({
  accountId: Id.optional(),
  draftId: Id.optional(),
  conversationId: Id.optional(),
});
export type PushData = z.infer<typeof PushData>;

export const PushStatus = z.object({ isRegistered: z.boolean(), lastError: z.string().nullable() });
export type PushStatus = z.infer<typeof PushStatus>;

export const deviceRoutes = defineRoutes({
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Register this session’s push token',
    body: z.object({
      token: z
        .string()
        .max(200)
        .regex(/^Expo(nent)?PushToken\[[\w-]+\]$/, 'Not an Expo push token.'),
    }),
    response: PushStatus,
  },
  getPushStatus: {
    method: 'GET',
    path: '/devices/current',
    summary: 'Whether push works for this session',
    response: PushStatus,
  },
  sendTestPush: {
    method: 'POST',
    path: '/devices/current/test',
    summary: 'Send this session’s phone a test',
    response: PushStatus,
  },
  notePushOpened: {
    method: 'POST',
    path: '/devices/opened',
    summary: 'The owner has opened the app, so pushes return to their usual pace',
    response: Done,
  },
});
