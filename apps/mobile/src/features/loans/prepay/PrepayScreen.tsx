import {
  asPaise,
  formatFigure,
  formatRupees,
  LAKH,
  laterDay,
  parseRupees,
  prepayableOn,
  type ScheduleFacts,
} from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sentences } from '@/shared/lib/display/sentences';
import { useIndiaToday } from '@/shared/lib/display/time';
import { queryKeys, useLoan, useSchedule } from '@/shared/lib/queries';
import { usableFacts } from '@/shared/lib/queries/estimates';
import { tickName } from '@/shared/ui/charts/axis';
import { Card } from '@/shared/ui/components/Card';
import { Choices } from '@/shared/ui/components/Choices';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { FormScreen } from '@/shared/ui/components/FormScreen';
import { RupeeField } from '@/shared/ui/components/RupeeField';
import { Text } from '@/shared/ui/components/Text';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';
import { WaitingScreen } from '@/shared/ui/connected/WaitingScreen';

import { useLoanIdentity } from '../LoanIdentity';
import { Outcomes } from './Outcomes';

const ROUND_AMOUNTS = [0.1, 0.5, 1, 5, 10, 50].map((lakhs) => asPaise(lakhs * LAKH));
const MOST_SUGGESTED = 3;

/** Works out a prepayment on the phone, from the schedule's facts. It sends nothing. */
export function PrepayScreen() {
  const { t } = useTranslation('loans');
  const { id } = useLocalSearchParams<{ id: string }>();
  const loan = useLoan(id);
  const schedule = useSchedule(id);
  const facts = useMemo(() => usableFacts(schedule.data), [schedule.data]);
  const identity = useLoanIdentity(loan.data);
  if (!loan.data || !schedule.data)
    return <WaitingScreen title={t('prepay.title')} query={loan.data ? schedule : loan} />;
  return (
    <FormScreen title={t('prepay.title')} subtitle={identity} leave="back">
      <StaleDataNotice query={loan} others={[queryKeys.schedule(id)]} />
      {facts ? (
        <WhatIf loan={loan.data} facts={facts} />
      ) : (
        <EmptyState title={t('prepay.unavailable')} message={t('prepay.unavailableHelp')} />
      )}
    </FormScreen>
  );
}

function WhatIf({ loan, facts }: { loan: Loan; facts: ScheduleFacts }) {
  const { t } = useTranslation('loans');
  const today = laterDay(loan.as_of, useIndiaToday());
  const most = useMemo(() => (facts.closing ? 0 : prepayableOn(facts, today)), [facts, today]);
  const [typed, setTyped] = useState('');
  const amount = parseRupees(typed);
  const isUnreadable = amount === null && typed.trim() !== '';
  const isTooMuch = amount !== null && amount > most;
  // The outcomes follow a keystroke, and never hold it up.
  const tried = useDeferredValue(isTooMuch ? null : amount);
  if (most === 0)
    return <EmptyState icon={CircleCheck} title={t('prepay.nothing')} message={t('prepay.nothingHelp')} />;

  const limit = { amount: formatRupees(most) };
  const suggested = ROUND_AMOUNTS.filter((round) => round <= most / 2).slice(-MOST_SUGGESTED);
  return (
    <>
      <Card className="gap-3">
        <RupeeField
          label={t('prepay.amount')}
          value={typed}
          onChange={setTyped}
          hint={t('prepay.hint', limit)}
          error={isTooMuch ? t('prepay.tooMuch', limit) : isUnreadable ? t('prepay.unreadable') : undefined}
        />
        {suggested.length > 1 && (
          <Choices
            hideLabel
            layout="segmented"
            label={t('prepay.suggested')}
            value={amount === null ? null : formatFigure(amount)}
            options={suggested.map((round) => ({ value: formatFigure(round), label: tickName(round) }))}
            onChange={setTyped}
          />
        )}
      </Card>
      {tried ? <Outcomes facts={facts} amount={tried} today={today} clears={tried === most} /> : null}
      <Text variant="small" tone="muted" className="px-1">
        {tried
          ? sentences(
              t('prepay.estimate'),
              loan.overdue_amount + loan.unpaid_charges > 0 && t('prepay.arrears'),
              t('prepay.tellLender'),
            )
          : t('prepay.intro')}
      </Text>
    </>
  );
}
