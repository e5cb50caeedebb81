import { findLikelyRepeat, formatDay, formatRupees } from '@edloan/domain';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/components/Card';
import { Checkbox } from '@/shared/ui/components/Checkbox';
import { FormField } from '@/shared/ui/components/FormField';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';

import { readTyped } from '../drafts/typedFields';
import { EffectCard } from './EffectCard';
import type { RequestFormState, SectionProps } from './useRequestForm';

const useFields = ({ control }: RequestFormState) =>
  useWatch({ control, compute: (values) => readTyped(values).fields });

function RepeatWarning({ form, loan }: Omit<SectionProps, 'disabled'>) {
  const { t } = useTranslation('request');
  const fields = useFields(form);
  const repeat = findLikelyRepeat(fields, loan.open_requests);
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
  const { amount, payee_name: payee, needed_by } = useFields(form);
  if (!amount || !payee || !needed_by) return null;
  return (
    <Text variant="strong" tone="navy">
      {t('review.recap', { amount: formatRupees(amount), payee, date: formatDay(needed_by) })}
    </Text>
  );
}

export function ReviewSection({ form, loan, disabled }: SectionProps) {
  const { t } = useTranslation('request');
  return (
    <>
      <EffectCard form={form} loan={loan} />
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
