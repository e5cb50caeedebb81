import { documentFileName } from '@edloan/domain';
import type { LoanDocument } from '@edloan/domain/contract';

import { download } from '@/shared/lib/api';
import { i18n } from '@/shared/lib/i18n';
import { pathOf } from '@/shared/lib/queries';
import { customerStore, openFile, removeFile, type StoredFile, useStoredValues } from '@/shared/lib/storage';

export interface Download {
  document: LoanDocument;
  file: StoredFile;
}

const DOWNLOADS = 'documents/';
const folderOf = (loanId: string) => `${DOWNLOADS}${loanId}/`;

/** Asking again for the same document replaces the earlier copy. */
const slotOf = ({ loan_id, id, published, kind, period_from, period_to }: LoanDocument) =>
  folderOf(loan_id) + (published ? id : [kind, period_from, period_to].join());

/** Newest first. */
export const useDownloads = (loanId: string): Download[] =>
  [...useStoredValues<Download>(folderOf(loanId))].sort((a, b) =>
    b.document.generated_at.localeCompare(a.document.generated_at),
  );

/** The document on this device, downloaded unless it is here already. */
export async function keepDocument(
  document: LoanDocument,
  onProgress: (fraction: number) => void,
): Promise<StoredFile> {
  const slot = slotOf(document);
  const kept = customerStore.get<Download>(slot);
  if (kept?.document.id === document.id && (await openFile(kept.file).catch(() => null))) return kept.file;

  const name = documentFileName(document);
  const file = await download(pathOf('documents', document.id, '/file'), { name, onProgress });
  const replaced = customerStore.get<Download>(slot);
  if (!customerStore.set(slot, { document, file } satisfies Download)) {
    await removeFile(file);
    throw new Error(i18n.t('common:errors.fileNotSaved'));
  }
  if (replaced) await removeFile(replaced.file);
  return file;
}

/** Of every loan. */
export const usePublishedDownloads = (): Download[] =>
  useStoredValues<Download>(DOWNLOADS).filter(({ document }) => document.published);

export async function dropDownload({ document, file }: Download): Promise<void> {
  await removeFile(file);
  customerStore.remove(slotOf(document));
}
