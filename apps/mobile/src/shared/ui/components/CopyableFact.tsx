import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useRoomForText } from './useRoomForText';

interface CopyableFactProps {
  label: string;
  value: string;
  /** Several lines, which take the whole width. */
  long?: boolean;
}

/** A reference that someone will paste elsewhere. */
export function CopyableFact({ label, value, long = false }: CopyableFactProps) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState<boolean>();
  const textRoom = useRoomForText(long ? 400 : 190);
  useAnnouncement(copied ? t('copy.done') : undefined);

  return (
    <FieldFrame error={copied === false ? t('copy.failed') : undefined}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="min-w-0 gap-0.5" style={textRoom}>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text variant={long ? 'body' : 'lead'} selectable>
            {value}
          </Text>
        </View>
        <Button
          compact
          variant="secondary"
          icon={copied ? Check : Copy}
          label={copied ? t('copy.done') : t('copy.short')}
          aria-label={copied ? undefined : t('copy.action', { label })}
          onPress={() => setStringAsync(value).then(setCopied, () => setCopied(false))}
        />
      </View>
    </FieldFrame>
  );
}
