// Reads and writes the preview's private directory, an IndexedDB store, and its persisted state.
import { readFile } from 'node:fs/promises';

/** Runs in the page. Calls one method of the object store, with files as base64. */
async function callFileStore({ method, path, base64 }) {
  const waitForResult = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const blob = base64 && (await (await fetch(`data:video/mp4;base64,${base64}`)).blob());
  const database = await waitForResult(indexedDB.open('keyval-store'));
  const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
  const result = await waitForResult(
    blob ? store[method](blob, path) : store[method](path)
  );
  if (result instanceof Blob) {
    const reader = new FileReader();
    reader.readAsDataURL(result);
    await new Promise((resolve) => (reader.onload = resolve));
    return reader.result.split(',')[1];
  }
  return result;
}

/** Copies the local file at `sourcePath` to `path` in the private directory. */
export async function writePhoneFile(phone, path, sourcePath) {
  const base64 = await readFile(sourcePath, 'base64');
  await phone.page.evaluate(callFileStore, { method: 'put', path, base64 });
}

export async function readPhoneFile(phone, path) {
  const base64 = await phone.page.evaluate(callFileStore, { method: 'get', path });
  return Buffer.from(base64, 'base64');
}

export async function listScanFiles(phone) {
  const paths = await phone.page.evaluate(callFileStore, { method: 'getAllKeys' });
  return paths.filter((path) => path.startsWith('scans/'));
}

/** Replaces one slice of the persisted Redux state. It takes effect at the next launch. */
export async function writeStoredSlice(phone, name, value) {
  await phone.page.evaluate(
    (slices) => {
      const key = 'storage:persist:spalla';
      const state = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(key, JSON.stringify({ ...state, ...slices }));
    },
    { [name]: JSON.stringify(value) }
  );
}
