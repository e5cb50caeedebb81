import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { guarded, type FileStore } from './file-store';

export function memoryFileStore(): FileStore {
  const files = new Map<string, Buffer>();
  return guarded({
    async put(key, { content }) {
      files.set(key, await buffer(Readable.from(content)));
    },
    async read(key) {
      const bytes = files.get(key);
      if (!bytes) throw Object.assign(new Error('No such file'), { code: 'ENOENT' });
      return Readable.from(bytes, { objectMode: false });
    },
    async remove(key) {
      files.delete(key);
    },
  });
}
