import type { FlowKind } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/shell/ListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import { NEW_ID } from '@/hooks/useSaved';

export function FlowList({ kind }: { kind: FlowKind }): ReactElement {
  const { t } = useTranslation();
  const list = usePaged('listFlows', { ...useAccountInput(), query: { kind } });
  const words =
    kind === 'flow'
      ? {
          title: t('common.flows'),
          add: t('automations.newFlow'),
          none: t('automations.noFlowsYet'),
          hint: t('automations.flowSendsMessagesWaits'),
        }
      : {
          title: t('common.sequences'),
          add: t('automations.newSequence'),
          none: t('automations.noSequencesYet'),
          hint: t('automations.sequenceSendsDmsWith'),
        };
  return (
    <ListScreen
      title={words.title}
      list={list}
      add={{ label: words.add, path: `/flows/${NEW_ID}?kind=${kind}` }}
      empty={{ icon: 'git-branch-outline', title: words.none, hint: words.hint }}
    >
      {(flow) => (
        <ListRow
          title={flow.name}
          aside={flow.active ? t('automations.active') : t('automations.off')}
          onPress={() => router.push(`/flows/${flow.id}`)}
          detail={`${t('automations.nSteps', { count: flow.steps.length })} · ${t('automations.nInItNow', { n: flow.running })}`}
        />
      )}
    </ListScreen>
  );
}
