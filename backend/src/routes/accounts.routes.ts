import type {
  accountRoutes,
  dashboardRoutes,
  eventRoutes,
  insightRoutes,
  settingsRoutes,
} from '@reply-agent/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { accounts } from '../db/schema/index.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import { wholePage } from '../repositories/paging.ts';
import { connect, pickAccount, startConnect } from '../services/connect.service.ts';
import { connectionHealth, disconnect } from '../services/connection.service.ts';
import { getAnalytics, getDashboard } from '../services/dashboard.service.ts';
import { listEvents } from '../services/events.service.ts';
import { holdSend } from '../services/review.service.ts';
import { settingsEvidence, toSettings, updateSettings } from '../services/settings.service.ts';
import { catchUp, setSwitch, stopAllAccounts } from '../services/switch.service.ts';
import { toSocialAccount } from '../services/views.ts';
import type { Handlers } from './api.ts';

type Names = keyof (typeof accountRoutes &
  typeof settingsRoutes &
  typeof dashboardRoutes &
  typeof eventRoutes &
  typeof insightRoutes);

/** An account as a whole: its connection, settings, switch and figures. */
export function accountHandlers(ctx: Context): Pick<Handlers, Names> {
  return {
    startConnect: ({ owner, body, request }) =>
      startConnect(ctx, owner, body.returnTo, request.headers.origin),
    connect: ({ owner, body }) => connect(ctx, owner, body),
    pickAccount: ({ owner, body }) => pickAccount(ctx, owner, body),
    listAccounts: async ({ owner }) =>
      wholePage(
        (await findAccounts(ctx.db.orm, eq(accounts.userId, owner.userId))).map((row) =>
          toSocialAccount(row, ctx.clock.now()),
        ),
      ),
    disconnect: ({ account }) => disconnect(ctx, account),
    getConnectionHealth: ({ account }) => connectionHealth(account, ctx.clock.now()),

    getSettings: ({ account }) => toSettings(account),
    updateSettings: ({ owner, account, body }) => updateSettings(ctx, owner, account.id, body),
    getSettingsEvidence: ({ account }) => settingsEvidence(ctx, account.id),
    setSwitch: ({ owner, account, body }) => setSwitch(ctx, owner, account.id, body),
    stopAllAccounts: ({ owner }) => stopAllAccounts(ctx, owner),
    catchUp: async ({ account }) => ({ count: await catchUp(ctx, account.id) }),

    getDashboard: ({ account }) => getDashboard(ctx, account),
    holdSend: (call) => holdSend(ctx, call, call.params.id),
    listEvents: ({ account, query }) => listEvents(ctx, account.id, query),
    getAnalytics: ({ account, query }) => getAnalytics(ctx, account, query.days),
  };
}
