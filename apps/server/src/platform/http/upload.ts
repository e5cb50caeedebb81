import { createHash } from 'node:crypto';
import { unescape } from 'node:querystring';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  FILE_PROBLEMS,
  fileProblem,
  MAX_FILE_BYTES,
  type AttachmentType,
  type FileProblem,
} from '@edloan/domain';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { whenBodyOverflows } from './body-limits';
import { Refusal } from '../refusal';

export const UPLOAD_LIMITS = {
  fileSize: MAX_FILE_BYTES + 1,
  files: 1,
  fields: 10,
  fieldSize: 1000,
  parts: 12,
};
const MAX_NAME_LENGTH = 150;

export interface Upload {
  bytes: Buffer;
  name: string;
  /** Judged by the content. */
  mime: AttachmentType;
  extension: string;
  digest: string;
  fields: Record<string, unknown>;
}

export const refuseFile = (problem: FileProblem) => new Refusal(problem, FILE_PROBLEMS[problem]);

const noFile = () => new Refusal('no_file', 'Send one file, in the multipart field "file"');

/** Copies and hashes a piece at a time, since doing either to 10 MB at once would hold up every other call. */
async function receive(file: AsyncIterable<Buffer>, declaredBytes: number) {
  const room = Buffer.allocUnsafe(Math.min(declaredBytes || Infinity, UPLOAD_LIMITS.fileSize));
  const hash = createHash('sha256');
  let size = 0;
  for await (const piece of file) {
    size += piece.copy(room, size);
    hash.update(piece);
    await nextTurn();
  }
  return { bytes: room.subarray(0, size), digest: hash.digest('base64url') };
}

async function readParts(request: FastifyRequest) {
  const fields: Record<string, unknown> = {};
  const declaredBytes = Number(request.headers['content-length']);
  let file: Pick<Upload, 'bytes' | 'digest' | 'name'> | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      // React Native percent-encodes a file's name, as RFC 7578 allows.
      else file = { ...(await receive(part.file, declaredBytes)), name: unescape(part.filename) };
    }
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw refuseFile('file_too_large');
    throw noFile();
  }
  if (!file) throw noFile();
  return { ...file, fields };
}

/** Reads a multipart body that holds one PDF, JPEG or PNG. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal('wrong_content_type', 'Send the file as multipart/form-data');
  const parts = await Promise.race([readParts(request), whenBodyOverflows(request)]);
  if (!parts) throw refuseFile('file_too_large');
  const { bytes, digest, name, fields } = parts;
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const problem = fileProblem({ size: bytes.length, mime: type?.mime ?? '' }, 0);
  if (problem || !type) throw refuseFile(problem ?? 'wrong_file_type');

  // The saved name always ends as the content says, so that a download cannot pose as a program or a page.
  const stem = [
    ...name.replace(/[/\\\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]|\.(pdf|jpe?g|png)$/giu, '').trim(),
  ];
  const safeName = `${stem.slice(0, MAX_NAME_LENGTH).join('') || 'file'}.${type.ext}`;
  return {
    bytes,
    name: safeName,
    mime: type.mime as AttachmentType,
    extension: type.ext,
    digest,
    fields,
  };
}
