import { useTranslation } from 'react-i18next';

import { usePublishedStatements } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { Notice } from '@/shared/ui/components/Notice';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { ShowMoreButton } from '@/shared/ui/connected/PagedList';

import { DocumentRow } from './DocumentRow';
import { useDownloads } from './downloads';
import { DownloadStatus } from './DownloadStatus';
import { useGetDocument } from './useGetDocument';

/** Statements that staff have uploaded. With none, there is no section. */
export function PublishedStatements({ loanId }: { loanId: string }) {
  const { t } = useTranslation(['documents', 'common']);
  const online = useOnline();
  const { get, ...status } = useGetDocument(loanId);
  const kept = useDownloads(loanId).map(({ document }) => document.id);
  const list = usePublishedStatements(loanId);
  const failure = online && list.error;
  if (!list.data?.length && !failure) return null;

  return (
    <>
      <SectionLabel>{t('published')}</SectionLabel>
      {failure && (
        <Notice
          tone="warning"
          message={failure.message}
          action={{ label: t('common:retry'), onPress: list.refetch }}
        />
      )}
      <DownloadStatus {...status} />
      {list.data?.length ? (
        <RowGroup>
          {list.data.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              disabled={status.busy || !(online || kept.includes(document.id))}
              onPress={() => get(document)}
            />
          ))}
        </RowGroup>
      ) : null}
      <ShowMoreButton query={list} />
    </>
  );
}
