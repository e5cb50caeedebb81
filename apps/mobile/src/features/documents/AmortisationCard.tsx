import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { Heading } from '@/shared/ui/components/Heading';
import { Text } from '@/shared/ui/components/Text';

import { DownloadStatus } from './DownloadStatus';
import { useGetDocument } from './useGetDocument';

export function AmortisationCard({ loanId }: { loanId: string }) {
  const { t } = useTranslation('documents');
  const { get, ...status } = useGetDocument(loanId);
  return (
    <Card className="gap-3">
      <Heading>{t('amortisation')}</Heading>
      <Text tone="muted">{t('scheduleHint')}</Text>
      <DownloadStatus {...status} />
      <Button
        variant="secondary"
        icon={Download}
        label={t('getSchedule')}
        disabled={!useOnline()}
        busy={status.busy}
        onPress={() => get({ kind: 'amortisation' })}
      />
    </Card>
  );
}
