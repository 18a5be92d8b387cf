import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { Thumbnail } from '@/components/ui/Avatar';
import { Labelled } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { Hint } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';

interface PostPickerProps {
  postId: string | null;
  error: string | undefined;
  onPick: (postId: string) => void;
}

export function PostPicker({ postId, error, onPick }: PostPickerProps): ReactElement {
  const { t } = useTranslation();
  const list = usePaged('listPosts', useAccountInput());
  return (
    <Labelled
      label={t('automations.post')}
      error={error}
      hint={list.data?.find(({ id }) => id === postId)?.caption}
    >
      <Loaded query={list}>
        {(posts) => (
          <FlatList
            horizontal
            data={posts}
            extraData={postId}
            keyExtractor={({ id }) => id}
            onEndReached={list.loadMore}
            ListEmptyComponent={<Hint>{t('automations.accountHasNoPosts')}</Hint>}
            renderItem={({ item }) => (
              <Pressable
                role="radio"
                aria-checked={item.id === postId}
                aria-label={item.caption || t('automations.post')}
                onPress={() => onPick(item.id)}
                className={`rounded-[15px] border-[3px] p-0.5 active:opacity-60 ${item.id === postId ? 'border-action' : 'border-surface'}`}
              >
                <Thumbnail url={item.thumbUrl} size={72} />
              </Pressable>
            )}
          />
        )}
      </Loaded>
    </Labelled>
  );
}
