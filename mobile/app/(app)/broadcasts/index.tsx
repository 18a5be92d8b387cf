import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { broadcastSummary } from '@/components/automations/BroadcastParts';
import { ListScreen } from '@/components/shell/ListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import { NEW_ID } from '@/hooks/useSaved';

export default function BroadcastsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePaged('listBroadcasts', useAccountInput());
  return (
    <ListScreen
      title={t('common.broadcasts')}
      list={list}
      add={list.data && { label: t('automations.newBroadcast'), path: `/broadcasts/${NEW_ID}` }}
      empty={{
        icon: 'megaphone-outline',
        title: t('automations.noBroadcastsYet'),
        hint: t('automations.sendOneDmPeople'),
      }}
    >
      {(broadcast) => (
        <ListRow
          title={broadcast.text}
          detail={broadcastSummary(broadcast)}
          onPress={() => router.push(`/broadcasts/${broadcast.id}`)}
        />
      )}
    </ListScreen>
  );
}
