import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import { palette, stateColours } from '../theme';
import type { ButtonAction } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const toneIcons = { info: Info, warning: TriangleAlert, error: CircleAlert, success: CircleCheck };

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof toneIcons;
  icon?: Glyph;
  action?: ButtonAction;
  secondAction?: ButtonAction;
}

export function Notice({ message, title, tone = 'info', icon, action, secondAction }: NoticeProps) {
  const { strong, soft } = stateColours[tone];
  const actions = [action, secondAction].filter((given) => given !== undefined);
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className="flex-row gap-2.5 rounded-field border-l-4 p-3"
      style={{ backgroundColor: palette[soft], borderLeftColor: palette[strong] }}
    >
      <Icon icon={icon ?? toneIcons[tone]} size={18} tone={strong} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" tone={strong}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {actions.length > 0 && (
          <View className="-mb-3 flex-row flex-wrap gap-x-6">
            {actions.map(({ label, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => onPress()}
                className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
              >
                <Text variant="label" tone={strong} className="underline">
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
