import type { FileHandle } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import {
  FILE_PROBLEMS,
  fileProblem,
  MAX_FILE_BYTES,
  type AttachmentType,
  type FileProblem,
} from '@edloan/domain';
import type { FastifyRequest } from 'fastify';
import { FileStoreError } from '../files/file-store';
import type { FileToStore } from '../files/stored-files';
import type { Api } from '../http/api';
import { whenBodyOverflows } from '../http/body-limits';
import { Refusal } from '../refusal';
import { MAX_JOBS_PER_USER, openWorkerPool } from '../worker-pool';
import { safeFileName } from './file-name';
import type { InspectJob, Verdict } from './inspect.worker';
import { contentOf, fillSpool, openSpool } from './spool';

const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 10, fieldSize: 1000, parts: 12 };
/** For each user. There is no limit for all together, since a few stalled uploads could use that up. */
export const MAX_UPLOADS_UNDER_WAY = MAX_JOBS_PER_USER;

/** Its content can be read until the reply is sent. */
export interface Upload extends Omit<FileToStore, 'folder'> {
  name: string;
  /** Judged by the content. */
  mime: AttachmentType;
  digest: string;
  fields: Record<string, unknown>;
}

declare module 'fastify' {
  interface FastifyInstance {
    uploads: {
      inspector: ReturnType<typeof openWorkerPool<InspectJob, Verdict>>;
      underWayByUser: Map<string, number>;
    };
  }
  interface FastifyRequest {
    spool: FileHandle | null;
  }
}

/** Lets the routes that are added after it call `readUpload`. */
export async function acceptUploads(api: Api): Promise<void> {
  await api.register(multipart, { limits: MULTIPART_LIMITS });
  const inspector = openWorkerPool<InspectJob, Verdict>('inspect', 'uploads');
  api.decorate('uploads', { inspector, underWayByUser: new Map() }).decorateRequest('spool', null);
  api.addHook('onClose', inspector.close);
  api.addHook('onSend', (request, _reply, _payload, next) => {
    request.spool?.close().catch(() => undefined);
    next();
  });
}

export const refuseFile = (problem: FileProblem) => new Refusal(problem, FILE_PROBLEMS[problem]);

const noFile = () => new Refusal('no_file', 'Send one file, in the multipart field "file"');

async function readParts(request: FastifyRequest, spool: FileHandle) {
  const fields: Record<string, unknown> = {};
  let file: Pick<Upload, 'size' | 'digest' | 'name'> | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else file = { ...(await fillSpool(spool, part.file)), name: part.filename };
    }
  } catch (error) {
    if (error instanceof FileStoreError) throw error;
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw refuseFile('file_too_large');
    throw noFile();
  }
  if (!file) throw noFile();
  return { ...file, fields };
}

async function receive(request: FastifyRequest): Promise<Upload> {
  const { caller, server } = request;
  const spool = (request.spool = await openSpool());
  // The parser would wait for ever on a sender that has already gone.
  if (request.raw.destroyed) throw noFile();
  const parts = await Promise.race([readParts(request, spool), whenBodyOverflows(request)]);
  if (!parts) throw refuseFile('file_too_large');
  const problem = fileProblem({ size: parts.size }, 0);
  if (problem) throw refuseFile(problem);

  const verdict = await server.uploads.inspector.run(caller.id, { fd: spool.fd, size: parts.size });
  if ('problem' in verdict) throw refuseFile(verdict.problem);
  const name = safeFileName(parts.name, verdict.extension);
  return { ...parts, ...verdict, name, content: contentOf(spool), uploader: caller };
}

/** Reads a multipart body that holds one JPEG, one PNG or one PDF that opens. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal('wrong_content_type', 'Send the file as multipart/form-data');
  const { id } = request.caller;
  const { underWayByUser } = request.server.uploads;
  const underWay = () => underWayByUser.get(id) ?? 0;
  if (underWay() >= MAX_UPLOADS_UNDER_WAY) {
    throw new Refusal(
      'rate_limited',
      `You can have ${MAX_UPLOADS_UNDER_WAY} uploads under way at once. Try again when one has finished`,
    );
  }
  underWayByUser.set(id, underWay() + 1);
  return receive(request).finally(() => {
    if (underWay() > 1) underWayByUser.set(id, underWay() - 1);
    else underWayByUser.delete(id);
  });
}
