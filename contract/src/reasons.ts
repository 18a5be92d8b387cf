import { z } from 'zod';

/**
 * Why something was held, skipped, failed, changed or refused, in plain words. `{{name}}` takes the
 * parameter of that name. The app, pushes and API errors all word reasons from this table.
 */
const WORDING = {
  // Held for review
  supervised: 'Supervised mode',
  low_confidence: 'Low confidence',
  conversation_paused: 'AI is paused in this conversation',
  guardrail: 'Guardrail: {{guardrail}}',
  complaint: 'Looks like a complaint',
  flagged: 'Flagged as spam or abuse',
  unsupported_fact: 'Has a price, number or link that your sources lack',
  writer_unavailable: 'The model server did not answer, so this is the built-in draft',
  not_indexed: 'Your knowledge is still being indexed',
  source_changed: 'The answer behind this draft was changed or deleted',
  stopped: 'Stopped when the agent was switched off',
  caught_up: 'Arrived while the agent was off',
  held_by_owner: 'You held this reply',
  from_backup: 'Restored from a backup, so it may have been answered already',
  retried: 'Back for another try',

  // Skipped or cancelled
  switched_off: 'The agent was off',
  nothing_to_answer: 'Nothing to answer',
  opted_out: 'This person asked for no automatic messages',
  opted_in: 'This person asked for automatic messages again',
  human_requested: 'This person asked for a human, so the AI is paused here',
  dm_limit: 'DM limit reached',
  duplicate: 'The same answer is already waiting for this person',
  public_reply_limit: 'This person already had 3 automatic replies on this post today',
  dm_not_sent: 'The DM did not go out, so the public reply was left out',
  stale: 'Waited for more than 24 hours',
  trigger_answers: 'A keyword trigger answers this, so the agent stays out',
  live_dm_off: 'The live DM is off',
  live_dm_repeat: 'This person already had the DM for this broadcast',
  other_app: 'Another app controls this conversation',
  comment_hidden: 'The comment was hidden',
  message_unsent: 'The message was unsent',
  message_edited: 'The message was edited after this reply was drafted',
  owner_answered: 'You answered this yourself',
  automation_off: 'The automation was switched off or deleted',
  discarded: 'Discarded when the agent was switched on',
  rejected_by_owner: 'You rejected this draft',
  cancelled_by_owner: 'You cancelled this message',
  no_answer: 'This person did not write back within 7 days, so the flow ended',
  flow_not_started: 'This person is already in that flow, or it is switched off',
  disconnected: 'The account was disconnected',
  restored: 'Ended when a backup was restored, since it may have gone on after it',

  // Waiting or failed
  window_closed: 'Instagram’s time to reply has passed',
  hourly_budget: 'Waiting for the hourly sending budget',
  token_expired: 'Instagram’s connection has expired. Reconnect to resume sending',
  token_revoked: 'Instagram’s connection was removed. Reconnect to resume sending',
  sending_blocked: 'Instagram has blocked sending for now',
  throttled: 'Instagram asked us to slow down',
  messages_access_off: 'Turn on “Allow access to messages” in Instagram, then reconnect',
  permission_missing: 'A permission is missing. Reconnect and allow everything asked',
  unreachable: 'Instagram could not be reached',
  unconfirmed: 'Waiting for Instagram to confirm',
  not_confirmed: 'Not confirmed by Instagram',
  already_replied: 'This comment has already had its one private reply',
  comment_unavailable: 'The comment was deleted or can no longer be answered',
  person_unavailable: 'This person cannot be messaged',
  text_refused: 'Instagram refused this text',
  instagram_refused: 'Instagram refused this reply (code {{errorCode}})',
  processing_failed: 'Something went wrong while reading this message',

  // Files that could not be read
  file_type: 'Choose a PDF, DOCX, TXT or CSV file',
  file_empty: 'This file has no text to learn from',
  file_scanned: 'This PDF holds pictures of text, such as a scan. Upload a copy with real text',
  file_password: 'This file is password-protected. Upload a copy without the password',
  file_damaged:
    'This file is damaged or is not a {{type}} file. Save it again and upload that copy',
  file_unclosed_quote: 'A quotation mark in row {{row}} is not closed. Fix it and upload again',
  file_too_complex: 'This file unpacks to more than can be read. Split it into smaller files',
  file_too_slow: 'This file took too long to read. Split it into smaller files',
  file_too_many_entries: 'This file has more than {{limit}} entries. Upload the ones you need',

  // The owner's changes
  agent_off: 'Agent switched off',
  agent_on: 'Agent switched on',
  mode_changed: 'Mode changed from {{from}} to {{to}}',
  threshold_changed: 'Threshold changed from {{from}}% to {{to}}%',
  delay_changed: 'Reply delay changed from {{from}} s to {{to}} s',
  dm_limit_changed: 'DM limit changed from {{from}} to {{to}}',
  draft_approved: 'Draft approved',
  draft_edited: 'Draft edited and approved',
  ai_paused: 'AI paused in this conversation',
  ai_resumed: 'AI resumed in this conversation',

  // Refused requests
  invalid_input: '{{detail}}',
  unauthorized: 'Sign in to continue',
  not_from_meta: 'The signature or verify token is wrong',
  not_found: 'Not found',
  too_large: 'That is too large. The limit is {{limit}}',
  rate_limited: 'Too many requests. Try again in a minute',
  server_error: 'Something went wrong on the server. Try again',
  wrong_credentials: 'Wrong email or password',
  wrong_password: 'That is not your current password',
  email_taken: 'That email already has an account',
  signup_closed: 'Sign-up is closed on this server. Ask its operator for an account',
  plan_required: 'This needs the Pro plan',
  professional_account_required: 'Professional account required',
  account_taken: 'Another user has connected this Instagram account',
  draft_conflict: 'This draft has changed or was decided elsewhere',
  too_late: 'Too late: this reply has already gone out or ended',
  connect_expired: 'That connection attempt has expired. Start again',
  instagram_not_set_up: 'This server has no Meta app set up. Ask its operator',
  not_subscribed: 'Instagram is not sending this account’s comments and DMs. Reconnect',
  passkey_refused: 'That passkey was not accepted',
  already_started: 'This broadcast has already started',
  holding_reply: 'A holding reply needs its own review',
  switch_on_first: 'Switch the agent on first',
  switch_conflict: 'The switch was changed elsewhere. Check it and try again',
  may_have_posted:
    'Instagram never confirmed this reply, so it may have gone out. Check before sending it again',
} as const;

export type ReasonCode = keyof typeof WORDING;
export const ReasonCode = z.enum(Object.keys(WORDING) as [ReasonCode, ...ReasonCode[]]);

/** A code and its parameters, side by side: `{ code: 'dm_limit', freesAt: '…' }`. */
export const Reason = z.object({ code: ReasonCode }).catchall(z.union([z.string(), z.number()]));
export type Reason = z.infer<typeof Reason>;

/** The reason as a sentence without a full stop. */
export function describeReason(reason: Reason): string {
  return WORDING[reason.code].replace(/\{\{(\w+)\}\}/g, (_match, name: string) =>
    String(reason[name] ?? ''),
  );
}

/** Every error's body. A conflict also carries the object as it now stands, such as `draft`. */
export const ErrorBody = z.looseObject({
  error: z.looseObject({ code: ReasonCode, message: z.string() }),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
