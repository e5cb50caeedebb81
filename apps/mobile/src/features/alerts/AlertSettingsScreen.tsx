import { REMINDER_DAYS } from '@edloan/domain';
import { type AlertPrefs, type AlertPrefsChange, withPrefsChange } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { useAlertPrefs } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { SwitchRow } from '@/shared/ui/components/SwitchRow';
import { Text } from '@/shared/ui/components/Text';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';

import { PermissionNotice } from './PermissionNotice';
import { useChangePrefs, usePendingChanges } from './prefsChanges';
import { UnsavedSettingsNotice } from './UnsavedSettingsNotice';

export function AlertSettingsScreen() {
  const { t } = useTranslation('alerts');
  const prefs = useAlertPrefs();
  return (
    <Screen title={t('settings.title')} leave="back">
      <ScrollBody>
        <StaleDataNotice query={prefs} />
        <PermissionNotice />
        <UnsavedSettingsNotice />
        {prefs.data && <Switches saved={prefs.data} />}
        {prefs.isPending && <LoadingState />}
        {prefs.isLoadingError && <ErrorState message={prefs.error.message} onRetry={prefs.refetch} />}
      </ScrollBody>
    </Screen>
  );
}

function Switches({ saved }: { saved: AlertPrefs }) {
  const { t } = useTranslation('alerts');
  const disabled = !useOnline();
  const changePrefs = useChangePrefs();
  const shown = usePendingChanges().reduce((prefs, { change }) => withPrefsChange(prefs, change), saved);
  const switchFor = (label: string, changeTo: (on: boolean) => AlertPrefsChange) => ({
    label,
    disabled,
    onChange: (on: boolean) => changePrefs({ label, change: changeTo(on) }),
  });

  return (
    <>
      <SectionLabel>{t('settings.reminders')}</SectionLabel>
      <RowGroup>
        {REMINDER_DAYS.map((day) => (
          <SwitchRow
            key={day}
            value={shown.due_days.includes(day)}
            {...switchFor(t('settings.daysBefore', { count: day }), (on) =>
              on ? { due_days_on: [day] } : { due_days_off: [day] },
            )}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="muted" className="-mt-2 px-1">
        {t('settings.when')}
      </Text>
      <SectionLabel>{t('settings.updates')}</SectionLabel>
      <RowGroup>
        {(['activity', 'tranche'] as const).map((name) => (
          <SwitchRow
            key={name}
            hint={t(`settings.${name}Hint`)}
            value={shown[name]}
            {...switchFor(t(`settings.${name}`), (on) => ({ [name]: on }))}
          />
        ))}
      </RowGroup>
    </>
  );
}
