import type { CameraView as CameraHandle } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CameraLibrary } from '@/shared/lib/services/camera';
import { Button } from '@/shared/ui/components/Button';
import { Notice } from '@/shared/ui/components/Notice';
import { Sheet } from '@/shared/ui/components/Sheet';
import { Text } from '@/shared/ui/components/Text';

/** The form's own buttons lie under the shutter, so the sheet outstays a double tap. */
const DOUBLE_TAP_MS = 600;

interface ViewfinderProps {
  library: CameraLibrary;
  onPhoto: (uri: string) => void;
  /** The camera would not start. */
  onFault: () => void;
  onClose: () => void;
}

/** Give the camera no barcode props: in a browser, its scanner is then fetched from an outside host. */
export function Viewfinder({ library: { CameraView }, onPhoto, onFault, onClose }: ViewfinderProps) {
  const { t } = useTranslation('request');
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'failed'>('starting');
  const { height } = useWindowDimensions();

  async function take() {
    setState('taking');
    const photo = await camera.current?.takePictureAsync().catch(() => undefined);
    if (!photo) return setState('failed');
    onPhoto(photo.uri);
    setTimeout(onClose, DOUBLE_TAP_MS);
  }

  return (
    <Sheet
      visible
      title={t('camera.title')}
      onClose={onClose}
      actions={
        <Button
          icon={Camera}
          label={t('camera.take')}
          disabled={state === 'starting'}
          busy={state === 'taking'}
          onPress={take}
        />
      }
    >
      {state === 'failed' && <Notice tone="error" message={t('camera.failed')} />}
      <View
        className="max-w-full self-center overflow-hidden rounded-card bg-ink"
        style={{ height: height * 0.55, aspectRatio: 3 / 4 }}
      >
        <CameraView
          ref={camera}
          style={{ flex: 1 }}
          facing="back"
          onCameraReady={() => setState('ready')}
          onMountError={onFault}
        />
      </View>
      <Text variant="small" tone="muted" className="text-center">
        {t('camera.hint')}
      </Text>
    </Sheet>
  );
}
