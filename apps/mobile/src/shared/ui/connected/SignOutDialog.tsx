import { useTranslation } from 'react-i18next';

import { signOut, useDraftCount } from '@/shared/lib/session';

import { ConfirmDialog } from '../components/ConfirmDialog';

/** Says what signing out erases, unsent drafts above all. */
export function SignOutDialog(props: { visible: boolean; onCancel: () => void }) {
  const { t } = useTranslation('auth');
  const drafts = useDraftCount();
  const warning = [t('locked.eraseMessage'), drafts > 0 && t('locked.eraseDrafts', { count: drafts })];
  return (
    <ConfirmDialog
      destructive
      title={t('locked.eraseTitle')}
      message={warning.filter(Boolean).join(' ')}
      confirmLabel={t('locked.eraseConfirm')}
      onConfirm={signOut}
      {...props}
    />
  );
}
