import { type AmountToPay, type Day, formatDay, formatRupees } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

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
  const notes = [
    next &&
      !instalment &&
      t('pay.later', { amount: formatRupees(next.amount), date: formatDay(next.due_date) }),
    advance > 0 && t('pay.advance', { amount: formatRupees(advance) }),
    instalment && t('pay.autoDebit'),
  ].filter(Boolean);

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
      {notes.length > 0 && (
        <Text variant="small" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
