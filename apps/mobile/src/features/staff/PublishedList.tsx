import { documentFileName, formatPeriod } from '@edloan/domain';
import { doneReply, type LoanDocument } from '@edloan/domain/contract';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type ApiError } from '@/shared/lib/api';
import { formatTimestamp } from '@/shared/lib/display/time';
import { pathOf, refreshServerData, usePublishedStatements, writeFailure } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { useFileViewer } from '@/shared/lib/viewer';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { IconButton } from '@/shared/ui/components/IconButton';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Notice } from '@/shared/ui/components/Notice';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { ShowMoreButton } from '@/shared/ui/connected/PagedList';

const periodOf = ({ period_from, period_to }: LoanDocument) =>
  period_from && period_to ? formatPeriod({ period_from, period_to }) : '';

function StatementRow({ document, onWithdraw }: { document: LoanDocument; onWithdraw: () => void }) {
  const { t } = useTranslation('publish');
  const viewer = useFileViewer();
  const disabled = !useOnline();
  const period = periodOf(document);
  const open = () =>
    viewer.open({ path: pathOf('documents', document.id, '/file'), name: documentFileName(document) });
  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <ListRow
          icon={FileText}
          title={period}
          detail={t('publishedOn', { when: formatTimestamp(document.generated_at) })}
          disabled={disabled}
          onPress={open}
        />
      </View>
      <IconButton
        icon={Trash}
        tone="error"
        label={t('withdraw.label', { period })}
        disabled={disabled}
        onPress={onWithdraw}
      />
    </View>
  );
}

/** A loan's published statements, each of which staff can open and withdraw. */
export function PublishedList({ loanId, onWithdrawn }: { loanId: string; onWithdrawn: () => void }) {
  const { t } = useTranslation('publish');
  const list = usePublishedStatements(loanId);
  const [chosen, setChosen] = useState<LoanDocument>();
  const withdraw = useMutation({
    mutationFn: ({ id }: LoanDocument) =>
      api.delete(pathOf('staff/documents', id), doneReply).catch((error: ApiError) => {
        // An earlier try, or a colleague, has withdrawn it already.
        if (error.code !== 'not_found') throw error;
      }),
    async onSuccess() {
      await refreshServerData();
      setChosen(undefined);
      onWithdrawn();
    },
  });

  return (
    <>
      {list.data?.length || list.error ? <SectionLabel>{t('published')}</SectionLabel> : null}
      {list.error && <ErrorState message={list.error.message} onRetry={list.refetch} />}
      {withdraw.isSuccess && (
        <Notice tone="success" message={t('withdraw.done', { period: periodOf(withdraw.variables) })} />
      )}
      {list.data?.length ? (
        <RowGroup>
          {list.data.map((document) => (
            <StatementRow
              key={document.id}
              document={document}
              onWithdraw={() => {
                withdraw.reset();
                setChosen(document);
              }}
            />
          ))}
        </RowGroup>
      ) : null}
      <ShowMoreButton query={list} />
      {chosen && (
        <ConfirmDialog
          visible
          destructive
          title={t('withdraw.title')}
          message={t('withdraw.message', { period: periodOf(chosen) })}
          confirmLabel={t('withdraw.confirm')}
          busy={withdraw.isPending}
          error={withdraw.error ? writeFailure(withdraw.error) : undefined}
          onConfirm={() => withdraw.mutate(chosen)}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
