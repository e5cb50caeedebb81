import { formatDay, formatRupees, hasLimitToOffer, inStudyPeriod, monthOf, studyEnd } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sentences } from '@/shared/lib/display/sentences';
import { formatMonths } from '@/shared/lib/display/terms';
import { FactTile } from '@/shared/ui/components/FactTile';

import { Section } from '../Section';
import { Stage } from './Stage';

function StudyStage({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const { deferred_joins_on: capitalisedOn } = loan;
  const lastDay = studyEnd(loan);
  if (!lastDay) return null;
  const studying = inStudyPeriod(loan, loan.as_of);
  const terms =
    loan.repayment_mode === 'partial_interest'
      ? t('plan.partial_interest', { amount: formatRupees(loan.partial_amount ?? 0) })
      : t('plan.simple_interest');
  return (
    <Stage
      title={t(studying ? 'plan.studyUntil' : 'plan.studyEnded', {
        date: formatDay(lastDay),
        context: loan.product,
      })}
      about={studying ? terms : undefined}
      current={loan.status === 'active' && studying}
    >
      {capitalisedOn && (
        <FactTile
          label={t('plan.deferred')}
          paise={loan.deferred_interest}
          note={t('plan.deferredJoins', { date: formatDay(capitalisedOn) })}
        />
      )}
      {loan.deferred_joined > 0 && <FactTile label={t('plan.capitalised')} paise={loan.deferred_joined} />}
    </Stage>
  );
}

function EmiStage({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const { first_emi: first } = loan;
  const lastStudyDay = studyEnd(loan);
  const running = loan.status === 'active';
  // Once EMIs have begun, today's is in the panel above.
  const coming = loan.emi === null && first && first.due_date >= loan.as_of ? first : null;
  const title = first
    ? t('plan.emiFrom', { date: formatDay(first.due_date) })
    : lastStudyDay
      ? t('plan.emiAfter', { date: formatDay(lastStudyDay) })
      : t('plan.emiAlways');
  return (
    <Stage
      title={title}
      about={sentences(
        t('plan.emiMeans'),
        running ? hasLimitToOffer(loan) && t('plan.emiMayRise') : t('plan.emiUnknown'),
      )}
      current={running && !inStudyPeriod(loan, loan.as_of)}
      last={!loan.last_instalment}
    >
      {coming && <FactTile label={t('facts.emi')} paise={coming.amount} />}
    </Stage>
  );
}

function LastStage({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const { last_instalment: last, maturity_date: maturity } = loan;
  if (!last || !maturity) return null;
  const monthsEarly = monthOf(maturity) - monthOf(last.due_date);
  const tenureEnd = { date: formatDay(maturity), time: formatMonths(monthsEarly) };
  return (
    <Stage
      last
      title={t('plan.ends', { date: formatDay(last.due_date) })}
      about={sentences(
        t('plan.left', { count: loan.instalments_left, amount: formatRupees(last.amount) }),
        monthsEarly > 0 && t('plan.early', tenureEnd),
        hasLimitToOffer(loan) && (monthsEarly > 0 ? t('plan.endMoves', tenureEnd) : t('plan.endStays')),
      )}
    />
  );
}

/** The loan's life in plain words: the study period, full EMIs, the end. */
export function RepaymentPlan({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  return (
    <Section title={t('plan.title')}>
      <View>
        <StudyStage loan={loan} />
        <EmiStage loan={loan} />
        <LastStage loan={loan} />
      </View>
    </Section>
  );
}
