import { formatRupees } from '@edloan/domain';
import { type Tranche, trancheDetailReply } from '@edloan/domain/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/lib/api';
import { pathOf, rememberTranche, useKeyedWrite, writeFailure } from '@/shared/lib/queries';

/** Cancelling asks first, and applies to the request as it was when she was asked. */
export function useCancellation(request: Tranche) {
  const { t } = useTranslation('tranches');
  const [asked, setAsked] = useState<Tranche>();
  const seen = asked ?? request;
  const write = useKeyedWrite(`cancel/${seen.id}`, (version: number, idempotencyKey) =>
    api.post(pathOf('tranches', seen.id, '/cancel'), trancheDetailReply, { version }, { idempotencyKey }),
  );
  const close = () => setAsked(undefined);

  return {
    ask() {
      write.reset();
      setAsked(request);
    },
    /** Someone else moved the request first. */
    overtaken: write.error?.status === 409,
    dialog: {
      visible: asked !== undefined,
      destructive: true,
      title: t('cancel.title'),
      message: t('cancel.message', { amount: formatRupees(seen.amount ?? 0), payee: seen.payee_name }),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      busy: write.isPending,
      error: write.error ? writeFailure(write.error) : undefined,
      onCancel: close,
      onConfirm: () =>
        write.mutate(seen.version, {
          onSuccess(cancelled) {
            void rememberTranche(cancelled);
            close();
          },
          onError: ({ status }) => status === 409 && close(),
        }),
    },
  };
}
