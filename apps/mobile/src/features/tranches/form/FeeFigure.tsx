import {
  estimateInRupees,
  feeReadings,
  formatDay,
  formatFigure,
  formatRupees,
  isFeeFarFromAmount,
  type Paise,
} from '@edloan/domain';
import { fxReply } from '@edloan/domain/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '@/shared/lib/api';
import { decimalFigure } from '@/shared/lib/display/decimal';
import { localDay } from '@/shared/lib/display/time';
import { Button } from '@/shared/ui/components/Button';
import { Fact } from '@/shared/ui/components/Fact';
import { FormField } from '@/shared/ui/components/FormField';
import { Notice } from '@/shared/ui/components/Notice';
import { TextField } from '@/shared/ui/components/TextField';

import { fillIn, type SectionProps, useFieldValue } from './useRequestForm';

type FeeProps = Omit<SectionProps, 'loan'>;

/** It stops nothing, since she may be paying a part of the fee, or living costs with it. */
function GapWarning({ form, estimate }: Pick<FeeProps, 'form'> & { estimate: Paise }) {
  const { t } = useTranslation('request');
  const amount = useFieldValue(form, 'amount');
  if (!amount || !isFeeFarFromAmount(estimate, amount)) return null;
  const figures = { fee: formatRupees(estimate), amount: formatRupees(amount) };
  return <Notice tone="warning" title={t('foreign.farTitle')} message={t('foreign.far', figures)} />;
}

/** With no rate, it draws nothing and the request goes as it is. */
function RupeeEstimate({ form, disabled }: FeeProps) {
  const { t } = useTranslation('request');
  const currency = useFieldValue(form, 'fee_currency');
  const fee = useFieldValue(form, 'fee_foreign_amount');
  const { data: fx, isError } = useQuery({
    queryKey: ['fx-rate', currency],
    queryFn: () => api.get('/fx-rate', fxReply, { params: { currency } }),
    enabled: currency !== null,
  });
  const estimate = fx && fee && !isError ? estimateInRupees(fee, fx.rate) : null;
  if (!fx || !estimate) return null;

  const rate = { rate: decimalFigure(fx.rate), currency, date: formatDay(localDay(fx.as_of)) };
  return (
    <>
      <View className="gap-3 rounded-field bg-tint p-3">
        <Fact label={t('foreign.estimate')} paise={estimate} note={t('foreign.rate', rate)} />
        <Button
          compact
          variant="secondary"
          label={t('foreign.use')}
          disabled={disabled}
          onPress={() => fillIn(form, { amount: formatFigure(estimate) })}
        />
      </View>
      <GapWarning form={form} estimate={estimate} />
    </>
  );
}

/** The fee in its own currency, and what that comes to in rupees. */
export function FeeFigure({ form, disabled }: FeeProps) {
  const { t } = useTranslation('request');
  return (
    <>
      <FormField control={form.control} name="fee_foreign_amount">
        {(field) => {
          const readings = feeReadings(field.value);
          const choice = (fee: string) => ({
            label: t('foreign.reading', { fee }),
            onPress: () => field.onChange(fee),
          });
          return (
            <>
              <TextField
                {...field}
                label={t('foreign.amount')}
                inputMode="decimal"
                autoComplete="off"
                disabled={disabled}
              />
              {readings && (
                <Notice
                  tone="warning"
                  title={t('foreign.whichTitle')}
                  message={t('foreign.which')}
                  action={choice(readings.thousands)}
                  secondAction={choice(readings.decimal)}
                />
              )}
            </>
          );
        }}
      </FormField>
      <RupeeEstimate form={form} disabled={disabled} />
    </>
  );
}
