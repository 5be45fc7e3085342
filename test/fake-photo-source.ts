export function createFakePhotoSource() {
  const photos = new Map<string, Blob>();
  return {
    photos,
    async readPhoto(photoId: string) {
      const photo = photos.get(photoId);
      if (!photo) throw new Error(`No photo is stored for photoId ${photoId}`);
      return photo;
    },
    async deletePhoto(photoId: string) {
      photos.delete(photoId);
    },
  };
}
