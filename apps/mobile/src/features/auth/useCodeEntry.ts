import { CODE_LENGTH } from '@edloan/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/shared/lib/api';

import { sendCode, verifyCode } from './challenge';
import { type PendingCode, setPendingCode } from './pendingCode';
import { useSecondsUntil } from './useSecondsUntil';

export function useCodeEntry(pending: PendingCode) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [lock, setLock] = useState({ message: '', until: 0 });
  const locked = useSecondsUntil(lock.until) > 0;
  const resendIn = useSecondsUntil(pending.resendAt);
  const expired = useSecondsUntil(pending.expiresAt) === 0;

  const showFailure = (failure: ApiError) => {
    // A code that the server never judged stays in the field, to be sent again.
    if (!failure.outcomeUnknown) setCode('');
    const locks = failure.status === 423;
    if (locks)
      setLock({ message: failure.message, until: Date.now() + (failure.retryAfterSeconds ?? 0) * 1000 });
    // A lock ends the code too.
    if (locks || failure.code === 'code_expired') setPendingCode({ ...pending, expiresAt: Date.now() });
    else setError(failure.message);
  };
  const verifying = useMutation({
    mutationFn: (digits: string) => verifyCode(pending, digits),
    onError: showFailure,
  });
  const resending = useMutation({
    mutationFn: () => sendCode(pending.identifier),
    onMutate: () => setError(undefined),
    onSuccess: () => setCode(''),
    onError: showFailure,
  });

  function verify(digits = code) {
    const fault = digits.length < CODE_LENGTH ? t('code.incomplete') : undefined;
    setError(fault);
    if (!fault && !verifying.isPending) verifying.mutate(digits);
  }

  function type(text: string) {
    // Cut here, not by maxLength, so that a pasted "123 456" fits.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (verifying.isPending || digits === code) return;
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH) verify(digits);
  }

  return {
    code,
    error,
    lock: locked ? lock : undefined,
    expired: expired && !verifying.isPending,
    type,
    verify,
    verifying: verifying.isPending,
    resend: () => resending.mutate(),
    resending: resending.isPending,
    resent: resending.isSuccess && !error,
    resendIn,
  };
}
