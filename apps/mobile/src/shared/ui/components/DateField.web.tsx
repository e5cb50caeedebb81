import { useId } from 'react';

import type { DateFieldProps } from './dateFieldProps';
import { fieldBoxClasses, FieldFrame } from './FieldFrame';

// Without an upper bound a browser takes six digits for the year.
const lastDay = '9999-12-31';

export function DateField({ label, hint, error, max = lastDay, onChange, ...input }: DateFieldProps) {
  const noteId = useId();
  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full min-w-0 font-regular text-lead text-ink outline-navy ${fieldBoxClasses({ error, disabled: input.disabled })}`}
        {...input}
      />
    </FieldFrame>
  );
}
