import { z } from 'zod';
import { Done, Id, pageOf, Timestamp } from './common.ts';
import { Reason } from './reasons.ts';
import { defineRoutes } from './route.ts';

export const AccountStatus = z.enum(['active', 'expired', 'revoked']);
export type AccountStatus = z.infer<typeof AccountStatus>;

export const SocialAccount = z.object({
  id: Id,
  userId: Id,
  platformAccountId: z.string(),
  username: z.string(),
  avatarUrl: z.string().nullable(),
  status: AccountStatus,
  /** The kill switch. */
  enabled: z.boolean(),
  /** Why nothing can be sent just now; `until` is set when the pause ends by itself. */
  sendingPause: z.object({ reason: Reason, until: Timestamp.nullable() }).nullable(),
});
export type SocialAccount = z.infer<typeof SocialAccount>;

export const ConnectResult = z.object({
  items: z.array(SocialAccount),
  /** Set when more accounts were shared than the plan allows: pick one with `pickAccount`. */
  choice: z
    .object({
      id: Id,
      accounts: z.array(
        SocialAccount.pick({ platformAccountId: true, username: true, avatarUrl: true }),
      ),
    })
    .nullable(),
});
export type ConnectResult = z.infer<typeof ConnectResult>;

export const ConnectionHealth = z.object({
  lastWebhookAt: Timestamp.nullable(),
  checkedAt: Timestamp.nullable(),
  isSubscribed: z.boolean(),
  permissions: z.array(z.object({ name: z.string(), isGranted: z.boolean() })),
  /** What the owner should fix. */
  problems: z.array(Reason),
});
export type ConnectionHealth = z.infer<typeof ConnectionHealth>;

export const accountRoutes = defineRoutes({
  startConnect: {
    method: 'POST',
    path: '/accounts/connect/start',
    summary: 'Begin OAuth; it returns to `replyagent://connect-return` or `/connect-return`',
    body: z.object({ returnTo: z.enum(['app', 'web']).default('web') }),
    response: z.object({ url: z.string(), state: z.string() }),
  },
  connect: {
    method: 'POST',
    path: '/accounts/connect',
    summary: 'Finish OAuth and connect the shared accounts',
    body: z.object({
      code: z.string().min(1).max(2000),
      state: z.string().min(1).max(200),
      timeZone: z.string().max(64).optional(),
    }),
    response: ConnectResult,
  },
  pickAccount: {
    method: 'POST',
    path: '/accounts/connect/pick',
    summary: 'Connect one of several shared accounts',
    body: z.object({
      choiceId: Id,
      platformAccountId: z.string().max(64),
      timeZone: z.string().max(64).optional(),
    }),
    response: ConnectResult,
  },
  listAccounts: {
    method: 'GET',
    path: '/accounts',
    summary: 'The user’s connected accounts',
    response: pageOf(SocialAccount),
  },
  disconnect: {
    method: 'DELETE',
    path: '/accounts/:id',
    summary: 'Cancel what is waiting and remove the token; history stays',
    response: Done,
  },
  getConnectionHealth: {
    method: 'GET',
    path: '/accounts/:id/health',
    summary: 'Last webhook, permissions and what to fix',
    response: ConnectionHealth,
  },
});
