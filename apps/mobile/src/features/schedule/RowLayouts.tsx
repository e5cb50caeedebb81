import type { InstalmentStatus, Paise } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/shared/ui/components/Text';

import { type Cells, COLUMNS, deferredNote, type Field } from './cells';
import { RowText } from './RowText';

const QUIET = 'font-regular text-label text-muted';
const looks: Record<Field, string> = {
  seq: QUIET,
  date: 'font-strong text-label text-ink',
  status: 'font-strong text-label text-muted',
  amount: 'font-strong text-label text-navy',
  interest: QUIET,
  principal: QUIET,
  balance: QUIET,
};
const statusLooks: Partial<Record<InstalmentStatus, string>> = {
  paid: 'font-strong text-label text-success',
  overdue: 'font-strong text-label text-error',
};

function lookOf(field: Field, status?: InstalmentStatus): string {
  if (!status)
    return looks[field] === QUIET
      ? 'font-regular text-label text-white'
      : 'font-strong text-label text-white';
  return (field === 'status' && statusLooks[status]) || looks[field];
}

interface RowProps {
  cells: Cells;
  /** Left out for the header. */
  status?: InstalmentStatus;
}

export function Cell({ field, cells, status }: RowProps & { field: Field }) {
  return <RowText className={lookOf(field, status)}>{cells[field]}</RowText>;
}

export const COLUMN_GAP = 6;
/** What ROW_PADDING takes of a row's width. */
export const ROW_INSETS = 24;
export const ROW_PADDING = 'border-l-4 py-2 pl-2 pr-3';

/**
 * Two lines, in columns as wide as their widest cell; the room left over is shared out. Drawing rows is most of
 * the work of scrolling, so a column is one bare text, without a view or the kit's Text around its cells.
 */
export function FoldedRow({ widths, cells, status }: RowProps & { widths?: readonly number[] }) {
  return (
    <View className="flex-row" style={{ gap: COLUMN_GAP }}>
      {COLUMNS.map(([upper, lower], index) => (
        <RowText
          key={upper}
          className={`${lookOf(upper, status)} ${lower ? 'grow text-right' : ''}`}
          width={widths?.[index]}
        >
          {lower ? `${cells[upper]}\n` : cells[upper]}
          {lower && <RowText className={lookOf(lower, status)}>{cells[lower]}</RowText>}
        </RowText>
      ))}
    </View>
  );
}

export function DeferredNote({ deferred }: { deferred: Paise }) {
  return <RowText className={`${QUIET} text-right`}>{deferredNote(deferred)}</RowText>;
}

const LABELLED = ['date', 'amount', 'interest', 'principal', 'balance'] as const;
const SPREAD = 'flex-row flex-wrap justify-between gap-x-2';

/** A figure to a line, for when the columns do not fit. */
export function StackedRow(row: RowProps) {
  const { t } = useTranslation('schedule');
  return (
    <>
      <View className={SPREAD}>
        <Text variant="label" style={{ fontVariant: ['tabular-nums'] }}>
          {t('numbered', { seq: row.cells.seq })}
        </Text>
        <Cell field="status" {...row} />
      </View>
      {LABELLED.map((field) => (
        <View key={field} className={SPREAD}>
          <Text variant="small" tone="muted">
            {t(`columns.${field}`)}
          </Text>
          <Cell field={field} {...row} />
        </View>
      ))}
    </>
  );
}
