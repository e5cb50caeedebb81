import { formatFigure, parseRupees, type RequestFields } from '@edloan/domain';
import { requestFieldsBody } from '@edloan/domain/contract';

import { i18n } from '@/shared/lib/i18n';

export type FieldName = keyof RequestFields;
/** The form's fields as they were typed, so that a half-typed one survives too. */
export type TypedFields = Record<FieldName, string>;

export const FIELD_NAMES = requestFieldsBody.keyof().options;

const forEachField = <Value>(valueOf: (name: FieldName) => Value) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, valueOf(name)])) as Record<FieldName, Value>;

export const fieldsOf = (request: RequestFields) => forEachField((name) => request[name]) as RequestFields;

export const typedFrom = (fields: Partial<RequestFields>): TypedFields =>
  forEachField((name) => {
    const value = fields[name] ?? '';
    return typeof value === 'number' ? formatFigure(value) : value;
  });

/** Reads typed text by the API's own schemas. A field that is blank or unreadable is null. */
export function readTyped(typed: TypedFields) {
  const unreadable: Partial<TypedFields> = {};
  const fields = forEachField((name) => {
    const text = typed[name].trim();
    if (!text) return null;
    const value = name === 'amount' ? parseRupees(text) : text;
    const { data, error } = requestFieldsBody.shape[name].safeParse(value);
    if (value === null) unreadable[name] = i18n.t('request:amount.unreadable');
    else if (error) unreadable[name] = error.issues[0]?.message;
    return data ?? null;
  }) as RequestFields;
  return { fields, unreadable };
}

export const changedFields = (a: RequestFields, b: RequestFields) =>
  FIELD_NAMES.filter((name) => a[name] !== b[name]);
