import type { ReactElement } from 'react';
import { FlowList } from '@/components/automations/FlowList';

export default function FlowsScreen(): ReactElement {
  return <FlowList kind="flow" />;
}
