import { ERASE_REASONS } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { session } from '@/shared/lib/session/state';
import { Notice } from '@/shared/ui/components/Notice';

/** Why the app has signed out and erased its data without being asked. */
export function ErasedNotice() {
  const { t } = useTranslation('auth');
  const current = useStore(session);
  if (current.state !== 'signedOut' || !current.erasedBecause) return null;
  const reason = ERASE_REASONS.find((each) => each === current.erasedBecause) ?? 'other';
  return (
    <Notice
      tone="warning"
      title={t('erased.title')}
      message={t('erased.message', { why: t(`erased.${reason}`) })}
    />
  );
}
