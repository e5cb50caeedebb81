import {
  addDays,
  changesOfTerms,
  marksByRow,
  nextToPay,
  paidAhead,
  termsOn,
  timelineOf,
  totalsOf,
} from '@edloan/domain';
import type { Instalment, Loan, Schedule } from '@edloan/domain/contract';

import { usableFacts } from '@/shared/lib/queries/estimates';

import { markRemark } from './marks';
import * as remarks from './remarks';

/** A line of the list: an instalment, or a remark about it. */
export interface Line {
  key: string;
  row: Instalment;
  remark?: remarks.Remark;
}

/** The schedule as it is listed: each row, with what explains it above and what has been paid on it below. */
export function linesOf(loan: Loan, schedule: Schedule): Line[] {
  const rows = schedule.items;
  const facts = usableFacts(schedule);
  const payouts = schedule.disbursements.map((payout) => ({ ...payout, lowers: null, legacy: false }));
  const marks = marksByRow(rows, facts?.movements ?? payouts, facts ? changesOfTerms(facts) : []);
  const timeline = timelineOf(facts?.terms ?? loan, facts?.changes ?? []);
  const covered = rows.filter((row) => paidAhead(row) > 0);
  const overdue = rows.filter((row) => row.status === 'overdue');
  const next = overdue.length > 0 ? undefined : nextToPay(rows);
  const firstEstimate = rows.find((row) => row.estimated);
  const lastSettled = rows.findLast((row) => row.status === 'settled');
  const lines: Line[] = [];
  let before: Instalment | undefined;

  rows.forEach((row, index) => {
    const add = (name: string, remark?: remarks.Remark) =>
      lines.push({ key: `${row.seq} ${name}`, row, remark });
    const taken = marks.get(row.seq);
    const following = rows[index + 1];
    const after = following?.kind === row.kind && !marks.has(following.seq) ? following : undefined;

    if (row.kind === 'prepayment') add('prepayment row', remarks.prepaymentRowRemark(row));
    else if (row.kind !== before?.kind) {
      add('period', remarks.periodRemark(row, termsOn(timeline, addDays(row.due_date, -1)), loan));
    } else if (row.joined > 0) add('capitalised', remarks.capitalisedRemark(row));
    if (taken) add('mark', markRemark(taken, { row, before, after }, facts, loan.product));
    if (row.adjusted !== 0) add('adjusted', remarks.adjustmentRemark(row));
    if (row === firstEstimate) add('estimates', remarks.estimatesRemark());
    add('row');
    if (row.left_to_pay > 0 && row.paid_amount > 0) add('part paid', remarks.partPaidRemark(row));
    if (row === covered.at(-1)) add('advance', remarks.advanceRemark(covered, row));
    if (row === lastSettled) add('settled', remarks.settledRemark(totalsOf(rows).settled));
    if (row === overdue.at(-1)) add('overdue', remarks.overdueRemark(overdue, loan));
    if (row === next) add('next', remarks.nextRemark(row));
    if (row.kind !== 'prepayment') before = row;
  });
  return lines;
}
