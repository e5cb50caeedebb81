import { formatDay } from '@edloan/domain';
import type { AccountEvent } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { cancellationNote, eventName } from '@/shared/lib/display/loan';
import { formatTimestamp } from '@/shared/lib/display/time';
import { Amount } from '@/shared/ui/components/Amount';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Text } from '@/shared/ui/components/Text';

export function EntryRow({ entry, onPress }: { entry: AccountEvent; onPress?: () => void }) {
  const { t } = useTranslation('staff');
  const { source, posted_by: name } = entry;
  const cancelled = cancellationNote(entry);
  const notes = [
    entry.reverses && t('loan.cancels', { reference: entry.reverses }),
    entry.kind === 'prepayment' && t(`loan.lowers.${entry.lowers ?? 'tenure'}`),
    entry.narration,
    source &&
      t(source === 'import' ? 'loan.imported' : name ? 'loan.postedBy' : 'loan.posted', {
        name,
        when: formatTimestamp(entry.at),
      }),
  ];
  return (
    <ListRow
      title={eventName(entry.meaning)}
      detail={t('loan.entry', { date: formatDay(entry.date), reference: entry.reference })}
      trailing={
        <Amount
          paise={entry.amount}
          tone={cancelled ? 'muted' : 'ink'}
          className={cancelled ? 'line-through' : ''}
        />
      }
      onPress={onPress}
    >
      {notes.filter(Boolean).map((note, index) => (
        <Text key={index} variant="small" tone="muted">
          {note}
        </Text>
      ))}
      {cancelled ? (
        <Text variant="label" tone="warning">
          {cancelled}
        </Text>
      ) : null}
    </ListRow>
  );
}
