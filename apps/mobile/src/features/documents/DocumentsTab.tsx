import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { useAccountEvents } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { useFileViewer } from '@/shared/lib/viewer';
import { Notice } from '@/shared/ui/components/Notice';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';

import { AmortisationCard } from './AmortisationCard';
import { DocumentRow } from './DocumentRow';
import { useDownloads } from './downloads';
import { PublishedStatements } from './PublishedStatements';
import { StatementCard } from './StatementCard';

export function DocumentsTab({ loan }: { loan: Loan }) {
  const { t } = useTranslation('documents');
  const online = useOnline();
  const events = useAccountEvents(loan.id).data;
  const paidOut = loan.disbursed_amount > 0;
  // A fee can be charged before anything is paid out, and then there is a statement to give.
  const hasEntries = paidOut || Boolean(events?.length);
  return (
    <ScrollBody>
      {/* Offline, what still opens comes first. */}
      {!online && <Downloaded loanId={loan.id} />}
      {!online && <Notice message={t('offline')} />}
      {hasEntries && <StatementCard loan={loan} />}
      {paidOut ? (
        <AmortisationCard loanId={loan.id} />
      ) : (
        <Notice message={t(hasEntries ? 'noSchedule' : 'notYet')} />
      )}
      <PublishedStatements loanId={loan.id} />
      {online && <Downloaded loanId={loan.id} />}
    </ScrollBody>
  );
}

function Downloaded({ loanId }: { loanId: string }) {
  const { t } = useTranslation('documents');
  const viewer = useFileViewer();
  const downloads = useDownloads(loanId);
  return (
    <>
      <SectionLabel>{t('downloaded')}</SectionLabel>
      {downloads.length === 0 ? (
        <Text tone="muted" className="px-1">
          {t('noneDownloaded')}
        </Text>
      ) : (
        <RowGroup>
          {downloads.map(({ document, file }) => (
            <DocumentRow key={file.key} document={document} onPress={() => viewer.open(file)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
