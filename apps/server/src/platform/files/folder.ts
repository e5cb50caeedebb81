import { access, constants, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { guarded, type FileStore } from './file-store';

const PRIVATE_FOLDER = 0o700;
const PRIVATE_FILE = 0o600;

/** A new name survives a power cut only once the folder that lists it has been flushed. */
async function flushFolder(folder: string) {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** One level at a time: a recursive mkdir would put a new root on the wrong disk if the volume had gone. */
async function makeFolders(root: string, names: string[]) {
  let parent = root;
  for (const name of names) {
    const folder = path.join(parent, name);
    await mkdir(folder, PRIVATE_FOLDER).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await flushFolder(parent);
    parent = folder;
  }
  return parent;
}

/** The root is made here, at start-up, and never again. */
export async function folderFileStore(root: string): Promise<FileStore> {
  await mkdir(root, { recursive: true, mode: PRIVATE_FOLDER });
  await access(root, constants.R_OK | constants.W_OK);
  const partialOf = (key: string) => path.join(root, path.dirname(key), `.${path.basename(key)}.partial`);
  return guarded({
    async put(key, { content }) {
      const folder = await makeFolders(root, key.split('/').slice(0, -1));
      const partial = partialOf(key);
      try {
        await writeFile(partial, content, { mode: PRIVATE_FILE, flush: true });
        await rename(partial, path.join(root, key));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await flushFolder(folder);
    },
    // Opening first makes a missing file fail here, before a reply has begun.
    read: async (key) => (await open(path.join(root, key))).createReadStream(),
    async remove(key) {
      await access(root);
      for (const file of [partialOf(key), path.join(root, key)]) await rm(file, { force: true });
    },
  });
}
