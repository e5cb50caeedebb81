import {
  asDay,
  checkDecision,
  type Day,
  type FieldProblems,
  formatFigure,
  indiaDay,
  NOT_THE_SAME,
  parseRupees,
  type TrancheStatus,
  wordProblems,
} from '@edloan/domain';
import {
  type DecisionBody,
  decisionBody,
  type TrancheDetail,
  trancheDetailReply,
} from '@edloan/domain/contract';
import { useState } from 'react';

import { api } from '@/shared/lib/api';
import { problemText } from '@/shared/lib/display/problems';
import { problemsIn, useCheckedForm } from '@/shared/lib/forms/useCheckedForm';
import { i18n } from '@/shared/lib/i18n';
import { pathOf, rememberTranche, useKeyedWrite } from '@/shared/lib/queries';

export type StaffMove = Exclude<TrancheStatus, 'draft' | 'submitted' | 'cancelled'>;
export type DetailedMove = Exclude<StaffMove, 'under_review'>;
type Details = Record<'remark' | 'utr' | 'disbursed_on' | 'disbursed_amount', string>;

/** A decision in the making, with the request as the officer saw it. Only that version can be decided. */
interface Pending {
  status: DetailedMove;
  seen: TrancheDetail;
}

/** The server's question whether a payout that the loan already has is this one. */
interface Doubt {
  body: DecisionBody;
  message: string;
  /** That payout's reference. */
  other: string;
}

function bodyOf({ status, seen }: Pending, details: Details): DecisionBody {
  const payout = status === 'disbursed' && {
    utr: details.utr,
    disbursed_on: details.disbursed_on ? asDay(details.disbursed_on) : null,
    disbursed_amount: parseRupees(details.disbursed_amount),
  };
  return { status, version: seen.version, remark: details.remark, ...payout };
}

function problemsWith(pending: Pending, details: Details, today: Day): FieldProblems {
  const { amount, created_at, events } = pending.seen;
  const asked = { amount: amount ?? 0, submittedOn: indiaDay(Date.parse(events[0]?.at ?? created_at)) };
  const body = bodyOf(pending, details);
  return {
    ...problemsIn(decisionBody, body),
    ...wordProblems(checkDecision(body, asked, today), problemText),
    ...(body.disbursed_amount === null && { disbursed_amount: i18n.t('review:decide.badAmount') }),
  };
}

export function useDecision(request: TrancheDetail, today: Day) {
  const [pending, setPending] = useState<Pending>();
  const [doubt, setDoubt] = useState<Doubt>();
  // It outlives the sheet, so that closing that to read an attachment loses nothing.
  const { form, showRefusal, failure } = useCheckedForm<Details>(
    { remark: '', utr: '', disbursed_on: today, disbursed_amount: '' },
    (details) => (pending ? problemsWith(pending, details, today) : {}),
  );
  const write = useKeyedWrite(
    `decide/${request.id}/${(pending?.seen ?? request).version}`,
    (body: DecisionBody, idempotencyKey) =>
      api.post(pathOf('staff/tranches', request.id, '/status'), trancheDetailReply, body, { idempotencyKey }),
  );
  // Each move keeps its own remark: a reason typed for Reject must never go out with Approve.
  const [remarks, setRemarks] = useState<Partial<Record<DetailedMove, string>>>({});

  function close() {
    setDoubt(undefined);
    if (pending) setRemarks({ ...remarks, [pending.status]: form.getValues('remark') });
    setPending(undefined);
  }

  function send(body: DecisionBody) {
    form.clearErrors();
    write.mutate(body, {
      onSuccess(decided) {
        void rememberTranche(decided);
        close();
        form.reset();
        setRemarks({});
      },
      onError(error) {
        setDoubt(error.sameAs ? { body, message: error.message, other: error.sameAs } : undefined);
        if (error.sameAs) return;
        if (error.status === 409) close();
        else
          showRefusal(
            error,
            Object.keys(form.getValues()).filter((name) => name in body),
          );
      },
    });
  }

  function begin(status: StaffMove) {
    if (status === 'under_review') return send({ status, version: request.version });
    write.reset();
    form.clearErrors();
    form.setValue('remark', remarks[status] ?? '');
    if (status === 'disbursed' && !form.getValues('disbursed_amount'))
      form.setValue('disbursed_amount', formatFigure(request.amount ?? 0));
    setPending({ status, seen: request });
  }

  return {
    pending,
    control: form.control,
    failure,
    busy: write.isPending,
    overtaken: write.error?.status === 409 && !write.error.sameAs,
    question: doubt && {
      message: doubt.message,
      answer: (isSame: boolean) => send({ ...doubt.body, same_as: isSame ? doubt.other : NOT_THE_SAME }),
      leave: () => setDoubt(undefined),
    },
    begin,
    close,
    confirm: form.handleSubmit((details) => pending && send(bodyOf(pending, details))),
  };
}
