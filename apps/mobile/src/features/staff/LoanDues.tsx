import { asPaise, BALANCE_FIGURES, formatDay, formatRupees, isRepaid } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { countedToNote } from '@/shared/lib/display/loan';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';

/** The figures that an entry moves. Charges and the advance show at zero too, so that a change can be seen. */
export function LoanDues({ loan }: { loan: Loan }) {
  const { t } = useTranslation('staff');
  const { next_due: next, last_instalment: last } = loan;
  const countedTo = countedToNote(loan);
  if (loan.status === 'closed') return null;
  return (
    <>
      {loan.deferred_interest > 0 && <FactRow label={t('loan.deferred')} paise={loan.deferred_interest} />}
      {next && <FactRow label={t('loan.nextDue', { date: formatDay(next.due_date) })} paise={next.amount} />}
      <FactRow label={t('loan.figures.unpaid_charges')} paise={loan.unpaid_charges} />
      <FactRow label={t('loan.figures.advance')} paise={loan.advance} />
      {loan.emi !== null && !isRepaid(loan) && (
        <FactRow label={t('loan.emi', { rate: loan.annual_rate })} paise={loan.emi} />
      )}
      {last && <FactRow label={t('loan.last')} value={formatDay(last.due_date)} />}
      <FactRow label={t('loan.payoff')} paise={loan.payoff_amount} />
      {countedTo ? (
        <Text variant="small" tone="muted">
          {countedTo}
        </Text>
      ) : null}
    </>
  );
}

export function LenderDifference({ loan: { lender_difference: difference } }: { loan: Loan }) {
  const { t } = useTranslation('staff');
  if (!difference) return null;
  const lines = BALANCE_FIGURES.flatMap((name) => {
    const ours = difference.ours[name];
    const theirs = difference.theirs[name] ?? ours;
    if (theirs === ours) return [];
    return t(theirs > ours ? 'loan.difference.more' : 'loan.difference.less', {
      figure: t(`loan.figures.${name}`),
      theirs: formatRupees(theirs),
      ours: formatRupees(ours),
      by: formatRupees(asPaise(Math.abs(theirs - ours))),
    });
  });
  return (
    <Notice
      tone="warning"
      title={t('loan.difference.title', { date: formatDay(difference.as_of) })}
      message={[...lines, t('loan.difference.adopted')].join('\n')}
    />
  );
}
