import { formatDay, isDay } from '@edloan/domain';
import { useId } from 'react';

import type { DateFieldProps } from './dateFieldProps';
import { fieldBoxClasses, FieldFrame } from './FieldFrame';
import { Text } from './Text';

// Without an upper bound a browser takes six digits for the year.
const lastDay = '9999-12-31';

export function DateField({ label, hint, error, max = lastDay, onChange, ...input }: DateFieldProps) {
  const [noteId, errorId] = [useId(), useId()];
  // The browser orders the digits its own way, so 05/09 is also written out, above all beside an error.
  const note = [isDay(input.value) && formatDay(input.value), !error && hint].filter(Boolean).join(' · ');
  return (
    <FieldFrame label={label} error={error} noteId={errorId}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={[note && noteId, error && errorId].filter(Boolean).join(' ') || undefined}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full min-w-0 font-regular text-lead text-ink outline-navy ${fieldBoxClasses({ error, disabled: input.disabled })}`}
        {...input}
      />
      {note ? (
        <Text id={noteId} variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </FieldFrame>
  );
}
