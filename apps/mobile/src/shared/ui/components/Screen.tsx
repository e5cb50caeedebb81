import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { KeyboardStickyView } from './keyboard';
import { type Refresh, ScreenFrameContext } from './screenFrame';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface ScreenProps extends Partial<TitleBarProps> {
  /** Stays put under the title: a tab strip, a stepper, a search field. It brings its own padding. */
  pinned?: ReactNode;
  /** Buttons pinned at the bottom, above the keyboard. */
  actions?: ReactNode;
  /** Pull to refresh in the body on phones; a button in the title bar on the web. */
  refresh?: Refresh;
  children: ReactNode;
}

export function Screen({ title, tools, pinned, actions, refresh, children, ...titleBar }: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [measuredBar, setMeasuredBar] = useState(0);
  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;
  const frame = actions
    ? { refresh, bottomInset: 0, actionBarHeight: measuredBar }
    : { refresh, bottomInset: homeBar, actionBarHeight: 0 };

  const allTools = (
    <>
      {refresh && Platform.OS === 'web' && (
        <IconButton
          icon={RefreshCw}
          label={t('refresh')}
          busy={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      )}
      {tools}
    </>
  );

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {title !== undefined && <TitleBar title={title} tools={allTools} {...titleBar} />}
      {pinned ? <View className="w-full max-w-column self-center">{pinned}</View> : null}
      <View className="flex-1">
        <ScreenFrameContext value={frame}>{children}</ScreenFrameContext>
      </View>
      {actions ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? homeBar }}>
          <View className="border-t border-line bg-white" style={{ paddingBottom: homeBar }}>
            <View
              className="w-full max-w-column gap-2 self-center px-4 py-3"
              onLayout={({ nativeEvent }) => setMeasuredBar(nativeEvent.layout.height)}
            >
              {actions}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
