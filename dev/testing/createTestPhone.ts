import { createFakeApi, FAKE_API_URL } from '../fakeApi';
import { createStandInServices } from '../standIns';
import { Switches } from '../switches';
import { createMemoryBlobStore, createMemoryStorage } from './memoryStores';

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
