import { type EventMeaning, formatDay } from '@edloan/domain';
import type { AccountEvent } from '@edloan/domain/contract';
import { View } from 'react-native';

import { cancellationNote, eventName } from '@/shared/lib/display/loan';
import { Amount } from '@/shared/ui/components/Amount';
import { Text, type TextTone } from '@/shared/ui/components/Text';

/** Green is kept for what lowers her debt. A cancellation may undo anything, so it has no colour. */
const tones: Record<EventMeaning, TextTone> = {
  payment: 'success',
  prepayment: 'success',
  waiver: 'success',
  bounce: 'error',
  debit: 'ink',
  charge: 'ink',
  payout: 'navy',
  correction: 'muted',
};

export function ActivityEntry({ event }: { event: AccountEvent }) {
  const title = eventName(event.meaning);
  const cancelled = cancellationNote(event);
  const details = [formatDay(event.date), event.narration !== title && event.narration];
  return (
    <View accessible className="gap-0.5 border-t border-line pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="strong" tone={cancelled ? 'muted' : 'ink'} className="max-w-full">
          {title}
        </Text>
        <Amount
          paise={event.amount}
          tone={cancelled ? 'muted' : (tones[event.meaning] ?? 'ink')}
          className={cancelled ? 'line-through' : ''}
        />
      </View>
      <Text variant="small" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {cancelled ? (
        <Text variant="label" tone="warning">
          {cancelled}
        </Text>
      ) : null}
    </View>
  );
}
