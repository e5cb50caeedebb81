import { EVENT_NAMES, meaningOf, formatDay, formatRupees } from '@edloan/domain';
import { type AccountEventBody, accountEventReply, type Loan } from '@edloan/domain/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/lib/api';
import { useCheckedForm } from '@/shared/lib/forms/useCheckedForm';
import { refreshServerData, useKeyedWrite } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { Choices } from '@/shared/ui/components/Choices';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { FormField } from '@/shared/ui/components/FormField';
import { PastDateField } from '@/shared/ui/components/PastDateField';
import { RupeeField } from '@/shared/ui/components/RupeeField';
import { TextField } from '@/shared/ui/components/TextField';

import { EntryPicker } from './EntryPicker';
import { LoanGate } from './LoanGate';
import { type Happening, KIND_OF, postingOf, postingProblems, type PostingValues, undoes } from './posting';
import { ToolForm } from './ToolForm';

const inWords = ({ kind, reverses, amount, date }: AccountEventBody) => ({
  what: EVENT_NAMES[meaningOf(kind, Boolean(reverses))],
  amount: formatRupees(amount),
  date: formatDay(date),
});

function PostEventForm({ loan }: { loan: Loan }) {
  const { t } = useTranslation('staff');
  const { form, showRefusal, failure } = useCheckedForm<PostingValues>(
    { what: 'payment', reverses: null, amount: '', date: loan.as_of, reference: '', narration: '' },
    (values) => postingProblems(loan.id, values),
  );
  const { control } = form;
  const what = useWatch({ control, name: 'what' });
  const [toConfirm, setToConfirm] = useState<AccountEventBody>();
  const write = useKeyedWrite(`post-event/${loan.id}`, (body: AccountEventBody, idempotencyKey) =>
    api.post('/staff/account-events', accountEventReply, body, { idempotencyKey }),
  );

  const post = (body: AccountEventBody) =>
    write.mutate(body, {
      onSuccess() {
        form.reset();
        void refreshServerData();
      },
      onError: (error) =>
        showRefusal(error, [undoes(what) ? 'reverses' : 'amount', 'date', 'reference', 'narration']),
      onSettled: () => setToConfirm(undefined),
    });

  const happenings = (Object.keys(KIND_OF) as Happening[]).map((value) => ({
    value,
    label: t(`post.kinds.${value}`),
  }));

  return (
    <ToolForm
      title={t('post.title')}
      subtitle={loan.loan_number}
      action={{
        label: t('post.review'),
        onPress: form.handleSubmit((values) => setToConfirm(postingOf(loan.id, values))),
      }}
      busy={write.isPending}
      unsent={form.formState.isDirty}
      failure={failure}
      done={write.data && t('post.done', { ...inWords(write.data), reference: write.data.reference })}
    >
      <Card className="gap-4">
        <FormField control={control} name="what">
          {(field) => (
            <Choices
              label={t('post.what')}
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
      {toConfirm && (
        <ConfirmDialog
          visible
          title={t('post.confirmTitle')}
          message={t('post.confirmMessage', {
            ...inWords(toConfirm),
            loan: loan.loan_number,
            borrower: loan.borrower_name,
          })}
          confirmLabel={t('post.confirm')}
          busy={write.isPending}
          onConfirm={() => post(toConfirm)}
          onCancel={() => setToConfirm(undefined)}
        />
      )}
    </ToolForm>
  );
}

export function PostEventScreen() {
  const { t } = useTranslation('staff');
  return <LoanGate title={t('post.title')}>{(loan) => <PostEventForm loan={loan} />}</LoanGate>;
}
