import { type EventMeaning, formatDay, formatRupees } from '@edloan/domain';
import { type AccountEventBody, type Loan, postedEventReply } from '@edloan/domain/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/lib/api';
import { eventName } from '@/shared/lib/display/loan';
import { sentences } from '@/shared/lib/display/sentences';
import { useCheckedForm } from '@/shared/lib/forms/useCheckedForm';
import { refreshServerData, useKeyedWrite } from '@/shared/lib/queries';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';

import { LoanGate } from './LoanGate';
import { postingOf, postingProblems, type PostingValues, undoes } from './posting';
import { PostingFields } from './PostingFields';
import { SameMoneyQuestion } from './SameMoneyQuestion';
import { ToolForm } from './ToolForm';

const inWords = (meaning: EventMeaning, { amount, date }: Pick<AccountEventBody, 'amount' | 'date'>) => ({
  what: eventName(meaning),
  amount: formatRupees(amount),
  date: formatDay(date),
});

function PostEventForm({ loan }: { loan: Loan }) {
  const { t } = useTranslation('staff');
  const { form, showRefusal, failure } = useCheckedForm<PostingValues>(
    {
      what: 'payment',
      reverses: null,
      amount: '',
      lowers: 'tenure',
      date: loan.as_of,
      reference: '',
      narration: '',
    },
    postingProblems,
  );
  const [toConfirm, setToConfirm] = useState<PostingValues>();
  const [doubt, setDoubt] = useState<{ values: PostingValues; message: string; other: string }>();
  const write = useKeyedWrite(`post-event/${loan.id}`, (body: AccountEventBody, idempotencyKey) =>
    api.post('/staff/account-events', postedEventReply, body, { idempotencyKey }),
  );

  const post = (values: PostingValues, same_as?: string) =>
    write.mutate(
      { ...postingOf(loan.id, values), same_as },
      {
        onSuccess() {
          form.reset();
          void refreshServerData();
        },
        onError(error) {
          if (!error.sameAs)
            showRefusal(error, [
              undoes(values.what) ? 'reverses' : 'amount',
              'date',
              'reference',
              'narration',
            ]);
        },
        onSettled(_, error) {
          setToConfirm(undefined);
          setDoubt(error?.sameAs ? { values, message: error.message, other: error.sameAs } : undefined);
        },
      },
    );

  const posted = write.data;
  return (
    <ToolForm
      title={t('post.title')}
      subtitle={loan.loan_number}
      action={{ label: t('post.review'), onPress: form.handleSubmit((values) => setToConfirm(values)) }}
      busy={write.isPending}
      unsent={form.formState.isDirty}
      failure={failure}
      done={
        posted &&
        t(posted.repeat ? 'post.already' : 'post.done', {
          ...inWords(posted.meaning, posted),
          reference: posted.reference,
        })
      }
      doneTone={posted?.repeat ? 'warning' : 'success'}
    >
      <PostingFields loan={loan} form={form} />
      {toConfirm && (
        <ConfirmDialog
          visible
          title={t('post.confirmTitle')}
          message={sentences(
            t('post.confirmMessage', {
              ...inWords(toConfirm.what, postingOf(loan.id, toConfirm)),
              loan: loan.loan_number,
              borrower: loan.borrower_name,
            }),
            undoes(toConfirm.what) &&
              toConfirm.reverses &&
              t('post.confirmUndoes', {
                ...inWords(toConfirm.reverses.meaning, toConfirm.reverses),
                reference: toConfirm.reverses.reference,
              }),
            toConfirm.what === 'prepayment' && t(`post.confirmLowers.${toConfirm.lowers}`),
            t('post.confirmFinal'),
          )}
          confirmLabel={t('post.confirm')}
          busy={write.isPending}
          onConfirm={() => post(toConfirm)}
          onCancel={() => setToConfirm(undefined)}
        />
      )}
      {doubt && (
        <SameMoneyQuestion
          message={doubt.message}
          busy={write.isPending}
          onAnswer={(isSame) => post(doubt.values, isSame ? doubt.other : 'new')}
          onClose={() => setDoubt(undefined)}
        />
      )}
    </ToolForm>
  );
}

export function PostEventScreen() {
  const { t } = useTranslation('staff');
  return <LoanGate title={t('post.title')}>{(loan) => <PostEventForm loan={loan} />}</LoanGate>;
}
