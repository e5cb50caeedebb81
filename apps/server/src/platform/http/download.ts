import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { FileStore } from '../files/file-store';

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
