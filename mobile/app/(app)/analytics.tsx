import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RateChart } from '@/components/insights/RateChart';
import { SentimentPie } from '@/components/insights/SentimentPie';
import { Body, DetailScreen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Segmented } from '@/components/ui/Segmented';
import { Hint } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';

export default function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('7');
  const query = useApi('getAnalytics', { ...useAccountInput(), query: { days: Number(period) } });
  return (
    <DetailScreen title={t('common.analytics')}>
      <Body>
        <Segmented
          label={t('insights.period')}
          options={Object.fromEntries([7, 14, 30].map((n) => [n, t('common.nDays', { n })]))}
          value={period}
          onChange={setPeriod}
        />
        <Loaded query={query}>
          {({ days, sentiment }) =>
            days.every(({ received }) => received === 0) ? (
              <EmptyState
                icon="stats-chart-outline"
                title={t('insights.nothingToChartYet')}
                hint={t('insights.figuresAppearOnceComments')}
              />
            ) : (
              <>
                <Card title={t('insights.autoReplyRate')}>
                  <Hint>{t('insights.eachDaysCommentsDms')}</Hint>
                  <RateChart days={days} />
                </Card>
                <Card title={t('insights.commentSentiment')}>
                  <SentimentPie sentiment={sentiment} />
                </Card>
              </>
            )
          }
        </Loaded>
      </Body>
    </DetailScreen>
  );
}
