import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { Spinner } from './Spinner';

/** Skeleton cards where the content will be. */
export function LoadingState({ cards = 2, label }: { cards?: number; label?: string }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={label ?? t('loading')} className="gap-4">
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} className="gap-4">
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 items-center justify-center rounded-field bg-tint">
              {index === 0 && <Spinner />}
            </View>
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-tint-strong" />
              <View className="h-3 w-2/5 rounded-full bg-tint" />
            </View>
          </View>
          <View className="h-14 rounded-field bg-tint" />
        </Card>
      ))}
    </View>
  );
}
