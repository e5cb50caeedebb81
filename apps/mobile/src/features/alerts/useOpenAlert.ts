import type { InboxAlert } from '@edloan/domain/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { pathOf } from '@/shared/lib/queries';
import { markRead } from '@/shared/lib/queries/inbox';
import { useFileViewer } from '@/shared/lib/viewer';

/** Opens what an alert is about, over the inbox, so that Back returns to it. */
export function useOpenAlert() {
  const { t } = useTranslation('alerts');
  const viewer = useFileViewer();
  return (alert: InboxAlert): void => {
    const { id, kind, loan_id, ref_id, created_at } = alert;
    markRead(alert);
    if (ref_id && kind === 'tranche_status') return router.navigate(pathOf('tranche', ref_id));
    if (ref_id && kind === 'activity' && ref_id !== loan_id)
      return viewer.open({
        path: pathOf('documents', ref_id, '/file'),
        name: t('statementFile', { date: created_at.slice(0, 10) }),
      });
    router.navigate(pathOf('alerts', id));
  };
}
