import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type FileSharer = {
  shareCsv: (fileName: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteSharedFiles: () => Promise<void>;
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const systemFileSharer: FileSharer = {
  async shareCsv(fileName, content) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    // The file stays, because the receiving app may read it after the share sheet has closed.
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
