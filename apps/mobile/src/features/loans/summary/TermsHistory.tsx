import { changesOfTerms, firstPayoutDay, formatDay, type ScheduleFacts } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeChange } from '@/shared/lib/display/terms';
import { Button } from '@/shared/ui/components/Button';

import { Section } from '../Section';
import { Stage } from './Stage';

const FIRST_SHOWN = 4;

/** Each new rate and every other change of terms, newest first, down to the rate that the loan began with. */
export function TermsHistory({ loan, facts }: { loan: Loan; facts: ScheduleFacts }) {
  const { t } = useTranslation('loans');
  const [showsAll, setShowsAll] = useState(false);
  const changes = changesOfTerms(facts);
  const opened = firstPayoutDay(facts);
  if (!changes[0] || !opened) return null;

  const steps = [
    { from: opened, title: t('history.opening', { rate: changes[0].before.annual_rate }) },
    ...changes.map((change) => ({
      from: change.from,
      title: describeChange(change, loan.product).join('\n'),
    })),
  ].reverse();
  const current = loan.status === 'active' && steps.find(({ from }) => from <= loan.as_of);
  const shown = showsAll ? steps : steps.slice(0, FIRST_SHOWN);
  return (
    <Section title={t('history.title')}>
      <View>
        {shown.map((step, index) => (
          <Stage
            key={index}
            title={step.title}
            about={t(step.from > loan.as_of ? 'history.coming' : 'history.from', {
              date: formatDay(step.from),
            })}
            current={step === current}
            last={index === shown.length - 1}
          />
        ))}
      </View>
      {shown.length < steps.length && (
        <Button
          compact
          variant="quiet"
          className="-mb-2"
          label={t('history.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
