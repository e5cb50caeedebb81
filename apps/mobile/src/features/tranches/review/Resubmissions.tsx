import { compareSubmissions, type Submission } from '@edloan/domain';
import type { TrancheEvent } from '@edloan/domain/contract';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '@/shared/lib/display/time';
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

/**
 * What each resubmit changed, latest first. All are shown, since the officer who approves may not be the one who saw
 * an earlier change of account.
 */
export function Resubmissions({ events }: { events: TrancheEvent[] }) {
  const { t } = useTranslation('review');
  const submits = events.filter((event) => event.to_status === 'submitted').reverse();

  return submits.slice(0, -1).map(({ id, at, sent }, index) => {
    const before = submits[index + 1]?.sent;
    return (
      <Fragment key={id}>
        <SectionLabel>{t('changes.title', { when: formatTimestamp(at) })}</SectionLabel>
        <Card className="gap-3">
          {before && sent ? (
            <Differences before={before} after={sent} />
          ) : (
            <Notice tone="warning" message={t('changes.unknown')} />
          )}
        </Card>
      </Fragment>
    );
  });
}
