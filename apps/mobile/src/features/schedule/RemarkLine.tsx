import { View } from 'react-native';

import { Text } from '@/shared/ui/components/Text';

import type { Remark } from './lines';

const looks = {
  period: { classes: 'border-transparent bg-tint-strong', tone: 'navy' },
  payout: { classes: 'border-teal bg-success-soft', tone: 'teal-text' },
  prepayment: { classes: 'border-teal bg-success-soft', tone: 'teal-text' },
  partPaid: { classes: 'border-warning bg-warning-soft', tone: 'warning' },
  advance: { classes: 'border-teal bg-success-soft', tone: 'success' },
} as const;

export function RemarkLine({ remark: { kind, title, text }, height }: { remark: Remark; height?: number }) {
  const { classes, tone } = looks[kind];
  return (
    <View accessible className={`border-l-4 py-2 pl-2 pr-3 ${classes}`} style={{ height }}>
      {title ? (
        <Text variant="label" tone={tone}>
          {title}
        </Text>
      ) : null}
      <Text variant="small">{text}</Text>
    </View>
  );
}
