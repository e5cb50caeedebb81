import type { Stack } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';

import type { TabBarProps } from '../components/TabBar';

// On a phone each navigator draws its screens itself, in the platform's own views.
export const stackLayout: ComponentProps<typeof Stack>['layout'] = undefined;

export const tabsLayout = (
  _tabBar: (props: TabBarProps) => ReactNode,
): ComponentProps<typeof Tabs>['layout'] => undefined;
