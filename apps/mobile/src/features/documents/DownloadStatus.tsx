import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/ui/components/Notice';
import { ProgressBar } from '@/shared/ui/components/ProgressBar';

import type { useGetDocument } from './useGetDocument';

export function DownloadStatus({ busy, progress, error }: Omit<ReturnType<typeof useGetDocument>, 'get'>) {
  const { t } = useTranslation('documents');
  if (busy) return <ProgressBar label={t('downloading')} fraction={progress} />;
  return error && <Notice tone="error" title={t('failed')} message={error.message} />;
}
