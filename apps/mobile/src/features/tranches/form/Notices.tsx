import { isEditable } from '@edloan/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/shared/lib/api';
import { useOnline } from '@/shared/lib/session';
import { Notice } from '@/shared/ui/components/Notice';

import { failedToStore, forgetDraft, useDraftPart } from '../drafts/store';

/** Why the last tap on Submit did not go through. */
export type Setback = ApiError | 'changed';

/** Above the form: the lender's remark, and what being offline means for the draft. */
export function OpeningNotices({ id }: { id: string }) {
  const { t } = useTranslation('request');
  const online = useOnline();
  const remark = useDraftPart(id, ({ server }) => (server?.status === 'returned' ? server.remark : null));
  return (
    <>
      {remark ? <Notice tone="warning" icon={Undo} title={t('notices.returned')} message={remark} /> : null}
      {!online && <Notice icon={WifiOff} message={t('notices.offline')} />}
    </>
  );
}

/** Beside the buttons, where it is seen however far the form has been scrolled. */
export function OutcomeNotice({ id, setback, sending }: { id: string; setback?: Setback; sending: boolean }) {
  const { t } = useTranslation('request');
  const state = useDraftPart(id, (draft) => ({
    sent: draft.server !== null && !isEditable(draft.server.status),
    unconfirmed: draft.unconfirmed,
    notStored: failedToStore(draft),
  }));
  if (!state || sending) return null;

  if (state.sent) {
    const action = { label: t('notices.viewRequest'), onPress: () => forgetDraft(id) };
    return (
      <Notice tone="warning" title={t('notices.goneTitle')} message={t('notices.gone')} action={action} />
    );
  }
  if (state.unconfirmed) {
    return <Notice tone="warning" title={t('notices.unconfirmedTitle')} message={t('notices.unconfirmed')} />;
  }
  if (state.notStored) return <Notice tone="error" message={t('notices.notStored')} />;
  if (!setback) return null;
  if (setback === 'changed') return <Notice tone="warning" message={t('notices.changed')} />;
  const message = setback.outcomeUnknown ? t('notices.notSent') : setback.message;
  return <Notice tone="error" title={t('notices.notSentTitle')} message={message} />;
}
