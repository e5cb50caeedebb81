import type { Attachment } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/components/Card';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';

import { FileList } from './FileList';

export function RequestAttachments({ attachments }: { attachments: Attachment[] }) {
  const { t } = useTranslation('tranches');
  return (
    <>
      <SectionLabel>{t('files.title')}</SectionLabel>
      {attachments.length === 0 ? (
        <Card>
          <Text tone="muted">{t('files.none')}</Text>
        </Card>
      ) : (
        <FileList files={attachments} />
      )}
    </>
  );
}
