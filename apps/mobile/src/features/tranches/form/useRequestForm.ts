import type { Loan } from '@edloan/domain/contract';
import { startTransition, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { rulesResolver } from '@/shared/lib/forms/resolver';

import { drafts, editDraft, readDraft } from '../drafts/store';
import {
  changedFields,
  FIELD_NAMES,
  type FieldName,
  readField,
  type TypedFields,
} from '../drafts/typedFields';
import { formProblems, type RequestValues } from './problems';

export type RequestFormState = UseFormReturn<RequestValues>;

/** What each card of the form is given. */
export interface SectionProps {
  form: RequestFormState;
  loan: Loan;
  disabled: boolean;
}

const SAVED_NAMES = [...FIELD_NAMES, 'note'] as const;

/** Keeps the form and its draft the same. Whichever has moved from what they last agreed on has the news. */
function bindToDraft(form: RequestFormState, id: string): () => void {
  let agreed = form.getValues();

  function agreeOn(next: RequestValues): boolean {
    const before = agreed;
    if (SAVED_NAMES.every((name) => before[name] === next[name])) return false;
    agreed = next;
    // She vouched for the old details. A blur that only regroups the amount changes none of them.
    const hasNewMeaning = (name: FieldName) => readField(name, before[name]) !== readField(name, next[name]);
    if (form.getValues('declaration') && changedFields(before, next).some(hasNewMeaning)) {
      form.setValue('declaration', false);
    }
    return true;
  }

  function showDraft() {
    const draft = readDraft(id);
    if (!draft) return;
    const next = { ...draft.typed, note: draft.note, declaration: false };
    if (agreeOn(next)) form.reset(next, { keepIsSubmitted: true });
  }

  function saveForm() {
    const values = form.getValues();
    const { declaration: _, note, ...typed } = values;
    if (agreeOn(values)) editDraft(id, { type: 'typed', typed, note });
  }

  showDraft();
  const stops = [
    form.subscribe({ formState: { values: true }, callback: saveForm }),
    drafts.subscribe(showDraft),
  ];
  return () => stops.forEach((stop) => stop());
}

/** A form that is the draft: each key is saved at once, and a change from another device shows in its field. */
export function useRequestForm(id: string, loan: Loan): RequestFormState {
  const [defaultValues] = useState(() => {
    const draft = readDraft(id);
    return { ...draft?.typed, note: draft?.note, declaration: false };
  });
  const form = useForm<RequestValues>({
    defaultValues,
    resolver: rulesResolver((values) => formProblems(values, loan)),
  });
  useEffect(() => bindToDraft(form, id), [form, id]);

  // An error about the limit must not outlive it.
  useEffect(() => {
    const faulty = FIELD_NAMES.filter((name) => form.getFieldState(name).invalid);
    if (faulty.length > 0) void form.trigger(faulty);
  }, [form, loan]);

  return form;
}

/** What one field means, for showing elsewhere. It follows a key press, and does not hold it up. */
export function useFieldValue<Name extends FieldName>(form: RequestFormState, name: Name) {
  const [text, setText] = useState(() => form.getValues()[name]);
  useEffect(() => {
    const follow = () => startTransition(() => setText(form.getValues()[name]));
    follow();
    return form.subscribe({ name, exact: true, formState: { values: true }, callback: follow });
  }, [form, name]);
  return readField(name, text);
}

/** Fills fields for the user, and clears any error that this mends. */
export function fillIn(form: RequestFormState, values: Partial<TypedFields>): void {
  for (const name of FIELD_NAMES) {
    const value = values[name];
    if (value !== undefined) form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
  }
}
