import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('common.notFound')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.thereNoSuchPage')}
        hint={t('common.goBackCarryOn')}
      />
    </DetailScreen>
  );
}
