import { asPaise } from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';
import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { columnNames, COLUMNS, widestCells } from './cells';
import type { Line } from './lines';
import { RemarkLine } from './RemarkLine';
import { Cell, COLUMN_GAP, DeferredNote, FoldedRow, ROW_INSETS, ROW_PADDING, StackedRow } from './RowLayouts';

export interface LineSizes {
  /** Of the columns; none where they do not fit, and each row stacks its figures. */
  widths?: number[];
  rowHeight: number;
  /** Where each line starts, and lastly where the list ends. */
  offsets: number[];
}

type Measured = Partial<Record<string, number>>;

function sizesFrom(measured: Measured, lines: readonly Line[]): LineSizes | undefined {
  const { width, folded, stacked, deferred } = measured;
  const widths = COLUMNS.flatMap((_, index) => measured[`column ${index}`] ?? []);
  if (!width || !folded || !stacked || !deferred || widths.length < COLUMNS.length) return undefined;

  // A remark that arrives later is given a row's height for a moment, so that the list keeps its place.
  if (!lines.some((line) => measured[line.key])) return undefined;

  const fits = widths.reduce((sum, each) => sum + each + COLUMN_GAP, ROW_INSETS - COLUMN_GAP) <= width;
  const rowHeight = fits ? folded : stacked;
  const offsets = [0];
  let end = 0;
  for (const { key, row, remark } of lines) {
    end += remark ? (measured[key] ?? rowHeight) : rowHeight + (row.deferred > 0 ? deferred : 0);
    offsets.push(end);
  }
  return { widths: fits ? widths : undefined, rowHeight, offsets };
}

/**
 * A virtualised list can open at, or jump to, a line only if it knows every line's height, and those depend on
 * the user's text size. So `ruler` lays out, unseen, the widest possible row and the few remarks.
 */
export function useLineSizes(rows: readonly Instalment[], lines: readonly Line[]) {
  const [measured, setMeasured] = useState<Measured>({});

  const ruler = useMemo(() => {
    const record =
      (name: string, side: 'width' | 'height') =>
      ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A screen that is covered measures as nothing. Browsers round widths, perhaps down.
        if (layout[side] === 0) return;
        const size = Math.ceil(layout[side]) + (name.startsWith('column') ? 1 : 0);
        setMeasured((known) => (known[name] === size ? known : { ...known, [name]: size }));
      };
    const widest = { cells: widestCells(rows), status: 'due' } as const;
    const names = columnNames();
    return (
      <View
        aria-hidden
        testID="schedule-ruler"
        pointerEvents="none"
        className="absolute inset-0 overflow-hidden opacity-0 web:invisible"
      >
        <View className="absolute inset-x-0 top-0" onLayout={record('width', 'width')}>
          <View className="w-[2000px] items-start">
            {COLUMNS.map((fields, index) => (
              <View key={index} onLayout={record(`column ${index}`, 'width')}>
                {fields.flatMap((field) => [
                  <Cell key={field} field={field} {...widest} />,
                  <Cell key={`${field} name`} field={field} cells={names} />,
                ])}
              </View>
            ))}
            <View className={`border-b ${ROW_PADDING}`} onLayout={record('folded', 'height')}>
              <FoldedRow {...widest} />
            </View>
          </View>
          <View className={`border-b ${ROW_PADDING}`} onLayout={record('stacked', 'height')}>
            <StackedRow {...widest} />
          </View>
          <View className={ROW_PADDING}>
            <View onLayout={record('deferred', 'height')}>
              <DeferredNote deferred={asPaise(Math.max(...rows.map((row) => row.deferred)))} />
            </View>
          </View>
          {lines.map(
            ({ key, row, remark }) =>
              remark && (
                <View key={key} onLayout={record(key, 'height')}>
                  <RemarkLine remark={remark} loanId={row.loan_id} />
                </View>
              ),
          )}
        </View>
      </View>
    );
  }, [rows, lines]);

  return { ruler, sizes: useMemo(() => sizesFrom(measured, lines), [measured, lines]) };
}
