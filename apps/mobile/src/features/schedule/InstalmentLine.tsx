import type { Instalment } from '@edloan/domain/contract';
import { memo } from 'react';
import { View } from 'react-native';

import { speakAmounts } from '@/shared/lib/display/speech';
import { i18n } from '@/shared/lib/i18n';

import { cellsOf } from './cells';
import { FoldedRow, ROW_PADDING, StackedRow } from './RowLayouts';

interface InstalmentLineProps {
  row: Instalment;
  height: number;
  /** Of the columns; none where they do not fit. */
  widths?: readonly number[];
  oldestUnpaid: boolean;
}

function groundOf({ status, seq }: Instalment, oldestUnpaid: boolean): string {
  if (status === 'overdue') return 'border-l-error bg-error-soft';
  if (oldestUnpaid) return 'border-l-navy bg-tint';
  return seq % 2 ? 'border-l-transparent bg-white' : 'border-l-transparent bg-page';
}

export const InstalmentLine = memo(function InstalmentLine({
  row,
  height,
  widths,
  oldestUnpaid,
}: InstalmentLineProps) {
  const shown = { cells: cellsOf(row), status: row.status };
  return (
    <View
      accessible
      role="group"
      aria-label={speakAmounts(i18n.t('schedule:spoken', shown.cells))}
      className={`border-b border-b-line ${ROW_PADDING} ${groundOf(row, oldestUnpaid)}`}
      style={{ height }}
    >
      {widths ? <FoldedRow {...shown} widths={widths} /> : <StackedRow {...shown} />}
    </View>
  );
});
