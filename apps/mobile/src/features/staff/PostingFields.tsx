import { LOWERS } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/components/Card';
import { Choices } from '@/shared/ui/components/Choices';
import { FormField } from '@/shared/ui/components/FormField';
import { PastDateField } from '@/shared/ui/components/PastDateField';
import { RupeeField } from '@/shared/ui/components/RupeeField';
import { TextField } from '@/shared/ui/components/TextField';

import { EntryPicker } from './EntryPicker';
import { type Happening, KIND_OF, type PostingValues, undoes } from './posting';

export function PostingFields({ loan, form }: { loan: Loan; form: UseFormReturn<PostingValues> }) {
  const { t } = useTranslation('staff');
  const { control } = form;
  const what = useWatch({ control, name: 'what' });
  const happenings = (Object.keys(KIND_OF) as Happening[]).map((value) => ({
    value,
    label: t(`post.kinds.${value}`),
  }));

  return (
    <Card className="gap-4">
      <FormField control={control} name="what">
        {(field) => (
          <Choices
            label={t('post.what')}
            hint={t(`post.means.${what}`)}
            options={happenings}
            {...field}
            onChange={(chosen) => {
              form.setValue('reverses', null);
              form.clearErrors();
              field.onChange(chosen);
            }}
          />
        )}
      </FormField>
      {undoes(what) ? (
        <FormField key="reverses" control={control} name="reverses">
          {({ ref, ...field }) => (
            <EntryPicker
              loanId={loan.id}
              undoneBy={KIND_OF[what]}
              label={t(`post.target.${what}`)}
              {...field}
            />
          )}
        </FormField>
      ) : (
        <FormField key="amount" control={control} name="amount">
          {(field) => <RupeeField label={t('post.amount')} {...field} />}
        </FormField>
      )}
      {what === 'prepayment' && (
        <FormField control={control} name="lowers">
          {(field) => (
            <Choices
              layout="segmented"
              label={t('post.lowers.label')}
              hint={t('post.lowers.hint')}
              options={LOWERS.map((value) => ({ value, label: t(`post.lowers.${value}`) }))}
              {...field}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="date">
        {(field) => <PastDateField label={t('post.date')} today={loan.as_of} {...field} />}
      </FormField>
      <FormField control={control} name="reference">
        {(field) => (
          <TextField
            label={t(what === 'payout' ? 'post.utr' : 'post.reference')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="narration">
        {(field) => <TextField label={t('post.narration')} hint={t('post.narrationHint')} {...field} />}
      </FormField>
    </Card>
  );
}
