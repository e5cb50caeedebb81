import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FileSource } from '../../storage/files';
import type { PickedFile } from '../picker';
import { fittedSize, JPEG_QUALITY } from './limits';

/** The system's photo picker needs no permission. Empty if the user backs out. */
export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true });
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({ uri, name: fileName ?? '', size: fileSize }));
}

/** Any photo that the phone can read, HEIC included, as a small JPEG. Its location tags are left behind. */
export async function compressPhoto(uri: string): Promise<FileSource> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const fitted = await context.resize(fittedSize(original)).renderAsync();
  try {
    return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const held of [original, fitted, context]) held.release();
  }
}
