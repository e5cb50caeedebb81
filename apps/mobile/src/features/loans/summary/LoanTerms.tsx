import { principalRepaid } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { loanStatusName, securityName } from '@/shared/lib/display/loan';
import { formatMonths } from '@/shared/lib/display/terms';
import { Fact } from '@/shared/ui/components/Fact';
import { FactGrid } from '@/shared/ui/components/FactGrid';

import { modeFact } from '../facts';
import { Section } from '../Section';

const SHORTEST_MONTH = 28;

export function LoanTerms({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const { tenure_months: months, due_day: day } = loan;
  return (
    <Section title={t('terms.title')}>
      <FactGrid>
        <Fact
          label={t('terms.rate')}
          value={t('terms.rateValue', { rate: loan.annual_rate })}
          note={loan.day_count === 'actual_365' ? t('terms.byDays') : undefined}
        />
        <Fact
          label={t('terms.tenure')}
          value={t('terms.months', { count: months })}
          note={months >= 12 ? formatMonths(months) : undefined}
        />
        <Fact {...modeFact(loan)} />
        <Fact
          label={t('terms.dueDay')}
          value={t('terms.dueDayValue', { day })}
          note={day > SHORTEST_MONTH ? t('terms.dueDayClamped') : undefined}
        />
        <Fact label={t('facts.status')} value={loanStatusName(loan.status)} />
        <Fact label={t('terms.security')} value={securityName(loan.security)} />
        {loan.collateral_note ? <Fact label={t('terms.collateral')} value={loan.collateral_note} /> : null}
        {loan.status !== 'sanctioned' && (
          <Fact label={t('terms.principalPaid')} paise={principalRepaid(loan)} />
        )}
        {loan.status !== 'sanctioned' && <Fact label={t('terms.interestPaid')} paise={loan.interest_paid} />}
      </FactGrid>
    </Section>
  );
}
