import { nextToPay, totalsOf, yearOf } from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { columnNames } from './cells';
import { JumpBar, stageOf } from './JumpBar';
import type { Line } from './lines';
import { FoldedRow, ROW_PADDING } from './RowLayouts';
import { ScheduleList, type ScheduleScroller } from './ScheduleList';
import { TotalsCard, TotalsStrip } from './Totals';
import type { LineSizes } from './useLineSizes';

const placeOf = (row: Instalment) => `${yearOf(row.due_date)} ${stageOf(row)}`;

const ColumnNames = memo(function ColumnNames({ widths }: Pick<LineSizes, 'widths'>) {
  return (
    <View aria-hidden className={widths ? `border-navy bg-navy ${ROW_PADDING}` : 'h-0.5 bg-navy'}>
      {widths && <FoldedRow cells={columnNames()} widths={widths} />}
    </View>
  );
});

interface ScheduleTableProps {
  rows: readonly Instalment[];
  lines: Line[];
  sizes: LineSizes;
}

/** It opens on the oldest row that still wants money. */
export function ScheduleTable({ rows, lines, sizes }: ScheduleTableProps) {
  const { widths } = sizes;
  const list = useRef<ScheduleScroller>(null);
  const totals = useMemo(() => totalsOf(rows), [rows]);
  const next = nextToPay(rows);
  const oldestUnpaid = rows.find((row) => row.left_to_pay > 0);
  const [top, setTop] = useState(oldestUnpaid ?? rows[0]);
  // The bar names only the year and the stage, so it is drawn again only when they change.
  const followTop = useCallback(
    (seen: Instalment) => setTop((shown) => (shown && placeOf(shown) === placeOf(seen) ? shown : seen)),
    [],
  );
  const jumpTo = (row: Instalment) => {
    setTop(row);
    list.current?.jumpTo(row);
  };

  return (
    <>
      {widths && <TotalsStrip totals={totals} />}
      {top && (
        <JumpBar rows={rows} top={top} next={next} tight={!widths} onJump={jumpTo}>
          {!widths && <TotalsCard totals={totals} />}
        </JumpBar>
      )}
      <ColumnNames widths={widths} />
      <ScheduleList
        ref={list}
        lines={lines}
        sizes={sizes}
        totals={totals}
        opensOn={oldestUnpaid}
        next={next}
        onTopRow={followTop}
      />
    </>
  );
}
