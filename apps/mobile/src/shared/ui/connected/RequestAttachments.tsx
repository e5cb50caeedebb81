import type { Attachment } from '@edloan/domain/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { attachmentSize } from '@/shared/lib/display/tranche';
import { pathOf } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { useFileViewer } from '@/shared/lib/viewer';

import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/RowGroup';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';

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
