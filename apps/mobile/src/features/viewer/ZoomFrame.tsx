import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/shared/ui/components/IconButton';

const MAX_ZOOM = 3;

interface ZoomFrameProps {
  widest?: number;
  /** Given the size of the frame times the zoom. The content scrolls itself. */
  children: (size: { width: number; height: number }) => ReactNode;
}

export function ZoomFrame({ widest = Infinity, children }: ZoomFrameProps) {
  const { t } = useTranslation('viewer');
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  return (
    <>
      <View className="flex-1 bg-line" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {children({ width: Math.min(width, widest) * zoom, height: height * zoom })}
      </View>
      <View className="flex-row justify-center gap-4">
        <IconButton
          icon={ZoomOut}
          label={t('zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </>
  );
}
