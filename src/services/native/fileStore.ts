import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import type { FileStore } from '../core';
import { resolvePath } from './privateDirectory';

export const fileStore: FileStore = {
  async getSize(relativePath) {
    const path = resolvePath(relativePath);
    return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null;
  },

  // RNFS.hash reads the whole file into memory on iOS; BlobUtil streams it.
  computeSha256: (relativePath) => BlobUtil.fs.hash(resolvePath(relativePath), 'sha256'),

  async listDirectory(relativePath) {
    const path = resolvePath(relativePath);
    return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
  },

  async remove(relativePath) {
    const path = resolvePath(relativePath);
    try {
      await RNFS.unlink(path);
    } catch (error) {
      // unlink rejects for a missing path, such as one that a concurrent call removed.
      if (await RNFS.exists(path)) {
        throw error;
      }
    }
  },

  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
