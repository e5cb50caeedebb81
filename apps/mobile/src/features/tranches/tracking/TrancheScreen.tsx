import { canMove, isEditable } from '@edloan/domain';
import type { TrancheDetail } from '@edloan/domain/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useLoan, useLoanEnding, useTranche } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { CopyableFact } from '@/shared/ui/components/CopyableFact';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';
import { WaitingScreen } from '@/shared/ui/connected/WaitingScreen';

import { FileList } from '../parts/FileList';
import { OvertakenNotice } from '../parts/OvertakenNotice';
import { RequestAttachments } from '../parts/RequestAttachments';
import { RequestFacts } from '../parts/RequestFacts';
import { RequestSummary } from '../parts/RequestSummary';
import { RequestTimeline } from '../parts/RequestTimeline';
import { PayoutFacts } from './PayoutFacts';
import { StatusPanel } from './StatusPanel';
import { SupportCard } from './SupportCard';
import { useCancellation } from './useCancellation';

const formOf = (request: TrancheDetail) => `/request/${request.id}?loan=${request.loan_id}`;

function TrackedRequest({
  request,
  query,
}: {
  request: TrancheDetail;
  query: UseQueryResult<TrancheDetail>;
}) {
  const { t } = useTranslation('tranches');
  const loan = useLoan(request.loan_id).data;
  const ending = useLoanEnding(loan);
  const online = useOnline();
  const refresh = useRefresh();
  const cancellation = useCancellation(request);
  const { number, status, utr, proofs } = request;

  return (
    <Screen
      title={number ? t('detail.titleNumbered', { number }) : t('detail.title')}
      subtitle={loan && t('detail.loan', { ending })}
      leave="back"
      refresh={refresh}
      pinned={cancellation.overtaken && <OvertakenNotice status={status} />}
    >
      <ScrollBody>
        <StaleDataNotice query={query} />
        <RequestSummary request={request}>
          <StatusPanel request={request} />
          {utr ? <CopyableFact label={t('payout.utr')} value={utr} /> : null}
        </RequestSummary>
        {proofs.length > 0 && (
          <>
            <SectionLabel>{t('files.proofs')}</SectionLabel>
            <FileList files={proofs} />
          </>
        )}
        <SectionLabel>{t('detail.progress')}</SectionLabel>
        <RequestTimeline request={request} loan={loan}>
          {isEditable(status) && (
            <Button icon={Pencil} label={t('detail.edit')} onPress={() => router.navigate(formOf(request))} />
          )}
          {canMove(status, 'cancelled', 'borrower') && (
            <Button
              compact
              variant="danger"
              label={t('cancel.action')}
              disabled={!online}
              onPress={cancellation.ask}
            />
          )}
          {utr && loan && !request.payout_cancelled_on ? <PayoutFacts loan={loan} utr={utr} /> : null}
        </RequestTimeline>
        <RequestFacts request={request} />
        <RequestAttachments attachments={request.attachments} />
        {number ? <SupportCard number={number} /> : null}
      </ScrollBody>
      <ConfirmDialog {...cancellation.dialog} />
    </Screen>
  );
}

export function TrancheScreen() {
  const { t } = useTranslation('tranches');
  const query = useTranche(useLocalSearchParams<{ id: string }>().id);
  const request = query.data;
  // A saved copy may still call it a draft, so only the server's word sends her to the form.
  if (!request || (request.status === 'draft' && query.isFetching)) {
    return <WaitingScreen title={t('detail.title')} query={query} />;
  }
  if (request.status === 'draft') return <Redirect href={formOf(request)} />;
  return <TrackedRequest key={request.id} request={request} query={query} />;
}
