import { canMove, checkApproval, formatRupees, isOpen, movesFrom, whoActsNext } from '@edloan/domain';
import type { Loan, TrancheDetail } from '@edloan/domain/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { problemText } from '@/shared/lib/display/problems';
import { useLocalToday } from '@/shared/lib/display/time';
import { useLoan, useTranche } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { CopyableFact } from '@/shared/ui/components/CopyableFact';
import { Notice } from '@/shared/ui/components/Notice';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';
import { LoanFigures } from '@/shared/ui/connected/LoanFigures';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';
import { WaitingScreen } from '@/shared/ui/connected/WaitingScreen';

import { neededByLine } from '../display';
import { OvertakenNotice } from '../parts/OvertakenNotice';
import { RequestAttachments } from '../parts/RequestAttachments';
import { RequestFacts } from '../parts/RequestFacts';
import { RequestSummary } from '../parts/RequestSummary';
import { RequestTimeline } from '../parts/RequestTimeline';
import { DecisionSheet } from './DecisionSheet';
import { Proofs } from './Proofs';
import { Resubmissions } from './Resubmissions';
import { type StaffMove, useDecision } from './useDecision';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const VARIANTS = {
  under_review: 'primary',
  approved: 'primary',
  disbursed: 'primary',
  returned: 'secondary',
  rejected: 'danger',
} as const;

interface ReviewProps {
  request: TrancheDetail;
  query: UseQueryResult<TrancheDetail>;
}

function Review({ request, query, loan }: ReviewProps & { loan: Loan }) {
  const { t } = useTranslation('review');
  const today = useLocalToday();
  const online = useOnline();
  const refresh = useRefresh();
  const decision = useDecision(request, loan.as_of);
  const moves = movesFrom(request.status, 'staff').reverse() as StaffMove[];
  const block = isOpen(request.status) ? checkApproval(request, loan, loan.as_of) : null;
  const note = request.events.filter((event) => event.to_status === 'submitted').at(-1)?.note;

  const actions = (
    <>
      {decision.failure && !decision.pending ? <Notice tone="error" message={decision.failure} /> : null}
      <ButtonRow>
        {moves.map((move) => (
          <Button
            key={move}
            compact={moves.length > 1}
            variant={VARIANTS[move]}
            label={t(`decide.${move}`)}
            disabled={!online || (move === 'approved' && block !== null)}
            busy={decision.busy && !decision.pending}
            onPress={() => decision.begin(move)}
          />
        ))}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={t('request.titleNumbered', { number: request.number })}
      subtitle={loan.borrower_name}
      leave="back"
      refresh={refresh}
      pinned={decision.overtaken && <OvertakenNotice status={request.status} />}
      actions={moves.length > 0 && actions}
    >
      <ScrollBody>
        <StaleDataNotice query={query} />
        <RequestSummary request={request}>
          {whoActsNext(request.status) && request.needed_by ? (
            <Text variant="label">{neededByLine(request.needed_by, today)}</Text>
          ) : null}
          {block && (
            <Notice
              tone="warning"
              title={t(request.status === 'approved' ? 'decide.cannotPay' : 'decide.cannotApprove')}
              message={problemText(block)}
            />
          )}
          {isOpen(request.status) && loan.overdue_amount > 0 && (
            <Notice
              tone="warning"
              message={t('request.overdue', { amount: formatRupees(loan.overdue_amount) })}
            />
          )}
          {isOpen(request.status) && note ? <Notice title={t('request.note')} message={note} /> : null}
        </RequestSummary>
        {request.status === 'disbursed' && <Proofs request={request} />}
        {isOpen(request.status) && <Resubmissions events={request.events} />}
        <RequestFacts request={request} />
        <RequestAttachments attachments={request.attachments} />
        <SectionLabel>{t('request.loan')}</SectionLabel>
        <LoanFigures loan={loan}>
          <Button
            compact
            variant="secondary"
            label={t('request.openLoan')}
            onPress={() => router.navigate(`/queue/loan/${loan.id}`)}
          />
        </LoanFigures>
        <SectionLabel>{t('request.history')}</SectionLabel>
        <RequestTimeline request={request} loan={loan}>
          {request.utr ? <CopyableFact label={t('decide.utr')} value={request.utr} /> : null}
        </RequestTimeline>
        {canMove(request.status, 'rejected', 'operator') && (
          <Text variant="small" tone="muted">
            {t('request.voidHint', { number: request.number })}
          </Text>
        )}
      </ScrollBody>
      <DecisionSheet decision={decision} today={loan.as_of} />
    </Screen>
  );
}

function ReviewOnLoan(props: ReviewProps) {
  const { t } = useTranslation('review');
  const loan = useLoan(props.request.loan_id);
  useRefetchOnFocus(loan);
  return loan.data ? (
    <Review {...props} loan={loan.data} />
  ) : (
    <WaitingScreen title={t('request.title')} query={loan} />
  );
}

export function ReviewScreen() {
  const { t } = useTranslation('review');
  const query = useTranche(useLocalSearchParams<{ id: string }>().id);
  useRefetchOnFocus(query);
  if (!query.data) return <WaitingScreen title={t('request.title')} query={query} />;
  return <ReviewOnLoan key={query.data.id} request={query.data} query={query} />;
}
