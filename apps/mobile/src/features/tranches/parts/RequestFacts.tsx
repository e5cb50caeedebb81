import { formatDay } from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { decimalFigure } from '@/shared/lib/display/decimal';
import { Card } from '@/shared/ui/components/Card';
import { FactRow } from '@/shared/ui/components/FactRow';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';

import { payeeTypeName, purposeName } from '../display';

export function RequestFacts({ request }: { request: Tranche }) {
  const { t } = useTranslation('tranches');
  const { fee_currency: currency, fee_foreign_amount: fee, fx_rate: rate } = request;
  const facts = [
    [t('facts.purpose'), purposeName(request.purpose)],
    [t('facts.payeeType'), request.payee_type && payeeTypeName(request.payee_type)],
    [t('facts.payee'), request.payee_name],
    [t('facts.account'), request.payee_account_ref],
    [t('facts.fee'), currency && fee && `${currency} ${decimalFigure(fee)}`],
    [t('facts.rate'), fee && rate && t('facts.rateValue', { rate: decimalFigure(rate), currency })],
    [t('facts.neededBy'), request.needed_by && formatDay(request.needed_by)],
  ] as const;

  return (
    <>
      <SectionLabel>{t('facts.title')}</SectionLabel>
      <Card className="gap-3">
        {facts.map(([label, value]) => (value ? <FactRow key={label} label={label} value={value} /> : null))}
      </Card>
    </>
  );
}
