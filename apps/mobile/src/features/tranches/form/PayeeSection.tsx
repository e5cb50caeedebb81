import { PAYEE_TYPES } from '@edloan/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/components/Card';
import { Choices } from '@/shared/ui/components/Choices';
import { FormField } from '@/shared/ui/components/FormField';
import { Heading } from '@/shared/ui/components/Heading';
import { TextField } from '@/shared/ui/components/TextField';

import { payeeTypeName } from '../display';
import { EarlierPayees } from './EarlierPayees';
import type { SectionProps } from './useRequestForm';

const TEXT_FIELDS = [
  { name: 'payee_name', words: 'name', autoCapitalize: 'words' },
  { name: 'payee_account_ref', words: 'account', autoCapitalize: 'characters' },
  { name: 'payee_bank_code', words: 'bankCode', autoCapitalize: 'characters' },
  { name: 'payee_reference', words: 'reference', autoCapitalize: 'none' },
] as const;

export function PayeeSection({ form, loan, disabled }: SectionProps) {
  const { t } = useTranslation('request');
  const types = PAYEE_TYPES.map((value) => ({ value, label: payeeTypeName(value) }));
  return (
    <Card className="gap-4">
      <Heading>{t('payee.heading')}</Heading>
      <EarlierPayees form={form} loan={loan} disabled={disabled} />
      <FormField control={form.control} name="payee_type">
        {(field) => (
          <Choices
            {...field}
            layout="segmented"
            label={t('payee.type')}
            options={types}
            disabled={disabled}
          />
        )}
      </FormField>
      {TEXT_FIELDS.map(({ name, words, autoCapitalize }, index) => {
        const next = TEXT_FIELDS[index + 1];
        const [label, hint] = [t(`payee.${words}.label`), t(`payee.${words}.hint`)];
        return (
          <FormField key={name} control={form.control} name={name}>
            {(field) => (
              <TextField
                {...field}
                label={label}
                hint={hint}
                autoCapitalize={autoCapitalize}
                autoCorrect={false}
                autoComplete="off"
                returnKeyType={next ? 'next' : 'done'}
                submitBehavior={next ? 'submit' : 'blurAndSubmit'}
                onSubmitEditing={() => next && form.setFocus(next.name)}
                disabled={disabled}
              />
            )}
          </FormField>
        );
      })}
    </Card>
  );
}
