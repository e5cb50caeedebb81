import type { ScheduleTotals } from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';
import {
  memo,
  type PropsWithChildren,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { ListBody } from '@/shared/ui/components/ListBody';
import type { FlatList } from '@/shared/ui/components/scrollers';

import { InstalmentLine } from './InstalmentLine';
import type { Line } from './lines';
import { RemarkLine } from './RemarkLine';
import { TotalsCard } from './Totals';
import type { LineSizes } from './useLineSizes';

/** Rows run from edge to edge, and the offsets count from the very top. */
const NO_PADDING = {};
/** The share of the window's height that the list fills, at most. */
const LIST_SHARE = 0.7;

/** react-native-web draws the view around every row again whenever a row is added. These rows need none. */
const CELL = Platform.OS === 'web' ? ({ children }: PropsWithChildren) => children : undefined;

export interface ScheduleScroller {
  jumpTo: (row: Instalment) => void;
}

interface ScheduleListProps {
  lines: Line[];
  sizes: LineSizes;
  totals: ScheduleTotals;
  opensOn?: Instalment;
  next?: Instalment;
  onTopRow: (row: Instalment) => void;
  ref: Ref<ScheduleScroller>;
}

export const ScheduleList = memo(function ScheduleList(props: ScheduleListProps) {
  const { lines, sizes, totals, opensOn, next, onTopRow, ref } = props;
  const { widths, rowHeight, offsets } = sizes;
  const { t } = useTranslation('schedule');
  const list = useRef<FlatList<Line>>(null);
  const firstLineOf = (row?: Instalment) =>
    Math.max(
      lines.findIndex((line) => line.row === row),
      0,
    );
  const [opensAt, setOpensAt] = useState(() => firstLineOf(opensOn));
  const windowHeight = useWindowDimensions().height;
  // Too tall until it is measured, or a short list would have no room to scroll to its opening row.
  const [listHeight, setListHeight] = useState(windowHeight);

  useImperativeHandle(ref, () => ({
    jumpTo: (row) => list.current?.scrollToIndex({ index: firstLineOf(row), animated: false }),
  }));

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

  const followScroll = (scrolled: number) => {
    // At the very top, react-native-web draws no rows for as long as it has an opening row to wait for.
    if (Platform.OS === 'web' && scrolled <= 0) setOpensAt(0);
    const below = offsets.findIndex((offset) => offset > scrolled + 1);
    const top = lines.at(below < 0 ? -1 : Math.max(below - 1, 0));
    if (top) onTopRow(top.row);
  };

  return (
    <ListBody
      ref={list}
      role="region"
      aria-label={t('list')}
      contentContainerStyle={NO_PADDING}
      data={lines}
      renderItem={renderItem}
      CellRendererComponent={CELL}
      getItemLayout={getItemLayout}
      initialScrollIndex={Math.min(opensAt, lines.length - 1)}
      initialNumToRender={Math.ceil((windowHeight * LIST_SHARE) / rowHeight)}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      ListFooterComponent={footer}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
    />
  );
});
