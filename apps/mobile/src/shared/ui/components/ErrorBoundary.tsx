import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useReportDrawn } from '@/shared/lib/device/firstScreen';

import { ErrorState } from './ErrorState';

/** A layout re-exports this, and expo-router draws it in place of a screen that threw. It needs no provider. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // Lets the saved cache be checked, in case that is what the screen fell over.
  useReportDrawn(true);
  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow">
      <ErrorState title={t('crashTitle')} message={t('crashMessage')} onRetry={() => void retry()} />
    </ScrollView>
  );
}
