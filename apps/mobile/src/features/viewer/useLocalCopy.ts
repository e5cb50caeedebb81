import { useEffect, useState } from 'react';

import { download } from '@/shared/lib/api';
import { customerStore, openFile, removeFile, type StoredFile } from '@/shared/lib/storage';
import type { Viewable } from '@/shared/lib/viewer';

export interface LocalFile extends StoredFile {
  uri: string;
}

type Copy = { progress?: number; file?: LocalFile; error?: Error };

/** Files fetched only to be looked at. They are on record so that a kill cannot strand them. */
const BORROWED = 'viewer/borrowed/';

/** Android's share targets read a file after the sheet has closed, so it stays until the next is fetched. */
async function dropBorrowed() {
  for (const name of customerStore.names(BORROWED)) {
    const file = customerStore.get<StoredFile>(name);
    if (file) await removeFile(file);
    customerStore.remove(name);
  }
}

async function copyOf(source: Viewable, signal: AbortSignal, onProgress: (fraction: number) => void) {
  if (!('path' in source)) return { ...source, uri: await openFile(source) };
  await dropBorrowed();
  const file = await download(source.path, { name: source.name, signal, onProgress });
  customerStore.set(BORROWED + file.key, file);
  return { ...file, uri: await openFile(file) };
}

export function useLocalCopy(source: Viewable) {
  const [copy, setCopy] = useState<Copy>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const control = new AbortController();
    const show = (next: Copy) => !control.signal.aborted && setCopy(next);
    copyOf(source, control.signal, (progress) => show({ progress })).then(
      (file) => show({ file }),
      (error: Error) => show({ error }),
    );
    return () => control.abort();
  }, [source, attempt]);

  function retry() {
    setCopy({});
    setAttempt(attempt + 1);
  }

  return { ...copy, retry };
}
