import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Editing } from '@/components/shell/EditorScreen';
import { SubscriberEditor } from '@/components/subscribers/SubscriberEditor';
import { useRouteInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';

export default function SubscriberScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Editing title={t('subscribers.subscriber')} query={useApi('getSubscriber', useRouteInput())}>
      {(person) => <>{person && <SubscriberEditor person={person} />}</>}
    </Editing>
  );
}
