import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import {
  type PhotoOrigin,
  pickPhoto,
  type PickResult,
  recoverPhoto,
} from '@/services/device/photo-picker';

export type PhotoSource = {
  pickPhoto: (origin: PhotoOrigin) => Promise<PickResult>;
  recoverPhoto: () => Promise<PickResult>;
  /** Keeps a picked photo across restarts, and returns its id. */
  storePhoto: (uri: string) => Promise<string>;
  getPhotoUri: (photoId: string) => string;
  /** The stored photo as an upload part. Rejects if its file is gone. */
  readPhoto: (photoId: string) => Promise<Blob>;
  deletePhoto: (photoId: string) => Promise<void>;
  /** Removes photos that were downloaded, or picked and then not logged. */
  clearCaches: () => Promise<unknown>;
};

// An id is a file name, because the document directory's path changes when iOS updates the app.
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, photoId);
}

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

// A second tap joins the open picker. Its own result would delete the file that the camera is writing.
let pendingPick: Promise<PickResult> | null = null;

export const devicePhotoSource: PhotoSource = {
  pickPhoto(origin) {
    pendingPick ??= pickPhoto(origin).finally(() => {
      pendingPick = null;
      // The picker's own copy is full size and, on Android, still has its location.
      deleteCacheDirectory('ImagePicker');
    });
    return pendingPick;
  },

  recoverPhoto,

  async storePhoto(uri) {
    // The picked file is in the cache, which the system may purge.
    const file = new File(uri);
    await file.move(Paths.document);
    return file.name;
  },

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  async readPhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (!file.exists) throw new Error(`No file exists for photoId ${photoId}`);
    return file;
  },

  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },

  clearCaches() {
    deleteCacheDirectory('ImagePicker');
    deleteCacheDirectory('ImageManipulator');
    return Image.clearDiskCache();
  },
};
