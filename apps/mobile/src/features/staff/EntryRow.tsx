import { EVENT_NAMES, formatDay } from '@edloan/domain';
import type { AccountEvent } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/shared/ui/components/Amount';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Text } from '@/shared/ui/components/Text';

export function EntryRow({ entry, onPress }: { entry: AccountEvent; onPress?: () => void }) {
  const { t } = useTranslation('staff');
  const notes = [entry.reverses && t('loan.cancels', { reference: entry.reverses }), entry.narration];
  return (
    <ListRow
      title={EVENT_NAMES[entry.meaning]}
      detail={t('loan.entry', { date: formatDay(entry.date), reference: entry.reference })}
      trailing={<Amount paise={entry.amount} />}
      onPress={onPress}
    >
      {notes.filter(Boolean).map((note, index) => (
        <Text key={index} variant="small" tone="muted">
          {note}
        </Text>
      ))}
    </ListRow>
  );
}
