import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { pathOf, useAbout, useUnreadCount } from '@/shared/lib/queries';
import { pushChannel } from '@/shared/lib/services/push';
import { useSession } from '@/shared/lib/session';

import { TabBar, type TabBarProps, tabIcon } from '../components/TabBar';
import { Text } from '../components/Text';
import { tabsLayout } from './scenes';

const icons = {
  loans: tabIcon(GraduationCap),
  queue: tabIcon(ListChecks),
  alerts: tabIcon(Bell),
  calculator: tabIcon(Calculator),
  profile: tabIcon(UserRound),
};

function DemoStrip() {
  const { t } = useTranslation('auth');
  if (!useAbout().data?.demo) return null;
  return (
    <Text variant="tab" tone="muted" className="bg-tint text-center">
      {t('demo.strip')}
    </Text>
  );
}

const tabBar = (props: TabBarProps) => (
  <>
    <DemoStrip />
    <TabBar {...props} />
  </>
);

export function MainTabs() {
  const { t } = useTranslation();
  const isStaff = useSession().role === 'staff';
  const unread = useUnreadCount();
  const tab = (name: keyof typeof icons) => ({ title: t(`tabs.${name}`), tabBarIcon: icons[name] });

  // Here, so that a reminder tapped while the app is locked waits for the sign-in.
  useEffect(
    () =>
      pushChannel.onReminderOpened((loanId) =>
        router.navigate(pathOf('loans', loanId), { withAnchor: true }),
      ),
    [],
  );

  return (
    <Tabs
      initialRouteName={isStaff ? 'queue' : 'loans'}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={tabBar}
      layout={tabsLayout(tabBar)}
    >
      <Tabs.Screen name="loans" options={{ ...tab('loans'), ...(isStaff && { href: null }) }} />
      <Tabs.Screen name="queue" options={{ ...tab('queue'), ...(!isStaff && { href: null }) }} />
      <Tabs.Screen name="alerts" options={{ ...tab('alerts'), tabBarBadge: unread || undefined }} />
      <Tabs.Screen name="calculator" options={tab('calculator')} />
      <Tabs.Screen name="profile" options={tab('profile')} />
    </Tabs>
  );
}
