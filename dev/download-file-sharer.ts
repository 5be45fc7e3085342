import type { FileSharer } from '@/services/device/file-sharer';

/** Downloads the file, since the preview has no share sheet. */
export const downloadFileSharer: FileSharer = {
  async shareCsv(fileName, content) {
    const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  deleteSharedFiles: async () => undefined,
};
