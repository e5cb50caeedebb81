import type { Tranche } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { decimalFigure } from '@/shared/lib/display/decimal';
import { Card } from '@/shared/ui/components/Card';
import { FactRow } from '@/shared/ui/components/FactRow';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';

import { describeRequest } from './describeRequest';

export function RequestFacts({ request }: { request: Tranche }) {
  const { t } = useTranslation('tranches');
  const { amount: _, needed_by: neededBy, ...fields } = describeRequest(request);
  const { fee_currency: currency, fee_foreign_amount: fee, fx_rate: rate } = request;
  const rateFact = {
    label: t('facts.rate'),
    value: fee && rate && t('facts.rateValue', { rate: decimalFigure(rate), currency }),
  };
  const facts = [...Object.values(fields), rateFact, neededBy];

  return (
    <>
      <SectionLabel>{t('facts.title')}</SectionLabel>
      <Card className="gap-3">
        {facts.map(({ label, value }) =>
          value ? <FactRow key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </>
  );
}
