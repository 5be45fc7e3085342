import { pickPhoto, recoverPhoto } from '@/services/device/photo-picker';
import type { PhotoSource } from '@/services/device/photo-source';

import { getDevOption } from '@/dev/dev-options';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readDataUrl(uri: string): Promise<string> {
  const blob = await fetchBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

/**
 * Picks a file in place of the camera; `?camera=denied` refuses access. The preview has no file
 * system, so a photo's id is the photo itself, as a data URL that is stored with the queue.
 */
export const filePhotoSource: PhotoSource = {
  pickPhoto: async (origin) =>
    origin === 'camera' && getDevOption('camera') === 'denied'
      ? { status: 'denied' }
      : pickPhoto('library'),
  recoverPhoto,
  storePhoto: readDataUrl,
  getPhotoUri: (photoId) => photoId,
  readPhoto: fetchBlob,
  deletePhoto: async () => undefined,
  clearCaches: async () => undefined,
};
