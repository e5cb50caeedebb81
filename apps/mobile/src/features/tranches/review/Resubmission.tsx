import { compareSubmissions, type Submission } from '@edloan/domain';
import type { TrancheEvent } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/components/Card';
import { Fact } from '@/shared/ui/components/Fact';
import { Notice } from '@/shared/ui/components/Notice';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';

import { describeRequest } from '../parts/describeRequest';

function Differences({ before, after }: { before: Submission; after: Submission }) {
  const { t } = useTranslation('review');
  const { fields, addedFiles, removedFiles } = compareSubmissions(before, after);
  if (fields.length + addedFiles.length + removedFiles.length === 0)
    return <Text>{t('changes.nothing')}</Text>;

  const [was, now] = [describeRequest(before), describeRequest(after)];
  const shown = new Set(
    fields.map((name) => (name === 'fee_currency' || name === 'fee_foreign_amount' ? 'fee' : name)),
  );
  return (
    <>
      {fields.some((name) => name.startsWith('payee_')) && (
        <Notice tone="warning" message={t('changes.payee')} />
      )}
      {[...shown].map((name) => (
        <Fact
          key={name}
          label={now[name].label}
          value={now[name].value || t('changes.removed')}
          note={t('changes.was', { value: was[name].value || t('changes.blank') })}
        />
      ))}
      {addedFiles.map((file) => (
        <Fact key={file.id} label={t('changes.added')} value={file.file_name} />
      ))}
      {removedFiles.map((file) => (
        <Fact key={file.id} label={t('changes.dropped')} value={file.file_name} />
      ))}
    </>
  );
}

/** What the latest submit changed from the one before it. Nothing for a request that was submitted once. */
export function Resubmission({ events }: { events: TrancheEvent[] }) {
  const { t } = useTranslation('review');
  const [latest, earlier] = events.filter((event) => event.to_status === 'submitted').reverse();
  if (!latest || !earlier) return null;

  return (
    <>
      <SectionLabel>{t('changes.title')}</SectionLabel>
      <Card className="gap-3">
        {earlier.sent && latest.sent ? (
          <Differences before={earlier.sent} after={latest.sent} />
        ) : (
          <Notice tone="warning" message={t('changes.unknown')} />
        )}
      </Card>
    </>
  );
}
