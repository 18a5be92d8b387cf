import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { z } from 'zod';
import { checked } from '../control/command.ts';
import { GRAPH_VERSION } from '../graph/call.ts';
import { avatarPath } from '../pictures.ts';
import { createCode } from '../world/content.ts';
import type { Account } from '../world/state.ts';
import type { World } from '../world/world.ts';
import { hiddenFields, sendPage } from './layout.ts';

const DENIAL = {
  error: 'access_denied',
  error_reason: 'user_denied',
  error_description: 'Permissions error',
};

const choiceSchema = z.object({
  decision: z.enum(['allow', 'cancel']),
  account: z.union([z.string(), z.array(z.string())]).default([]),
});

function accountChoice({ id, username, isProfessional }: Account): string {
  return html`<label class="row choice">
    <img class="avatar" alt="" src="${avatarPath(username)}" />
    <span class="grow"
      >${username}<small>${isProfessional ? 'Professional' : 'Personal'} account</small></span
    >
    <input type="checkbox" name="account" value="${id}" />
  </label>`;
}

function dialog(world: World, login: Record<string, string | undefined>): string {
  return html`<main class="narrow">
    <form class="card" method="post" action="/dialog/oauth">
      <h2>Choose the accounts to share</h2>
      <small>The app will be able to read and answer their comments and messages.</small>
      !${hiddenFields(login)} !${[...world.state.accounts.values()].map(accountChoice)}
      <button class="filled" name="decision" value="allow">Allow</button>
      <button name="decision" value="cancel">Cancel</button>
    </form>
  </main>`;
}

/** Serves the login dialog, in which an owner shares any number of accounts or cancels. */
export function serveDialog(server: FastifyInstance, world: World): void {
  const loginSchema = z.object({
    client_id: z.literal(world.options.appId, 'This app id is not known.'),
    config_id: z.literal(world.options.configId, 'This configuration is not known.'),
    response_type: z.literal('code'),
    redirect_uri: z.url({ protocol: /^https?$/ }),
    state: z.string().optional(),
  });

  for (const path of ['/dialog/oauth', `/${GRAPH_VERSION}/dialog/oauth`]) {
    server.get(path, (request, reply) => {
      const body = dialog(world, checked(loginSchema, request.query));
      return sendPage(reply, 'Connect Instagram', 'Simulated: no real account is involved.', body);
    });
  }

  server.post('/dialog/oauth', (request, reply) => {
    const { redirect_uri: redirectUri, state } = checked(loginSchema, request.body);
    const { decision, account } = checked(choiceSchema, request.body);
    const outcome =
      decision === 'allow' ? { code: createCode(world, [account].flat(), redirectUri) } : DENIAL;
    const target = new URL(redirectUri);
    for (const [name, value] of Object.entries(outcome)) target.searchParams.set(name, value);
    if (state !== undefined) target.searchParams.set('state', state);
    return reply.redirect(`${target.href}#_=_`, 303);
  });
}
