import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// expo-file-system reports an HTTP error only in its message, with a colon on Android.
const STATUS_IN_MESSAGE = /response has status:? (\d{3})/;

function getDownloadDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

/** @type {import('../services/device').FileSharingAdapter} */
export const phoneFileSharing = {
  async downloadFile({ url, headers, fileName }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      await File.downloadFileAsync(url, file, { headers, idempotent: true });
    } catch (error) {
      const match = STATUS_IN_MESSAGE.exec(error.message);
      throw Object.assign(error, { status: match ? Number(match[1]) : undefined });
    }
    return { uri: file.uri, fileName };
  },

  // The file is kept afterwards: on Android the receiving app reads it after the sheet has closed.
  shareCsvFile: ({ uri, fileName }) =>
    shareAsync(uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: fileName,
    }),

  deleteAllFiles() {
    const directory = getDownloadDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
