import { Image, ScrollView } from 'react-native';

import type { PagesProps } from './PdfPages';
import { ZoomFrame } from './ZoomFrame';

export function Picture({ file, onUnreadable }: PagesProps) {
  return (
    <ZoomFrame>
      {(size) => (
        <ScrollView tabIndex={0}>
          <ScrollView horizontal tabIndex={0}>
            <Image
              source={{ uri: file.uri }}
              alt={file.name}
              aria-label={file.name}
              resizeMode="contain"
              style={size}
              onError={onUnreadable}
            />
          </ScrollView>
        </ScrollView>
      )}
    </ZoomFrame>
  );
}
