import { formatRupees, parseRupees } from '@edloan/domain';

import { TextField, type TextFieldProps } from './TextField';

/** An amount as the field shows it, e.g. for a form's first values: 12,34,567. */
export function rupeeFieldText(paise: number): string {
  return formatRupees(paise).replace('₹', '');
}

/** Its value is the typed text; the form's schema turns that into paise with `parseRupees`. */
export function RupeeField({ onBlur, ...field }: Omit<TextFieldProps, 'prefix'>) {
  const groupDigits = () => {
    const paise = parseRupees(field.value);
    const grouped = paise === null ? field.value : rupeeFieldText(paise);
    if (grouped !== field.value) field.onChange(grouped);
    onBlur?.();
  };
  return <TextField prefix="₹" inputMode="decimal" autoComplete="off" {...field} onBlur={groupDigits} />;
}
