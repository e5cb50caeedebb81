import type { Attachment, TrancheDetail } from '@edloan/domain/contract';

import { copyOf, type Draft, type DraftFile, fileOf, unsentFields } from './draft';
import { changedFields, typedFrom } from './typedFields';

/** An upload whose reply was lost has no id here, and the server may have tidied its name. */
const mayBe = (file: DraftFile, attachment: Attachment) =>
  file.attachmentId ? file.attachmentId === attachment.id : file.tried && file.size === attachment.size_bytes;

/** What the server still holds of the files that were removed here. */
export const leftovers = ({ files, removedFiles }: Draft, attachments: Attachment[]) =>
  attachments.filter((attachment) => {
    const removed = removedFiles.filter((file) => mayBe(file, attachment));
    const certain = removed.some((file) => file.attachmentId);
    return certain || (removed.length > 0 && !files.some((file) => mayBe(file, attachment)));
  });

/** Takes in what was changed elsewhere. Where both sides changed a field, what was typed here stays. */
export function mergeDraft(draft: Draft, latest: TrancheDetail): Draft {
  const mine = unsentFields(draft);
  const theirs = draft.server ? changedFields(draft.server.fields, latest) : [];
  const typed = { ...draft.typed };
  for (const name of theirs) if (!mine.includes(name)) typed[name] = typedFrom(latest)[name];

  const known = [...draft.files, ...draft.removedFiles];
  const kept = draft.files.filter(
    (file) => !file.attachmentId || latest.attachments.some((each) => mayBe(file, each)),
  );
  const added = latest.attachments.filter((each) => !known.some((file) => mayBe(file, each)));
  return { ...draft, typed, files: [...kept, ...added.map(fileOf)], server: copyOf(latest) };
}
