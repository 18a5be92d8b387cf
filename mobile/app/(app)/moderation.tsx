import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlaggedComment } from '@/components/content/FlaggedComment';
import { ListScreen } from '@/components/shell/ListScreen';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('common.moderation')}
      list={usePaged('listFlagged', useAccountInput())}
      empty={{
        icon: 'shield-checkmark-outline',
        title: t('content.nothingIsFlagged'),
        hint: t('content.likelySpamAbuseShow'),
      }}
    >
      {(comment) => <FlaggedComment key={comment.id} comment={comment} />}
    </ListScreen>
  );
}
