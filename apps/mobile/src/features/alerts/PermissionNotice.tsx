import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useRegistration } from '@/shared/lib/services/push/useLiveSession';
import { useSession } from '@/shared/lib/session';
import { Notice } from '@/shared/ui/components/Notice';

/** Says so where reminders cannot reach a closed app. */
export function PermissionNotice() {
  const { t } = useTranslation('alerts');
  const registration = useRegistration();
  if (useSession().role === 'staff') return null;
  if (Platform.OS === 'web') return <Notice message={t('settings.browser')} />;
  if (registration.data?.push_token !== null) return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('settings.refusedTitle')}
      message={t('settings.refused')}
      action={{ label: t('settings.openSettings'), onPress: () => Linking.openSettings() }}
      secondAction={{ label: t('settings.checkAgain'), onPress: registration.refetch }}
    />
  );
}
