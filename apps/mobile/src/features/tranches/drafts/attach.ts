import { fileProblem, MAX_ATTACHMENTS, type PlainFileProblem } from '@edloan/domain';

import { i18n } from '@/shared/lib/i18n';
import { compressPhoto } from '@/shared/lib/services/photo';
import type { PickedFile } from '@/shared/lib/services/picker';
import { removeFile, saveFile, type StoredFile } from '@/shared/lib/storage';

import { type FileRefusal, setActivity } from './activity';
import { editDraft, readDraft } from './store';

/** From the file picker, these are photos too. A PNG there is a screenshot or a scan, and stays sharp as it is. */
export const PHOTO_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export const fileProblemText = (problem: PlainFileProblem) =>
  i18n.t(`request:files.problems.${problem}`, { most: MAX_ATTACHMENTS });

const filesOf = (id: string) => readDraft(id)?.files ?? [];

function check(id: string, file: { size?: number; mime?: string }): void {
  const problem = fileProblem(file, filesOf(id).length);
  if (problem) throw new Error(fileProblemText(problem));
}

/** A camera gives a photo no name, and an iPhone's browser calls every one `image.jpg`. */
function freeName(id: string, stem: string, extension: string): string {
  for (let number = 1; ; number++) {
    const numbered = stem ? `${stem} (${number})` : i18n.t('request:files.photoName', { number });
    const name = (stem && number === 1 ? stem : numbered) + extension;
    if (!filesOf(id).some((file) => file.name === name)) return name;
  }
}

async function keep(
  id: string,
  { uri, name, size, mime }: PickedFile,
  isPhoto: boolean,
): Promise<StoredFile> {
  const stem = name.replace(/\.\w+$/, '');
  if (!isPhoto) {
    check(id, { size, mime });
    return saveFile(uri, {
      name: freeName(id, stem, name.slice(stem.length)),
      mime: mime ?? 'application/octet-stream',
    });
  }
  // A large photo is no problem, since it is about to shrink.
  check(id, size === 0 ? { size } : {});
  const jpeg = await compressPhoto(uri).catch((cause: unknown) => {
    throw new Error(i18n.t('request:files.unreadablePhoto'), { cause });
  });
  return saveFile(jpeg, { name: freeName(id, stem, '.jpg'), mime: 'image/jpeg' });
}

async function attach(id: string, picked: PickedFile, isPhoto: boolean): Promise<void> {
  const file = await keep(id, picked, isPhoto);
  try {
    if (!readDraft(id)) throw new Error(i18n.t('request:notices.missingTitle'));
    // Only now is its size certain.
    check(id, { size: file.size });
  } catch (error) {
    await removeFile(file);
    throw error;
  }
  editDraft(id, { type: 'fileAdded', file });
}

/** Copies the files into the draft, and carries on if the form is closed. Its activity says which it turned away. */
export async function attachFiles(id: string, picked: PickedFile[], kind: 'photos' | 'files'): Promise<void> {
  // A draft that is still untouched would be dropped with its form.
  editDraft(id, { type: 'touched' });
  setActivity(id, { preparing: true, refusals: [] });
  const refusals: FileRefusal[] = [];
  for (const file of picked) {
    const isPhoto = kind === 'photos' || PHOTO_TYPES.includes(file.mime ?? '');
    await attach(id, file, isPhoto).catch(({ message }: Error) =>
      refusals.push({ name: file.name, reason: message }),
    );
  }
  setActivity(id, { preparing: false, refusals });
}
