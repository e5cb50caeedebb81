import { PAYEE_TYPES, type TrancheStatus } from '@edloan/domain';
import History from 'lucide-react-native/icons/history';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTranches } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { Choices } from '@/shared/ui/components/Choices';
import { FormField } from '@/shared/ui/components/FormField';
import { Heading } from '@/shared/ui/components/Heading';
import { Icon } from '@/shared/ui/components/Icon';
import { Text } from '@/shared/ui/components/Text';
import { TextField } from '@/shared/ui/components/TextField';

import { payeeTypeName } from '../display';
import { typedFrom } from '../drafts/typedFields';
import { fillIn, type SectionProps } from './useRequestForm';

/** A request that was turned down or taken back may have had the wrong payee. */
const TRUSTED: TrancheStatus[] = ['submitted', 'under_review', 'approved', 'disbursed'];

function LastPayee({ form, loan, disabled }: SectionProps) {
  const { t } = useTranslation('request');
  const last = useTranches(loan.id).data?.find(({ status }) => TRUSTED.includes(status));
  const [name, account] = useWatch({ control: form.control, name: ['payee_name', 'payee_account_ref'] });
  if (!last) return null;

  const { payee_type, payee_name, payee_account_ref } = typedFrom(last);
  const inUse = name === payee_name && account === payee_account_ref;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => fillIn(form, { payee_type, payee_name, payee_account_ref })}
      className={`flex-row items-center gap-3 rounded-field border bg-tint p-3 active:bg-tint-strong ${inUse ? 'border-navy' : 'border-tint-strong'}`}
    >
      <Icon icon={History} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone="navy">
          {t(inUse ? 'payee.same' : 'payee.last')}
        </Text>
        <Text variant="small">{payee_name}</Text>
        <Text variant="small" tone="muted">
          {payee_account_ref}
        </Text>
      </View>
    </Pressable>
  );
}

export function PayeeSection({ form, loan, disabled }: SectionProps) {
  const { t } = useTranslation('request');
  const types = PAYEE_TYPES.map((value) => ({ value, label: payeeTypeName(value) }));
  return (
    <Card className="gap-4">
      <Heading>{t('payee.heading')}</Heading>
      <LastPayee form={form} loan={loan} disabled={disabled} />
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
      <FormField control={form.control} name="payee_name">
        {(field) => (
          <TextField
            {...field}
            label={t('payee.name')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('payee_account_ref')}
            disabled={disabled}
          />
        )}
      </FormField>
      <FormField control={form.control} name="payee_account_ref">
        {(field) => (
          <TextField
            {...field}
            label={t('payee.account')}
            hint={t('payee.accountHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            disabled={disabled}
          />
        )}
      </FormField>
    </Card>
  );
}
