import { i18n } from '../i18n';
import { newKey } from '../newKey';
import { storeOwner } from './customerStore';
import { fileShelf, type FileSource, type StoredFile } from './fileShelf';

export type { FileSource, StoredFile };

function currentOwner(): string {
  const owner = storeOwner();
  if (!owner) throw new Error(i18n.t('common:errors.cancelled'));
  return owner;
}

/** Copies a file into the customer's app storage, which sign-out erases. */
export async function saveFile(source: FileSource, { name, mime }: { name: string; mime: string }) {
  const owner = currentOwner();
  const label = { key: newKey(), name, mime };
  try {
    const size = await fileShelf.put(owner, label, source);
    if (storeOwner() !== owner) throw new Error('Signed out while saving');
    return { ...label, size } satisfies StoredFile;
  } catch (cause) {
    await fileShelf.remove(owner, label);
    throw new Error(i18n.t('common:errors.fileNotSaved'), { cause });
  }
}

/** A uri for an image, the PDF viewer or the share sheet. Ask each time: it does not outlast a restart. */
export async function openFile(file: StoredFile): Promise<string> {
  const uri = await fileShelf.uri(currentOwner(), file);
  if (!uri) throw new Error(i18n.t('common:errors.fileGone'));
  return uri;
}

export async function removeFile(file: StoredFile): Promise<void> {
  const owner = storeOwner();
  if (owner) await fileShelf.remove(owner, file);
}
