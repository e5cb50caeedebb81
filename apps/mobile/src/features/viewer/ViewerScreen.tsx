import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { chosenFile, type Viewable } from '@/shared/lib/viewer/useFileViewer';
import { Button } from '@/shared/ui/components/Button';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { Notice } from '@/shared/ui/components/Notice';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import { Opening } from './Opening';
import { PdfPages } from './PdfPages';
import { Picture } from './Picture';
import { saveOrShare } from './share';
import { type LocalFile, useLocalCopy } from './useLocalCopy';

/** In large text, a very long name would leave no room for the file. */
const shortened = (name: string) => name.replace(/^(.{30}).{2,}(.{15})$/u, '$1…$2');

export function ViewerScreen() {
  const { t } = useTranslation('viewer');
  const [source] = useState(chosenFile);
  if (source) return <FileScreen source={source} />;
  return (
    <Screen title={t('title')} leave="close">
      <Failure message={t('nothingChosen')} />
    </Screen>
  );
}

function FileScreen({ source }: { source: Viewable }) {
  const { t } = useTranslation('viewer');
  const { file, error, progress, retry } = useLocalCopy(source);
  return (
    <Screen
      title={t('title')}
      subtitle={shortened(source.name)}
      leave="close"
      actions={file && <ShareButton file={file} />}
    >
      {file && <Content file={file} />}
      {error && <Failure message={error.message} onRetry={'path' in source ? retry : undefined} />}
      {!file && !error && <Opening progress={progress} />}
    </Screen>
  );
}

function Content({ file }: { file: LocalFile }) {
  const { t } = useTranslation('viewer');
  const [unreadable, setUnreadable] = useState(false);
  const onUnreadable = useCallback(() => setUnreadable(true), []);
  if (unreadable) return <Failure message={t('unreadable')} />;
  if (file.mime === 'text/csv')
    return <EmptyState icon={Table} title={t('ready')} message={t('forSpreadsheet')} />;
  const Pages = file.mime === 'application/pdf' ? PdfPages : Picture;
  return <Pages file={file} onUnreadable={onUnreadable} />;
}

function ShareButton({ file }: { file: LocalFile }) {
  const { t } = useTranslation('viewer');
  const [failed, setFailed] = useState(false);
  function share() {
    setFailed(false);
    saveOrShare(file).catch(() => setFailed(true));
  }
  return (
    <>
      {failed && <Notice tone="error" message={t('shareFailed')} />}
      <Button label={t('share')} icon={Share} onPress={share} />
    </>
  );
}

function Failure(props: { message: string; onRetry?: () => void }) {
  const { t } = useTranslation('viewer');
  return (
    <ScrollBody>
      <ErrorState title={t('failed')} {...props} />
    </ScrollBody>
  );
}
