import type { PickResult } from '@/services/device/photo-picker';

export function createFakePhotoSource() {
  const photoIds = new Set<string>();
  const source = {
    photoIds,
    pickResult: { status: 'picked', uri: 'file:///cache/plate.jpg' } as PickResult,
    recoveredResult: { status: 'none' } as PickResult,
    pickPhoto: async () => source.pickResult,
    recoverPhoto: async () => source.recoveredResult,
    async storePhoto() {
      const photoId = `photo-${photoIds.size + 1}.jpg`;
      photoIds.add(photoId);
      return photoId;
    },
    getPhotoUri: (photoId: string) => `file:///documents/${photoId}`,
    async readPhoto(photoId: string) {
      if (!photoIds.has(photoId)) throw new Error(`No photo is stored for photoId ${photoId}`);
      return new Blob([photoId], { type: 'image/jpeg' });
    },
    async deletePhoto(photoId: string) {
      photoIds.delete(photoId);
    },
    clearCaches: jest.fn(async () => undefined),
  };
  return source;
}
