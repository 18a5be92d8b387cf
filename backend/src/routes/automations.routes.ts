import type { automationRoutes } from '@reply-agent/contract';
import type { Context } from '../context.ts';
import { triggers } from '../db/schema/index.ts';
import { ownedPage, ownedRow } from '../repositories/rows.ts';
import { requirePro } from '../services/auth.service.ts';
import * as broadcasts from '../services/broadcasts.service.ts';
import * as flows from '../services/flows.service.ts';
import { createTrigger, deleteTrigger, updateTrigger } from '../services/triggers.service.ts';
import type { Call, Handlers } from './api.ts';

/** The id of the call's account, if its owner's plan has broadcasts. */
function proAccount({ owner, account }: Pick<Call<'getBroadcast'>, 'owner' | 'account'>): string {
  requirePro(owner);
  return account.id;
}

export function automationHandlers(ctx: Context): Pick<Handlers, keyof typeof automationRoutes> {
  return {
    listTriggers: ({ account, query }) =>
      ownedPage(ctx.db.orm, triggers, account.id, query, 'oldest'),
    getTrigger: ({ account, params }) => ownedRow(ctx.db.orm, triggers, account.id, params.id),
    createTrigger: ({ account, body }) => createTrigger(ctx, account.id, body),
    updateTrigger: ({ account, params, body }) => updateTrigger(ctx, account.id, params.id, body),
    deleteTrigger: ({ account, params }) => deleteTrigger(ctx, account.id, params.id),

    listFlows: ({ account, query }) => flows.listFlows(ctx, account.id, query),
    getFlow: ({ account, params }) => flows.getFlow(ctx, account.id, params.id),
    createFlow: ({ account, body }) => flows.createFlow(ctx, account.id, body),
    updateFlow: ({ account, params, body }) => flows.updateFlow(ctx, account.id, params.id, body),
    deleteFlow: ({ account, params }) => flows.deleteFlow(ctx, account.id, params.id),
    startFlow: ({ account, params, body }) =>
      flows.startFlow(ctx, account.id, params.id, body.flowId),

    listBroadcasts: (call) => broadcasts.listBroadcasts(ctx, proAccount(call), call.query),
    previewAudience: (call) => broadcasts.previewAudience(ctx, proAccount(call), call.body),
    createBroadcast: (call) => broadcasts.createBroadcast(ctx, proAccount(call), call.body),
    updateBroadcast: (call) =>
      broadcasts.updateBroadcast(ctx, proAccount(call), call.params.id, call.body),
    getBroadcast: ({ account, params }) => broadcasts.getBroadcast(ctx, account.id, params.id),
    cancelBroadcast: ({ account, params }) =>
      broadcasts.cancelBroadcast(ctx, account.id, params.id),
  };
}
