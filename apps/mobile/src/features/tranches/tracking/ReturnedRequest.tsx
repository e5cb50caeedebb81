import { formatRupees } from '@edloan/domain';
import type { RequestBrief } from '@edloan/domain/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/lib/api';
import { pathOf, refreshServerData } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { ConcernCard } from '@/shared/ui/components/ConcernCard';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';

import { purposeName } from '../display';

interface ReturnedRequestProps {
  loanId: string;
  request: RequestBrief;
  whose?: string;
}

export function ReturnedRequest({ loanId, request, whose }: ReturnedRequestProps) {
  const { t } = useTranslation('tranches');
  const online = useOnline();
  const dismissal = useMutation({
    mutationFn: () =>
      api.post(pathOf('tranches', request.id, '/dismiss'), (contract) => contract.doneReply, {}),
    onSuccess: refreshServerData,
  });

  return (
    <ConcernCard
      tone="warning"
      icon={Undo2}
      title={t('dashboard.returned', { number: request.number })}
      detail={t('dashboard.summary', {
        purpose: purposeName(request.purpose),
        amount: formatRupees(request.amount),
      })}
      whose={whose}
      onPress={() => router.navigate(pathOf('tranche', request.id))}
    >
      {request.remark ? (
        <Text variant="strong" className="-mt-1">
          {t('dashboard.remark', { remark: request.remark })}
        </Text>
      ) : null}
      {dismissal.error && <Notice tone="error" message={dismissal.error.message} />}
      <ButtonRow>
        <Button
          compact
          variant="quiet"
          label={t('dashboard.dismiss')}
          busy={dismissal.isPending}
          disabled={!online}
          onPress={dismissal.mutate}
        />
        <Button
          compact
          variant="secondary"
          label={t('dashboard.edit')}
          onPress={() => router.navigate(pathOf('request', request.id, `?loan=${loanId}`))}
        />
      </ButtonRow>
    </ConcernCard>
  );
}
