import { pickPhotos, takeInterruptedPhotos } from '@/shared/lib/services/photo';
import type { PickedFile } from '@/shared/lib/services/picker';
import { customerStore } from '@/shared/lib/storage';

import { attachFiles } from './attach';
import type { Draft } from './draft';
import { dispatch, readDraft, writeDraft } from './store';
import { currentDraft } from './sync';

// Android may end the app while its photo picker is in front. The next run gets the photos, but not what they were for.

const PICKING_FOR = 'picking-photos-for';

/** An untouched draft is stored nowhere else, and goes with its form. */
function revive(draft: Draft): void {
  if (draft.editedAt === null && !readDraft(draft.id)) writeDraft(draft);
}

export async function pickPhotosFor(id: string): Promise<PickedFile[]> {
  const draft = currentDraft(id);
  customerStore.set(PICKING_FOR, draft);
  try {
    const photos = await pickPhotos();
    // Android may also end just the screens, and leave the code running.
    if (photos.length > 0) revive(draft);
    return photos;
  } finally {
    customerStore.remove(PICKING_FOR);
  }
}

export async function recoverPhotos(): Promise<void> {
  const draft = customerStore.get<Draft>(PICKING_FOR);
  if (!draft) return;
  customerStore.remove(PICKING_FOR);
  const photos = await takeInterruptedPhotos();
  if (photos.length === 0) return;

  revive(draft);
  const countFiles = () => readDraft(draft.id)?.files.length ?? 0;
  const before = countFiles();
  await attachFiles(draft.id, photos, 'photos');
  if (countFiles() > before)
    dispatch(draft.id, { type: 'noticeRaised', notice: { kind: 'photosRecovered' } });
}
