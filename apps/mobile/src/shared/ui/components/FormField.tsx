import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
  ref: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds any field of the kit to react-hook-form: spread what it hands over onto the field. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Parsed>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  return children({ value, onChange, onBlur, ref, error: fieldState.error?.message });
}
