import { currencyChoices } from '@edloan/domain';
import { fxBody, fxReply } from '@edloan/domain/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/lib/api';
import { decimalFigure } from '@/shared/lib/display/decimal';
import { formatTimestamp } from '@/shared/lib/display/time';
import { problemsIn, useCheckedForm } from '@/shared/lib/forms/useCheckedForm';
import { refreshServerData, useFxRates, useKeyedWrite } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { FormField } from '@/shared/ui/components/FormField';
import { ListRow } from '@/shared/ui/components/ListRow';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { TextField } from '@/shared/ui/components/TextField';

import { ToolForm } from './ToolForm';

type RateValues = Record<'currency' | 'rate', string>;

function RateList({ onChoose }: { onChoose: (currency: string) => void }) {
  const { t } = useTranslation('rates');
  const { data: rates, error, refetch } = useFxRates();
  if (!rates) return error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />;

  function detailOf(currency: string) {
    const known = rates?.find((rate) => rate.currency === currency);
    if (!known) return t('none');
    const values = { rate: decimalFigure(known.rate), when: formatTimestamp(known.as_of) };
    return t(known.fresh ? 'value' : 'expired', values);
  }
  return (
    <RowGroup>
      {currencyChoices(rates).map((currency) => (
        <ListRow
          key={currency}
          title={currency}
          detail={detailOf(currency)}
          onPress={() => onChoose(currency)}
        />
      ))}
    </RowGroup>
  );
}

export function RatesScreen() {
  const { t } = useTranslation('rates');
  const { form, showRefusal, failure } = useCheckedForm<RateValues>({ currency: '', rate: '' }, (values) =>
    problemsIn(fxBody, values),
  );
  const rates = useFxRates().data;
  const [question, setQuestion] = useState<RateValues & { reason: string }>();
  const write = useKeyedWrite('set-rate', (body: RateValues & { confirm: boolean }, idempotencyKey) =>
    api.put('/staff/fx-rate', fxReply, body, { idempotencyKey }),
  );
  function send({ currency, rate }: RateValues, confirm: boolean) {
    setQuestion(undefined);
    write.mutate(
      { currency, rate, confirm },
      {
        onSuccess() {
          form.reset();
          void refreshServerData();
        },
        onError: (error) =>
          error.code === 'rate_far_off'
            ? setQuestion({ currency, rate, reason: error.message })
            : showRefusal(error),
      },
    );
  }
  const save = form.handleSubmit((values) => {
    const body = fxBody.parse(values);
    // The server can spot a slip only against an earlier rate.
    if (rates?.every(({ currency }) => currency !== body.currency))
      setQuestion({ ...body, reason: t('first') });
    else send(body, false);
  });
  const choose = (currency: string) => {
    form.setValue('currency', currency, { shouldDirty: true });
    form.setFocus('rate');
  };

  return (
    <ToolForm
      title={t('title')}
      action={{ label: t('save'), onPress: save }}
      busy={write.isPending}
      unsent={form.formState.isDirty}
      failure={failure}
      done={write.data && t('done', { currency: write.data.currency, rate: decimalFigure(write.data.rate) })}
    >
      <Card className="gap-4">
        <FormField control={form.control} name="currency">
          {(field) => (
            <TextField
              label={t('currency')}
              hint={t('currencyHint')}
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
              label={t('rate')}
              hint={t('rateHint')}
              prefix="₹"
              inputMode="decimal"
              autoComplete="off"
              {...field}
            />
          )}
        </FormField>
      </Card>
      <SectionLabel>{t('current')}</SectionLabel>
      <RateList onChoose={choose} />
      {question && (
        <ConfirmDialog
          visible
          title={t('question', { currency: question.currency, rate: decimalFigure(question.rate) })}
          message={question.reason}
          confirmLabel={t('confirm')}
          cancelLabel={t('change')}
          onConfirm={() => send(question, true)}
          onCancel={() => setQuestion(undefined)}
        />
      )}
    </ToolForm>
  );
}
