import { FILE_PROBLEMS, fileProblem } from '@edloan/domain';

import { i18n } from '@/shared/lib/i18n';
import { compressPhoto } from '@/shared/lib/services/photo';
import type { PickedFile } from '@/shared/lib/services/picker';
import { removeFile, saveFile, type StoredFile } from '@/shared/lib/storage';

import { editDraft, readDraft } from './store';

/** From the file picker, these are photos too. A PNG there is a screenshot or a scan, and stays sharp as it is. */
export const PHOTO_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export interface Refusal {
  name: string;
  reason: string;
}

const countOf = (id: string) => readDraft(id)?.files.length ?? 0;

function check(id: string, file: { size?: number; mime?: string }): void {
  const problem = fileProblem(file, countOf(id));
  if (problem) throw new Error(FILE_PROBLEMS[problem]);
}

async function keepPhoto(id: string, { uri, name, size }: PickedFile): Promise<StoredFile> {
  // A large photo is no problem, since it is about to shrink.
  check(id, size === 0 ? { size } : {});
  const jpeg = await compressPhoto(uri).catch((cause: unknown) => {
    throw new Error(i18n.t('request:files.unreadablePhoto'), { cause });
  });
  return saveFile(jpeg, { name: `${name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg' });
}

function keepDocument(id: string, file: PickedFile): Promise<StoredFile> {
  check(id, file);
  return saveFile(file.uri, { name: file.name, mime: file.mime ?? 'application/octet-stream' });
}

async function attach(id: string, picked: PickedFile, isPhoto: boolean): Promise<void> {
  const file = await (isPhoto ? keepPhoto : keepDocument)(id, picked);
  try {
    if (!readDraft(id)) throw new Error(i18n.t('request:notices.missingTitle'));
    // Only now is its size certain.
    check(id, { size: file.size });
  } catch (error) {
    await removeFile(file);
    throw error;
  }
  editDraft(id, ({ files }) => ({
    files: [...files, { ...file, onPhone: true, tried: false, attachmentId: null }],
  }));
}

/** Copies the files into the draft, and says why of each one that it turns away. */
export async function attachFiles(
  id: string,
  picked: PickedFile[],
  kind: 'photos' | 'files',
): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const file of picked) {
    const name = file.name || i18n.t('request:files.photoName', { number: countOf(id) + 1 });
    const isPhoto = kind === 'photos' || PHOTO_TYPES.includes(file.mime ?? '');
    await attach(id, { ...file, name }, isPhoto).catch((error: Error) =>
      refusals.push({ name, reason: error.message }),
    );
  }
  return refusals;
}
