import { quoteEmi, WORKED_EXAMPLE } from '@edloan/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Divider';
import { FactRow } from '@/shared/ui/components/FactRow';

const example = quoteEmi(WORKED_EXAMPLE);

export function WorkedExample() {
  const { t } = useTranslation('welcome', { keyPrefix: 'example' });
  return (
    <Card role="region" aria-label={t('title')} className="gap-2.5">
      <FactRow label={t('principal')} paise={example.principal} />
      <FactRow label={t('tenure')} value={t('months', { months: example.months })} />
      <FactRow label={t('rate')} value={t('percent', { rate: example.annualRate })} />
      <Divider />
      <FactRow label={t('emi')} paise={example.emi} variant="figure" tone="navy" />
      <FactRow label={t('totalInterest')} paise={example.totalInterest} />
      <FactRow label={t('totalRepayment')} paise={example.totalRepayment} />
    </Card>
  );
}
