import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';

/** The six tabs: a bar at the bottom, or on a wide screen a sidebar. */
export function MainNav({ isSidebar }: { isSidebar: boolean }): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const { bottom } = useSafeAreaInsets();
  const counts = useApi('countDrafts', useAccountInput()).data;
  const waiting = (counts?.pending ?? 0) + (counts?.failed ?? 0);
  const tabs: [path: string, label: string, icon: IconName, badge?: number][] = [
    ['/', t('common.home'), 'home-outline'],
    ['/review', t('common.review'), 'checkmark-done-outline', waiting],
    ['/inbox', t('common.inbox'), 'chatbubbles-outline'],
    ['/automations', t('common.automations'), 'flash-outline'],
    ['/train', t('common.train'), 'school-outline'],
    ['/more', t('common.more'), 'ellipsis-horizontal-outline'],
  ];
  function handlePress(path: string): void {
    if (router.canDismiss()) router.dismissTo(path);
    else router.navigate(path);
  }
  return (
    <View
      role="tablist"
      className={`border-rule bg-surface ${isSidebar ? 'w-60 gap-1 border-r p-3' : 'flex-row border-t px-1'}`}
      style={{ paddingBottom: bottom }}
    >
      {tabs.map(([path, label, icon, badge]) => {
        const isActive = pathname === path;
        const tone = isActive ? 'action-ink' : 'ink-soft';
        const shape = isSidebar
          ? `flex-row gap-3 rounded-xl px-3 ${isActive ? 'bg-action-tint' : ''}`
          : 'min-w-11 flex-auto justify-center gap-0.5 py-1.5';
        return (
          <Pressable
            key={path}
            role="tab"
            aria-selected={isActive}
            aria-label={badge ? t('common.labelBadgeWaiting', { label, badge }) : label}
            onPress={() => handlePress(path)}
            className={`min-h-12 items-center active:opacity-60 ${shape}`}
          >
            <View>
              <Icon name={icon} size={24} color={tone} />
              {!!badge && (
                <View className="absolute -top-1 left-4 min-w-[17px] items-center rounded-full bg-badge px-1 py-px">
                  <Txt size="tiny" tone="on-action" allowFontScaling={false} numberOfLines={1}>
                    {badge > 99 ? '99+' : badge}
                  </Txt>
                </View>
              )}
            </View>
            <Txt
              size={isSidebar ? 'strong' : 'tiny'}
              tone={tone}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {label}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
