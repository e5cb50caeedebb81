import { yearOf } from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/shared/ui/components/Button';
import { Choices } from '@/shared/ui/components/Choices';
import { Icon } from '@/shared/ui/components/Icon';
import { Sheet } from '@/shared/ui/components/Sheet';
import { Text } from '@/shared/ui/components/Text';

/** What the bar says of the rows in view. */
export function stageOf({ kind, deferred, estimated }: Instalment) {
  if (estimated) return 'estimated';
  if (kind !== 'study') return 'full_emi';
  return deferred > 0 ? 'partial_interest' : 'simple_interest';
}

interface JumpBarProps {
  rows: readonly Instalment[];
  /** The row at the top of the list. */
  top: Instalment;
  next?: Instalment;
  /** With large text there is room for the buttons alone. */
  tight: boolean;
  onJump: (row: Instalment) => void;
  /** Shown in the sheet, under the years. */
  children?: ReactNode;
}

export function JumpBar({ rows, top, next, tight, onJump, children }: JumpBarProps) {
  const { t } = useTranslation('schedule');
  const [choosing, setChoosing] = useState(false);
  const yearName = (row: Instalment) => String(yearOf(row.due_date));
  const year = yearName(top);
  const jumpToYear = (chosen: string) => {
    setChoosing(false);
    onJump(rows.find((row) => yearName(row) === chosen) ?? top);
  };

  return (
    <View className="flex-row flex-wrap items-center">
      <Pressable
        role="button"
        aria-label={t('jump.label', { year })}
        onPress={() => setChoosing(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-field px-3 active:bg-tint-strong"
      >
        <Text variant="lead" tone="navy">
          {year}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Pressable>
      <Text variant="small" tone="muted" className="grow">
        {tight ? '' : t(`paying.${stageOf(top)}`)}
      </Text>
      {next && (
        <Button
          compact
          variant="quiet"
          label={t('jump.next')}
          accessibilityHint={t('jump.nextHint')}
          onPress={() => onJump(next)}
        />
      )}
      {choosing && (
        <Sheet visible title={t('jump.title')} onClose={() => setChoosing(false)}>
          <Choices
            hideLabel
            label={t('jump.year')}
            value={year}
            options={[...new Set(rows.map(yearName))].map((value) => ({ value, label: value }))}
            onChange={jumpToYear}
          />
          {children}
        </Sheet>
      )}
    </View>
  );
}
