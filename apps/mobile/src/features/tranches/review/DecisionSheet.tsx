import { type Day, formatRupees } from '@edloan/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/components/Button';
import { FormField } from '@/shared/ui/components/FormField';
import { Notice } from '@/shared/ui/components/Notice';
import { PastDateField } from '@/shared/ui/components/PastDateField';
import { RupeeField } from '@/shared/ui/components/RupeeField';
import { Sheet } from '@/shared/ui/components/Sheet';
import { Text } from '@/shared/ui/components/Text';
import { TextField } from '@/shared/ui/components/TextField';

import type { useDecision } from './useDecision';

export function DecisionSheet({ decision, today }: { decision: ReturnType<typeof useDecision>; today: Day }) {
  const { t } = useTranslation('review');
  const { pending, control, failure, busy, question } = decision;
  if (!pending) return null;
  const { status, seen } = pending;
  const title = t(`decide.titles.${status}`);

  // Neither answer is the default, since one drops money and the other may double it.
  if (question) {
    return (
      <Sheet
        visible
        title={t('decide.same.title')}
        onClose={() => busy || question.leave()}
        actions={(['yes', 'no'] as const).map((answer) => (
          <Button
            key={answer}
            variant="secondary"
            label={t(`decide.same.${answer}`)}
            disabled={busy}
            onPress={() => question.answer(answer === 'yes')}
          />
        ))}
      >
        <Text>{question.message}</Text>
        <Text tone="muted">{t('decide.same.help')}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={() => busy || decision.close()}
      actions={
        <>
          {failure ? <Notice tone="error" message={failure} /> : null}
          <Button
            variant={status === 'rejected' ? 'danger' : 'primary'}
            label={title}
            busy={busy}
            onPress={decision.confirm}
          />
        </>
      }
    >
      <Text>
        {t('decide.summary', {
          number: seen.number,
          amount: formatRupees(seen.amount ?? 0),
          payee: seen.payee_name,
          account: seen.payee_account_ref,
        })}
      </Text>
      {status === 'disbursed' && (
        <>
          <FormField control={control} name="utr">
            {(field) => (
              <TextField
                label={t('decide.utr')}
                hint={t('decide.utrHint')}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="disbursed_amount">
            {(field) => (
              <RupeeField
                label={t('decide.amount')}
                hint={t('decide.amountHint', { asked: formatRupees(seen.amount ?? 0) })}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="disbursed_on">
            {(field) => <PastDateField label={t('decide.date')} today={today} {...field} />}
          </FormField>
        </>
      )}
      <FormField control={control} name="remark">
        {(field) => (
          <TextField
            label={t(`decide.remarks.${status}`)}
            hint={t(status === 'disbursed' ? 'decide.payoutRemarkHint' : 'decide.remarkHint')}
            multiline
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
