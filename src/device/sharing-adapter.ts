import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './sharing';

const DIRECTORY_NAME = 'shared-files';
const MAX_FILE_NAME_LENGTH = 100;

/** Reduces `fileName` to one ASCII path segment. Truncation removes the start, which preserves the extension. */
function sanitizeFileName(fileName: string): string {
  const sanitizedName = fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^[.-]+/, '');
  return sanitizedName || 'file';
}

function deleteSharedFiles() {
  try {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  } catch {
    // The next call retries, and the system evicts cache files.
  }
}

export const sharingAdapter: Sharing = {
  deleteSharedFiles,

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, content }) {
    // On Android the receiving app may read the file after `shareAsync` resolves, so cleanup is deferred until here.
    deleteSharedFiles();
    const file = new File(Paths.cache, DIRECTORY_NAME, sanitizeFileName(fileName));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
