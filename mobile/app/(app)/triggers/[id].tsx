import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TriggerEditor } from '@/components/automations/TriggerEditor';
import { Editing } from '@/components/shell/EditorScreen';
import { useSaved } from '@/hooks/useSaved';

export default function TriggerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Editing title={t('automations.trigger')} query={useSaved('getTrigger')}>
      {(trigger) => <TriggerEditor trigger={trigger} />}
    </Editing>
  );
}
