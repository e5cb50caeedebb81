import { formatDay, whoActsNext } from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalToday } from '@/shared/lib/display/time';
import { daysLeft } from '@/shared/lib/display/tranche';
import { useAbout } from '@/shared/lib/queries';
import { Text } from '@/shared/ui/components/Text';
import { useAnnouncement } from '@/shared/ui/components/useAnnouncement';

/** In plain words: whose turn it is, what happens now, and how long is left. */
export function StandingPanel({ request }: { request: Tranche }) {
  const { t } = useTranslation('tranches');
  const today = useLocalToday();
  const contact = useAbout().data?.support_contact;
  const { status, needed_by: neededBy, disbursed_on: paidOn } = request;
  const turn = whoActsNext(status);
  const headline = t(`standing.${status}.headline`, { date: paidOn && formatDay(paidOn) });
  const explanation = t(`standing.${status}.explanation`);
  useAnnouncement(`${headline}. ${explanation}`);

  return (
    <View className={`gap-2 rounded-field p-3 ${turn === 'borrower' ? 'bg-warning-soft' : 'bg-tint'}`}>
      <View accessible role="status" className="gap-0.5">
        <Text variant="lead" tone={turn === 'borrower' ? 'warning' : 'navy'}>
          {headline}
        </Text>
        <Text variant="small">{explanation}</Text>
      </View>
      {turn && neededBy ? (
        <View accessible className="flex-row flex-wrap justify-between gap-x-4 border-t border-line pt-2">
          <Text variant="small" tone="muted" className="max-w-full">
            {t('standing.neededBy', { date: formatDay(neededBy) })}
          </Text>
          <Text variant="label" tone={neededBy <= today ? 'error' : 'ink'}>
            {daysLeft(neededBy, today)}
          </Text>
        </View>
      ) : null}
      {turn === 'staff' && neededBy && neededBy <= today && contact ? (
        <Text variant="small" selectable>
          {t('standing.late', { contact })}
        </Text>
      ) : null}
    </View>
  );
}
