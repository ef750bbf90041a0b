import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareProvider } from '../types';

const DIRECTORY_NAME = 'shared-files';

export const shareProvider: ShareProvider = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
