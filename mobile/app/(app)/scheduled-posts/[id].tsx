import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlannedPostEditor } from '@/components/content/PlannedPostEditor';
import { Editing } from '@/components/shell/EditorScreen';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import { useSavedIn } from '@/hooks/useSaved';

export default function PlannedPostScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePaged('listPosts', { ...useAccountInput(), query: { state: 'scheduled' } });
  return (
    <Editing title={t('content.plannedPost')} query={useSavedIn(list)}>
      {(post) => <PlannedPostEditor post={post} />}
    </Editing>
  );
}
