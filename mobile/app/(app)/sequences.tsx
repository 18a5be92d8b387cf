import type { ReactElement } from 'react';
import { FlowList } from '@/components/automations/FlowList';

export default function SequencesScreen(): ReactElement {
  return <FlowList kind="sequence" />;
}
