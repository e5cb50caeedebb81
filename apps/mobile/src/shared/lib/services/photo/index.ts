import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import type { FileSource } from '../../storage/files';
import type { PickedFile } from '../picker';
import { fittedSize, JPEG_QUALITY } from './limits';

const photosIn = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, fileName, fileSize }) => ({ uri, name: fileName ?? '', size: fileSize }));

/** The system's photo picker needs no permission. Empty if the user backs out. */
export const pickPhotos = async () =>
  photosIn(await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }));

/** What was picked while Android had ended the app. The library gives it once. */
export async function takeInterruptedPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? photosIn(result) : [];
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
