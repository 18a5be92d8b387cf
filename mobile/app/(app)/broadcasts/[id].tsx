import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BroadcastEditor } from '@/components/automations/BroadcastEditor';
import { BroadcastReport } from '@/components/automations/BroadcastParts';
import { Editing } from '@/components/shell/EditorScreen';
import { useSaved } from '@/hooks/useSaved';

export default function BroadcastScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Editing title={t('common.broadcast')} query={useSaved('getBroadcast')}>
      {(broadcast) =>
        !broadcast || ['draft', 'scheduled'].includes(broadcast.state) ? (
          <BroadcastEditor broadcast={broadcast} />
        ) : (
          <BroadcastReport broadcast={broadcast} />
        )
      }
    </Editing>
  );
}
