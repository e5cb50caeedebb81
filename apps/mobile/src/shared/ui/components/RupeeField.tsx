import { formatFigure, parseRupees } from '@edloan/domain';

import { TextField, type TextFieldProps } from './TextField';

/** Its value is the typed text; the form's schema turns that into paise with `parseRupees`. */
export function RupeeField({ onBlur, ...field }: Omit<TextFieldProps, 'prefix'>) {
  const groupDigits = () => {
    const paise = parseRupees(field.value);
    const grouped = paise === null ? field.value : formatFigure(paise);
    if (grouped !== field.value) field.onChange(grouped);
    onBlur?.();
  };
  return <TextField prefix="₹" inputMode="decimal" autoComplete="off" {...field} onBlur={groupDigits} />;
}
