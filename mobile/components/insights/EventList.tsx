import { describeReason, type EventDetail, type EventKind } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Txt } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import type { ColorName } from '@/hooks/useColors';
import { clockTime } from '@/utils/time';

const MARKS: Record<EventKind, [IconName, ColorName]> = {
  received: ['arrow-down-circle-outline', 'ink-soft'],
  drafted: ['sparkles-outline', 'action-ink'],
  posted: ['checkmark-circle-outline', 'good-ink'],
  held: ['eye-outline', 'caution-ink'],
  skipped: ['remove-circle-outline', 'ink-soft'],
  error: ['alert-circle-outline', 'danger-ink'],
  changed: ['person-circle-outline', 'action-ink'],
};

/** The screen that shows what an event is about. */
function pathOf({ refType, refId, subscriberId }: EventDetail): string {
  if (refType === 'draft') return `/draft/${refId}`;
  if (refType === 'dm' || refType === 'conversation') return `/conversation/${subscriberId}`;
  return subscriberId ? `/subscribers/${subscriberId}` : '/settings';
}

function EventRow({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const { kind, reason, device, username } = event;
  const [icon, color] = MARKS[kind];
  const what = {
    received: event.refType === 'dm' ? t('insights.dmReceived') : t('insights.commentReceived'),
    drafted: t('insights.drafted'),
    posted: t('common.posted'),
    held: t('insights.held'),
    skipped: t('insights.skipped'),
    error: t('insights.error'),
    changed: t('common.you'),
  }[kind];
  const why = [
    reason && describeReason(reason),
    reason?.freesAt && t('insights.nextSlotAtTime', { time: clockTime(String(reason.freesAt)) }),
    device,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={username ? `${what} · ${username}` : what}
      aside={clockTime(event.at)}
      detail={event.text}
      leading={<Icon name={icon} color={color} />}
      onPress={() => router.push(pathOf(event))}
    >
      {!!why && (
        <Txt size="label" tone={kind === 'error' ? 'danger-ink' : 'ink'}>
          {why}
        </Txt>
      )}
    </ListRow>
  );
}

/** An account's events, newest first. */
export function EventList({ kind }: { kind?: EventKind | undefined }): ReactElement {
  const { t } = useTranslation();
  const list = usePaged('listEvents', { ...useAccountInput(), query: { kind } });
  return (
    <PagedList
      list={list}
      empty={{
        icon: 'pulse-outline',
        title: t('insights.nothingYet'),
        hint: t('insights.eachCommentDmShows'),
      }}
    >
      {(event) => <EventRow event={event} />}
    </PagedList>
  );
}
