import type { audienceRoutes, inboxRoutes } from '@reply-agent/contract';
import type { Context } from '../context.ts';
import { wholePage } from '../repositories/paging.ts';
import { tagsInUse } from '../repositories/subscribers.repository.ts';
import * as inbox from '../services/inbox.service.ts';
import * as subscribers from '../services/subscribers.service.ts';
import type { Handlers } from './api.ts';

/** Conversations and subscribers. */
export function peopleHandlers(
  ctx: Context,
): Pick<Handlers, keyof typeof inboxRoutes | keyof typeof audienceRoutes> {
  return {
    listConversations: ({ account, query }) => inbox.listConversations(ctx, account, query),
    getConversation: ({ account, params }) => inbox.getConversation(ctx, account, params.id),
    updateConversation: ({ owner, account, params, body }) =>
      inbox.updateConversation(ctx, owner, account, params.id, body),
    listMessages: ({ params, query }) => inbox.listMessages(ctx, params.id, query),
    sendMessage: ({ owner, account, params, body }) =>
      inbox.sendMessage(ctx, owner, account.id, params.id, body),

    listSubscribers: ({ account, query }) => subscribers.listSubscribers(ctx, account.id, query),
    listTags: async ({ account }) => wholePage(await tagsInUse(ctx.db.orm, account.id)),
    getSubscriber: ({ account, params }) => subscribers.getSubscriber(ctx, account.id, params.id),
    updateSubscriber: ({ account, params, body }) =>
      subscribers.updateSubscriber(ctx, account.id, params.id, body),
  };
}
