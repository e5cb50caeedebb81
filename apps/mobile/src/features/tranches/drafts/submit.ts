import { isEditable } from '@edloan/domain';
import { trancheDetailReply } from '@edloan/domain/contract';

import { api } from '@/shared/lib/api';
import { pathOf } from '@/shared/lib/queries';

import type { Draft } from './draft';
import { editDraft, readDraft, updateDraft } from './store';
import { currentDraft, finishDraft, hasStatus, inTurn, sendFields, settleDraft, wasRefused } from './sync';

/** All that the user vouched for with her tap. */
const asShown = ({ typed, files, server }: Draft) =>
  JSON.stringify([typed, files.map((file) => file.attachmentId), server?.remark ?? null]);

const isStillDraft = (id: string) => {
  const draft = readDraft(id);
  return draft !== undefined && (!draft.server || isEditable(draft.server.status));
};

async function sendForReview(id: string): Promise<void> {
  const { id: serverId, version } = await sendFields(id);
  updateDraft(id, () => ({ unconfirmed: true }));
  try {
    const request = await api.post(
      pathOf('tranches', serverId, '/submit'),
      trancheDetailReply,
      { declaration: true, version },
      { idempotencyKey: `submit-${serverId}-${version}` },
    );
    finishDraft(id, request);
  } catch (error) {
    if (wasRefused(error)) updateDraft(id, () => ({ unconfirmed: false }));
    throw error;
  }
}

/**
 * Submits exactly what is on screen. Every try goes to the same request on the server, so there is never a second.
 * `changed`: another device got there first, and the draft now shows what it did.
 */
export function submitDraft(id: string): Promise<'done' | 'changed'> {
  editDraft(id, () => ({}));
  const shown = asShown(currentDraft(id));

  return inTurn(id, async () => {
    await settleDraft(id);
    if (!isStillDraft(id)) return 'done';
    if (asShown(currentDraft(id)) !== shown) return 'changed';
    try {
      await sendForReview(id);
      return 'done';
    } catch (error) {
      const overtaken = hasStatus(error, 404, 409);
      if (overtaken || readDraft(id)?.unconfirmed) await settleDraft(id).catch(() => undefined);
      if (!isStillDraft(id)) return 'done';
      if (overtaken) return 'changed';
      throw error;
    }
  });
}

/** On leaving the form: a draft that the server already holds is brought up to date for her other devices. */
export function shareDraft(id: string): void {
  inTurn(id, async () => {
    if (readDraft(id)?.server?.status !== 'draft') return;
    await settleDraft(id);
    if (readDraft(id)?.server?.status === 'draft') await sendFields(id);
  }).catch(() => undefined);
}
