import { z } from 'zod';
import { DmText, Id, pageOf, PageQuery, Timestamp, typedText } from './common.ts';
import { Reason } from './reasons.ts';
import { defineRoutes } from './route.ts';
import { DmMeter, SendSource, SendState } from './sends.ts';

export const Conversation = z.object({
  id: Id,
  accountId: Id,
  subscriberId: Id,
  username: z.string(),
  avatarUrl: z.string().nullable(),
  aiPaused: z.boolean(),
  optedOut: z.boolean(),
  purchaseIntent: z.boolean(),
  lastMessageAt: Timestamp.nullable(),
  unread: z.int(),
  preview: z.string(),
  dmMeter: DmMeter,
  /** Until when Instagram accepts a reply. Null if the person never wrote a DM. */
  windowEndsAt: Timestamp.nullable(),
  instagramUrl: z.string(),
});
export type Conversation = z.infer<typeof Conversation>;

export const Message = z.object({
  id: Id,
  conversationId: Id,
  direction: z.enum(['in', 'out']),
  sender: z.enum(['person', 'agent', 'automation', 'owner']),
  text: z.string(),
  sentAt: Timestamp,
  /** For what went out: who exactly, and how far it got. */
  source: SendSource.nullable(),
  state: SendState.nullable(),
  confidence: z.int().nullable(),
  /** Why a message got no reply, or why a reply did not go out. */
  reason: Reason.nullable(),
  /** Instagram's word for what was attached, such as `image`, `audio` or `story_reply`. */
  attachment: z.string().nullable(),
  pendingDraft: z.object({ id: Id, text: z.string() }).nullable(),
});
export type Message = z.infer<typeof Message>;

export const InboxFilter = z.enum(['unread', 'paused', 'at_limit']);
export type InboxFilter = z.infer<typeof InboxFilter>;

export const ConversationQuery = PageQuery.extend({
  q: typedText(200).optional(),
  filter: InboxFilter.optional(),
});
export type ConversationQuery = z.infer<typeof ConversationQuery>;

export const ConversationChange = z.object({
  aiPaused: z.boolean().optional(),
  unread: z.literal(0).optional(),
});
export type ConversationChange = z.infer<typeof ConversationChange>;

/** Sending again with the same `clientKey` returns the first message and sends nothing. */
export const MessageInput = z.object({ text: DmText, clientKey: typedText(100).optional() });
export type MessageInput = z.infer<typeof MessageInput>;

export const inboxRoutes = defineRoutes({
  listConversations: {
    method: 'GET',
    path: '/accounts/:id/conversations',
    summary: 'Conversations, latest first; `q` searches names and messages',
    query: ConversationQuery,
    response: pageOf(Conversation),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    response: Conversation,
  },
  updateConversation: {
    method: 'PATCH',
    path: '/conversations/:id',
    summary: 'Pause or resume the AI here, or mark as read',
    body: ConversationChange,
    response: Conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first',
    query: PageQuery,
    response: pageOf(Message),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send the owner’s own message, which pauses the AI here',
    body: MessageInput,
    response: Message,
  },
});
