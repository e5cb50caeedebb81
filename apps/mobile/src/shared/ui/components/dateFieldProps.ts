import type { FieldProps } from './FieldFrame';

/** Days are `YYYY-MM-DD`; the value is '' until one is chosen. */
export interface DateFieldProps extends FieldProps<string> {
  min?: string;
  max?: string;
  ref?: (field: { focus: () => void } | null) => void;
}
