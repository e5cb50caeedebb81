import { readSync } from 'node:fs';
import { ATTACHMENT_TYPES, type AttachmentType, type FileProblem } from '@edloan/domain';
import { fileTypeFromBuffer } from 'file-type';
import { pdfProblem } from './pdf-check';

/** An open file, by its descriptor, which all threads share. */
export interface InspectJob {
  fd: number;
  size: number;
}
export type Verdict = { mime: AttachmentType; extension: string } | { problem: FileProblem };

/** Readers look this far for a PDF's header, since some portals send a blank line or a warning before it. */
const PDF_HEADER_BYTES = 1024;

async function typeOf(bytes: Buffer) {
  const known = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const hasPdfHeader = bytes.subarray(0, PDF_HEADER_BYTES).includes('%PDF-');
  return known ?? (hasPdfHeader ? { mime: 'application/pdf', ext: 'pdf' } : undefined);
}

/** Judges an upload by its content. */
export default async function inspect({ fd, size }: InspectJob): Promise<Verdict> {
  const bytes = Buffer.alloc(size);
  readSync(fd, bytes, { position: 0 });
  const type = await typeOf(bytes);
  const mime = ATTACHMENT_TYPES.find((allowed) => allowed === type?.mime);
  if (!type || !mime) return { problem: 'wrong_file_type' };
  const problem = mime === 'application/pdf' && (await pdfProblem(bytes));
  return problem ? { problem } : { mime, extension: type.ext };
}
