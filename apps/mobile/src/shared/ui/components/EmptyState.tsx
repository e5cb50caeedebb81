import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';

import type { StateTone } from '../theme';
import { Button, type ButtonAction } from './Button';
import { Heading } from './Heading';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: Glyph;
  tone?: StateTone;
  action?: ButtonAction;
}

export function EmptyState({ title, message, icon = Inbox, tone, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <IconTile icon={icon} tone={tone} large />
      <Heading className="mt-2 max-w-full text-center">{title}</Heading>
      {message ? (
        <Text tone="muted" className="w-full max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" className="mt-3" {...action} />}
    </View>
  );
}
