import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { StateTone } from '../theme';
import { type Glyph, Icon } from './Icon';
import { IconTile } from './IconTile';
import { phoneLabel } from './phoneLabel';
import { Text } from './Text';
import { useRoomForText } from './useRoomForText';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: StateTone;
  /** At the right, in place of the chevron. It may be a control only where the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  /** More lines under the detail. */
  children?: ReactNode;
}

const rowClasses = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({ title, detail, icon, tone, trailing, children, ...press }: ListRowProps) {
  const { onPress, disabled } = press;
  const textRoom = useRoomForText(96);
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="gap-0.5" style={textRoom}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );

  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      aria-label={phoneLabel(press['aria-label'])}
      onPress={() => onPress()}
      className={`${rowClasses} active:bg-tint ${disabled ? 'opacity-40' : ''}`}
    >
      {content}
    </Pressable>
  );
}
