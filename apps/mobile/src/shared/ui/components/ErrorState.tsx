import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title={title ?? t('loadFailed')}
        message={message ?? t('checkConnection')}
        action={onRetry && { label: t('retry'), onPress: onRetry }}
      />
    </View>
  );
}
