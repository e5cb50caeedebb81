import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Pdf from 'react-native-pdf';

import { Text } from '@/shared/ui/components/Text';
import { palette } from '@/shared/ui/theme';

import type { LocalFile } from './useLocalCopy';

export interface PagesProps {
  file: LocalFile;
  onUnreadable: () => void;
}

/** Links in the file lead nowhere: the library opens one only through `onPressLink`. */
export function PdfPages({ file, onUnreadable }: PagesProps) {
  const { t } = useTranslation('viewer');
  const [place, setPlace] = useState<{ page: number; pages: number }>();
  return (
    <>
      <Pdf
        source={{ uri: file.uri }}
        // The library's default is to trust every certificate.
        trustAllCerts={false}
        fitPolicy={0}
        maxScale={4}
        style={{ flex: 1, backgroundColor: palette.line }}
        onPageChanged={(page, pages) => setPlace({ page, pages })}
        onError={onUnreadable}
      />
      {place && (
        <Text variant="small" tone="muted" className="py-1 text-center">
          {t('page', place)}
        </Text>
      )}
    </>
  );
}
