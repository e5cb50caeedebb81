// In a browser the navigators' own views leave a covered tab within the keyboard's reach, and slow the start with
// headers, animations and frame sizes that no screen of ours uses. The navigators still do all the routing.
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type * as phone from './scenes';

export const stackLayout: typeof phone.stackLayout = ({ state, descriptors }) => (
  <View className="flex-1 bg-page">
    {state.routes.map(({ key }, index) => (
      <View
        key={key}
        aria-hidden={index !== state.index}
        className={index === state.index ? 'flex-1' : 'hidden'}
      >
        {descriptors[key]?.render()}
      </View>
    ))}
  </View>
);

/** Drawn from its first visit on. It keeps its size while it is covered, so it comes back as it was left. */
function TabScene({ focused, render }: { focused: boolean; render?: () => ReactNode }) {
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);
  if (!visited) return null;
  return (
    <View aria-hidden={!focused} className={`absolute inset-0 ${focused ? '' : 'invisible'}`}>
      {render?.()}
    </View>
  );
}

export const tabsLayout: typeof phone.tabsLayout = (tabBar) => (tabs) => (
  <>
    <View className="flex-1 overflow-hidden">
      {/* A screen asks only whether there is a bar: its height is for a phone's keyboard. */}
      <BottomTabBarHeightContext value={0}>
        {tabs.state.routes.map(({ key }, index) => (
          <TabScene key={key} focused={index === tabs.state.index} render={tabs.descriptors[key]?.render} />
        ))}
      </BottomTabBarHeightContext>
    </View>
    {tabBar(tabs)}
  </>
);
