import {
  BALANCE_FIGURES,
  differs,
  formatDay,
  formatRupees,
  NOT_THE_SAME,
  type BalanceDifference,
} from '@edloan/domain';
import { LOAN_FILES, locate, presentIn, type LoanGroups } from './loan-groups';
import type { PlannedLoan } from './plan-loan';
import type { Problem } from './report';
import type { Run } from './run';

export function reportSkipped(run: Run, groups: LoanGroups, problems: Problem[]): void {
  const skipped = `Loan ${presentIn(groups)[0]?.owner} was skipped`;
  for (const problem of problems) run.refuse({ ...problem, cause: `${problem.cause}. ${skipped}` });
  for (const kind of LOAN_FILES) run.counts[kind].refused += groups[kind]?.count ?? 0;
}

function describeDifference(loanNumber: string, { theirs, ours }: BalanceDifference): string {
  const figures = BALANCE_FIGURES.filter((name) => differs(theirs[name], ours[name])).map(
    (name) => `your ${name} is ${formatRupees(theirs[name] ?? 0)} and ours was ${formatRupees(ours[name])}`,
  );
  return `On ${formatDay(theirs.as_of)} ${figures.join('; ')}. Loan ${loanNumber} now shows your figures. Look for an event or a change that was not sent`;
}

/** Counts the rows of a loan that loads, and says what in it was held, differed or is worth a note. */
export function reportLoaded(
  run: Run,
  { groups, write, held, difference, notes, counts }: PlannedLoan,
): void {
  for (const kind of LOAN_FILES) {
    const [total, { added, changed, refused }] = [run.counts[kind], counts[kind]];
    total.added += added;
    total.changed += changed;
    total.refused += refused;
    total.left += (groups[kind]?.count ?? 0) - added - changed - refused;
    groups[kind]?.notes.forEach((note) => run.note(note));
  }
  for (const { subject, message } of notes) run.note(locate(groups, subject, message));

  for (const { place, message, other } of held) {
    const cause = `${message}. This row was held: send it again with same_as set to ${other} if it is, or to ${NOT_THE_SAME} if it is not`;
    run.refuse(locate(groups, { event: place }, cause));
  }
  if (difference) {
    run.differences++;
    run.refuse(locate(groups, {}, describeDifference(write.details.loan_number, difference)));
  }
}
