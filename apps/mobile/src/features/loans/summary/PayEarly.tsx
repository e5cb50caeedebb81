import type { Loan } from '@edloan/domain/contract';
import { router } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';

import { pathOf } from '@/shared/lib/queries';
import { knownPayoff } from '@/shared/lib/queries/estimates';
import { Button } from '@/shared/ui/components/Button';
import { FactTile } from '@/shared/ui/components/FactTile';

import { Section } from '../Section';

export function PayEarly({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const payoff = knownPayoff(loan);
  if (payoff === undefined) return null;
  return (
    <Section title={t('payoff.title')}>
      <FactTile
        label={t('payoff.label')}
        paise={payoff}
        variant="figure"
        tone="navy"
        note={t('payoff.note')}
      />
      <Button
        variant="secondary"
        icon={PiggyBank}
        label={t('prepay.title')}
        onPress={() => router.navigate(pathOf('prepay', loan.id))}
      />
    </Section>
  );
}
