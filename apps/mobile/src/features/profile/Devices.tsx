import { type Device, deviceListReply, doneReply } from '@edloan/domain/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ApiError } from '@/shared/lib/api';
import { formatTimestamp } from '@/shared/lib/display/time';
import { pathOf } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { ListRow } from '@/shared/ui/components/ListRow';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Notice } from '@/shared/ui/components/Notice';
import { RowGroup } from '@/shared/ui/components/RowGroup';

const PLATFORMS = ['ios', 'android', 'web'] as const;

async function signOutDevice({ id }: Device) {
  await api.delete(pathOf('devices', id), doneReply).catch((error: ApiError) => {
    // It has signed out by itself, which is what was asked for.
    if (error.status !== 404) throw error;
  });
}

export function Devices() {
  const { t } = useTranslation(['profile', 'common']);
  const online = useOnline();
  const [chosen, setChosen] = useState<Device>();
  // The tab stays mounted, so the list is fetched afresh each time that it is shown.
  const devices = useQuery({
    queryKey: ['devices'],
    queryFn: async () => (await api.get('/devices', deviceListReply)).items,
    enabled: useIsFocused() && online,
    staleTime: 0,
  });
  const ending = useMutation({
    mutationFn: signOutDevice,
    async onSuccess() {
      await devices.refetch();
      setChosen(undefined);
    },
  });
  const describe = ({ platform, last_seen }: Device) => ({
    device: t(`devices.${PLATFORMS.find((each) => each === platform) ?? 'other'}`),
    when: formatTimestamp(last_seen),
  });
  function ask(device: Device) {
    ending.reset();
    setChosen(device);
  }

  if (!online) return <Notice message={t('devices.offline')} />;
  if (devices.isPending) return <LoadingState cards={1} />;
  return (
    <>
      {devices.error && (
        <Notice
          tone="error"
          message={devices.error.message}
          action={{ label: t('common:retry'), onPress: devices.refetch }}
        />
      )}
      {devices.data && (
        <RowGroup>
          {[...devices.data]
            .sort((a, b) => Number(b.current) - Number(a.current))
            .map((device) => (
              <ListRow
                key={device.id}
                icon={device.platform === 'web' ? Monitor : Smartphone}
                title={describe(device).device}
                detail={device.current ? t('devices.current') : t('devices.lastSeen', describe(device))}
                trailing={
                  !device.current && (
                    <Button
                      compact
                      variant="secondary"
                      label={t('devices.end')}
                      aria-label={t('devices.endLabel', describe(device))}
                      onPress={() => ask(device)}
                    />
                  )
                }
              />
            ))}
        </RowGroup>
      )}
      {chosen && (
        <ConfirmDialog
          visible
          destructive
          title={t('devices.endTitle')}
          message={t('devices.endMessage', describe(chosen))}
          confirmLabel={t('devices.endConfirm')}
          busy={ending.isPending}
          error={ending.error?.message}
          onConfirm={() => ending.mutate(chosen)}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
