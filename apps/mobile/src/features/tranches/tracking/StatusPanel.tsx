import { formatDay, whoActsNext } from '@edloan/domain';
import type { TrancheDetail } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalToday } from '@/shared/lib/display/time';
import { useLender } from '@/shared/lib/queries';
import { Text } from '@/shared/ui/components/Text';
import { useAnnouncement } from '@/shared/ui/components/useAnnouncement';

import { daysLeft, statusName } from '../display';

/** In plain words: whose turn it is, what happens now, and how long is left. */
export function StatusPanel({ request }: { request: TrancheDetail }) {
  const { t } = useTranslation('tranches');
  const today = useLocalToday();
  const contact = useLender().data?.support_contact;
  const { status, needed_by: neededBy, payout_cancelled_on: cancelledOn } = request;
  const shown = cancelledOn ? 'cameBack' : request.proofs.length > 0 ? 'proven' : status;
  const day = cancelledOn ?? request.disbursed_on;
  const turn = whoActsNext(status);
  const headline = t(`panel.${shown}.headline`, {
    date: day && formatDay(day),
    defaultValue: statusName(status),
  });
  const explanation = t(`panel.${shown}.explanation`);
  const needsHer = turn === 'borrower' || Boolean(cancelledOn);
  useAnnouncement(`${headline}. ${explanation}`);

  return (
    <View className={`gap-2 rounded-field p-3 ${needsHer ? 'bg-warning-soft' : 'bg-tint'}`}>
      <View accessible role="status" className="gap-0.5">
        <Text variant="lead" tone={needsHer ? 'warning' : 'navy'}>
          {headline}
        </Text>
        <Text variant="small">{explanation}</Text>
      </View>
      {turn && neededBy ? (
        <View accessible className="flex-row flex-wrap justify-between gap-x-4 border-t border-line pt-2">
          <Text variant="small" tone="muted" className="max-w-full">
            {t('card.neededBy', { date: formatDay(neededBy) })}
          </Text>
          <Text variant="label" tone={neededBy <= today ? 'error' : 'ink'}>
            {daysLeft(neededBy, today)}
          </Text>
        </View>
      ) : null}
      {turn === 'staff' && neededBy && neededBy <= today && contact ? (
        <Text variant="small" selectable>
          {t('panel.late', { contact })}
        </Text>
      ) : null}
    </View>
  );
}
