import { FlowKind } from '@reply-agent/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlowEditor } from '@/components/automations/FlowEditor';
import { Editing } from '@/components/shell/EditorScreen';
import { useSaved } from '@/hooks/useSaved';

export default function FlowScreen(): ReactElement {
  const { t } = useTranslation();
  const kind = FlowKind.catch('flow').parse(useLocalSearchParams().kind);
  return (
    <Editing title={t('common.flow')} query={useSaved('getFlow')}>
      {(flow) => <FlowEditor flow={flow} kind={flow?.kind ?? kind} />}
    </Editing>
  );
}
