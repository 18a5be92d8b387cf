import { createHmac } from 'node:crypto';
import { z } from 'zod';
import {
  accountOf,
  createAccount,
  createCode,
  createGrant,
  createPost,
  isOnProfile,
} from '../world/content.ts';
import { nextId, type Account, type Grant, type Post } from '../world/state.ts';
import { ControlError, existing, type World } from '../world/world.ts';
import { account, at, command, username } from './command.ts';

/** An account as the controls describe it. */
export interface AccountInfo extends Pick<Account, 'id' | 'username' | 'name' | 'isProfessional'> {
  isSubscribed: boolean;
  liveId: string | null;
  /** Newest first. */
  posts: { id: string; caption: string }[];
}

const APP_REMOVED_SUBCODE = 458;

function describe(account: Account): AccountInfo {
  const { id, username, name, isProfessional } = account;
  const posts = account.posts.filter(isOnProfile).map(({ id, caption }) => ({ id, caption }));
  return {
    id,
    username,
    name,
    isProfessional,
    isSubscribed: account.subscribedFields.length > 0,
    liveId: account.live?.id ?? null,
    posts: posts.reverse(),
  };
}

function grantsOf(world: World, key: string): Grant[] {
  const { id } = accountOf(world, key);
  return [...world.state.grants.values()].filter((grant) => grant.accountIds.has(id));
}

/** Controls for accounts, their media and their logins. */
export const accountCommands = {
  addAccount: command(
    {
      username: username.optional(),
      name: z.string().optional(),
      isProfessional: z.boolean().default(true),
    },
    (world, input) => {
      const created = createAccount(world, input);
      const post = createPost(world, created, { caption: 'New mugs are in.', productType: 'FEED' });
      return { ...describe(created), postId: post.id };
    },
  ),

  account: command({ account }, (world, input) => describe(accountOf(world, input.account))),

  publish: command(
    { account, caption: z.string().default(''), isReel: z.boolean().default(false), at },
    (world, { caption, isReel, at: createdAt, ...input }) => {
      const productType = isReel ? 'REELS' : 'FEED';
      const owner = accountOf(world, input.account);
      return { id: createPost(world, owner, { caption, productType, createdAt }).id };
    },
  ),

  boost: command({ postId: z.string() }, (world, { postId }) => {
    const { account: owner, caption, picture } = existing(world.state.posts, postId, 'post');
    const boost: Post['boost'] = { adId: nextId(world.state, 'ad'), originalId: postId };
    return { id: createPost(world, owner, { caption, picture, boost, productType: 'AD' }).id };
  }),

  goLive: command({ account }, (world, input) => {
    const owner = accountOf(world, input.account);
    owner.live ??= createPost(world, owner, { caption: 'Live', productType: 'LIVE' });
    return { id: owner.live.id };
  }),

  endLive: command({ account }, (world, input) => {
    accountOf(world, input.account).live = null;
  }),

  authorize: command(
    { accounts: z.array(account), redirectUri: z.string().optional() },
    (world, { accounts, redirectUri }) => ({ code: createCode(world, accounts, redirectUri) }),
  ),

  issueToken: command({ accounts: z.array(account) }, (world, { accounts }) => {
    const { token, userId } = createGrant(world, accounts);
    return { token, userId };
  }),

  revokeTokens: command(
    { account, subcode: z.int().default(APP_REMOVED_SUBCODE) },
    (world, input) => {
      for (const grant of grantsOf(world, input.account)) grant.deadSubcode = input.subcode;
    },
  ),

  setSubscribed: command({ account, isSubscribed: z.boolean() }, (world, input) => {
    const fields = ['comments', 'live_comments', 'messages'];
    accountOf(world, input.account).subscribedFields = input.isSubscribed ? fields : [];
  }),

  sendCallback: command(
    {
      account,
      path: z.string().startsWith('/'),
      naming: z.enum(['account', 'user']).default('account'),
    },
    (world, { path, naming, ...input }) => {
      const { id } = accountOf(world, input.account);
      const userId = naming === 'account' ? id : grantsOf(world, id).at(-1)?.userId;
      if (!userId) throw new ControlError('The account has never been connected.');
      const claims = {
        algorithm: 'HMAC-SHA256',
        issued_at: Math.floor(world.now() / 1000),
        user_id: userId,
      };
      const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
      const signature = createHmac('sha256', world.options.appSecret)
        .update(payload)
        .digest('base64url');
      return world.webhooks.post(path, {
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: `signed_request=${signature}.${payload}`,
      });
    },
  ),
};
