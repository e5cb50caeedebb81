import { nextToPay, totalsOf, yearOf } from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { ListBody } from '@/shared/ui/components/ListBody';
import type { FlatList } from '@/shared/ui/components/scrollers';

import { columnNames } from './cells';
import { InstalmentLine } from './InstalmentLine';
import { JumpBar, stageOf } from './JumpBar';
import type { Line } from './lines';
import { RemarkLine } from './RemarkLine';
import { FoldedRow, ROW_PADDING } from './RowLayouts';
import { TotalsCard, TotalsStrip } from './Totals';
import type { LineSizes } from './useLineSizes';

/** Rows run from edge to edge, and the offsets count from the very top. */
const NO_PADDING = {};
/** The share of the window's height that the list fills, at most. */
const LIST_SHARE = 0.7;

const placeOf = (row: Instalment) => `${yearOf(row.due_date)} ${stageOf(row)}`;

interface ScheduleTableProps {
  rows: readonly Instalment[];
  lines: Line[];
  sizes: LineSizes;
}

export function ScheduleTable({ rows, lines, sizes: { widths, rowHeight, offsets } }: ScheduleTableProps) {
  const { t } = useTranslation('schedule');
  const list = useRef<FlatList<Line>>(null);
  const totals = useMemo(() => totalsOf(rows), [rows]);
  const next = nextToPay(rows);
  const firstLineOf = (row?: Instalment) =>
    Math.max(
      lines.findIndex((line) => line.row === row),
      0,
    );
  const [opensAt, setOpensAt] = useState(() => firstLineOf(rows.find((row) => row.left_to_pay > 0)));
  const [topLine, setTopLine] = useState(opensAt);
  const [listHeight, setListHeight] = useState(0);
  const rowsInView = Math.ceil((useWindowDimensions().height * LIST_SHARE) / rowHeight);

  const getItemLayout = useCallback(
    (_: unknown, index: number) => {
      const offset = offsets[index] ?? 0;
      return { index, offset, length: (offsets[index + 1] ?? offset) - offset };
    },
    [offsets],
  );
  const renderItem = useCallback(
    ({ item: { row, remark }, index }: { item: Line; index: number }) =>
      remark ? (
        <RemarkLine remark={remark} loanId={row.loan_id} height={getItemLayout(null, index).length} />
      ) : (
        <InstalmentLine
          row={row}
          height={getItemLayout(null, index).length}
          widths={widths}
          isNext={row === next}
        />
      ),
    [getItemLayout, widths, next],
  );
  const footer = useMemo(
    () => (
      // Tall enough for the last row to reach the top, so that every jump lands in the same place.
      <View className="p-3" style={{ minHeight: Math.max(listHeight - rowHeight, 0) }}>
        <TotalsCard totals={totals} />
      </View>
    ),
    [totals, listHeight, rowHeight],
  );

  const top = (lines[topLine] ?? lines.at(-1))?.row;
  const followScroll = (scrolled: number) => {
    // At the very top, react-native-web draws no rows for as long as it has an opening row to wait for.
    if (Platform.OS === 'web' && scrolled <= 0) setOpensAt(0);
    const below = offsets.findIndex((offset) => offset > scrolled + 1);
    const index = below < 0 ? lines.length - 1 : Math.max(below - 1, 0);
    const [seen, shown] = [lines[index]?.row, top].map((row) => row && placeOf(row));
    // The bar names only the year and the period, so it is drawn again only when they change.
    if (seen !== shown) setTopLine(index);
  };
  const jumpTo = (row: Instalment) => {
    setTopLine(firstLineOf(row));
    list.current?.scrollToIndex({ index: firstLineOf(row), animated: false });
  };

  return (
    <>
      {widths && <TotalsStrip totals={totals} />}
      {top && (
        <JumpBar rows={rows} top={top} next={next} tight={!widths} onJump={jumpTo}>
          {!widths && <TotalsCard totals={totals} />}
        </JumpBar>
      )}
      <View aria-hidden className={widths ? `border-navy bg-navy ${ROW_PADDING}` : 'h-0.5 bg-navy'}>
        {widths && <FoldedRow cells={columnNames()} widths={widths} />}
      </View>
      <ListBody
        ref={list}
        role="region"
        aria-label={t('list')}
        contentContainerStyle={NO_PADDING}
        data={lines}
        renderItem={renderItem}
        getItemLayout={getItemLayout}
        initialScrollIndex={Math.min(opensAt, lines.length - 1)}
        initialNumToRender={rowsInView}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={20}
        windowSize={5}
        ListFooterComponent={footer}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
        scrollEventThrottle={50}
      />
    </>
  );
}
