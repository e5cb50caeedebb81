import type { FieldProblems } from '@edloan/domain';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';

import type { ApiError } from '../api';
import { writeFailure } from '../queries';
import { rulesResolver } from './resolver';

/** What the contract has against a body, by field. */
export function problemsIn(shape: ZodType, body: object): FieldProblems {
  const issues = shape.safeParse(body).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]).reverse());
}

/** A form that is checked by the domain's own rules, and shows the server's refusals the same way. */
export function useCheckedForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  problemsOf: (values: Values) => FieldProblems,
) {
  const form = useForm<Values>({ defaultValues, resolver: rulesResolver(problemsOf) });

  /** Each message goes beside its field if that is among those shown, and otherwise becomes `failure`. */
  function showRefusal(error: ApiError, shown = Object.keys(form.getValues())) {
    const placed = Object.entries(error.fields ?? {}).filter(([name]) => shown.includes(name));
    for (const [name, message] of placed) form.setError(name as Path<Values>, { message });
    if (placed.length === 0) form.setError('root', { message: writeFailure(error) });
  }

  return { form, showRefusal, failure: form.formState.errors.root?.message };
}
