import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/shared/ui/components/ProgressBar';
import { Spinner } from '@/shared/ui/components/Spinner';
import { Text } from '@/shared/ui/components/Text';

export function Opening({ progress }: { progress?: number }) {
  const { t } = useTranslation('viewer');
  return (
    <View className="w-full max-w-80 flex-1 justify-center gap-3 self-center p-4">
      {progress === undefined ? <Spinner /> : <ProgressBar label={t('downloading')} fraction={progress} />}
      <Text tone="muted" className="text-center">
        {t(progress === undefined ? 'opening' : 'downloading')}
      </Text>
    </View>
  );
}
