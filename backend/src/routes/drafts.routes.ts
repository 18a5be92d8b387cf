import type { draftRoutes } from '@reply-agent/contract';
import type { Context } from '../context.ts';
import {
  approve,
  reject,
  sendAsOwner,
  sendNow,
  undo,
  type Decision,
} from '../services/decisions.ts';
import * as queue from '../services/queue.service.ts';
import * as review from '../services/review.service.ts';
import type { Handler, Handlers } from './api.ts';

/** The approval queue. */
export function draftHandlers(ctx: Context): Pick<Handlers, keyof typeof draftRoutes> {
  const deciding =
    (decision: Decision): Handler<'sendDraftAsOwner'> =>
    (call) =>
      review.decideOne(ctx, call, decision, { ...call.body, id: call.params.id });
  return {
    listDrafts: ({ account, query }) => queue.listDrafts(ctx, account, query),
    countDrafts: ({ account }) => queue.countDrafts(ctx, account.id),
    getDraft: async ({ account, params }) =>
      queue.toDraft(await queue.draftRecord(ctx, params.id), account, ctx.clock.now()),
    getDraftThread: ({ account, params }) => queue.draftThread(ctx, account, params.id),

    approveDraft: deciding(approve),
    editDraft: deciding(approve),
    rejectDraft: deciding(reject),
    undoDraft: deciding(undo),
    sendDraftNow: deciding(sendNow),
    sendDraftAsOwner: deciding(sendAsOwner),
    retryDraft: (call) => review.retryDraft(ctx, call, call.params.id, call.body),

    decideDrafts: (call) => review.decideMany(ctx, call, call.body),
    rejectMatchingDrafts: (call) => review.rejectMatching(ctx, call, call.body),
    undoRejectMatching: async (call) => ({
      count: await review.undoRejectMatching(ctx, call, call.body.batchId),
    }),
  };
}
