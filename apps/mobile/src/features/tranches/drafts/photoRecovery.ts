import { pickPhotos, takeInterruptedPhotos } from '@/shared/lib/services/photo';
import type { PickedFile } from '@/shared/lib/services/picker';
import { customerStore } from '@/shared/lib/storage';

import { attachFiles } from './attach';
import type { Draft } from './draft';
import { dispatch, readDraft, writeDraft } from './store';

// Android may end the app while its photo picker is in front. The next run gets the photos, but not what they were for.

const PICKING_FOR = 'picking-photos-for';

/** The whole draft is noted, since an untouched one is stored nowhere else. */
export async function pickPhotosFor(id: string): Promise<PickedFile[]> {
  customerStore.set(PICKING_FOR, readDraft(id) ?? null);
  try {
    return await pickPhotos();
  } finally {
    customerStore.remove(PICKING_FOR);
  }
}

export async function recoverPhotos(): Promise<void> {
  const draft = customerStore.get<Draft | null>(PICKING_FOR);
  if (!draft) return;
  customerStore.remove(PICKING_FOR);
  const photos = await takeInterruptedPhotos();
  if (photos.length === 0) return;

  if (!readDraft(draft.id) && draft.editedAt === null) writeDraft(draft);
  const countFiles = () => readDraft(draft.id)?.files.length ?? 0;
  const before = countFiles();
  await attachFiles(draft.id, photos, 'photos');
  if (countFiles() > before)
    dispatch(draft.id, { type: 'noticeRaised', notice: { kind: 'photosRecovered' } });
}
