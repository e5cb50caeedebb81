import { REMINDER_DAYS } from '@edloan/domain';
import { type AlertPrefs, alertPrefsReply } from '@edloan/domain/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api, newKey } from '@/shared/lib/api';
import { queryClient, queryKeys, useAlertPrefs } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Notice } from '@/shared/ui/components/Notice';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { SwitchRow } from '@/shared/ui/components/SwitchRow';
import { Text } from '@/shared/ui/components/Text';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';

import { PermissionNotice } from './PermissionNotice';

export function AlertSettingsScreen() {
  const { t } = useTranslation('alerts');
  const prefs = useAlertPrefs();
  return (
    <Screen title={t('settings.title')} leave="back">
      <ScrollBody>
        <StaleDataNotice query={prefs} />
        <PermissionNotice />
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
  const saving = useMutation({
    // Quick taps are sent one after another, so the last one wins.
    scope: { id: 'alert-prefs' },
    mutationFn: ({ due_days, activity, tranche }: AlertPrefs) =>
      api.put('/alert-prefs', alertPrefsReply, { due_days, activity, tranche }, { idempotencyKey: newKey() }),
    async onSuccess(reply) {
      await queryClient.cancelQueries({ queryKey: queryKeys.alertPrefs });
      queryClient.setQueryData(queryKeys.alertPrefs, reply);
    },
  });
  const shown = saving.isPending ? saving.variables : saved;
  const change = (part: Partial<AlertPrefs>) => saving.mutate({ ...shown, ...part });
  const setDay = (day: number, on: boolean) =>
    change({ due_days: REMINDER_DAYS.filter((each) => (each === day ? on : shown.due_days.includes(each))) });

  return (
    <>
      {saving.error && (
        <Notice tone="error" title={t('settings.saveFailed')} message={saving.error.message} />
      )}
      <SectionLabel>{t('settings.reminders')}</SectionLabel>
      <RowGroup>
        {REMINDER_DAYS.map((day) => (
          <SwitchRow
            key={day}
            label={t('settings.daysBefore', { count: day })}
            value={shown.due_days.includes(day)}
            disabled={disabled}
            onChange={(on) => setDay(day, on)}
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
            label={t(`settings.${name}`)}
            hint={t(`settings.${name}Hint`)}
            value={shown[name]}
            disabled={disabled}
            onChange={(on) => change({ [name]: on })}
          />
        ))}
      </RowGroup>
    </>
  );
}
