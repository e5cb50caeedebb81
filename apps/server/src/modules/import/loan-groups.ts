import type { RuleSubject } from '@edloan/domain';
import type { Problem } from './report';
import type { Group } from './rows';

export const LOAN_FILES = ['loans', 'changes', 'events', 'instalments'] as const;
export type LoanFile = (typeof LOAN_FILES)[number];

/** All that the files say about one loan. */
export type LoanGroups = { [Kind in LoanFile]?: Group<Kind> } & {
  /** The loan's number in upper case. */
  key: string;
  /** Of its instalments as they are written. */
  scheduleDigest?: string;
};

export const presentIn = (groups: LoanGroups) => LOAN_FILES.flatMap((kind) => groups[kind] ?? []);

/** Finds the row that a rule's message is about. */
export function locate(groups: LoanGroups, subject: RuleSubject, cause: string): Problem {
  const { field: column, event = -1, effective_from, seq } = subject;
  const { events, changes, instalments } = groups;
  const at = (group?: { file: string }, row?: { line: number }) =>
    group && row && { file: group.file, line: row.line, column, cause };
  const [first] = presentIn(groups);
  return (
    at(events, events?.rows[event]) ??
    at(
      changes,
      changes?.rows.find((row) => row.effective_from === effective_from),
    ) ??
    at(
      instalments,
      instalments?.rows.find((row) => row.seq === seq),
    ) ?? {
      file: first?.file ?? groups.key,
      line: first?.line,
      column,
      cause,
    }
  );
}
