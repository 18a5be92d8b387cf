import { z } from 'zod';
import { Author, commentKey, messageKey, PlatformId, Text } from './shapes.ts';
import type { InstagramEvent } from './types.ts';

const List = z.array(z.unknown()).optional();
const Envelope = z.object({ object: z.literal('instagram'), entry: z.array(z.unknown()) });
const Entry = z.object({
  id: PlatformId,
  time: z.number().optional(),
  changes: List,
  messaging: List,
  standby: List,
});

const CommentChange = z.object({
  field: z.enum(['comments', 'live_comments']),
  value: z.object({
    id: PlatformId.optional(),
    comment_id: PlatformId.optional(),
    parent_id: PlatformId.nullish(),
    text: Text.nullish(),
    from: Author,
    media: z.object({ id: PlatformId, original_media_id: PlatformId.nullish() }),
  }),
});

const Messaging = z.object({
  sender: Author.optional(),
  recipient: Author.optional(),
  timestamp: z.number().optional(),
  is_self: z.boolean().optional(),
  message: z
    .object({
      mid: PlatformId,
      text: Text.nullish(),
      is_echo: z.boolean().optional(),
      is_self: z.boolean().optional(),
      is_deleted: z.boolean().optional(),
      is_unsupported: z.boolean().optional(),
      attachments: z
        .array(z.object({ type: Text }))
        .optional()
        .catch([{ type: 'unsupported' }]),
      reply_to: z.object({ story: z.unknown().optional() }).optional().catch(undefined),
    })
    .optional(),
  postback: z.object({ mid: PlatformId, title: Text.nullish() }).optional(),
  message_edit: z
    .object({ mid: PlatformId, text: Text.optional(), num_edit: z.coerce.number() })
    .optional(),
});
type Messaging = z.infer<typeof Messaging>;

interface Origin {
  platformAccountId: string;
  at: number;
}

/** Meta dates comments in seconds and messages in milliseconds. Nothing is dated after its arrival. */
function toMs(time: number | undefined, now: number): number {
  if (time === undefined || time <= 0) return now;
  return Math.min(now, Math.round(time < 1e11 ? time * 1000 : time));
}

function parseComment(change: unknown, origin: Origin): InstagramEvent[] {
  const parsed = CommentChange.safeParse(change).data;
  const platformId = parsed?.value.id ?? parsed?.value.comment_id;
  if (!parsed || !platformId) return [];
  const { from, media, text, parent_id } = parsed.value;
  return [
    {
      ...origin,
      type: 'comment',
      key: commentKey(platformId),
      platformId,
      personId: from.id,
      username: from.username ?? null,
      text: text ?? '',
      mediaId: media.original_media_id ?? media.id,
      adMediaId: media.original_media_id ? media.id : null,
      parentId: parent_id ?? null,
      isLive: parsed.field === 'live_comments',
      isOwn: from.id === origin.platformAccountId,
    },
  ];
}

function attachmentOf(message: Messaging['message']): string | null {
  if (message?.is_unsupported) return 'unsupported';
  return message?.attachments?.at(-1)?.type ?? (message?.reply_to?.story ? 'story_reply' : null);
}

/** Reactions, read receipts, referrals and notes to self need no answer, and yield nothing. */
function parseMessaging(event: Messaging, origin: Origin, isStandby: boolean): InstagramEvent[] {
  const { message, postback, message_edit: edit } = event;
  if (edit?.text !== undefined && edit.num_edit > 0) {
    return [
      {
        ...origin,
        type: 'edit',
        key: `edit:${edit.num_edit}:${edit.mid}`,
        platformId: edit.mid,
        text: edit.text,
      },
    ];
  }
  const platformId = message?.mid ?? postback?.mid;
  if (!platformId || event.is_self || message?.is_self) return [];
  if (message?.is_deleted)
    return [{ ...origin, type: 'unsend', key: `unsend:${platformId}`, platformId }];

  const isEcho = message?.is_echo === true || event.sender?.id === origin.platformAccountId;
  const person = isEcho ? event.recipient : event.sender;
  if (!person) return [];
  return [
    {
      ...origin,
      type: 'message',
      key: messageKey(platformId),
      platformId,
      personId: person.id,
      username: null,
      text: message?.text ?? postback?.title ?? '',
      attachment: attachmentOf(message),
      isEcho,
      isStandby,
    },
  ];
}

function parseEntry(raw: unknown, now: number): InstagramEvent[] {
  const entry = Entry.safeParse(raw).data;
  // The dashboard's Test button sends the id "0".
  if (!entry || entry.id === '0') return [];
  const originAt = (time: number | undefined): Origin => ({
    platformAccountId: entry.id,
    at: toMs(time ?? entry.time, now),
  });
  const messages = (list: unknown[] | undefined, isStandby: boolean): InstagramEvent[] =>
    (list ?? []).flatMap((each) => {
      const event = Messaging.safeParse(each).data;
      return event ? parseMessaging(event, originAt(event.timestamp), isStandby) : [];
    });
  // Some deliveries put `field` and `value` on the entry itself.
  const comments = (entry.changes ?? [raw]).flatMap((change) =>
    parseComment(change, originAt(entry.time)),
  );
  return [...comments, ...messages(entry.messaging, false), ...messages(entry.standby, true)];
}

/** The events in a webhook's body. Whatever is malformed or unknown is left out, without harm to the rest. */
export function parseWebhook(body: unknown, now: Date): InstagramEvent[] {
  return [body]
    .flat()
    .flatMap(
      (envelope) =>
        Envelope.safeParse(envelope).data?.entry.flatMap((entry) =>
          parseEntry(entry, now.getTime()),
        ) ?? [],
    );
}
