import type { BlobStore } from '../standIns/context';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => {
      items.set(key, value);
    },
    removeItem: (key: string) => {
      items.delete(key);
    },
  };
}

export function createMemoryBlobStore(): BlobStore {
  const blobs = new Map<string, Blob>();
  return {
    get: async (path) => blobs.get(path),
    set: async (path, blob) => {
      blobs.set(path, blob);
    },
    remove: async (path) => {
      blobs.delete(path);
    },
    listPaths: async () => [...blobs.keys()],
  };
}
