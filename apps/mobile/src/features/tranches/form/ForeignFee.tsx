import { currencyChoices } from '@edloan/domain';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFxRates } from '@/shared/lib/queries';
import { Button } from '@/shared/ui/components/Button';
import { Choices } from '@/shared/ui/components/Choices';
import { FormField } from '@/shared/ui/components/FormField';
import { TextField } from '@/shared/ui/components/TextField';

import { FeeFigure } from './FeeFigure';
import { fillIn, type SectionProps } from './useRequestForm';

type ForeignFeeProps = Omit<SectionProps, 'loan'>;

const OTHER = 'other';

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
          <FeeFigure form={form} disabled={disabled} />
        </View>
      )}
    </View>
  );
}
