import type { QueryKey } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatTimestamp } from '@/shared/lib/display/time';
import { type Freshness, useOldest } from '@/shared/lib/queries/useOldest';
import { useSession } from '@/shared/lib/session';
import { reachable } from '@/shared/lib/api/connection';
import { lockSession } from '@/shared/lib/session/state';

import { Notice } from '../components/Notice';

const FAILURES = {
  timeout: 'stale.slow',
  outdated: 'stale.outdated',
  offline: 'stale.failed',
  refused: 'stale.failed',
} as const;

interface StaleDataNoticeProps {
  /** The query whose data the screen shows. */
  query: Freshness;
  /** The keys of any others that it shows beside it. */
  others?: QueryKey[];
}

/** Says why the screen shows saved data, and from when. It draws nothing while the data is current. */
export function StaleDataNotice({ query, others = [] }: StaleDataNoticeProps) {
  const { dataUpdatedAt, error, refetch } = useOldest(query, others);
  const { t } = useTranslation(['common', 'auth']);
  const { state } = useSession();
  const connected = useStore(reachable);
  const message = dataUpdatedAt
    ? t('stale.lastUpdated', { when: formatTimestamp(dataUpdatedAt) })
    : t('stale.nothingSaved');

  if (!connected)
    return <Notice tone="warning" icon={WifiOff} title={t('stale.offline')} message={message} />;
  if (state === 'readOnly') {
    const signIn = { label: t('auth:signIn.title'), onPress: lockSession };
    return <Notice icon={Lock} title={t('stale.readOnly')} message={message} action={signIn} />;
  }
  if (!dataUpdatedAt || !error || error.kind === 'cancelled') return null;
  return (
    <Notice
      tone="warning"
      title={t(FAILURES[error.kind])}
      message={message}
      action={{ label: t('retry'), onPress: refetch }}
    />
  );
}
