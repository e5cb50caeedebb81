import { MAX_DRAFTS_PER_LOAN } from '@edloan/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newKey } from '@/shared/lib/api';
import { useLoan } from '@/shared/lib/queries';
import { useSession } from '@/shared/lib/session';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import { allDrafts } from '../drafts/store';
import { useOpenDraft } from '../drafts/useOpenDraft';
import { RequestForm } from './RequestForm';

function Placeholder({ children }: { children: ReactNode }) {
  const { t } = useTranslation('request');
  return (
    <Screen title={t('title')} leave="close">
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function FormOnLoan({ id, loanId }: { id: string; loanId: string }) {
  const { data: loan, error, refetch } = useLoan(loanId);
  if (loan) return <RequestForm id={id} loan={loan} />;
  return (
    <Placeholder>
      {error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />}
    </Placeholder>
  );
}

function OpenDraft({ id, linkedLoan, isNew }: { id: string; linkedLoan: string; isNew: boolean }) {
  const { t } = useTranslation('request');
  const { loanId, tooMany, onServer } = useOpenDraft(id, linkedLoan, isNew);
  if (loanId) return <FormOnLoan id={id} loanId={loanId} />;

  const { error, refetch } = onServer;
  let content = <LoadingState />;
  if (tooMany) {
    content = (
      <EmptyState
        title={t('drafts.title')}
        message={t('notices.tooManyDrafts', { most: MAX_DRAFTS_PER_LOAN })}
      />
    );
  } else if (error && !error.outcomeUnknown) {
    content = <EmptyState title={t('notices.missingTitle')} message={t('notices.missing')} />;
  } else if (error) {
    content = <ErrorState message={error.message} onRetry={refetch} />;
  }
  return <Placeholder>{content}</Placeholder>;
}

/** `/request/new?loan=ID` starts a request. In place of `new`, the id of a draft or a Returned request opens it. */
export function RequestScreen() {
  const { draft, loan = '' } = useLocalSearchParams<{ draft: string; loan?: string }>();
  const { role } = useSession();
  const [freshId] = useState(newKey);
  const isNew = draft === 'new';
  const id = useMemo(
    () => (isNew ? freshId : (allDrafts().find(({ sync }) => sync.server?.id === draft)?.id ?? draft)),
    [isNew, freshId, draft],
  );

  if (role === 'staff' || (isNew && !loan)) return <Redirect href="/" />;
  return <OpenDraft key={id} id={id} linkedLoan={loan} isNew={isNew} />;
}
