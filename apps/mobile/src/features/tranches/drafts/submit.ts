import { type SubmitBody, trancheDetailReply } from '@edloan/domain/contract';

import { api, ApiError, newKey } from '@/shared/lib/api';
import { pathOf, refreshServerData, rememberTranche } from '@/shared/lib/queries';

import { setActivity } from './activity';
import { type Draft, type DraftNotice, isUploaded } from './draft';
import { dispatch, editDraft, readDraft } from './store';
import { catchUp, currentDraft, enqueue, hasStatus, saveFields, wasRefused } from './sync';
import { FIELD_NAMES, readTyped } from './typedFields';

const raise = (id: string, notice: Omit<DraftNotice, 'seen'>) =>
  dispatch(id, { type: 'noticeRaised', notice });

/** All that she vouched for with her tap. Fields count by their meaning, since a blur regroups the amount. */
const vouchedFor = ({ typed, files, sync }: Draft) =>
  JSON.stringify([readTyped(typed), files.map(({ key }) => key), sync.server?.remark ?? null]);

async function send({ id, typed, note, files, removals, sync: { server } }: Draft): Promise<void> {
  if (!server) throw new ApiError('cancelled');
  const body: SubmitBody = {
    declaration: true,
    version: server.version,
    note: note.trim() || null,
    changes: {
      fields: readTyped(typed),
      attach: files.map(({ attachmentId }) => attachmentId),
      detach: Object.keys(removals),
    },
  };
  dispatch(id, { type: 'submitBegan' });
  const tranche = await api.post(pathOf('tranches', server.id, '/submit'), trancheDetailReply, body, {
    idempotencyKey: `submit-${server.id}-${server.version}`,
  });
  void rememberTranche(tranche);
  dispatch(id, { type: 'submitAccepted' });
}

function restage(id: string): void {
  const staged = readDraft(id)?.files.filter(({ state }) => state === 'staged') ?? [];
  dispatch(id, { type: 'stagingLost', newIds: Object.fromEntries(staged.map(({ key }) => [key, newKey()])) });
  raise(id, { kind: staged.length > 0 ? 'filesLost' : 'changed' });
}

/** Finds out what became of a submit that failed, and leaves that with the draft. */
async function recover(id: string, error: unknown): Promise<void> {
  if (wasRefused(error)) dispatch(id, { type: 'submitRefused' });

  if (readDraft(id)?.sync.state === 'unconfirmed') {
    await catchUp(id).catch(() => raise(id, { kind: 'unconfirmed' }));
  } else if (hasStatus(error, 404, 409)) {
    await catchUp(id).catch(() => undefined);
    if (error.code === 'attachment_gone') restage(id);
    else if (error.status === 409) raise(id, { kind: 'changed' });
    else raise(id, { kind: 'refused', message: error.message });
  } else if (wasRefused(error)) {
    // The limit or the open requests on this phone were out of date.
    void refreshServerData();
    const { message, fields } = error;
    raise(id, { kind: 'refused', message, ...(FIELD_NAMES.some((name) => fields[name]) && { fields }) });
  } else {
    raise(id, { kind: 'notSent' });
  }
}

async function submitAsVouched(id: string, vouched: string): Promise<void> {
  await catchUp(id);
  if (readDraft(id)?.sync.state === 'local') await saveFields(id);
  const draft = readDraft(id);
  if (draft?.sync.state !== 'linked') return;
  if (vouchedFor(draft) !== vouched) raise(id, { kind: 'changed' });
  else if (!draft.files.every(isUploaded)) raise(id, { kind: 'filesLost' });
  else await send(draft);
}

/**
 * Submits exactly what is on screen. Every try goes to the same request on the server, so there is never a second.
 * Afterwards the draft is gone, or its `notice` says why not.
 */
export async function submitDraft(id: string): Promise<void> {
  const vouched = vouchedFor(currentDraft(id));
  setActivity(id, { submitting: true });
  editDraft(id, { type: 'submitTapped' });
  try {
    await enqueue(id, () => submitAsVouched(id, vouched).catch((error: unknown) => recover(id, error)));
  } catch (error) {
    // The session ended first. The draft already says that it was not submitted.
    if (!(error instanceof ApiError)) throw error;
  } finally {
    setActivity(id, { submitting: false });
  }
}
