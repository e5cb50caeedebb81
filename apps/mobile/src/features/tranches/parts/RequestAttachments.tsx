import type { Attachment } from '@edloan/domain/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { pathOf } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { useFileViewer } from '@/shared/lib/viewer';
import { Card } from '@/shared/ui/components/Card';
import { ListRow } from '@/shared/ui/components/ListRow';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';

import { attachmentSize } from '../display';

export function RequestAttachments({ attachments }: { attachments: Attachment[] }) {
  const { t } = useTranslation('tranches');
  const viewer = useFileViewer();
  const online = useOnline();

  return (
    <>
      <SectionLabel>{t('files.title')}</SectionLabel>
      {attachments.length === 0 ? (
        <Card>
          <Text tone="muted">{t('files.none')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {attachments.map(({ id, file_name: name, mime, size_bytes: size }) => (
            <ListRow
              key={id}
              icon={mime === 'application/pdf' ? FileText : Picture}
              title={name}
              detail={online ? attachmentSize(size) : t('offline')}
              disabled={!online}
              onPress={() => viewer.open({ path: pathOf('attachments', id, '/file'), name })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
