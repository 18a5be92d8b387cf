import type { authRoutes, deviceRoutes } from '@reply-agent/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { wholePage } from '../repositories/paging.ts';
import * as auth from '../services/auth.service.ts';
import * as passkeys from '../services/passkeys.service.ts';
import * as push from '../services/push.service.ts';
import { SignInThrottle } from '../services/sign-in-throttle.ts';
import type { Handlers } from './api.ts';

/** Signing in, and the signed-in device. */
export function authHandlers(
  ctx: Context,
): Pick<Handlers, keyof typeof authRoutes | keyof typeof deviceRoutes> {
  const throttle = new SignInThrottle(ctx.clock);
  return {
    async health() {
      await ctx.db.orm.execute(sql`select 1`);
      const { simulatorUrl, isSignupOpen } = ctx.config;
      return { status: 'ok', isDemo: simulatorUrl !== null, isSignupOpen, simulatorUrl };
    },
    register: ({ body }) => auth.register(ctx, body),
    login: ({ body, request }) => auth.login(ctx, throttle, request.ip, body),
    logout: ({ owner }) => auth.logout(ctx, owner),
    getMe: ({ owner }) => auth.getUser(ctx, owner.userId),
    changePassword: ({ owner, body }) => auth.changePassword(ctx, throttle, owner, body),

    startPasskeyLogin: () => passkeys.startLogin(ctx),
    loginWithPasskey: ({ body }) => passkeys.loginWithPasskey(ctx, body),
    startPasskeyRegistration: ({ owner }) => passkeys.startRegistration(ctx, owner),
    addPasskey: ({ owner, body }) => passkeys.addPasskey(ctx, owner, body),
    listPasskeys: async ({ owner }) => wholePage(await passkeys.listPasskeys(ctx, owner)),
    removePasskey: ({ owner, params }) => passkeys.removePasskey(ctx, owner, params.passkeyId),

    registerDevice: ({ owner, body }) => push.registerDevice(ctx, owner, body.token),
    getPushStatus: ({ owner }) => push.pushStatus(ctx, owner),
    sendTestPush: ({ owner }) => push.sendTestPush(ctx, owner),
    notePushOpened: ({ owner }) => push.notePushOpened(ctx, owner),
  };
}
