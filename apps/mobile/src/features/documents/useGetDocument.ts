import { type DocumentBody, documentReply, type LoanDocument } from '@edloan/domain/contract';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { api, newKey } from '@/shared/lib/api';
import { pathOf } from '@/shared/lib/queries';
import type { StoredFile } from '@/shared/lib/storage';
import { useFileViewer } from '@/shared/lib/viewer';

import { keepDocument } from './downloads';

/** One that exists, or one for the server to make. */
type Wanted = LoanDocument | DocumentBody;

/** Gets a document onto this device and opens it. */
export function useGetDocument(loanId: string) {
  const viewer = useFileViewer();
  const navigation = useNavigation();
  const [progress, setProgress] = useState(0);
  // After a failure, the same request keeps its key, and so gets the document that was already made.
  const unfinished = useRef<{ body: string; idempotencyKey: string }>(undefined);

  function make(wanted: DocumentBody) {
    const body = JSON.stringify(wanted);
    if (unfinished.current?.body !== body) unfinished.current = { body, idempotencyKey: newKey() };
    const { idempotencyKey } = unfinished.current;
    return api.post(pathOf('loans', loanId, '/documents'), documentReply, wanted, { idempotencyKey });
  }

  const { mutate, isPending, error } = useMutation<StoredFile, Error, Wanted>({
    async mutationFn(wanted) {
      setProgress(0);
      const file = await keepDocument('id' in wanted ? wanted : await make(wanted), setProgress);
      unfinished.current = undefined;
      return file;
    },
  });

  // Someone who has moved on finds it under Downloaded.
  const get = (wanted: Wanted) =>
    mutate(wanted, { onSuccess: (file) => navigation.isFocused() && viewer.open(file) });
  return { get, busy: isPending, progress, error };
}
