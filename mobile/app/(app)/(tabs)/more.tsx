import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/shell/Screen';
import { TabScreen } from '@/components/shell/TabScreen';
import { LinkRow, RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const groups: [path: string, label: string, icon: IconName][][] = [
    [
      ['/flows', t('common.flows'), 'git-branch-outline'],
      ['/sequences', t('common.sequences'), 'list-outline'],
      ['/broadcasts', t('common.broadcasts'), 'megaphone-outline'],
    ],
    [
      ['/posts', t('common.posts'), 'grid-outline'],
      ['/scheduled-posts', t('common.scheduledPosts'), 'calendar-outline'],
      ['/products', t('common.products'), 'pricetag-outline'],
    ],
    [
      ['/moderation', t('common.moderation'), 'shield-outline'],
      ['/activity', t('common.activity'), 'time-outline'],
      ['/analytics', t('common.analytics'), 'stats-chart-outline'],
    ],
    [['/settings', t('common.settings'), 'settings-outline']],
  ];
  return (
    <TabScreen title={t('common.more')}>
      <Body>
        {groups.map((links, index) => (
          <RowGroup key={index}>
            {links.map(([path, label, icon]) => (
              <LinkRow key={path} icon={icon} label={label} onPress={() => router.push(path)} />
            ))}
          </RowGroup>
        ))}
      </Body>
    </TabScreen>
  );
}
