import { feeReadings, formatFigure, parseRupees, type RequestFields } from '@edloan/domain';
import { requestFieldsBody } from '@edloan/domain/contract';

export type FieldName = keyof RequestFields;
/** The form's fields as they were typed, so that a half-typed one survives too. */
export type TypedFields = Record<FieldName, string>;

export const FIELD_NAMES = requestFieldsBody.keyof().options;

const forEachField = <Value>(valueOf: (name: FieldName) => Value) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, valueOf(name)])) as Record<FieldName, Value>;

export const fieldsOf = (source: Partial<RequestFields>) =>
  forEachField((name) => source[name] ?? null) as RequestFields;

export const typedFrom = (fields: Partial<RequestFields>): TypedFields =>
  forEachField((name) => {
    const value = fields[name] ?? '';
    if (typeof value === 'number') return formatFigure(value);
    return (name === 'fee_foreign_amount' && feeReadings(value)?.decimal) || value;
  });

/** Reads typed text by the API's own schema. It is null when blank, unreadable or open to two readings. */
export function readField<Name extends FieldName>(name: Name, typed: string): RequestFields[Name] | null {
  const text = typed.trim();
  if (!text || (name === 'fee_foreign_amount' && feeReadings(text))) return null;
  const { data } = requestFieldsBody.shape[name].safeParse(name === 'amount' ? parseRupees(text) : text);
  return (data || null) as RequestFields[Name];
}

export const readTyped = (typed: TypedFields) =>
  forEachField((name) => readField(name, typed[name])) as RequestFields;

export const changedFields = <Fields extends RequestFields | TypedFields>(a: Fields, b: Fields) =>
  FIELD_NAMES.filter((name) => a[name] !== b[name]);
