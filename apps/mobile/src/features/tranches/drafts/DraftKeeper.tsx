import { useIsRestoring } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOnline, useSession } from '@/shared/lib/session';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';

import { activities, IDLE } from './activity';
import { startAutosave } from './autosave';
import { recoverPhotos } from './photoRecovery';
import { dispatch, drafts } from './store';

/** Tells her what became of a draft whose form she has closed, wherever she is by then. */
function UnseenNotice() {
  const { t } = useTranslation('request');
  const busy = useStore(activities);
  const draft = useStore(drafts, ({ byId }) =>
    Object.values(byId).find(({ id, notice }) => {
      const { formOpen, submitting } = busy[id] ?? IDLE;
      return notice?.seen === false && !formOpen && !submitting;
    }),
  );
  if (!draft?.notice) return null;

  const { id, loanId, notice } = draft;
  return (
    <ConfirmDialog
      visible
      title={t(`outcome.${notice.kind}.title`)}
      message={notice.message ?? t(`outcome.${notice.kind}.message`)}
      confirmLabel={t('outcome.open')}
      cancelLabel={t('outcome.later')}
      onConfirm={() => {
        dispatch(id, { type: 'noticeSeen' });
        router.navigate(`/request/${id}?loan=${loanId}`);
      }}
      onCancel={() => dispatch(id, { type: 'noticeSeen' })}
    />
  );
}

function Keeping() {
  const online = useOnline();
  useEffect(() => (online ? startAutosave() : undefined), [online]);
  useEffect(() => void recoverPhotos().catch(() => undefined), []);
  return <UnseenNotice />;
}

/** Looks after a signed-in borrower's drafts on every screen. Like the queries, it waits for the first paint. */
export function DraftKeeper() {
  const { state, role } = useSession();
  const starting = useIsRestoring();
  return state === 'active' && role === 'borrower' && !starting ? <Keeping /> : null;
}
