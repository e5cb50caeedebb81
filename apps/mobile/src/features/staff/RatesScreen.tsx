import { USUAL_CURRENCIES } from '@edloan/domain';
import { fxBody, fxReply } from '@edloan/domain/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/lib/api';
import { decimalFigure } from '@/shared/lib/display/decimal';
import { formatTimestamp } from '@/shared/lib/display/time';
import { problemsIn, useCheckedForm } from '@/shared/lib/forms/useCheckedForm';
import { refreshServerData, useKeyedWrite } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { FormField } from '@/shared/ui/components/FormField';
import { ListRow } from '@/shared/ui/components/ListRow';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { TextField } from '@/shared/ui/components/TextField';

import { ToolForm } from './ToolForm';

type RateValues = Record<'currency' | 'rate', string>;

function RateRow({ currency, onPress }: { currency: string; onPress: () => void }) {
  const { t } = useTranslation(['staff', 'common']);
  const { data, error } = useQuery({
    queryKey: ['staff-rate', currency],
    queryFn: () => api.get('/fx-rate', fxReply, { params: { currency } }),
  });
  const known =
    data && t('rates.value', { rate: decimalFigure(data.rate), when: formatTimestamp(data.as_of) });
  const detail = error?.status === 404 ? t('rates.none') : (error?.message ?? known ?? t('common:loading'));
  return <ListRow title={currency} detail={detail} onPress={onPress} />;
}

export function RatesScreen() {
  const { t } = useTranslation('staff');
  const { form, showRefusal, failure } = useCheckedForm<RateValues>({ currency: '', rate: '' }, (values) =>
    problemsIn(fxBody, values),
  );
  const write = useKeyedWrite('set-rate', (body: RateValues, idempotencyKey) =>
    api.put('/staff/fx-rate', fxReply, body, { idempotencyKey }),
  );
  const save = form.handleSubmit((values) =>
    write.mutate(values, {
      onSuccess() {
        form.reset();
        void refreshServerData();
      },
      onError: (error) => showRefusal(error),
    }),
  );
  const choose = (currency: string) => {
    form.setValue('currency', currency, { shouldDirty: true });
    form.setFocus('rate');
  };

  return (
    <ToolForm
      title={t('rates.title')}
      action={{ label: t('rates.save'), onPress: save }}
      busy={write.isPending}
      unsent={form.formState.isDirty}
      failure={failure}
      done={
        write.data && t('rates.done', { currency: write.data.currency, rate: decimalFigure(write.data.rate) })
      }
    >
      <Card className="gap-4">
        <FormField control={form.control} name="currency">
          {(field) => (
            <TextField
              label={t('rates.currency')}
              hint={t('rates.currencyHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
              {...field}
            />
          )}
        </FormField>
        <FormField control={form.control} name="rate">
          {(field) => (
            <TextField
              label={t('rates.rate')}
              hint={t('rates.rateHint')}
              prefix="₹"
              inputMode="decimal"
              autoComplete="off"
              {...field}
            />
          )}
        </FormField>
      </Card>
      <SectionLabel>{t('rates.current')}</SectionLabel>
      <RowGroup>
        {USUAL_CURRENCIES.map((currency) => (
          <RateRow key={currency} currency={currency} onPress={() => choose(currency)} />
        ))}
      </RowGroup>
    </ToolForm>
  );
}
