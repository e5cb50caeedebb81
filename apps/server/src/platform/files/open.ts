import path from 'node:path';
import { SettingsError, type Settings } from '../settings';
import type { FileStore } from './file-store';
import { folderFileStore } from './folder';

export async function openFileStore({ filesUrl, s3 }: Pick<Settings, 'filesUrl' | 's3'>): Promise<FileStore> {
  if (s3) {
    // The SDK is slow to load, and most installations never need it.
    const { s3FileStore } = await import('./s3');
    return s3FileStore(new URL(filesUrl).hostname, s3);
  }
  return folderFileStore(path.resolve(filesUrl)).catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`FILES_URL must name a folder that this user can write to (${error.code}).`);
  });
}
