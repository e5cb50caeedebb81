import type { TrancheStatus } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/shared/ui/components/Notice';

import { statusName } from '../display';

/** For a screen's `pinned`: a move was refused because the request had changed since it was read. */
export function OvertakenNotice({ status }: { status: TrancheStatus }) {
  const { t } = useTranslation('tranches');
  return (
    <View className="px-4 pb-2">
      <Notice tone="error" message={t('write.overtaken', { status: statusName(status) })} />
    </View>
  );
}
