import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPhoneLock, passesPhoneLock } from '@/shared/lib/device/privacy';
import { useOnline, useSession } from '@/shared/lib/session';
import { openReadOnly } from '@/shared/lib/session/state';
import { Notice } from '@/shared/ui/components/Notice';
import { SignOutDialog } from '@/shared/ui/connected/SignOutDialog';

/** Why the user is back at Sign-in, and what they can do without a code: read saved data, or erase it. */
export function LockedNotice() {
  const { t } = useTranslation('auth');
  const { role } = useSession();
  const [asking, setAsking] = useState(false);
  const phoneLock = useQuery({ queryKey: ['phone-lock'], queryFn: hasPhoneLock, staleTime: 0 });
  const canRead = !useOnline() && role === 'borrower' && phoneLock.data === true;

  const readSaved = async () => {
    if (await passesPhoneLock(t('locked.prompt'))) openReadOnly();
  };

  return (
    <>
      <Notice
        icon={Lock}
        title={t('locked.title')}
        message={t('locked.message')}
        action={canRead ? { label: t('locked.readSaved'), onPress: readSaved } : undefined}
        secondAction={{ label: t('locked.erase'), onPress: () => setAsking(true) }}
      />
      <SignOutDialog visible={asking} onCancel={() => setAsking(false)} />
    </>
  );
}
