import type { Instalment } from '@edloan/domain/contract';
import { memo } from 'react';
import { View } from 'react-native';

import { speakAmounts } from '@/shared/lib/display/speech';

import { cellsOf, spokenRow } from './cells';
import { DeferredNote, FoldedRow, ROW_PADDING, StackedRow } from './RowLayouts';

interface InstalmentLineProps {
  row: Instalment;
  height: number;
  /** Of the columns; none where they do not fit. */
  widths?: readonly number[];
  isNext: boolean;
}

function groundOf({ status, seq }: Instalment, isNext: boolean): string {
  if (status === 'overdue') return 'border-l-error bg-error-soft';
  if (isNext) return 'border-l-navy bg-tint';
  return seq % 2 ? 'border-l-transparent bg-white' : 'border-l-transparent bg-page';
}

export const InstalmentLine = memo(function InstalmentLine({
  row,
  height,
  widths,
  isNext,
}: InstalmentLineProps) {
  const shown = { cells: cellsOf(row), status: row.status };
  return (
    <View
      accessible
      role="group"
      aria-label={speakAmounts(spokenRow(row, shown.cells))}
      className={`border-b border-b-line ${ROW_PADDING} ${groundOf(row, isNext)}`}
      style={{ height }}
    >
      {widths ? <FoldedRow {...shown} widths={widths} /> : <StackedRow {...shown} />}
      {row.deferred > 0 && <DeferredNote deferred={row.deferred} />}
    </View>
  );
});
