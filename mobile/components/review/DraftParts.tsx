import { describeReason, LIMITS, type Draft } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Avatar, Thumbnail } from '@/components/ui/Avatar';
import { Bubble } from '@/components/ui/Bubble';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useNow } from '@/hooks/useNow';
import { reviewService } from '@/services/review.service';
import { clockTime, shortSpan, timeAgo } from '@/utils/time';

const SURE_FROM = 80;

interface DraftProps {
  draft: Draft;
}

/** Who wrote, where, and how long Instagram still allows. */
export function DraftAuthor({
  draft: { original, expiresAt, dmMeter, post, sourceType },
}: DraftProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const left = expiresAt ? Date.parse(expiresAt) - now : Infinity;
  const facts = [
    sourceType === 'dm' ? t('common.dm') : t('review.comment'),
    expiresAt && left > 0
      ? t('review.spanLeftToReply', { span: shortSpan(left) })
      : timeAgo(original.at, now),
    dmMeter && t('review.usedLimitDmsUsed', dmMeter),
  ];
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <Avatar of={original} size={40} />
      <View className="flex-1">
        <Txt size="strong" numberOfLines={1}>
          {original.username}
        </Txt>
        <Hint
          tone={left < LIMITS.expiringSoonMs || dmMeter?.nextSlotAt ? 'caution-ink' : 'ink-soft'}
        >
          {facts.filter(Boolean).join(' · ')}
        </Hint>
      </View>
      {post && <Thumbnail url={post.thumbUrl} size={44} />}
    </View>
  );
}

/** The follower's message in full, under its author. */
export function DraftOriginal({ draft }: DraftProps): ReactElement {
  return (
    <>
      <View className="flex-row">
        <DraftAuthor draft={draft} />
      </View>
      <Txt selectable>{draft.original.text}</Txt>
    </>
  );
}

interface ReplyBoxProps {
  text: string;
  source: string | null;
}

/** The agent's words, and where they come from. */
export function ReplyBox({ text, source }: ReplyBoxProps): ReactElement {
  return (
    <View className="gap-1.5 rounded-xl bg-action-tint p-3">
      <Txt>{text}</Txt>
      {!!source && (
        <View className="flex-row items-center gap-1">
          <Icon name="document-text-outline" size={14} />
          <Hint numberOfLines={1} className="flex-1">
            {source}
          </Hint>
        </View>
      )}
    </View>
  );
}

interface ConfidenceProps {
  of: Pick<Draft, 'confidence' | 'reason' | 'caution'>;
}

/** The confidence, and why the draft did not simply post. */
export function Confidence({ of: { confidence, reason, caution } }: ConfidenceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <View className="h-1.5 w-14 overflow-hidden rounded-full bg-rule">
          <View
            className={`h-full ${confidence >= SURE_FROM ? 'bg-good' : 'bg-caution'}`}
            style={{ width: `${confidence}%` }}
          />
        </View>
        <Txt size="label" aria-label={t('review.confidenceConfidence', { confidence })}>
          {confidence}%
        </Txt>
        {reason && (
          <Txt
            size="label"
            tone={reason.code === 'supervised' ? 'ink-soft' : 'caution-ink'}
            className="flex-1 text-right"
          >
            {describeReason(reason)}
          </Txt>
        )}
      </View>
      {caution && caution.code !== reason?.code && (
        <View className="flex-row items-center gap-1">
          <Icon name="warning-outline" size={14} color="caution-ink" />
          <Txt size="label" tone="caution-ink" className="flex-1">
            {describeReason(caution)}
          </Txt>
        </View>
      )}
    </View>
  );
}

/** Why a reply failed, and what can still be done. */
export function FailureActions({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const retry = useAction(reviewService.retry);
  const dismiss = useAction(reviewService.reject);
  return (
    <>
      {draft.reason && (
        <Txt size="label" tone="danger-ink">
          {describeReason(draft.reason)}
        </Txt>
      )}
      <View className="flex-row gap-2">
        <Button
          look="outlined"
          isSmall
          className="flex-1"
          label={t('review.dismiss')}
          onPress={() => dismiss.run(draft)}
        />
        {draft.canRetry ? (
          <Button
            isSmall
            className="flex-[2]"
            icon="refresh"
            label={t('common.retry')}
            isBusy={retry.isBusy}
            onPress={() => retry.run(draft)}
          />
        ) : (
          <Button
            isSmall
            className="flex-[2]"
            icon="logo-instagram"
            label={t('common.openInInstagram')}
            onPress={() => Linking.openURL(draft.instagramUrl)}
          />
        )}
      </View>
    </>
  );
}

/** The post, and what was said before this message. */
export function DraftContext({ draft: { id, post } }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const thread = useApi('getDraftThread', { params: { id } });
  return (
    <>
      {post && (
        <View className="flex-row items-center gap-3">
          <Thumbnail url={post.thumbUrl} size={88} />
          <Hint numberOfLines={5} className="flex-1">
            {post.caption}
          </Hint>
        </View>
      )}
      <Loaded query={thread}>
        {({ items }) =>
          items.length === 0 ? (
            <Hint>{t('review.nothingSaidBefore')}</Hint>
          ) : (
            items.map((line) => (
              <Bubble
                key={line.id}
                isOurs={line.isOurs}
                text={line.text}
                caption={`${line.username} · ${clockTime(line.at)}`}
              />
            ))
          )
        }
      </Loaded>
    </>
  );
}
