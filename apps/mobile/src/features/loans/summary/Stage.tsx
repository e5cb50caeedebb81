import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/shared/ui/components/Chip';
import { Heading } from '@/shared/ui/components/Heading';
import { Text } from '@/shared/ui/components/Text';

interface StageProps {
  title: string;
  about?: string;
  current?: boolean;
  last?: boolean;
  children?: ReactNode;
}

/** A step on a rail. */
export function Stage({ title, about, current = false, last = false, children }: StageProps) {
  const { t } = useTranslation('loans');
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center gap-1 pt-1">
        <View
          className={`h-3.5 w-3.5 rounded-full ${current ? 'border-4 border-teal' : 'border-2 border-line-strong'}`}
        />
        {!last && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 gap-1.5 ${last ? '' : 'pb-4'}`}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Heading level={3} variant="strong" tone="ink" className="max-w-full">
            {title}
          </Heading>
          {current && <Chip label={t('plan.now')} tone="success" />}
        </View>
        {about ? (
          <Text variant="small" tone="muted">
            {about}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
