import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/shell/ListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import { NEW_ID } from '@/hooks/useSaved';
import { clockTime } from '@/utils/time';

export default function ScheduledPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePaged('listPosts', { ...useAccountInput(), query: { state: 'scheduled' } });
  return (
    <ListScreen
      title={t('common.scheduledPosts')}
      list={list}
      note={t('content.thesePlansReplyAgent')}
      add={{ label: t('content.planAPost'), path: `/scheduled-posts/${NEW_ID}` }}
      empty={{
        icon: 'calendar-outline',
        title: t('content.nothingPlanned'),
        hint: t('content.noteWhatYouMean'),
      }}
    >
      {(post) => (
        <ListRow
          title={post.scheduledFor ? clockTime(post.scheduledFor) : ''}
          detail={post.caption}
          onPress={() => router.push(`/scheduled-posts/${post.id}`)}
        />
      )}
    </ListScreen>
  );
}
