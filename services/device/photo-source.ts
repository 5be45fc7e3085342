import { File, Paths } from 'expo-file-system';

export type PhotoSource = {
  /** The stored photo as an upload part. Rejects if its file is gone. */
  readPhoto: (photoId: string) => Promise<Blob>;
  deletePhoto: (photoId: string) => Promise<void>;
};

// The queue holds a file name, because the document directory's path changes with an iOS update.
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, photoId);
}

export const devicePhotoSource: PhotoSource = {
  async readPhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (!file.exists) throw new Error(`No file exists for photoId ${photoId}`);
    return file;
  },

  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};
