import { formatDay } from '@edloan/domain';
import type { InboxAlert } from '@edloan/domain/contract';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '@/shared/lib/display/time';
import { pathOf, useLoan } from '@/shared/lib/queries';
import { useInbox } from '@/shared/lib/queries/inbox';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Heading } from '@/shared/ui/components/Heading';
import { IconTile } from '@/shared/ui/components/IconTile';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';

import { alertIcon } from './alertIcon';

/** A payment, a reminder or other news of a loan, with what the loan owes now. */
export function AlertScreen() {
  const { t } = useTranslation('alerts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, alerts } = useInbox();
  const alert = alerts?.find((each) => each.id === id);

  return (
    <Screen title={t('alert.title')} leave="back">
      <ScrollBody>
        {alert && <AlertInFull alert={alert} />}
        {query.isPending && <LoadingState />}
        {query.isLoadingError && <ErrorState message={query.error.message} onRetry={query.refetch} />}
        {alerts && !alert && (
          <EmptyState icon={SearchX} title={t('alert.missing')} message={t('alert.missingHelp')} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function AlertInFull({ alert }: { alert: InboxAlert }) {
  const { t } = useTranslation('alerts');
  const tab = alert.kind === 'due_reminder' ? 'schedule' : 'summary';
  return (
    <>
      <Card className="gap-2">
        <IconTile icon={alertIcon(alert)} />
        <Heading variant="figure">{alert.title}</Heading>
        <Text selectable>{alert.body}</Text>
        <Text variant="small" tone="muted">
          {formatTimestamp(alert.created_at)}
        </Text>
      </Card>
      <OwedNow loanId={alert.loan_id} />
      <Button
        variant="secondary"
        label={t(`alert.open.${tab}`)}
        onPress={() => router.navigate(pathOf('alerts/loan', alert.loan_id, `?tab=${tab}`))}
      />
    </>
  );
}

function OwedNow({ loanId }: { loanId: string }) {
  const { t } = useTranslation('alerts');
  const query = useLoan(loanId);
  if (!query.data) return null;
  const { overdue_amount, unpaid_charges, next_due } = query.data;
  if (!next_due && overdue_amount + unpaid_charges === 0) return null;
  return (
    <>
      <SectionLabel>{t('alert.now')}</SectionLabel>
      <StaleDataNotice query={query} />
      <Card className="gap-3">
        {overdue_amount > 0 && <FactRow label={t('alert.overdue')} paise={overdue_amount} tone="error" />}
        {unpaid_charges > 0 && <FactRow label={t('alert.charges')} paise={unpaid_charges} />}
        {next_due && (
          <FactRow
            label={t('alert.nextDue', { date: formatDay(next_due.due_date) })}
            paise={next_due.amount}
          />
        )}
      </Card>
    </>
  );
}
