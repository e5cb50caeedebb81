import type { Attachment } from '@edloan/domain/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { pathOf } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { useFileViewer } from '@/shared/lib/viewer';
import { ListRow } from '@/shared/ui/components/ListRow';
import { RowGroup } from '@/shared/ui/components/RowGroup';

import { attachmentSize } from '../display';

/** A request's files on the server. Each opens in the viewer, which can save or share it. */
export function FileList({ files }: { files: Attachment[] }) {
  const { t } = useTranslation('tranches');
  const viewer = useFileViewer();
  const online = useOnline();

  return (
    <RowGroup>
      {files.map(({ id, file_name: name, mime, size_bytes: size }) => (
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
  );
}
