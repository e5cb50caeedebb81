import { type AmountToPay, type Day, formatDay, formatRupees } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { countedToNote } from '@/shared/lib/display/loan';
import { sentences } from '@/shared/lib/display/sentences';
import { useSchedule } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Divider';
import { Fact } from '@/shared/ui/components/Fact';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Text } from '@/shared/ui/components/Text';

interface TotalCardProps {
  loan: Loan;
  toPay: AmountToPay;
  today: Day;
}

/** The one amount to send, and what it is made of. */
export function TotalCard({ loan, toPay: { overdue, charges, instalment, total }, today }: TotalCardProps) {
  const { t } = useTranslation('loans');
  const { overdue_since: since, next_due: next, advance } = loan;
  const payBy = instalment?.amount === total && instalment.due_date > today ? instalment.due_date : null;
  const isEstimate = useSchedule(loan.id).data?.items.some(
    (row) => row.estimated && row.due_date === instalment?.due_date,
  );
  const notes = sentences(
    since && countedToNote(loan),
    next &&
      !instalment &&
      t('pay.later', { amount: formatRupees(next.amount), date: formatDay(next.due_date) }),
    advance > 0 && t('pay.advance', { amount: formatRupees(advance) }),
    isEstimate && t('pay.estimated'),
    instalment && t('pay.autoDebit'),
  );

  return (
    <Card variant="raised" role="region" aria-label={t('pay.total')} className="gap-3">
      <Fact
        label={payBy ? t('pay.by', { date: formatDay(payBy) }) : t('pay.now')}
        paise={total}
        variant="display"
        tone="navy"
      />
      {total > 0 && <Divider />}
      {since && <FactRow label={t('pay.overdue', { date: formatDay(since) })} paise={overdue} tone="error" />}
      {charges > 0 && <FactRow label={t('facts.charges')} paise={charges} />}
      {instalment && (
        <FactRow
          label={t('pay.instalment', { date: formatDay(instalment.due_date) })}
          paise={instalment.amount}
        />
      )}
      {notes !== '' && (
        <Text variant="small" tone="muted">
          {notes}
        </Text>
      )}
    </Card>
  );
}
