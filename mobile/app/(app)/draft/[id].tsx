import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftEditor } from '@/components/review/DraftEditor';
import {
  DraftContext,
  DraftOriginal,
  FailureActions,
  ReplyBox,
} from '@/components/review/DraftParts';
import { DraftProgress } from '@/components/review/DraftProgress';
import { Body, DetailScreen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { useRouteInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import { reasonOf } from '@/lib/api-error';

export default function DraftScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApi('getDraft', useRouteInput());
  if (query.data?.state === 'pending' && reasonOf(query.error)?.code !== 'not_found')
    return <DraftEditor draft={query.data} />;
  return (
    <DetailScreen title={t('review.reply')}>
      <Loaded query={query}>
        {(draft) => (
          <Body>
            <Card>
              <DraftOriginal draft={draft} />
              <ReplyBox text={draft.text} source={draft.source} />
              {draft.state === 'failed' ? (
                <FailureActions draft={draft} />
              ) : (
                <DraftProgress draft={draft} />
              )}
            </Card>
            <Card>
              <DraftContext draft={draft} />
            </Card>
          </Body>
        )}
      </Loaded>
    </DetailScreen>
  );
}
