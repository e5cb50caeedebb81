import { DECLARATION_NEEDED, type LoanRoom, requestProblems } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { localDay } from '@/shared/lib/display/time';
import { rulesResolver } from '@/shared/lib/forms/resolver';

import { editDraft, readDraft, watchDrafts } from '../drafts/store';
import { FIELD_NAMES, readTyped, type TypedFields } from '../drafts/typedFields';

/** The declaration is not part of the draft: it is made afresh for what is about to be sent. */
export type RequestValues = TypedFields & { declaration: boolean };
export type RequestFormState = UseFormReturn<RequestValues>;

/** What each card of the form is given. */
export interface SectionProps {
  form: RequestFormState;
  loan: Loan;
  disabled: boolean;
}

const checkAgainst = (loan: LoanRoom) =>
  rulesResolver<RequestValues>((values) => {
    const { fields, unreadable } = readTyped(values);
    return {
      ...requestProblems(fields, loan, localDay()),
      ...unreadable,
      ...(!values.declaration && { declaration: DECLARATION_NEEDED }),
    };
  });

const isSame = (a: TypedFields, b: TypedFields) => FIELD_NAMES.every((name) => a[name] === b[name]);

/** A form that is the draft: each key is saved at once, and a change from another device shows in its field. */
export function useRequestForm(id: string, loan: LoanRoom, onChangedElsewhere: () => void): RequestFormState {
  const [defaultValues] = useState(() => ({ ...readDraft(id)?.typed, declaration: false }));
  const form = useForm<RequestValues>({ defaultValues, resolver: checkAgainst(loan) });

  useEffect(() => {
    // What the form and the draft last agreed on. Whichever has moved from it has the news.
    let agreed: TypedFields = form.getValues();
    const stopSaving = form.subscribe({
      formState: { values: true },
      callback() {
        const { declaration: _, ...typed } = form.getValues();
        if (isSame(typed, agreed)) return;
        agreed = typed;
        editDraft(id, () => ({ typed }));
      },
    });

    const showDraft = () => {
      const draft = readDraft(id);
      if (!draft || isSame(draft.typed, agreed)) return;
      agreed = draft.typed;
      form.reset({ ...draft.typed, declaration: false });
      if (draft.editedAt !== null) onChangedElsewhere();
    };
    showDraft();
    const stopFollowing = watchDrafts(showDraft);
    return () => {
      stopSaving();
      stopFollowing();
    };
  }, [id, form, onChangedElsewhere]);

  return form;
}

/** Fills fields for the user, and clears any error that this mends. */
export function fillIn(form: RequestFormState, values: Partial<TypedFields>): void {
  for (const name of FIELD_NAMES) {
    const value = values[name];
    if (value !== undefined) form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
  }
}
