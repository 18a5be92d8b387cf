import { z } from 'zod';
import type { MetaConfig } from '../config.ts';
import { Refusal } from '../refusal.ts';
import { isSameText } from '../rules/text.ts';
import { GraphError } from './errors.ts';
import { Graph, GRAPH_VERSION } from './graph.ts';
import { commentsSince, messagesSince, Reply } from './history.ts';
import { GraphTime, PlatformId, Text } from './shapes.ts';
import type {
  AccountAccess,
  CommentEvent,
  MessageEvent,
  SendRequest,
  SendResult,
} from './types.ts';

export const PERMISSIONS = [
  'instagram_basic',
  'instagram_manage_comments',
  'instagram_manage_messages',
];
const WEBHOOK_FIELDS = ['comments', 'live_comments', 'messages', 'messaging_postbacks'];
const Success = z.object({ success: z.literal(true) });
const Identified = z.object({ id: PlatformId });

export interface Profile {
  username: string;
  avatarUrl: string | null;
}

/** What one trip through OAuth gave us. */
export interface Grant {
  token: string;
  /** The system user and the business portfolio behind it. */
  platformIds: string[];
  accounts: (Profile & { platformAccountId: string })[];
}

export interface Media {
  platformPostId: string;
  caption: string;
  thumbUrl: string | null;
  permalink: string | null;
  publishedAt: Date;
}

const MediaAnswer = z
  .object({
    id: PlatformId,
    caption: Text.nullish(),
    media_type: z.string().optional(),
    media_url: Text.nullish(),
    thumbnail_url: Text.nullish(),
    permalink: Text.nullish(),
    timestamp: GraphTime,
  })
  .transform((media): Media => ({
    platformPostId: media.id,
    caption: media.caption ?? '',
    permalink: media.permalink ?? null,
    publishedAt: new Date(media.timestamp),
    thumbUrl: (media.media_type === 'VIDEO' ? media.thumbnail_url : media.media_url) ?? null,
  }));

/** Instagram through Unified Login. Every method but `send` throws a `GraphError` when it fails. */
export class InstagramClient {
  private configured: Graph | null;

  constructor(meta: MetaConfig | null) {
    this.configured = meta && new Graph(meta);
  }

  private get graph(): Graph {
    if (!this.configured) throw new Refusal(503, { code: 'instagram_not_set_up' });
    return this.configured;
  }

  authorizeUrl(redirectUri: string, state: string): string {
    const { oauthUrl, appId, configId } = this.graph.meta;
    const query = new URLSearchParams({
      client_id: appId,
      config_id: configId,
      redirect_uri: redirectUri,
      response_type: 'code',
      state,
      prompt: 'login',
    });
    return `${oauthUrl}/${GRAPH_VERSION}/dialog/oauth?${query}`;
  }

  /** Exchanges the code, and lists the professional accounts that were shared. */
  async redeem(code: string, redirectUri: string): Promise<Grant> {
    const { graph } = this;
    const query = {
      client_id: graph.meta.appId,
      client_secret: graph.meta.appSecret,
      redirect_uri: redirectUri,
      code,
    };
    const { access_token: token } = await graph.call(z.object({ access_token: z.string() }), {
      path: 'oauth/access_token',
      query,
    });
    const me = await graph.call(Identified.extend({ client_business_id: PlatformId.optional() }), {
      path: 'me',
      token,
      query: { fields: 'id,client_business_id' },
    });
    const shared = await graph.list(
      Identified,
      { path: 'me/assigned_instagram_accounts', token, query: { fields: 'id,username' } },
      20,
    );
    const accounts = await Promise.all(
      shared.map(async ({ id }) => ({
        platformAccountId: id,
        ...(await this.ownProfile({ platformAccountId: id, token })),
      })),
    );
    return {
      token,
      accounts,
      platformIds: [me.id, me.client_business_id ?? []].flat(),
    };
  }

  async ownProfile({ platformAccountId, token }: AccountAccess): Promise<Profile> {
    const found = await this.graph.call(
      z.object({ username: Text, profile_picture_url: Text.nullish() }),
      { path: platformAccountId, token, query: { fields: 'id,username,profile_picture_url' } },
    );
    return { username: found.username, avatarUrl: found.profile_picture_url ?? null };
  }

