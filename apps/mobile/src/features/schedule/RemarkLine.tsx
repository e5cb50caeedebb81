import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { i18n } from '@/shared/lib/i18n';
import { pathOf } from '@/shared/lib/queries';
import { Icon } from '@/shared/ui/components/Icon';
import { Text } from '@/shared/ui/components/Text';

import type { Remark } from './remarks';
import { ROW_PADDING } from './RowLayouts';

const looks = {
  period: { classes: 'border-l-transparent bg-tint-strong', tone: 'navy' },
  estimates: { classes: 'border-l-warning bg-warning-soft', tone: 'warning' },
  change: { classes: 'border-l-sky bg-tint', tone: 'navy' },
  payout: { classes: 'border-l-gauge bg-tint', tone: 'navy' },
  prepayment: { classes: 'border-l-teal bg-success-soft', tone: 'success' },
  note: { classes: 'border-l-line-strong bg-page', tone: 'navy' },
  partPaid: { classes: 'border-l-warning bg-warning-soft', tone: 'warning' },
  advance: { classes: 'border-l-teal bg-success-soft', tone: 'success' },
  overdue: { classes: 'border-l-error bg-error-soft', tone: 'error' },
  next: { classes: 'border-l-navy bg-tint', tone: 'navy' },
} as const;

interface RemarkLineProps {
  remark: Remark;
  loanId: string;
  height?: number;
}

export const RemarkLine = memo(function RemarkLine({
  remark: { kind, title, text },
  loanId,
  height,
}: RemarkLineProps) {
  const { classes, tone } = looks[kind];
  if (kind === 'overdue' || kind === 'next') {
    return (
      <Pressable
        role="button"
        onPress={() => router.navigate(pathOf('pay', loanId))}
        className={`min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 active:opacity-60 ${ROW_PADDING} ${classes}`}
        style={{ height }}
      >
        <Text variant="small" className="max-w-full">
          {text}
        </Text>
        <View className="flex-row items-center">
          <Text variant="label" tone={tone}>
            {i18n.t('loans:pay.title')}
          </Text>
          <Icon icon={ChevronRight} size={16} tone={tone} />
        </View>
      </Pressable>
    );
  }
  return (
    <View accessible className={`border-b border-b-line ${ROW_PADDING} ${classes}`} style={{ height }}>
      {title ? (
        <Text variant="label" tone={tone}>
          {title}
        </Text>
      ) : null}
      {text ? <Text variant="small">{text}</Text> : null}
    </View>
  );
});
