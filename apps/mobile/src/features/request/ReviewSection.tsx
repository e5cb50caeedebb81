import { findLikelyRepeat, formatRupees } from '@edloan/domain';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readTyped } from '@/shared/lib/drafts/typedFields';
import { Card } from '@/shared/ui/components/Card';
import { Checkbox } from '@/shared/ui/components/Checkbox';
import { FormField } from '@/shared/ui/components/FormField';
import { Notice } from '@/shared/ui/components/Notice';

import { EffectCard } from './EffectCard';
import type { SectionProps } from './useRequestForm';

function RepeatWarning({ form, loan }: Omit<SectionProps, 'disabled'>) {
  const { t } = useTranslation('request');
  const fields = useWatch({ control: form.control, compute: (values) => readTyped(values).fields });
  const repeat = findLikelyRepeat(fields, loan.open_requests);
  if (!repeat) return null;
  return (
    <Notice
      tone="warning"
      title={t('review.repeatTitle')}
      message={t('review.repeat', { amount: formatRupees(repeat.amount), payee: repeat.payee_name })}
      action={{ label: t('review.viewRepeat'), onPress: () => router.push(`/tranche/${repeat.id}`) }}
    />
  );
}

export function ReviewSection({ form, loan, disabled }: SectionProps) {
  const { t } = useTranslation('request');
  return (
    <>
      <EffectCard form={form} loan={loan} />
      {/* While it is being sent, the open request that matches is this very one. */}
      {!disabled && <RepeatWarning form={form} loan={loan} />}
      <Card>
        <FormField control={form.control} name="declaration">
          {(field) => <Checkbox {...field} label={t('review.declaration')} disabled={disabled} />}
        </FormField>
      </Card>
    </>
  );
}
