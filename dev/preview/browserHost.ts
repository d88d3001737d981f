import { del, get, keys, set } from 'idb-keyval';
import { openWebSocket } from '../../src/services/openWebSocket';
import { createFakeApi, FAKE_API_URL } from '../fakeApi';
import type { StandInHost } from '../standIns/core';
import { createBrowserSwitches } from './browserSwitches';

/** Set by the webpack configuration: the dev server's address, or "fake". */
declare const DEFAULT_API: string;

function connectToApi(): Pick<StandInHost, 'apiUrl' | 'fetch' | 'openSocket'> {
  const api = new URLSearchParams(location.search).get('api') ?? DEFAULT_API;
  if (api !== 'fake') {
    return { apiUrl: api, fetch: (request) => fetch(request), openSocket: openWebSocket };
  }
  const fakeApi = createFakeApi();
  // Lets the browser console and the screenshot scripts change the canned orders.
  Object.assign(window, { fakeApi });
  return {
    apiUrl: FAKE_API_URL,
    fetch: (request) => fakeApi.fetch(request),
    openSocket: fakeApi.openSocket,
  };
}

export function createBrowserHost(): StandInHost {
  return {
    ...connectToApi(),
    storage: localStorage,
    blobs: { get, set, remove: del, listPaths: () => keys<string>() },
    switches: createBrowserSwitches(),
    readClipboard: () => navigator.clipboard.readText(),
    openUrl: async (url) => {
      open(url);
    },
    logEvent: (message, detail = '') => console.debug(`[phone] ${message}`, detail),
  };
}