  /** Allowed only for someone who has sent a DM. */
  async personProfile({ token }: AccountAccess, personId: string): Promise<Profile> {
    const found = await this.graph.call(z.object({ username: Text, profile_pic: Text.nullish() }), {
      path: personId,
      token,
      query: { fields: 'username,profile_pic' },
    });
    return { username: found.username, avatarUrl: found.profile_pic ?? null };
  }

  async permissions({ token }: AccountAccess): Promise<string[]> {
    const { appId, appSecret } = this.graph.meta;
    const shape = z.object({ data: z.object({ scopes: z.array(Text).default([]) }) });
    return (
      await this.graph.call(shape, {
        path: 'debug_token',
        token: `${appId}|${appSecret}`,
        query: { input_token: token },
      })
    ).data.scopes;
  }

  /** Subscribes to the account's webhooks. It is safe to repeat, and mends a silent unsubscription. */
  async subscribe({ platformAccountId, token }: AccountAccess): Promise<void> {
    await this.graph.call(Success, {
      method: 'POST',
      path: `${platformAccountId}/subscribed_apps`,
      token,
      query: { subscribed_fields: WEBHOOK_FIELDS.join() },
    });
  }

  async unsubscribe({ platformAccountId, token }: AccountAccess): Promise<void> {
    await this.graph.call(Success, {
      method: 'DELETE',
      path: `${platformAccountId}/subscribed_apps`,
      token,
    });
  }

  /** The newest posts, up to 200. */
  media({ platformAccountId, token }: AccountAccess): Promise<Media[]> {
    const query = {
      fields: 'id,caption,media_type,media_url,thumbnail_url,permalink,timestamp',
      limit: '50',
    };
    return this.graph.list(MediaAnswer, { path: `${platformAccountId}/media`, token, query }, 4);
  }

  commentsSince(
    access: AccountAccess,
    post: Pick<CommentEvent, 'mediaId' | 'adMediaId'>,
    since: Date,
  ): Promise<CommentEvent[]> {
    return commentsSince(this.graph, access, post, since);
  }

  messagesSince(access: AccountAccess, since: Date): Promise<MessageEvent[]> {
    return messagesSince(this.graph, access, since);
  }

  async hideComment({ token }: AccountAccess, commentId: string): Promise<void> {
    await this.graph.call(Success, {
      method: 'POST',
      path: commentId,
      token,
      query: { hide: 'true' },
    });
  }

  /** Sends once, as plain text, and never throws. */
  async send(
    { platformAccountId, token }: AccountAccess,
    { kind, personId, commentId, text }: SendRequest,
  ): Promise<SendResult> {
    try {
      if (kind === 'public_reply') {
        return {
          outcome: 'sent',
          platformId: (
            await this.graph.call(Identified, {
              method: 'POST',
              path: `${commentId}/replies`,
              token,
              body: { message: text },
            })
          ).id,
        };
      }
      const body = {
        recipient: kind === 'dm' ? { id: personId } : { comment_id: commentId },
        message: { text },
      };
      const sent = await this.graph.call(z.object({ message_id: PlatformId }), {
        method: 'POST',
        path: `${platformAccountId}/messages`,
        token,
        body,
      });
      return { outcome: 'sent', platformId: sent.message_id };
    } catch (error: unknown) {
      if (error instanceof Refusal) return { outcome: 'paused', reason: error.reason, ms: null };
      return error instanceof GraphError ? error.failure : { outcome: 'unknown' };
    }
  }

  /** The ids of the account's own replies or DMs that have this text and recipient, since a time. */
  async findSent(access: AccountAccess, request: SendRequest, since: Date): Promise<string[]> {
    if (request.kind !== 'public_reply') {
      const messages = await messagesSince(this.graph, access, since, request.personId);
      return messages
        .filter((each) => each.isEcho && isSameText(each.text, request.text))
        .map((each) => each.platformId);
    }
    const replies = await this.graph.list(
      Reply,
      {
        path: `${request.commentId}/replies`,
        token: access.token,
        query: { fields: 'id,text,timestamp,from' },
      },
      4,
    );
    return replies
      .filter(
        (each) =>
          each.from?.id === access.platformAccountId &&
          each.timestamp >= since.getTime() &&
          isSameText(each.text, request.text),
      )
      .map((each) => each.id);
  }

  async close(): Promise<void> {
    await this.configured?.close();
  }
}
