import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveEditor } from '@/components/automations/LiveEditor';
import { Editing } from '@/components/shell/EditorScreen';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';

export default function LiveScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Editing title={t('common.liveAutomation')} query={useApi('getSettings', useAccountInput())}>
      {(settings) => <>{settings && <LiveEditor settings={settings} />}</>}
    </Editing>
  );
}
