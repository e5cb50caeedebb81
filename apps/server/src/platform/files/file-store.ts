import type { Readable } from 'node:stream';

/** A file's bytes in pieces. It can be read more than once, and need never be in memory whole. */
export type Content = Iterable<Buffer> | AsyncIterable<Buffer>;

export interface NewFile {
  content: Content;
  size: number;
  mime: string;
}

/** Every failure is a `FileStoreError`. */
export interface FileStore {
  /** Resolves once the file is stored whole and would survive a crash. */
  put(key: string, file: NewFile): Promise<void>;
  read(key: string): Promise<Readable>;
  /** Also removes what a save that was cut short left behind. Removing a file that is not there succeeds. */
  remove(key: string): Promise<void>;
}

export class FileStoreError extends Error {
  override name = 'FileStoreError';
}

const KEY = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

/** Gives every store the same keys, none of which can leave its root, and the same kind of failure. */
export function guarded(store: FileStore): FileStore {
  async function attempt<Result>(action: string, key: string, work: () => Promise<Result>) {
    if (!KEY.test(key)) throw new FileStoreError(`${JSON.stringify(key)} is not a file key.`);
    try {
      return await work();
    } catch (cause) {
      const { code, name } = cause as NodeJS.ErrnoException;
      throw new FileStoreError(`The file store could not ${action} ${key} (${code ?? name}).`, { cause });
    }
  }
  return {
    put: (key, file) => attempt('save', key, () => store.put(key, file)),
    read: (key) => attempt('read', key, () => store.read(key)),
    remove: (key) => attempt('remove', key, () => store.remove(key)),
  };
}
