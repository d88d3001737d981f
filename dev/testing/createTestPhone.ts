import { createFakeApi, FAKE_API_URL } from '../fakeApi';
import { createStandInServices } from '../standIns';
import { Switches } from '../switches';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
  };
}

function createMemoryBlobStore() {
  const blobs = new Map();
  return {
    get: async (path) => blobs.get(path),
    set: async (path, blob) => void blobs.set(path, blob),
    remove: async (path) => void blobs.delete(path),
    listPaths: async () => [...blobs.keys()],
  };
}

/** The preview's stand-ins over in-memory storage and the fake API. */
export function createTestPhone(serviceOverrides = {}) {
  const fakeApi = createFakeApi();
  const host = {
    apiUrl: FAKE_API_URL,
    fetch: jest.fn(fakeApi.fetch),
    openSocket: jest.fn(fakeApi.openSocket),
    readClipboard: jest.fn(async () => ''),
    openUrl: jest.fn(async () => {}),
    logEvent: jest.fn(),
    storage: createMemoryStorage(),
    blobs: createMemoryBlobStore(),
    switches: new Switches(createMemoryStorage()),
  };
  return {
    ...host,
    fakeApi,
    services: { ...createStandInServices(host), ...serviceOverrides },
    /** Returns the requests that reached the fake API, filtered by method and path suffix. */
    listRequests: (method, pathSuffix) =>
      host.fetch.mock.calls
        .map(([request]) => request)
        .filter(
          (request) => request.method === method && request.url.endsWith(pathSuffix)
        ),
  };
}
