import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { SECOND } from '../clock.ts';
import type { Graph } from './graph.ts';
import { Author, commentKey, GraphTime, messageKey, PlatformId, Text } from './shapes.ts';
import type { AccountAccess, CommentEvent, MessageEvent } from './types.ts';

const MAX_PAGES = 4;
const MAX_CONVERSATIONS = 20;

export const Reply = z.object({
  id: PlatformId,
  text: Text.default(''),
  timestamp: GraphTime,
  from: Author.optional(),
});
const Comment = Reply.extend({
  hidden: z.boolean().optional(),
  replies: z.object({ data: z.array(Reply) }).optional(),
});
const Conversation = z.object({ id: PlatformId, updated_time: GraphTime });
const Messages = z.object({
  messages: z
    .object({
      data: z.array(
        z.object({
          id: PlatformId,
          created_time: GraphTime,
          message: Text.default(''),
          from: Author,
          to: z.object({ data: z.array(Author) }),
        }),
      ),
    })
    .optional(),
});

/** The comments on a post, or on its boosted copy, since a time. Instagram has no time filter, but lists newest first. */
export async function commentsSince(
  graph: Graph,
  access: AccountAccess,
  post: Pick<CommentEvent, 'mediaId' | 'adMediaId'>,
  since: Date,
): Promise<CommentEvent[]> {
  const { platformAccountId, token } = access;
  const query = {
    fields: 'id,text,timestamp,from,hidden,replies{id,text,timestamp,from}',
    limit: '50',
  };
  const comments = await graph.list(
    Comment,
    { path: `${post.adMediaId ?? post.mediaId}/comments`, token, query },
    MAX_PAGES,
    (each) => each.timestamp < since.getTime(),
  );
  const toEvent = (
    { id, text, timestamp, from }: z.infer<typeof Reply>,
    parentId: string | null,
  ): CommentEvent[] =>
    from && timestamp >= since.getTime()
      ? [
          {
            ...post,
            type: 'comment',
            platformAccountId,
            key: commentKey(id),
            at: timestamp,
            platformId: id,
            personId: from.id,
            username: from.username ?? null,
            text,
            parentId,
            isLive: false,
            isOwn: from.id === platformAccountId,
          },
        ]
      : [];
  return comments
    .filter((comment) => !comment.hidden)
    .flatMap((comment) => [
      ...toEvent(comment, null),
      ...(comment.replies?.data ?? []).flatMap((reply) => toEvent(reply, comment.id)),
    ]);
}

/** The DMs in both directions since a time, with everyone or with one person. */
export async function messagesSince(
  graph: Graph,
  access: AccountAccess,
  since: Date,
  personId?: string,
): Promise<MessageEvent[]> {
  const { platformAccountId, token } = access;
  const query = { platform: 'instagram', ...(personId && { user_id: personId }) };
  const conversations = await graph.list(
    Conversation,
    { path: `${platformAccountId}/conversations`, token, query },
    2,
    () => true,
  );
  const events: MessageEvent[] = [];
  for (const [index, { id }] of conversations
    .filter((each) => each.updated_time >= since.getTime())
    .slice(0, MAX_CONVERSATIONS)
    .entries()) {
    // Instagram allows two Conversations calls a second, and the list was the first.
    if (index % 2 === 1) await setTimeout(SECOND);
    const { messages } = await graph.call(Messages, {
      path: id,
      token,
      query: { fields: 'messages{id,created_time,from,to,message}' },
    });
    for (const message of messages?.data ?? []) {
      const isEcho = message.from.id === platformAccountId;
      const person = isEcho ? message.to.data[0] : message.from;
      if (!person || message.created_time < since.getTime()) continue;
      events.push({
        type: 'message',
        platformAccountId,
        key: messageKey(message.id),
        at: message.created_time,
        platformId: message.id,
        personId: person.id,
        username: person.username ?? null,
        text: message.message,
        attachment: message.message ? null : 'unsupported',
        isEcho,
        isStandby: false,
      });
    }
  }
  return events;
}
