import { z } from 'zod';
import { Id, Timestamp } from './common.ts';
import { Reason } from './reasons.ts';

export const SendKind = z.enum(['public_reply', 'private_reply', 'dm']);
export type SendKind = z.infer<typeof SendKind>;

/** Who wrote it: `owner` typed it in this app, `instagram` means the owner typed it there. */
export const SendSource = z.enum([
  'agent',
  'approved',
  'owner',
  'instagram',
  'trigger',
  'live',
  'flow',
  'sequence',
  'broadcast',
]);
export type SendSource = z.infer<typeof SendSource>;

export const SendState = z.enum([
  'waiting',
  'sending',
  'sent',
  'unconfirmed',
  'failed',
  'stopped',
  'skipped',
  'cancelled',
]);
export type SendState = z.infer<typeof SendState>;

export const SendStatus = z.object({
  id: Id,
  state: SendState,
  reason: Reason.nullable(),
  dueAt: Timestamp,
});
export type SendStatus = z.infer<typeof SendStatus>;

/** One person's use of the DM limit. `nextSlotAt` is set while they are at it. */
export const DmMeter = z.object({
  used: z.int(),
  limit: z.int(),
  nextSlotAt: Timestamp.nullable(),
});
export type DmMeter = z.infer<typeof DmMeter>;
