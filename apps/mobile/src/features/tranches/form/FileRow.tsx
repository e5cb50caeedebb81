import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { pathOf } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { openFile } from '@/shared/lib/storage';
import { useFileViewer } from '@/shared/lib/viewer';
import { Button } from '@/shared/ui/components/Button';
import { IconButton } from '@/shared/ui/components/IconButton';
import { IconTile } from '@/shared/ui/components/IconTile';
import { ProgressBar } from '@/shared/ui/components/ProgressBar';
import { Text } from '@/shared/ui/components/Text';
import { useAnnouncement } from '@/shared/ui/components/useAnnouncement';

import { attachmentSize } from '../display';
import { type DraftFile, isUploaded } from '../drafts/draft';
import { removeAttachment, transfers, uploadFile } from '../drafts/uploads';

function Thumbnail({ file }: { file: DraftFile }) {
  const [uri, setUri] = useState<string>();
  const isImage = file.mime.startsWith('image/');
  useEffect(() => {
    if (isImage && file.onPhone) openFile(file).then(setUri, () => undefined);
  }, [file, isImage]);

  if (!uri) return <IconTile icon={isImage ? ImageIcon : FileText} />;
  return (
    <Image aria-hidden source={{ uri }} resizeMethod="resize" className="h-11 w-11 rounded-field bg-tint" />
  );
}

export function FileRow({
  draftId,
  file,
  disabled,
}: {
  draftId: string;
  file: DraftFile;
  disabled: boolean;
}) {
  const { t } = useTranslation('request');
  const viewer = useFileViewer();
  const online = useOnline();
  const transfer = useStore(transfers, (byKey) => (file.state === 'waiting' ? byKey[file.key] : undefined));
  const canRetry = transfer?.state === 'failed' && online;
  const failure = canRetry ? transfer.reason : file.refusal;
  const uploaded = isUploaded(file);
  const { name, attachmentId } = file;
  useAnnouncement(failure);

  function status() {
    if (uploaded) return t('files.uploaded', { size: attachmentSize(file.size) });
    if (failure) return failure;
    if (transfer?.state === 'sending')
      return t('files.uploading', { percent: Math.floor(transfer.fraction * 100) });
    return t(online ? 'files.queued' : 'files.offline');
  }
  const restingTone = uploaded ? 'success' : 'muted';
  const preview = () =>
    viewer.open(file.onPhone ? file : { name, path: pathOf('attachments', attachmentId, '/file') });

  return (
    <View className="gap-2 border-t border-line pt-3">
      <View className="-mr-2 flex-row items-center">
        <Pressable
          role="button"
          onPress={preview}
          className="flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <Thumbnail file={file} />
          <View className="flex-1">
            <Text variant="label">{name}</Text>
            <Text variant="small" tone={failure ? 'error' : restingTone}>
              {status()}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon={X}
          tone="muted"
          label={t('files.remove', { name })}
          disabled={disabled}
          onPress={() => removeAttachment(draftId, file.key)}
        />
      </View>
      {transfer?.state === 'sending' && (
        <ProgressBar label={t('files.progress', { name })} fraction={transfer.fraction} />
      )}
      {canRetry && (
        <Button
          compact
          variant="secondary"
          label={t('files.retry')}
          aria-label={t('files.retryOne', { name })}
          disabled={disabled}
          onPress={() => uploadFile(draftId, file.key)}
        />
      )}
    </View>
  );
}
