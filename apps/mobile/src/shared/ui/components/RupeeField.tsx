import { formatFigure, parseRupees } from '@edloan/domain';
import { useState } from 'react';

import { type AmountText, editAmount } from '@/shared/lib/forms/amountText';

import { TextField, type TextFieldProps } from './TextField';

/** Its value is the typed text; the form's schema turns that into paise with `parseRupees`. */
export function RupeeField({ value, onChange, onBlur, ...field }: Omit<TextFieldProps, 'prefix'>) {
  const [edited, setEdited] = useState<AmountText>();
  const text = edited?.value === value ? edited : { shown: value, value };

  function edit(shown: string) {
    const next = editAmount(text, shown);
    setEdited(next.shown === next.value ? undefined : next);
    onChange(next.value);
  }

  function groupDigits() {
    const paise = parseRupees(value);
    const grouped = paise === null ? value : formatFigure(paise);
    setEdited(undefined);
    if (grouped !== value) onChange(grouped);
    onBlur?.();
  }

  return (
    <TextField
      prefix="₹"
      inputMode="decimal"
      autoComplete="off"
      {...field}
      value={text.shown}
      onChange={edit}
      onBlur={groupDigits}
    />
  );
}
