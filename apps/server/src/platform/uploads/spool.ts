import { createHash, randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FileStoreError } from '../files/file-store';

// An upload waits in a temporary file until it has been judged and stored. Held in memory instead, each would
// bring on a full garbage collection, and stalled ones would use up room that others need.

const PIECE_BYTES = 64 * 1024;

function diskFault(cause: NodeJS.ErrnoException): never {
  throw new FileStoreError(`An upload could not be written to ${tmpdir()} (${cause.code}).`, { cause });
}

/** The file loses its name at once, so nobody else can open it and not even a crash leaves it behind. */
export async function openSpool(): Promise<FileHandle> {
  const name = path.join(tmpdir(), `edloan-upload-${randomUUID()}`);
  const spool = await open(name, 'wx+', 0o600).catch(diskFault);
  await unlink(name);
  return spool;
}

export async function fillSpool(spool: FileHandle, pieces: AsyncIterable<Buffer>) {
  const hash = createHash('sha256');
  let size = 0;
  for await (const piece of pieces) {
    await spool.writeFile(piece).catch(diskFault);
    hash.update(piece);
    size += piece.length;
  }
  return { size, digest: hash.digest('base64url') };
}

/** Each reading starts from the first byte. A handle's own stream would close it when it ended. */
export const contentOf = (spool: FileHandle): AsyncIterable<Buffer> => ({
  async *[Symbol.asyncIterator]() {
    for (let position = 0; ;) {
      const { buffer, bytesRead } = await spool.read({ buffer: Buffer.allocUnsafe(PIECE_BYTES), position });
      if (bytesRead === 0) return;
      yield buffer.subarray(0, bytesRead);
      position += bytesRead;
    }
  },
});
