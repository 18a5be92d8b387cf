import { z } from 'zod';
import { byteLength, DmText, Id, Timestamp, typedText } from './common.ts';
import { LIMITS } from './limits.ts';
import { defineRoutes } from './route.ts';

export const Mode = z.enum(['auto', 'supervised']);
export type Mode = z.infer<typeof Mode>;

function within(range: { min: number; max: number }): z.ZodInt {
  const message = `Choose a whole number from ${range.min} to ${range.max}.`;
  return z.int(message).min(range.min, message).max(range.max, message);
}

/** Whether this is an IANA zone such as `Europe/Lisbon`. */
export function isTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const EditableSettings = z.object({
  mode: Mode,
  threshold: within(LIMITS.threshold),
  replyDelaySec: within(LIMITS.replyDelaySec),
  dmLimitPerPerson: within(LIMITS.dmLimitPerPerson),
  liveDmEnabled: z.boolean(),
  liveDmText: z.union([z.literal(''), DmText]),
  /** Whether a person's first unreviewed agent DM in 24 hours ends with `noticeText`. */
  noticeEnabled: z.boolean(),
  noticeText: typedText(LIMITS.noticeBytes)
    .min(1, 'Write the notice, or turn it off.')
    .refine(
      (text) => byteLength(text) <= LIMITS.noticeBytes,
      `Use at most ${LIMITS.noticeBytes} bytes.`,
    ),
  timeZone: z.string().max(64),
});

export const SettingsChange = EditableSettings.extend({
  timeZone: EditableSettings.shape.timeZone.refine(
    isTimeZone,
    'Use a time zone such as Europe/Lisbon.',
  ),
}).partial();
export type SettingsChange = z.infer<typeof SettingsChange>;

export const AgentSettings = EditableSettings.extend({
  accountId: Id,
  enabled: z.boolean(),
  /** The kill switch's version. */
  version: z.int(),
  switchedAt: Timestamp.nullable(),
});
export type AgentSettings = z.infer<typeof AgentSettings>;

export const SwitchRequest = z.object({
  enabled: z.boolean(),
  discardStopped: z.boolean().optional(),
  /** Switching on is refused if the switch has changed since. Switching off never is. */
  version: z.int().optional(),
});
export type SwitchRequest = z.infer<typeof SwitchRequest>;

export const SwitchResult = z.object({
  enabled: z.boolean(),
  /** Sends that are now stopped. */
  stopped: z.int(),
  /** Requests that were already with Instagram and have not been settled. */
  inFlight: z.int(),
  version: z.int(),
  switchedAt: Timestamp.nullable(),
});
export type SwitchResult = z.infer<typeof SwitchResult>;

/** What the owner's own history says about a threshold or a DM limit. The app computes per value. */
export const SettingsEvidence = z.object({
  /** The last 200 drafts that the owner decided. `canPost` is false if another rule would hold it. */
  reviews: z.array(
    z.object({ confidence: z.int(), canPost: z.boolean(), wasApprovedUnchanged: z.boolean() }),
  ),
  /** For last week: how many people wanted at most `dms` automatic DMs in their busiest 24 hours. */
  dmPeaks: z.array(z.object({ dms: z.int(), people: z.int() })),
});
export type SettingsEvidence = z.infer<typeof SettingsEvidence>;

export const settingsRoutes = defineRoutes({
  getSettings: {
    method: 'GET',
    path: '/accounts/:id/settings',
    summary: 'The agent’s settings',
    response: AgentSettings,
  },
  updateSettings: {
    method: 'PUT',
    path: '/accounts/:id/settings',
    summary: 'Change the fields given; never the kill switch',
    body: SettingsChange,
    response: AgentSettings,
  },
  getSettingsEvidence: {
    method: 'GET',
    path: '/accounts/:id/settings/evidence',
    summary: 'Past reviews and DM peaks',
    response: SettingsEvidence,
  },
  setSwitch: {
    method: 'POST',
    path: '/accounts/:id/kill',
    summary: 'Set the kill switch',
    body: SwitchRequest,
    response: SwitchResult,
  },
  stopAllAccounts: {
    method: 'POST',
    path: '/accounts/kill-all',
    summary: 'Switch off every account of the user',
    response: SwitchResult.pick({ stopped: true, inFlight: true }),
  },
  catchUp: {
    method: 'POST',
    path: '/accounts/:id/catch-up',
    summary: 'Decide again, once, what arrived while off; agent drafts are held',
    response: z.object({ count: z.int() }),
  },
});
