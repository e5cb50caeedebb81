import { inForeground } from '@/shared/lib/device/foreground';

import { sendDeletions } from './deletion';
import { needsSync } from './draft';
import { allDrafts, drafts, readDraft } from './store';
import { enqueue, saveNow, sendChanges, wasRefused } from './sync';
import { uploadWaitingFiles } from './uploads';

/** Keys typed within this time share one call. Each failure in a row doubles it. */
const SAVE_DELAY_MS = 1500;
const LONGEST_DELAY_MS = 30_000;

interface Saver {
  timer?: ReturnType<typeof setTimeout>;
  failures: number;
  /** The edit that the server refused. Only a later one is worth sending. */
  refusedEdit?: number | null;
}

/** Sends each draft's changes and files to the server, whether or not its form is open. It never submits. */
export function startAutosave(): () => void {
  const savers = new Map<string, Saver>();
  let stopped = false;

  async function save(id: string, saver: Saver) {
    const edit = readDraft(id)?.editedAt;
    try {
      await enqueue(id, () => sendChanges(id));
      saver.failures = 0;
    } catch (error) {
      if (wasRefused(error)) saver.refusedEdit = edit;
      else saver.failures++;
    }
    saver.timer = undefined;
    if (!stopped) schedule();
  }

  function schedule() {
    for (const draft of allDrafts()) {
      const saver = savers.get(draft.id) ?? { failures: 0 };
      savers.set(draft.id, saver);
      if (saver.timer || saver.refusedEdit === draft.editedAt || !needsSync(draft)) continue;
      const delay = Math.min(SAVE_DELAY_MS * 2 ** saver.failures, LONGEST_DELAY_MS);
      saver.timer = setTimeout(() => void save(draft.id, saver), delay);
    }
    uploadWaitingFiles({ again: false });
  }

  function resume() {
    sendDeletions();
    uploadWaitingFiles({ again: true });
    schedule();
  }

  /** A phone may suspend the app, and a browser close its tab, before any timer fires. */
  function flush() {
    for (const { id } of allDrafts().filter(needsSync)) saveNow(id);
  }

  resume();
  const stops = [
    drafts.subscribe(schedule),
    inForeground.subscribe((inFront) => (inFront ? resume() : flush())),
  ];
  return () => {
    stopped = true;
    for (const stop of stops) stop();
    for (const { timer } of savers.values()) clearTimeout(timer);
  };
}
