import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Absent on a tab's root screen. */
  leave?: 'back' | 'close';
  /** Icon buttons at the right. */
  tools?: ReactNode;
}

/** A screen opened by a link or a reload has nothing behind it. */
export function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TitleBar({ title, subtitle, leave, tools }: TitleBarProps) {
  const { t } = useTranslation();
  const align = leave ? 'text-center' : '';
  return (
    <View className="min-h-14 w-full max-w-column flex-row items-center gap-1 self-center px-2 py-1.5">
      {leave && (
        <IconButton icon={leave === 'back' ? ChevronLeft : X} label={t(leave)} onPress={leaveScreen} />
      )}
      <View className={`flex-1 ${leave ? '' : 'pl-2'}`}>
        <Heading level={1} variant={leave ? 'figure' : 'title'} className={align}>
          {title}
        </Heading>
        {subtitle ? (
          <Text variant="small" tone="muted" className={align}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">{tools}</View>
    </View>
  );
}
