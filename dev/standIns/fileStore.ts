import type { FileStore } from '../../src/services/core';
import type { Switches } from '../switches';
import type { BlobStore } from './context';
import { freeSpaceSwitch } from './coreSwitches';

const FREE_BYTES = { '32 GB': 32e9, '300 MB': 300e6 };

export async function readBlob(blobs: BlobStore, path: string): Promise<Blob> {
  const blob = await blobs.get(path);
  if (!blob) {
    throw new Error(`ENOENT: no such file, path=${path}`);
  }
  return blob;
}

export function createFileStoreStandIn(blobs: BlobStore, switches: Switches): FileStore {
  async function listDescendants(directory: string): Promise<string[]> {
    return (await blobs.listPaths()).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getSize: async (path) => (await blobs.get(path))?.size ?? null,

    async computeSha256(path) {
      const blob = await readBlob(blobs, path);
      const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
      return Array.from(new Uint8Array(digest), (byte) =>
        byte.toString(16).padStart(2, '0')
      ).join('');
    },

    async listDirectory(directory) {
      const names = (await listDescendants(directory)).flatMap((path) =>
        path.slice(directory.length + 1).split('/', 1)
      );
      return [...new Set(names)];
    },

    async remove(path) {
      const paths = [path, ...(await listDescendants(path))];
      await Promise.all(paths.map((filePath) => blobs.remove(filePath)));
    },

    getFreeBytes: async () => FREE_BYTES[switches.get(freeSpaceSwitch)],
  };
}
