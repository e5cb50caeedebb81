import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';

/** A tab's `tabBarIcon` option. */
export const tabIcon = (icon: Glyph) =>
  function TabIcon({ focused }: { focused: boolean }) {
    return <Icon icon={icon} size={22} tone={focused ? 'navy' : 'muted'} />;
  };

export interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  descriptors: Record<string, { options: BottomTabNavigationOptions }>;
}

/** For `<Tabs tabBar={(props) => <TabBar {...props} />}>`. Reads `title`, `tabBarIcon`, `tabBarBadge` and `href: null`. */
export function TabBar({ state, descriptors, navigation }: TabBarProps) {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options ?? {};
    if (StyleSheet.flatten(options.tabBarItemStyle)?.display === 'none') return null;

    const { title = route.name, tabBarBadge } = options;
    const unread = Number(tabBarBadge) > 99 ? '99+' : tabBarBadge;
    const focused = index === state.index;
    const tone = focused ? 'navy' : 'muted';
    const open = () => {
      // The tab's own stack hears this, and returns to its root on a second press.
      const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!focused && !press.defaultPrevented) navigation.navigate(route.name, route.params);
    };

    return (
      <Selectable
        key={route.key}
        role="tab"
        aria-label={unread ? t('tabWithUnread', { tab: title, unread }) : title}
        selected={focused}
        onPress={open}
        className="min-h-14 flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
      >
        <View
          className={`h-8 w-14 items-center justify-center rounded-card ${focused ? 'bg-tint-strong' : 'bg-white'}`}
        >
          {options.tabBarIcon?.({ focused, color: palette[tone], size: 22 })}
        </View>
        <Text variant="tab" tone={tone}>
          {title}
        </Text>
        {unread ? <Badge count={unread} /> : null}
      </Selectable>
    );
  });

  return (
    <View
      role="navigation"
      aria-label={t('mainNavigation')}
      className="border-t border-line bg-white"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs}
      </View>
    </View>
  );
}

function Badge({ count }: { count: number | string }) {
  return (
    <View className="absolute left-1/2 top-1 ml-1 min-w-[18px] items-center rounded-full bg-error px-1 py-px">
      <Text variant="tab" tone="white" className="web:whitespace-nowrap">
        {count}
      </Text>
    </View>
  );
}
