import { checkDecision, type Day, type TrancheStatus, wordProblems } from '@edloan/domain';
import { type DecisionBody, decisionBody, type Tranche, trancheDetailReply } from '@edloan/domain/contract';
import { useState } from 'react';

import { api } from '@/shared/lib/api';
import { problemText } from '@/shared/lib/display/problems';
import { problemsIn, useCheckedForm } from '@/shared/lib/forms/useCheckedForm';
import { pathOf, rememberTranche, useKeyedWrite } from '@/shared/lib/queries';

export type StaffMove = Exclude<TrancheStatus, 'draft' | 'submitted' | 'cancelled'>;
export type DetailedMove = Exclude<StaffMove, 'under_review'>;
type Details = Record<'remark' | 'utr' | 'disbursed_on', string>;

/** A decision in the making, with the request as the officer saw it. Only that version can be decided. */
interface Pending {
  status: DetailedMove;
  seen: Tranche;
}

function bodyOf({ status, seen }: Pending, { remark, utr, disbursed_on }: Details): DecisionBody {
  const payout = status === 'disbursed' && { utr, disbursed_on: disbursed_on || null };
  return { status, version: seen.version, remark, ...payout };
}

export function useDecision(request: Tranche, today: Day) {
  const [pending, setPending] = useState<Pending>();
  // It outlives the sheet, so that closing that to read an attachment loses nothing.
  const { form, showRefusal, failure } = useCheckedForm<Details>(
    { remark: '', utr: '', disbursed_on: today },
    (details) => {
      const body = pending && bodyOf(pending, details);
      return body
        ? { ...problemsIn(decisionBody, body), ...wordProblems(checkDecision(body, today), problemText) }
        : {};
    },
  );
  const write = useKeyedWrite(
    `decide/${request.id}/${(pending?.seen ?? request).version}`,
    (body: DecisionBody, idempotencyKey) =>
      api.post(pathOf('staff/tranches', request.id, '/status'), trancheDetailReply, body, { idempotencyKey }),
  );
  // Each move keeps its own remark: a reason typed for Reject must never go out with Approve.
  const [remarks, setRemarks] = useState<Partial<Record<DetailedMove, string>>>({});

  function close() {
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
      onError: (error) => (error.status === 409 ? close() : showRefusal(error, Object.keys(body))),
    });
  }

  function begin(status: StaffMove) {
    if (status === 'under_review') return send({ status, version: request.version });
    write.reset();
    form.clearErrors();
    form.setValue('remark', remarks[status] ?? '');
    setPending({ status, seen: request });
  }

  return {
    pending,
    control: form.control,
    failure,
    busy: write.isPending,
    overtaken: write.error?.status === 409,
    begin,
    close,
    confirm: form.handleSubmit((details) => pending && send(bodyOf(pending, details))),
  };
}
