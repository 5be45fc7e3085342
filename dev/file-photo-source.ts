import type { PhotoSource } from '@/services/device/photo-source';
import AsyncStorage from '@react-native-async-storage/async-storage';


/** Keeps each photo in AsyncStorage as a data URL, since the preview has no file system. */
export const filePhotoSource: PhotoSource = {
  async readPhoto(photoId) {
    const dataUrl = await AsyncStorage.getItem(photoId);
    if (dataUrl === null) throw new Error(`No photo is stored for photoId ${photoId}`);
    return (await fetch(dataUrl)).blob();
  },

  deletePhoto: (photoId) => AsyncStorage.removeItem(photoId),
};
