import { createHmac } from 'node:crypto';
import { accountOf, createGrant } from '../world/content.ts';
import type { Grant } from '../world/state.ts';
import { HOUR_MS } from '../world/world.ts';
import { param, type Call, type Operation } from './call.ts';
import { ERRORS, GraphError, invalid } from './errors.ts';
import { select } from './fields.ts';
import { page } from './paging.ts';
import { accountView } from './views.ts';

const SCOPES = ['instagram_basic', 'instagram_manage_comments', 'instagram_manage_messages'];

/** The grant behind the call's token, which must be alive and match any `appsecret_proof`. */
export function authenticate(call: Call): Grant {
  const grant = call.world.state.grants.get(call.token);
  if (!grant) throw new GraphError(ERRORS.badToken);
  if (grant.deadSubcode) throw new GraphError({ ...ERRORS.badToken, subcode: grant.deadSubcode });
  const proof = param(call, 'appsecret_proof');
  const { appSecret } = call.world.options;
  if (
    proof !== undefined &&
    proof !== createHmac('sha256', appSecret).update(call.token).digest('hex')
  ) {
    throw invalid('Invalid appsecret_proof provided in the API argument');
  }
  return grant;
}

function exchangeCode(call: Call): object | string {
  const { world } = call;
  const { appId, appSecret } = world.options;
  if (param(call, 'client_id') !== appId || param(call, 'client_secret') !== appSecret) {
    throw new GraphError({ code: 1, message: 'Error validating client secret.' });
  }
  const code = param(call, 'code') ?? '';
  const login = world.state.codes.get(code);
  if (!login || world.now() - login.issuedAt > HOUR_MS) {
    throw invalid('This authorization code has been used or has expired.');
  }
  const redirectUri = param(call, 'redirect_uri');
  if (login.redirectUri && redirectUri && redirectUri !== login.redirectUri) {
    throw invalid('The redirect_uri is not identical to the one used in the OAuth dialog request.');
  }
  world.state.codes.delete(code);
  const { token, userId } = createGrant(world, login.accountIds);
  if (call.fault?.type !== 'numeric_user_id') return { access_token: token, token_type: 'bearer' };
  return `{"access_token":"${token}","token_type":"bearer","user_id":${userId}}`;
}

function inspectToken({ world, token }: Call, grant: Grant | undefined): object {
  const { appId, appSecret } = world.options;
  if (token !== `${appId}|${appSecret}`) throw new GraphError(ERRORS.badToken);
  if (!grant) return { data: { is_valid: false, scopes: [] } };
  const isFaulted = world.faults.active(grant.accountIds).some(({ type }) => type === 'dead_token');
  return {
    data: {
      app_id: appId,
      type: 'SYSTEM_USER',
      user_id: grant.userId,
      is_valid: grant.deadSubcode === null && !isFaulted,
      expires_at: 0,
      scopes: SCOPES,
      granular_scopes: SCOPES.map((scope) => ({ scope, target_ids: [...grant.accountIds] })),
    },
  };
}

function describeUser(call: Call): object {
  const { userId } = authenticate(call);
  const user = { id: userId, name: 'System user', client_business_id: `55${userId.slice(2)}` };
  return select(user, param(call, 'fields') ?? 'name');
}

function listAccounts(call: Call): object {
  return page(call, {
    path: 'me/assigned_instagram_accounts',
    items: [...authenticate(call).accountIds].reverse(),
    view: (id) => accountView(call, accountOf(call.world, id)),
    defaultFields: 'id',
  });
}

/** The calls that are about a login rather than about one account. */
export function loginOperation(call: Call): Operation | undefined {
  const { grants, codes } = call.world.state;
  const accountIds = grants.get(call.token)?.accountIds;
  switch (`${call.node}/${call.edge}`) {
    case 'oauth/access_token': {
      const login = codes.get(param(call, 'code') ?? '');
      return { kind: 'exchange', accountIds: login?.accountIds, run: () => exchangeCode(call) };
    }
    case 'debug_token/': {
      const grant = grants.get(param(call, 'input_token') ?? '');
      return {
        kind: 'debug_token',
        accountIds: grant?.accountIds,
        run: () => inspectToken(call, grant),
      };
    }
    case 'me/':
      return { kind: 'me', accountIds, run: () => describeUser(call) };
    case 'me/assigned_instagram_accounts':
      return { kind: 'accounts', accountIds, run: () => listAccounts(call) };
    default:
      return undefined;
  }
}
