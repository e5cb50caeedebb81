import type { FileSource } from '../../storage/files';
import { type PickedFile, pickFiles } from '../picker';
import { fittedSize, JPEG_QUALITY } from './limits';

export const pickPhotos = () => pickFiles({ types: ['image/*'], multiple: true });

export const takeInterruptedPhotos = async (): Promise<PickedFile[]> => [];

// expo-image-manipulator resizes pixel by pixel in JavaScript here, which freezes the page for seconds.
export async function compressPhoto(uri: string): Promise<FileSource> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fittedSize(photo);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw the photo');
  // JPEG has no transparency, and would show it as black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, 0, 0, width, height);
  photo.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
