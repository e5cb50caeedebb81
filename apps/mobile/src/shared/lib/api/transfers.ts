import { ATTACHMENT_TYPES } from '@edloan/domain';
import type { AxiosProgressEvent } from 'axios';

import { openFile, saveFile, type StoredFile } from '../storage/files';
import { fileShelf } from '../storage/fileShelf';
import { ApiError } from './ApiError';
import { api, exchange, readAs } from './client';
import type { Shape } from './loadWire';

/** A transfer may take any time, but not go this long without moving. */
const STALL_MS = 30_000;

const DOWNLOAD_TYPES = [...ATTACHMENT_TYPES, 'text/csv'];

interface TransferOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

async function untilStalled<Result>(
  { onProgress, signal }: TransferOptions,
  transfer: (signal: AbortSignal, moved: (event: AxiosProgressEvent) => void) => Promise<Result>,
): Promise<Result> {
  const control = new AbortController();
  const abort = () => control.abort();
  let timer = setTimeout(abort, STALL_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  try {
    return await transfer(control.signal, ({ progress }) => {
      if (control.signal.aborted) return;
      clearTimeout(timer);
      timer = setTimeout(abort, STALL_MS);
      if (progress !== undefined) onProgress?.(progress);
    });
  } catch (error) {
    throw control.signal.aborted && !signal?.aborted ? new ApiError('timeout') : error;
  } finally {
    abort();
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

interface UploadOptions extends TransferOptions {
  file: StoredFile | { uri: string; name: string; mime: string };
  /** Text parts, sent before the file. */
  fields?: Record<string, string>;
  idempotencyKey?: string;
}

export async function upload<Reply>(url: string, shape: Shape<Reply>, options: UploadOptions) {
  const { file, fields = {}, idempotencyKey } = options;
  const form = new FormData();
  for (const [name, text] of Object.entries(fields)) form.append(name, text);
  await fileShelf.appendTo(form, { ...file, uri: 'uri' in file ? file.uri : await openFile(file) });

  try {
    return await untilStalled(options, (signal, onUploadProgress) =>
      exchange(
        {
          method: 'post',
          url,
          data: form,
          // Without this, axios labels the body as URL-encoded on Android. The platform adds the boundary.
          headers: { 'content-type': 'multipart/form-data' },
          timeout: 0,
          'axios-retry': { retries: 0 },
          idempotencyKey,
          signal,
          onUploadProgress,
        },
        readAs(shape),
      ),
    );
  } catch (error) {
    // A 401 sent before the body is read can look like a dropped connection. A plain call finds out.
    if (error instanceof ApiError && error.kind === 'offline') {
      api.get('/me', (contract) => contract.customerReply).catch(() => undefined);
    }
    throw error;
  }
}

/** Fetches a PDF, an image or a CSV file into the customer's app storage. */
export async function download(
  url: string,
  options: TransferOptions & { name: string },
): Promise<StoredFile> {
  const { bytes, mime } = await untilStalled(options, (signal, onDownloadProgress) =>
    exchange(
      { method: 'get', url, responseType: 'arraybuffer', timeout: 0, signal, onDownloadProgress },
      ({ data, headers }) => {
        const type = DOWNLOAD_TYPES.find((each) => String(headers['content-type']).startsWith(each));
        if (!type) throw new ApiError('offline');
        return { bytes: new Uint8Array(data as ArrayBuffer), mime: type };
      },
    ),
  );
  return saveFile(bytes, { name: options.name, mime });
}
