import { findLikelyRepeat, formatDay, formatRupees } from '@edloan/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { decimalFigure } from '@/shared/lib/display/decimal';
import { Card } from '@/shared/ui/components/Card';
import { Checkbox } from '@/shared/ui/components/Checkbox';
import { FormField } from '@/shared/ui/components/FormField';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';
import { TextField } from '@/shared/ui/components/TextField';

import { EffectCard } from './EffectCard';
import { useRemark } from './Notices';
import { type SectionProps, useFieldValue } from './useRequestForm';

function RepeatWarning({ form, loan }: Omit<SectionProps, 'disabled'>) {
  const { t } = useTranslation('request');
  const payment = {
    amount: useFieldValue(form, 'amount'),
    payee_name: useFieldValue(form, 'payee_name'),
    payee_account_ref: useFieldValue(form, 'payee_account_ref'),
  };
  const repeat = findLikelyRepeat(payment, loan.open_requests);
  if (!repeat) return null;
  return (
    <Notice
      tone="warning"
      title={t('review.repeatTitle')}
      message={t('review.repeat', { amount: formatRupees(repeat.amount), payee: repeat.payee_name })}
      action={{ label: t('review.viewRepeat'), onPress: () => router.navigate(`/tranche/${repeat.id}`) }}
    />
  );
}

/** What she is about to vouch for, since the fields have scrolled away by now. */
function Recap({ form }: Pick<SectionProps, 'form'>) {
  const { t } = useTranslation('request');
  const amount = useFieldValue(form, 'amount');
  const payee = useFieldValue(form, 'payee_name');
  const account = useFieldValue(form, 'payee_account_ref');
  const neededBy = useFieldValue(form, 'needed_by');
  const currency = useFieldValue(form, 'fee_currency');
  const fee = useFieldValue(form, 'fee_foreign_amount');
  if (!amount || !payee || !neededBy) return null;

  const details = [
    account && t('review.account', { account }),
    currency && fee && t('review.fee', { currency, fee: decimalFigure(fee) }),
  ].filter(Boolean);
  return (
    <View className="gap-0.5">
      <Text variant="strong" tone="navy">
        {t('review.recap', { amount: formatRupees(amount), payee, date: formatDay(neededBy) })}
      </Text>
      {details.length > 0 && (
        <Text variant="small" tone="muted">
          {details.join(' · ')}
        </Text>
      )}
    </View>
  );
}

export function ReviewSection({ id, form, loan, disabled }: SectionProps & { id: string }) {
  const { t } = useTranslation('request');
  const remark = useRemark(id);
  return (
    <>
      <EffectCard form={form} loan={loan} />
      <Card>
        <FormField control={form.control} name="note">
          {(field) => (
            <TextField
              {...field}
              multiline
              label={t(remark ? 'review.answer' : 'review.note')}
              hint={remark ? t('review.answerHint', { remark }) : t('review.noteHint')}
              disabled={disabled}
            />
          )}
        </FormField>
      </Card>
      {/* While it is being sent, the open request that matches is this very one. */}
      {!disabled && <RepeatWarning form={form} loan={loan} />}
      <Card className="gap-1">
        <Recap form={form} />
        <FormField control={form.control} name="declaration">
          {(field) => <Checkbox {...field} label={t('review.declaration')} disabled={disabled} />}
        </FormField>
      </Card>
    </>
  );
}
