import { PUSH_CATEGORY, type PushData, type PushStatus } from '@reply-agent/contract';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Expo } from 'expo-server-sdk';
import type { Context, Owner } from '../context.ts';
import { accounts, devices, pushStates, type DeviceRow } from '../db/schema/index.ts';
import { followAccounts } from '../repositories/push.repository.ts';

export interface Push {
  title: string;
  body: string;
  data: PushData;
  badge?: number;
}

async function relay(ctx: Context): Promise<Expo> {
  // The SDK reads its address from this variable, once, when it is loaded.
  process.env.EXPO_BASE_URL = ctx.config.pushUrl;
  const sdk = await import('expo-server-sdk');
  return new sdk.Expo(
    ctx.config.pushAccessToken ? { accessToken: ctx.config.pushAccessToken } : {},
  );
}

/** Keeps what the relay said of a device, and forgets a device whose token is dead. */
async function noteResult(
  ctx: Context,
  device: DeviceRow,
  error: string | null,
  ticketId: string | null,
): Promise<void> {
  const isThis = eq(devices.token, device.token);
  await (error === 'DeviceNotRegistered'
    ? ctx.db.orm.delete(devices).where(isThis)
    : ctx.db.orm.update(devices).set({ lastError: error, ticketId }).where(isThis));
}

/** Sends a push to the devices that meet a condition. */
export async function sendPush(ctx: Context, where: SQL, push: Push): Promise<void> {
  for (const device of await ctx.db.orm.select().from(devices).where(where)) {
    const message = {
      ...push,
      to: device.token,
      priority: 'high',
      sound: 'default',
      categoryId: PUSH_CATEGORY,
    } as const;
    const [ticket] = await (await relay(ctx)).sendPushNotificationsAsync([message]).catch(() => []);
    if (ticket?.status === 'ok') await noteResult(ctx, device, null, ticket.id);
    else
      await noteResult(
        ctx,
        device,
        ticket ? (ticket.details?.error ?? 'Refused') : 'The push relay could not be reached',
        null,
      );
  }
}

/** Reads the receipts of the last pushes, which is where Apple and Google report dead tokens and bad keys. */
export async function checkReceipts(ctx: Context): Promise<void> {
  for (const device of await ctx.db.orm.select().from(devices).where(isNotNull(devices.ticketId))) {
    const ticketId = device.ticketId ?? '';
    const receipt = (await (await relay(ctx)).getPushNotificationReceiptsAsync([ticketId]))[
      ticketId
    ];
    if (receipt)
      await noteResult(
        ctx,
        device,
        receipt.status === 'ok' ? null : (receipt.details?.error ?? 'Refused'),
        null,
      );
  }
}

export async function pushStatus(ctx: Context, owner: Owner): Promise<PushStatus> {
  const [device] = await ctx.db.orm
    .select()
    .from(devices)
    .where(eq(devices.sessionId, owner.sessionId));
  return { isRegistered: device !== undefined, lastError: device?.lastError ?? null };
}

export async function registerDevice(
  ctx: Context,
  owner: Owner,
  token: string,
): Promise<PushStatus> {
  const { userId, sessionId } = owner;
  await ctx.db.transaction(async (tx) => {
    await tx.delete(devices).where(and(eq(devices.sessionId, sessionId), sql`token <> ${token}`));
    await tx
      .insert(devices)
      .values({ token, userId, sessionId })
      .onConflictDoUpdate({ target: devices.token, set: { userId, sessionId } });
    await followAccounts(tx, ctx.clock.now());
  });
  return pushStatus(ctx, owner);
}

export async function sendTestPush(ctx: Context, owner: Owner): Promise<PushStatus> {
  await sendPush(ctx, eq(devices.sessionId, owner.sessionId), {
    title: 'Reply Agent',
    body: 'Notifications work on this phone.',
    data: {},
  });
  return pushStatus(ctx, owner);
}

export async function notePushOpened(ctx: Context, owner: Owner): Promise<void> {
  const owned = ctx.db.orm
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.userId, owner.userId));
  await ctx.db.orm
    .update(pushStates)
    .set({ unopened: 0 })
    .where(inArray(pushStates.accountId, owned));
}
