import {
  describeReason,
  type BulkDecision,
  type BulkResult,
  type Draft,
  type DraftFilter,
  type Reason,
} from '@reply-agent/contract';
import { apiQuery } from '@/hooks/useApi';
import { call } from '@/lib/api';
import { messageOf, reasonOf } from '@/lib/api-error';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { ask, notify } from '@/store/overlay.store';
import { follow, setLeaving, unfollow } from '@/store/review.store';
import { keepUnsent } from '@/store/unsent.store';
import { newKey } from '@/utils/keys';
import { clockTime } from '@/utils/time';

type DraftCall = { params: { id: string }; body: { version: number } };

/** Every decision names the version that the owner saw. */
function on({ id, version }: Draft): DraftCall {
  return { params: { id }, body: { version } };
}

/** The card leaves at once, and comes back if the server refuses. */
async function decide(draft: Draft, send: () => Promise<Draft>): Promise<void> {
  setLeaving(draft, true);
  try {
    const decided = await send();
    keepUnsent(draft.id, undefined);
    queryClient.setQueryData(apiQuery('getDraft', { params: { id: draft.id } }).queryKey, decided);
    if (draft.state === 'pending')
      follow({ key: draft.id, accountId: draft.accountId, at: Date.now(), draft: decided });
  } catch (error: unknown) {
    setLeaving(draft, false);
    throw error;
  }
}

function offerOwnMessage(reason: Reason): Promise<boolean> {
  const slot = reason.freesAt
    ? i18n.t('review.theirNextSlotAt', { time: clockTime(String(reason.freesAt)) })
    : '';
  return ask({
    title: describeReason(reason),
    body: `${slot} ${i18n.t('review.whatYouSendYourself')}`.trim(),
    action: i18n.t('review.sendAsMyOwn'),
  });
}

export const reviewService = {
  /** Approves, with new text if given. Resolves to false if the owner backs out at the DM limit. */
  async approve(draft: Draft, text = draft.text, remember = false): Promise<boolean> {
    const withText = { ...on(draft), body: { version: draft.version, text, remember } };
    try {
      await decide(draft, () =>
        text === draft.text && !remember
          ? call('approveDraft', on(draft))
          : call('editDraft', withText),
      );
    } catch (error: unknown) {
      const reason = reasonOf(error);
      if (reason?.code !== 'dm_limit' && reason?.code !== 'opted_out') throw error;
      if (!(await offerOwnMessage(reason))) return false;
      await decide(draft, () => call('sendDraftAsOwner', withText));
    }
    return true;
  },

  reject: (draft: Draft): Promise<void> => decide(draft, () => call('rejectDraft', on(draft))),
  sendNow: (draft: Draft): Promise<Draft> => call('sendDraftNow', on(draft)),

  async undo(draft: Draft): Promise<void> {
    await call('undoDraft', on(draft));
    unfollow(draft.id);
  },

  async retry(draft: Draft): Promise<void> {
    const retried = await call('retryDraft', on(draft)).catch(async (error: unknown) => {
      if (reasonOf(error)?.code !== 'may_have_posted') throw error;
      const isSure = await ask({
        title: i18n.t('review.mayHaveGoneOut'),
        body: `${messageOf(error)}.`,
        action: i18n.t('review.retryAnyway'),
      });
      return isSure
        ? call('retryDraft', { ...on(draft), body: { version: draft.version, isConfirmed: true } })
        : null;
    });
    if (retried)
      notify(
        retried.state === 'posted'
          ? i18n.t('review.hadBeenPostedAfter')
          : i18n.t('review.backQueueApprove'),
      );
  },

  /** Decides several drafts, and returns each one's result. */
  async decideMany(
    accountId: string,
    action: 'approve' | 'reject',
    drafts: Draft[],
  ): Promise<BulkResult['items']> {
    const bulk = (kind: BulkDecision['action'], chosen: Draft[]): Promise<BulkResult> =>
      call('decideDrafts', {
        params: { id: accountId },
        body: { action: kind, drafts: chosen.map(({ id, version }) => ({ id, version })) },
      });
    const { items } = await bulk(action, drafts);
    const done = items.flatMap(({ draft, refusal }) => (draft && !refusal ? draft : []));
    async function undo(): Promise<void> {
      const late = (await bulk('undo', done)).items.filter(({ refusal }) => refusal).length;
      if (late > 0) notify(i18n.t('review.nCouldNotUndone', { n: late }), true);
    }
    const label =
      action === 'approve'
        ? i18n.t('review.nApproved', { n: done.length })
        : i18n.t('review.nRejected', { n: done.length });
    if (done.length > 0) follow({ key: newKey(), accountId, at: Date.now(), label, undo });
    return items;
  },

  async rejectMatching(accountId: string, filter: DraftFilter, upTo: string): Promise<void> {
    const params = { id: accountId };
    const { count, batchId } = await call('rejectMatchingDrafts', {
      params,
      body: { ...filter, upTo },
    });
    follow({
      key: batchId,
      accountId,
      at: Date.now(),
      label: i18n.t('review.nRejected', { n: count }),
      undo: () => call('undoRejectMatching', { params, body: { batchId } }),
    });
  },
};
