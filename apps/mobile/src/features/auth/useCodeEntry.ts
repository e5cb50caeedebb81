import { CODE_LENGTH } from '@edloan/domain';
import { verifyBody } from '@edloan/domain/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ApiError } from '@/shared/lib/api';

import { resendOpensAt, sendCode, type SentCode, verifyCode } from './challenge';
import { useSecondsUntil } from './useSecondsUntil';

export function useCodeEntry(sent: SentCode) {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [lock, setLock] = useState({ message: '', until: 0 });
  const locked = useSecondsUntil(lock.until) > 0;
  const resendIn = useSecondsUntil(resendOpensAt(sent));

  const showFailure = ({ status, message, retryAfterSeconds, outcomeUnknown }: ApiError) => {
    // A code that the server never judged stays in the field, to be sent again.
    if (!outcomeUnknown) setCode('');
    if (status === 423 && retryAfterSeconds)
      setLock({ message, until: Date.now() + retryAfterSeconds * 1000 });
    else setError(message);
  };
  const verifying = useMutation({
    mutationFn: (digits: string) => verifyCode(sent, digits),
    onError: showFailure,
  });
  const resending = useMutation({
    mutationFn: () => sendCode(sent.identifier),
    onMutate: () => setError(undefined),
    onSuccess: () => setCode(''),
    onError: showFailure,
  });

  function verify(digits = code) {
    const fault = verifyBody.shape.code.safeParse(digits).error?.issues[0]?.message;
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
    type,
    verify,
    verifying: verifying.isPending,
    resend: () => resending.mutate(),
    resending: resending.isPending,
    resent: resending.isSuccess && !error,
    resendIn,
  };
}
