import {
  currencyChoices,
  estimateInRupees,
  formatDay,
  formatFigure,
  parseForeignAmount,
} from '@edloan/domain';
import { currency as currencyCode, fxReply } from '@edloan/domain/contract';
import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '@/shared/lib/api';
import { decimalFigure } from '@/shared/lib/display/decimal';
import { localDay } from '@/shared/lib/display/time';
import { useFxRates } from '@/shared/lib/queries';
import { Button } from '@/shared/ui/components/Button';
import { Choices } from '@/shared/ui/components/Choices';
import { Fact } from '@/shared/ui/components/Fact';
import { FormField } from '@/shared/ui/components/FormField';
import { TextField } from '@/shared/ui/components/TextField';

import { fillIn, type SectionProps } from './useRequestForm';

type ForeignFeeProps = Omit<SectionProps, 'loan'>;

const OTHER = 'other';

/** With no rate, it draws nothing and the request goes as it is. */
function RupeeEstimate({ form, disabled }: ForeignFeeProps) {
  const { t } = useTranslation('request');
  const [code, typedFee] = useWatch({ control: form.control, name: ['fee_currency', 'fee_foreign_amount'] });
  const currency = currencyCode.safeParse(code).data;
  const { data: fx, isError } = useQuery({
    queryKey: ['fx-rate', currency],
    queryFn: () => api.get('/fx-rate', fxReply, { params: { currency } }),
    enabled: currency !== undefined,
  });
  const fee = parseForeignAmount(typedFee);
  const estimate = fx && fee && !isError ? estimateInRupees(fee, fx.rate) : null;
  if (!fx || !estimate) return null;

  return (
    <View className="gap-3 rounded-field bg-tint p-3">
      <Fact
        label={t('foreign.estimate')}
        paise={estimate}
        note={t('foreign.rate', {
          rate: decimalFigure(fx.rate),
          currency,
          date: formatDay(localDay(fx.as_of)),
        })}
      />
      <Button
        compact
        variant="secondary"
        label={t('foreign.use')}
        disabled={disabled}
        onPress={() => fillIn(form, { amount: formatFigure(estimate) })}
      />
    </View>
  );
}

function CurrencyChoice({ form, disabled }: ForeignFeeProps) {
  const { t } = useTranslation('request');
  const [choseOther, setChoseOther] = useState(false);
  const currencies = currencyChoices(useFxRates().data);
  const options = [
    ...currencies.map((value) => ({ value, label: value })),
    { value: OTHER, label: t('foreign.other') },
  ];

  return (
    <FormField control={form.control} name="fee_currency">
      {(field) => {
        const isOther = choseOther || (field.value !== '' && !currencies.includes(field.value));
        return (
          <>
            <Choices
              {...(!isOther && field)}
              label={t('foreign.currency')}
              options={options}
              value={isOther ? OTHER : field.value}
              disabled={disabled}
              onChange={(choice) => {
                setChoseOther(choice === OTHER);
                field.onChange(choice === OTHER ? '' : choice);
              }}
            />
            {isOther && (
              <TextField
                {...field}
                label={t('foreign.code')}
                hint={t('foreign.codeHint')}
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={3}
                disabled={disabled}
              />
            )}
          </>
        );
      }}
    </FormField>
  );
}

/** Folded away until it is asked for, or the draft has one. */
export function ForeignFee({ form, disabled }: ForeignFeeProps) {
  const { t } = useTranslation('request');
  const [unfolded, setUnfolded] = useState(false);
  const hasFee = useWatch({
    control: form.control,
    compute: (values) => Boolean(values.fee_currency || values.fee_foreign_amount),
  });
  if (hasFee && !unfolded) setUnfolded(true);

  function toggle() {
    if (unfolded) fillIn(form, { fee_foreign_amount: '', fee_currency: '' });
    setUnfolded(!unfolded);
  }

  return (
    <View className={unfolded ? 'gap-2' : '-mb-2'}>
      <Button
        compact
        variant="quiet"
        className="-ml-4 self-start"
        icon={unfolded ? X : Globe}
        label={t(unfolded ? 'foreign.close' : 'foreign.open')}
        disabled={disabled}
        onPress={toggle}
      />
      {unfolded && (
        <View className="gap-4 border-b border-line pb-4">
          <CurrencyChoice form={form} disabled={disabled} />
          <FormField control={form.control} name="fee_foreign_amount">
            {(field) => (
              <TextField
                {...field}
                label={t('foreign.amount')}
                inputMode="decimal"
                autoComplete="off"
                disabled={disabled}
              />
            )}
          </FormField>
          <RupeeEstimate form={form} disabled={disabled} />
        </View>
      )}
    </View>
  );
}
