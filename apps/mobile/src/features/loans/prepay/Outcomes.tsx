import {
  asPaise,
  type Day,
  type Effect,
  formatDay,
  formatMonth,
  formatRupees,
  monthOf,
  type Paise,
  previewPrepayment,
  type ScheduleFacts,
} from '@edloan/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { sentences } from '@/shared/lib/display/sentences';
import { i18n } from '@/shared/lib/i18n';

import { OutcomeCard } from './OutcomeCard';

interface OutcomesProps {
  facts: ScheduleFacts;
  amount: Paise;
  today: Day;
  /** It is the whole balance that is not yet due. */
  clears: boolean;
}

/** Both things that a prepayment can do. Until the first EMI is set there is no choice: it lowers that EMI. */
export const Outcomes = memo(function Outcomes({ facts, amount, today, clears }: OutcomesProps) {
  const effect = previewPrepayment(facts, amount, today, 'tenure');
  const { emi } = effect;
  if (clears || !emi) return <Sooner effect={effect} today={today} clears={clears} />;
  if (emi.amount !== emi.without) return <LowerEmi effect={effect} />;
  return (
    <>
      <Sooner effect={effect} today={today} clears={false} />
      <LowerEmi effect={previewPrepayment(facts, amount, today, 'emi')} />
    </>
  );
});

/** The coming instalment still has interest on the prepaid money up to today, so it may even rise. */
function oddInstalment({ first, emi }: Effect): string | undefined {
  if (!first || first.due_date !== emi?.due_date || first.amount <= emi.amount) return undefined;
  return i18n.t('loans:prepay.oddOne', {
    date: formatDay(first.due_date),
    amount: formatRupees(first.amount),
  });
}

function Sooner({ effect, today, clears }: { effect: Effect; today: Day; clears: boolean }) {
  const { t } = useTranslation('loans');
  const { end, monthsMore, interestMore } = effect;
  const bar = (day: Day | null) => ({
    value: formatMonth(day ?? today),
    size: monthOf(day ?? today) - monthOf(today) + 1,
  });
  return (
    <OutcomeCard
      title={t(clears ? 'prepay.clears' : 'prepay.sooner')}
      gain={{ label: t('prepay.timeSaved'), value: t('terms.months', { count: Math.abs(monthsMore) }) }}
      interestSaved={asPaise(-interestMore)}
      measure={t('prepay.ends')}
      before={bar(end.without)}
      after={bar(end.due_date)}
      note={
        clears
          ? t('prepay.clearsNote')
          : sentences(monthsMore === 0 && t('prepay.smallerLast'), oddInstalment(effect))
      }
    />
  );
}

function LowerEmi({ effect }: { effect: Effect }) {
  const { t } = useTranslation('loans');
  const { emi, fullEmi, following, interestMore } = effect;
  if (!emi) return null;
  const bar = (size: Paise) => ({ value: formatRupees(size), size });
  const inStudy =
    following && following.due_date < emi.due_date && following.amount !== following.without
      ? following
      : null;
  return (
    <OutcomeCard
      title={t('prepay.lower')}
      gain={{ label: t('prepay.newEmi'), paise: emi.amount }}
      interestSaved={asPaise(-interestMore)}
      measure={t('prepay.emi')}
      before={bar(emi.without)}
      after={bar(emi.amount)}
      note={sentences(
        fullEmi && t('prepay.beforeEmis', { date: formatDay(fullEmi.due_date) }),
        inStudy &&
          t('prepay.untilThen', {
            before: formatRupees(inStudy.without),
            after: formatRupees(inStudy.amount),
          }),
        oddInstalment(effect),
      )}
    />
  );
}
