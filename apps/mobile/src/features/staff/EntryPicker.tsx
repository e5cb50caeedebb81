import { canCancel, type EventKind } from '@edloan/domain';
import type { AccountEvent } from '@edloan/domain/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountEvents } from '@/shared/lib/queries';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { FieldFrame, type FieldProps } from '@/shared/ui/components/FieldFrame';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { Sheet } from '@/shared/ui/components/Sheet';
import { Text } from '@/shared/ui/components/Text';
import { ShowMoreButton } from '@/shared/ui/connected/PagedList';

import { EntryRow } from './EntryRow';

interface EntryPickerProps extends FieldProps<AccountEvent | null> {
  loanId: string;
  /** The kind of the event that will undo the entry. */
  undoneBy: EventKind;
}

export function EntryPicker({ loanId, undoneBy, label, value, onChange, error }: EntryPickerProps) {
  const { t } = useTranslation('staff');
  const [choosing, setChoosing] = useState(false);
  const activity = useAccountEvents(loanId);
  const entries = (activity.data ?? []).filter((entry) => !entry.cancelled_by && canCancel(undoneBy, entry));
  const choose = (entry: AccountEvent) => {
    onChange(entry);
    setChoosing(false);
  };

  return (
    <FieldFrame label={label} error={error}>
      {value && (
        <Card flush variant="tinted">
          <EntryRow entry={value} />
        </Card>
      )}
      <Button
        compact
        variant="secondary"
        label={t(value ? 'post.change' : 'post.choose')}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={label} onClose={() => setChoosing(false)}>
        {activity.isPending && <LoadingState cards={1} />}
        {activity.error && <ErrorState message={activity.error.message} onRetry={activity.refetch} />}
        {entries.length > 0 && (
          <RowGroup>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} onPress={() => choose(entry)} />
            ))}
          </RowGroup>
        )}
        {activity.isSuccess && entries.length === 0 && !activity.hasNextPage && (
          <Text tone="muted">{t('post.nothingToUndo')}</Text>
        )}
        <ShowMoreButton query={activity} />
      </Sheet>
    </FieldFrame>
  );
}
