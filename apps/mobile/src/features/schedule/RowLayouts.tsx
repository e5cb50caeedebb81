import type { InstalmentStatus } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { Text, type TextTone, type TextVariant } from '@/shared/ui/components/Text';

import { type Cells, COLUMNS, deferredNote, type Field } from './cells';

const FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };
const statusTones = { paid: 'success', due: 'muted', overdue: 'error', settled: 'muted' } as const;
const looks: Record<Field, { variant: TextVariant; tone: TextTone }> = {
  seq: { variant: 'small', tone: 'muted' },
  date: { variant: 'label', tone: 'ink' },
  status: { variant: 'label', tone: 'muted' },
  amount: { variant: 'label', tone: 'navy' },
  interest: { variant: 'small', tone: 'muted' },
  principal: { variant: 'small', tone: 'muted' },
  balance: { variant: 'small', tone: 'muted' },
};

interface RowProps {
  cells: Cells;
  /** Left out for the header. */
  status?: InstalmentStatus;
}

export function Cell({ field, cells, status }: RowProps & { field: Field }) {
  const { variant, tone } = looks[field];
  return (
    <Text
      variant={variant}
      tone={!status ? 'white' : field === 'status' ? (statusTones[status] ?? 'muted') : tone}
      style={FIGURES}
    >
      {cells[field]}
    </Text>
  );
}

export const COLUMN_GAP = 6;
/** What ROW_PADDING takes of a row's width. */
export const ROW_INSETS = 24;
export const ROW_PADDING = 'border-l-4 py-2 pl-2 pr-3';

/** Two lines, in columns as wide as their widest cell; the room left over is shared out. */
export function FoldedRow({ widths, ...row }: RowProps & { widths?: readonly number[] }) {
  return (
    <View className="flex-row" style={{ gap: COLUMN_GAP }}>
      {COLUMNS.map((fields, index) => (
        <View
          key={index}
          className={index > 0 ? 'grow items-end gap-0.5' : ''}
          style={{ width: widths?.[index] }}
        >
          {fields.map((field) => (
            <Cell key={field} field={field} {...row} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function DeferredNote({ deferred }: { deferred: number }) {
  return (
    <Text variant="small" tone="muted" className="pt-0.5 text-right" style={FIGURES}>
      {deferredNote(deferred)}
    </Text>
  );
}

const LABELLED = ['date', 'amount', 'interest', 'principal', 'balance'] as const;
const SPREAD = 'flex-row flex-wrap justify-between gap-x-2';

/** A figure to a line, for when the columns do not fit. */
export function StackedRow(row: RowProps) {
  const { t } = useTranslation('schedule');
  return (
    <>
      <View className={SPREAD}>
        <Text variant="label" style={FIGURES}>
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
