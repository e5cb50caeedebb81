import { ATTACHMENT_TYPES, fileProblem, MAX_ATTACHMENTS } from '@edloan/domain';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Pressable, View } from 'react-native';

import { type CameraLibrary, loadCamera } from '@/shared/lib/services/camera';
import { type PickedFile, pickFiles } from '@/shared/lib/services/picker';
import { Card } from '@/shared/ui/components/Card';
import { Heading } from '@/shared/ui/components/Heading';
import { type Glyph, Icon } from '@/shared/ui/components/Icon';
import { Notice } from '@/shared/ui/components/Notice';
import { Spinner } from '@/shared/ui/components/Spinner';
import { Text } from '@/shared/ui/components/Text';

import { type FileRefusal, setActivity, useActivity } from '../drafts/activity';
import { attachFiles, fileProblemText, PHOTO_TYPES } from '../drafts/attach';
import { pickPhotosFor } from '../drafts/photoRecovery';
import { useDraftPart } from '../drafts/store';
import { FileRow } from './FileRow';
import { Viewfinder } from './Viewfinder';

const pickDocuments = () =>
  pickFiles({ types: [...new Set([...ATTACHMENT_TYPES, ...PHOTO_TYPES])], multiple: true });

function Source({
  icon,
  label,
  ...press
}: {
  icon: Glyph;
  label: string;
  disabled: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      {...press}
      className={`min-w-[30%] grow items-center gap-1 rounded-field border border-tint-strong bg-tint px-2 py-3 active:bg-tint-strong ${press.disabled ? 'opacity-40' : ''}`}
    >
      <Icon icon={icon} size={22} />
      <Text variant="label" tone="navy">
        {label}
      </Text>
    </Pressable>
  );
}

export function FilesSection({ id, disabled }: { id: string; disabled: boolean }) {
  const { t } = useTranslation('request');
  const files = useDraftPart(id, (draft) => draft.files) ?? [];
  const preparing = useActivity(id, 'preparing');
  const refusals = useActivity(id, 'refusals');
  const setRefusals = (next: FileRefusal[]) => setActivity(id, { refusals: next });
  const [camera, setCamera] = useState<CameraLibrary | 'denied' | 'unavailable'>();

  async function add(kind: 'photos' | 'files', pick: () => Promise<PickedFile[]>) {
    setRefusals([]);
    try {
      const picked = await pick();
      if (picked.length === 0) return;
      setCamera(undefined);
      await attachFiles(id, picked, kind);
    } catch {
      setRefusals([{ reason: t('files.pickerFailed') }]);
    }
  }

  async function openCamera() {
    setRefusals([]);
    try {
      const library = await loadCamera();
      const { granted } = await library.Camera.requestCameraPermissionsAsync();
      setCamera(granted ? library : 'denied');
    } catch {
      setCamera('unavailable');
    }
  }

  const ifRoom = (open: () => unknown) => () => {
    const problem = fileProblem({}, files.length);
    if (problem) setRefusals([{ reason: fileProblemText(problem) }]);
    else open();
  };
  const browse = ifRoom(() => add('files', pickDocuments));
  const busy = disabled || preparing;
  const settings = { label: t('camera.settings'), onPress: () => void Linking.openSettings() };

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Heading>{t('files.heading')}</Heading>
        <Text variant="small" tone="muted">
          {t('files.hint', { most: MAX_ATTACHMENTS })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Source icon={Camera} label={t('files.camera')} disabled={busy} onPress={ifRoom(openCamera)} />
        <Source
          icon={Images}
          label={t('files.photos')}
          disabled={busy}
          onPress={ifRoom(() => add('photos', () => pickPhotosFor(id)))}
        />
        <Source icon={FolderOpen} label={t('files.browse')} disabled={busy} onPress={browse} />
      </View>
      {typeof camera === 'string' && (
        <Notice
          tone="warning"
          title={t(`camera.${camera}.title`)}
          message={t(`camera.${camera}.message`)}
          action={{ label: t('camera.chooseFile'), onPress: browse }}
          secondAction={camera === 'denied' && Platform.OS !== 'web' ? settings : undefined}
        />
      )}
      {typeof camera === 'object' && (
        <Viewfinder
          library={camera}
          onPhoto={(uri) => void attachFiles(id, [{ uri, name: '' }], 'photos')}
          onFault={() => setCamera('unavailable')}
          onClose={() => setCamera(undefined)}
        />
      )}
      {refusals.map(({ name, reason }, index) => (
        <Notice key={index} tone="error" title={name && t('files.refused', { name })} message={reason} />
      ))}
      {files.map((file) => (
        <FileRow key={file.key} draftId={id} file={file} disabled={disabled} />
      ))}
      {preparing && (
        <View role="status" className="flex-row items-center gap-3">
          <Spinner />
          <Text variant="small" tone="muted">
            {t('files.preparing')}
          </Text>
        </View>
      )}
    </Card>
  );
}
