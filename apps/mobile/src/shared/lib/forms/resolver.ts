import type { FieldProblems } from '@edloan/domain';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

/** Lets react-hook-form check a form by the domain's rules, which give a message for each faulty field. */
export function rulesResolver<Values extends FieldValues>(
  problemsOf: (values: Values) => FieldProblems,
): Resolver<Values> {
  return (values) => {
    const problems = Object.entries(problemsOf(values)).filter(([, message]) => message);
    if (problems.length === 0) return { values, errors: {} };
    const errors = Object.fromEntries(problems.map(([name, message]) => [name, { type: 'rule', message }]));
    return { values: {}, errors: errors as FieldErrors<Values> };
  };
}
