import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/ui/components/Notice';

import { useChangePrefs, useFailedChanges } from './prefsChanges';

/** The inbox shows it too, since a change can fail after she has gone back there. */
export function UnsavedSettingsNotice() {
  const { t } = useTranslation(['alerts', 'common']);
  const changePrefs = useChangePrefs();
  const { failed, dismiss } = useFailedChanges();
  if (!failed[0]) return null;
  return (
    <Notice
      tone="error"
      title={t('settings.saveFailed', { settings: failed.map(({ label }) => label).join(', ') })}
      message={failed[0].cause}
      action={{ label: t('common:retry'), onPress: () => failed.forEach((each) => changePrefs(each)) }}
      secondAction={{ label: t('settings.dismiss'), onPress: dismiss }}
    />
  );
}
