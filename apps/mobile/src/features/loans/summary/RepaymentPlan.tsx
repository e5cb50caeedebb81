import { formatDay, formatRupees, inStudyPeriod, studyEnd } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/shared/ui/components/Chip';
import { FactTile } from '@/shared/ui/components/FactTile';
import { Heading } from '@/shared/ui/components/Heading';
import { Text } from '@/shared/ui/components/Text';

import { Section } from '../Section';

interface StageProps {
  title: string;
  about?: string;
  current?: boolean;
  last?: boolean;
  children?: ReactNode;
}

function Stage({ title, about, current = false, last = false, children }: StageProps) {
  const { t } = useTranslation('loans');
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center gap-1 pt-1">
        <View
          className={`h-3.5 w-3.5 rounded-full ${current ? 'border-4 border-teal' : 'border-2 border-line-strong'}`}
        />
        {!last && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 gap-2 ${last ? '' : 'pb-4'}`}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Heading level={3} variant="strong" tone="ink" className="max-w-full">
            {title}
          </Heading>
          {current && <Chip label={t('plan.now')} tone="success" />}
        </View>
        {about ? (
          <Text variant="small" tone="muted">
            {about}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

/** The loan's life in plain words: the study period, full EMIs, the end. */
export function RepaymentPlan({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const { first_emi: firstEmi, deferred_joins_on: joinsOn, maturity_date: maturity } = loan;
  const lastStudyDay = studyEnd(loan);
  const studying = inStudyPeriod(loan, loan.as_of);
  const running = loan.status === 'active';
  const canGrow = loan.disbursed_amount < loan.sanctioned_amount;
  const emiTitle = firstEmi
    ? t('plan.emiFrom', { date: formatDay(firstEmi.due_date) })
    : lastStudyDay
      ? t('plan.emiAfter', { date: formatDay(lastStudyDay) })
      : t('plan.emiAlways');
  const studyTerms =
    loan.repayment_mode === 'partial_interest'
      ? t('plan.partial_interest', { amount: formatRupees(loan.partial_amount ?? 0) })
      : t('plan.simple_interest');

  return (
    <Section title={t('plan.title')}>
      <View>
        {lastStudyDay && (
          <Stage
            title={t(studying ? 'plan.studyUntil' : 'plan.studyEnded', {
              date: formatDay(lastStudyDay),
              context: loan.product === 'institution' ? loan.product : undefined,
            })}
            about={studying ? studyTerms : undefined}
            current={running && studying}
          >
            {joinsOn && (
              <FactTile
                label={t('plan.deferred')}
                paise={loan.deferred_interest}
                note={t('plan.deferredJoins', { date: formatDay(joinsOn) })}
              />
            )}
            {loan.deferred_joined > 0 && <FactTile label={t('plan.joined')} paise={loan.deferred_joined} />}
          </Stage>
        )}
        <Stage
          title={emiTitle}
          about={running ? t('plan.emiMeans') : `${t('plan.emiMeans')} ${t('plan.emiUnknown')}`}
          current={running && !studying}
          last={!maturity}
        >
          {firstEmi && (
            <FactTile
              label={t(firstEmi.due_date < loan.as_of ? 'plan.firstEmi' : 'plan.emiAmount')}
              paise={firstEmi.amount}
              note={canGrow && firstEmi.due_date >= loan.as_of ? t('plan.emiMayRise') : undefined}
            />
          )}
        </Stage>
        {maturity && (
          <Stage
            last
            title={t('plan.ends', { date: formatDay(maturity) })}
            about={canGrow ? t('plan.endsNote') : undefined}
          />
        )}
      </View>
    </Section>
  );
}
