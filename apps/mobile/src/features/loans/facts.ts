import { formatDay, inStudyPeriod } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';

import { repaymentModeName } from '@/shared/lib/display/loan';
import { i18n } from '@/shared/lib/i18n';
import type { NotedFactProps } from '@/shared/ui/components/Fact';

/** The mode names how the study period is paid, so afterwards it needs a note. */
export function modeFact(loan: Loan): NotedFactProps {
  const { status, repayment_mode: mode, as_of } = loan;
  const over = status === 'active' && mode !== 'full_emi' && !inStudyPeriod(loan, as_of);
  const note = over ? i18n.t('loans:facts.nowEmis') : undefined;
  return { label: i18n.t('loans:facts.mode'), value: repaymentModeName(mode), note };
}

/** What is to be paid, and when. What is overdue stands apart from the next instalment. */
export function dueFacts({ status, overdue_since, overdue_amount, next_due }: Loan): NotedFactProps[] {
  if (status !== 'active') return [];
  const label = i18n.t('loans:facts.nextDue');
  const next = next_due
    ? {
        label,
        paise: next_due.amount,
        note: i18n.t('loans:facts.dueOn', { date: formatDay(next_due.due_date) }),
      }
    : { label, value: i18n.t('loans:facts.nothingDue') };
  if (overdue_since === null) return [next];
  const note = i18n.t('loans:facts.since', { date: formatDay(overdue_since) });
  return [{ label: i18n.t('loans:facts.overdue'), paise: overdue_amount, note, tone: 'error' }, next];
}
