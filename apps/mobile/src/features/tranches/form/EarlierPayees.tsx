import { type Payee, payeeListReply } from '@edloan/domain/contract';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { api } from '@/shared/lib/api';
import { pathOf } from '@/shared/lib/queries';
import { Button } from '@/shared/ui/components/Button';
import { Icon } from '@/shared/ui/components/Icon';
import { Text } from '@/shared/ui/components/Text';

import { statusName } from '../display';
import { typedFrom } from '../drafts/typedFields';
import { fillIn, type SectionProps } from './useRequestForm';

const SHOWN_AT_FIRST = 2;

/** A request that was sent back, turned down or taken back may have had the wrong payee. */
const isInDoubt = ({ last_status }: Payee) => ['returned', 'rejected', 'cancelled'].includes(last_status);

function PayeeRow({ form, disabled, payee }: SectionProps & { payee: Payee }) {
  const { t } = useTranslation('request');
  const { payee_type, payee_name, payee_account_ref, payee_bank_code, payee_reference } = typedFrom(payee);
  const chosen = useWatch({
    control: form.control,
    compute: (values) => values.payee_name === payee_name && values.payee_account_ref === payee_account_ref,
  });

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() =>
        fillIn(form, { payee_type, payee_name, payee_account_ref, payee_bank_code, payee_reference })
      }
      className={`min-h-11 flex-row items-center gap-3 rounded-field border bg-tint p-3 active:bg-tint-strong ${chosen ? 'border-navy' : 'border-tint-strong'}`}
    >
      <Icon icon={chosen ? Check : History} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone="navy">
          {t(chosen ? 'payee.chosen' : 'payee.again', { name: payee_name })}
        </Text>
        <Text variant="small" tone="muted">
          {[payee_account_ref, payee_bank_code].filter(Boolean).join(' · ')}
        </Text>
        {isInDoubt(payee) && (
          <Text variant="small" tone="warning">
            {t('payee.inDoubt', { status: statusName(payee.last_status) })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Everyone that her earlier requests named. Without the list, the fields below still serve. */
export function EarlierPayees(section: SectionProps) {
  const { t } = useTranslation('request');
  const [showAll, setShowAll] = useState(false);
  const loanId = section.loan.id;
  const { data: payees = [] } = useQuery({
    queryKey: ['payees', loanId],
    queryFn: async () => (await api.get(pathOf('loans', loanId, '/payees'), payeeListReply)).items,
  });
  if (payees.length === 0) return null;

  const ordered = [...payees.filter((payee) => !isInDoubt(payee)), ...payees.filter(isInDoubt)];
  const shown = showAll ? ordered : ordered.slice(0, SHOWN_AT_FIRST);
  return (
    <View role="group" aria-label={t('payee.earlier')} className="gap-2">
      {shown.map((payee) => (
        <PayeeRow key={`${payee.payee_name}/${payee.payee_account_ref}`} payee={payee} {...section} />
      ))}
      {shown.length < payees.length && (
        <Button
          compact
          variant="quiet"
          className="-ml-4 self-start"
          label={t('payee.showAll', { count: payees.length })}
          onPress={() => setShowAll(true)}
        />
      )}
    </View>
  );
}
