import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListScreen } from '@/components/shell/ListScreen';
import { Thumbnail } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { usePaged } from '@/hooks/useApi';
import { call } from '@/lib/api';
import { clockTime } from '@/utils/time';

export default function PostsScreen(): ReactElement {
  const { t } = useTranslation();
  const input = useAccountInput();
  const sync = useAction(() => call('syncPosts', input));
  return (
    <ListScreen
      title={t('common.posts')}
      list={usePaged('listPosts', input)}
      actions={
        <Button
          look="plain"
          isSmall
          label={t('content.refresh')}
          isBusy={sync.isBusy}
          onPress={sync.run}
        />
      }
      empty={{
        icon: 'grid-outline',
        title: t('content.noPostsYet'),
        hint: t('content.whatYouPublishOn'),
      }}
    >
      {({ caption, publishedAt, thumbUrl, permalink }) => (
        <ListRow
          title={publishedAt ? clockTime(publishedAt) : ''}
          detail={caption}
          leading={<Thumbnail url={thumbUrl} size={64} />}
          onPress={permalink ? () => Linking.openURL(permalink) : undefined}
        />
      )}
    </ListScreen>
  );
}
