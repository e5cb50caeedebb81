import { randomUUID } from 'node:crypto';
import { RuleError } from '@edloan/domain';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { FileStore } from '../files/file-store';
import { Refusal } from '../refusal';

/** Best effort: a file that no row names is unreachable and costs only space. */
export async function discardFiles(files: FileStore, keys: string[]): Promise<void> {
  await Promise.allSettled(keys.map((key) => files.remove(key)));
}

/** Stores a file, then has `record` write the row that names it, so that no row ever names a missing file. */
export async function storeThenRecord<Row extends { file_key: string }>(
  files: FileStore,
  file: { folder: string; bytes: Buffer; mime: string; extension: string },
  record: (fileKey: string) => Promise<Row>,
): Promise<Row> {
  const name = randomUUID();
  const key = `${file.folder}/${name.slice(0, 2)}/${name}.${file.extension}`;
  await files.put(key, file.bytes, file.mime);
  try {
    const row = await record(key);
    if (row.file_key !== key) await discardFiles(files, [key]);
    return row;
  } catch (error) {
    // After any other fault the commit may have gone through, so the file stays.
    if (error instanceof Refusal || error instanceof RuleError) await discardFiles(files, [key]);
    throw error;
  }
}

/** Sends a stored file as a download, never as a page. */
export async function sendStoredFile(
  reply: FastifyReply,
  files: FileStore,
  file: { file_key: string; file_name: string; mime: string; size_bytes: number },
): Promise<FastifyReply> {
  const content = await files.read(file.file_key);
  return reply
    .type(file.mime)
    .header('content-length', file.size_bytes)
    .header('content-disposition', contentDisposition(file.file_name))
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(content);
}
