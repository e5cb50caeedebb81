import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { palette, stateColours } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface ConcernCardProps {
  tone: 'error' | 'warning' | 'info';
  icon: Glyph;
  title: string;
  detail: string;
  whose?: string;
  /** Names what a press opens, where the title does not say. */
  opens?: string;
  onPress: () => void;
  /** Under the part that is pressed, so it may hold buttons. */
  children?: ReactNode;
}

export function ConcernCard({
  tone,
  icon,
  title,
  detail,
  whose,
  opens,
  onPress,
  children,
}: ConcernCardProps) {
  const { strong, soft } = stateColours[tone];
  return (
    <View className="rounded-card" style={{ backgroundColor: palette[soft] }}>
      <Pressable role="button" onPress={() => onPress()} className="gap-0.5 px-4 py-3 active:opacity-60">
        <View className="flex-row items-center gap-2">
          <Icon icon={icon} tone={strong} />
          <Text variant="lead" tone={strong} className="flex-1">
            {title}
          </Text>
          {!opens && <Icon icon={ChevronRight} tone={strong} />}
        </View>
        <Text variant="small">{detail}</Text>
        {whose ? <Text variant="small">{whose}</Text> : null}
        {opens ? (
          <View className="flex-row items-center gap-0.5 pt-1">
            <Text variant="strong" tone={strong} className="shrink">
              {opens}
            </Text>
            <Icon icon={ChevronRight} size={18} tone={strong} />
          </View>
        ) : null}
      </Pressable>
      {children ? <View className="gap-3 px-4 pb-4">{children}</View> : null}
    </View>
  );
}
