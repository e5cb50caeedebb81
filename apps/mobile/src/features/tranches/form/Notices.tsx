import Undo from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/shared/lib/session';
import { Notice } from '@/shared/ui/components/Notice';

import type { DraftNotice } from '../drafts/draft';
import { dispatch, forgetDraft, useDraftPart, useFailedToStore } from '../drafts/store';

export const useRemark = (id: string) =>
  useDraftPart(id, ({ sync: { server } }) => (server?.status === 'returned' ? server.remark : null));

/** Above the form: the lender's remark, and what being offline means for the draft. */
export function OpeningNotices({ id }: { id: string }) {
  const { t } = useTranslation('request');
  const online = useOnline();
  const remark = useRemark(id);
  return (
    <>
      {remark ? <Notice tone="warning" icon={Undo} title={t('notices.returned')} message={remark} /> : null}
      {!online && <Notice icon={WifiOff} message={t('notices.offline')} />}
    </>
  );
}

const TONES = {
  notSent: 'error',
  refused: 'error',
  filesLost: 'warning',
  unconfirmed: 'warning',
  changed: 'warning',
  overtaken: 'warning',
  photosRecovered: 'success',
} as const satisfies Record<DraftNotice['kind'], string>;

/** Beside the buttons, where it is seen however far the form has been scrolled. */
export function OutcomeNotice({ id, onNews }: { id: string; onNews: () => void }) {
  const { t } = useTranslation('request');
  const notice = useDraftPart(id, (draft) => draft.notice);
  const unconfirmed = useDraftPart(id, ({ sync }) => sync.state === 'unconfirmed');
  const notStored = useFailedToStore(id);

  useEffect(() => {
    if (notice?.seen !== false) return;
    dispatch(id, { type: 'noticeSeen' });
    onNews();
  }, [id, notice, onNews]);

  const kind = unconfirmed ? 'unconfirmed' : notice?.kind;
  const viewRequest = { label: t('notices.viewRequest'), onPress: () => forgetDraft(id) };
  return (
    <>
      {notStored && <Notice tone="error" message={t('notices.notStored')} />}
      {/* A refusal by field shows at its field, for as long as it holds. */}
      {kind && !notice?.fields && (
        <Notice
          tone={TONES[kind]}
          title={t(`outcome.${kind}.title`)}
          message={notice?.message ?? t(`outcome.${kind}.message`)}
          action={kind === 'overtaken' ? viewRequest : undefined}
        />
      )}
    </>
  );
}
