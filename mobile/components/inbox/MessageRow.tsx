import {
  describeReason,
  type Message,
  type SendSource,
  type SendState,
} from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Bubble } from '@/components/ui/Bubble';
import { Hint } from '@/components/ui/Txt';
import { i18n } from '@/lib/i18n';
import { clockTime } from '@/utils/time';

function attachmentLabel(attachment: string): string {
  const labels: Record<string, string> = {
    image: i18n.t('inbox.photo'),
    ephemeral: i18n.t('inbox.viewOncePhoto'),
    video: i18n.t('inbox.video'),
    audio: i18n.t('inbox.voiceNote'),
    story_reply: i18n.t('inbox.replyToYourStory'),
    story_mention: i18n.t('inbox.storyMention'),
  };
  return (
    labels[attachment] ??
    (/share|post|reel|story/.test(attachment)
      ? i18n.t('inbox.sharedPost')
      : i18n.t('inbox.attachmentSeeInstagram'))
  );
}

function captionOf({ source, state, confidence, reason, sentAt }: Message): string {
  const senders: Record<SendSource, string> = {
    agent: i18n.t('inbox.agentConfidence', { confidence }),
    approved: i18n.t('inbox.agentApprovedByYou'),
    owner: i18n.t('common.you'),
    instagram: i18n.t('inbox.youInInstagram'),
    trigger: i18n.t('inbox.keywordTrigger'),
    live: i18n.t('common.liveAutomation'),
    flow: i18n.t('common.flow'),
    sequence: i18n.t('common.sequence'),
    broadcast: i18n.t('common.broadcast'),
  };
  const states: Partial<Record<SendState, string>> = {
    waiting: i18n.t('inbox.waiting'),
    sending: i18n.t('common.sending'),
    sent: i18n.t('common.sent'),
    failed: i18n.t('common.failed'),
  };
  return [
    source && senders[source],
    state && states[state],
    source && reason && describeReason(reason),
    clockTime(sentAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

function noteOf({ direction, reason }: Message): string | null {
  if (!reason || ['nothing_to_answer', 'owner_answered'].includes(reason.code)) return null;
  const words = { reason: describeReason(reason) };
  return direction === 'in'
    ? i18n.t('inbox.agentDidNotAnswer', words)
    : i18n.t('inbox.automaticMessageNotSent', words);
}

/** A message, with a note if it got no reply, and its draft if one is waiting. */
export function MessageRow({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { direction, sender, state, attachment, pendingDraft } = message;
  const isOurs = direction === 'out';
  const text = [attachment && `[${attachmentLabel(attachment)}]`, message.text]
    .filter(Boolean)
    .join(' ');
  const note = !isOurs || state === 'skipped' ? noteOf(message) : null;
  return (
    <View className="gap-2 px-4 py-1.5">
      {state !== 'skipped' && (
        <Bubble
          isOurs={isOurs}
          isUnsent={state !== 'sent'}
          text={text || (isOurs ? t('inbox.automaticMessage') : t('inbox.emptyMessage'))}
          caption={captionOf(message)}
          icon={sender === 'agent' ? 'sparkles' : sender === 'automation' ? 'flash' : undefined}
        />
      )}
      {!!note && (
        <Hint tone="caution-ink" className="px-6 text-center">
          {note}
        </Hint>
      )}
      {pendingDraft && (
        <Pressable
          role="button"
          onPress={() => router.push(`/draft/${pendingDraft.id}`)}
          className="active:opacity-60"
        >
          <Bubble
            isOurs
            isUnsent
            icon="create-outline"
            text={pendingDraft.text}
            caption={t('inbox.draftTapToReview')}
          />
        </Pressable>
      )}
    </View>
  );
}
