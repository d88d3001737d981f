import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { API_URL, ROOT_DIRECTORY } from './environment';

/** The sample clips that the preview's camera records, by pass number. */
export const SAMPLE_PATHS = {
  1: `${ROOT_DIRECTORY}/dev/samples/arc.mp4`,
  2: `${ROOT_DIRECTORY}/dev/samples/arc-back.mp4`,
};

export const VERIFICATION_TIMEOUT_MS = 90_000;

async function sendPlayerRequest(method, path, { token = '', headers = {}, body }) {
  const isBinary = Buffer.isBuffer(body);
  const response = await fetch(`${API_URL}${path}`, {
    method,
    body: isBinary ? body : JSON.stringify(body),
    headers: {
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text && JSON.parse(text);
}

/**
 * Sends the sample scan from a second device, waits until it is stored, and releases that
 * device, so that the phone can then redeem `code`. Resolves to the uploaded order.
 */
export async function storeScan({ order, code }) {
  const orderPath = `/orders/${order.id}`;
  const sessionId = randomUUID();
  const { token } = await sendPlayerRequest('POST', '/unlock', {
    body: { code, deviceId: randomUUID() },
  });
  for (const passNumber of [1, 2]) {
    const video = await readFile(SAMPLE_PATHS[passNumber]);
    const { remoteFileId } = await sendPlayerRequest('POST', `${orderPath}/uploads`, {
      token,
      body: {
        sessionId,
        passNumber,
        bytesTotal: video.length,
        sha256: createHash('sha256').update(video).digest('hex'),
        durationS: 30,
        boardCoveragePct: 100,
        consent: { subject: 'self', confirmed: true, confirmedAt: new Date() },
      },
    });
    await sendPlayerRequest('PUT', `${orderPath}/uploads/${remoteFileId}`, {
      token,
      headers: { 'Upload-Offset': '0' },
      body: video,
    });
  }
  const fetchOrder = () => sendPlayerRequest('GET', orderPath, { token });
  await expect
    .poll(fetchOrder, { timeout: VERIFICATION_TIMEOUT_MS })
    .toMatchObject({ storedSessionId: sessionId });
  const uploadedOrder = await fetchOrder();
  await sendPlayerRequest('DELETE', `${orderPath}/device`, { token });
  return uploadedOrder;
}

/** Runs in the page. Writes the stand-in file store's IndexedDB and the persisted state. */
async function writeSubmittedScan({ session, base64ByPath }) {
  const database = await new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onsuccess = () => resolve(request.result);
  });
  for (const [path, base64] of Object.entries(base64ByPath)) {
    const blob = await (await fetch(`data:video/mp4;base64,${base64}`)).blob();
    const transaction = database.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').put(blob, path);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }
  const state = JSON.parse(localStorage.getItem('storage:persist:spalla'));
  state.scans = JSON.stringify({ [session.orderId]: session });
  localStorage.setItem('storage:persist:spalla', JSON.stringify(state));
}

/**
 * Puts the unlocked phone where Review's Send leaves it, without a minute of recording, and
 * opens the Upload screen. `videoPaths` may omit a pass, whose file is then missing.
 */
export async function submitScan(phone, videoPaths = SAMPLE_PATHS) {
  const credentials = await phone.page.evaluate(() =>
    localStorage.getItem('keychain:credentials')
  );
  const id = randomUUID();
  const confirmedAt = new Date().toISOString();
  const createPass = (passNumber) => ({
    path: `scans/${id}/pass-${passNumber}.mp4`,
    durationS: 30,
    boardCoveragePct: 100,
    arcPct: 100,
  });
  const session = {
    id,
    orderId: JSON.parse(credentials).orderId,
    createdAt: confirmedAt,
    consent: { subject: 'self', confirmed: true, confirmedAt },
    passes: { 1: createPass(1), 2: createPass(2) },
    retakeCount: 0,
    isSubmitted: true,
  };
  const base64ByPath = {};
  for (const [passNumber, videoPath] of Object.entries(videoPaths)) {
    base64ByPath[session.passes[passNumber].path] = await readFile(videoPath, 'base64');
  }
  await phone.page.evaluate(writeSubmittedScan, { session, base64ByPath });
  await phone.launch();
  await openUploadScreen(phone);
  return session;
}

/** From Order Home, through its progress card. */
export async function openUploadScreen(phone) {
  await phone.tap(/% · |Your scan wasn’t sent/);
}

/** Waits until the ring on the Upload screen shows at least `percent`. */
export async function waitForProgress(phone, percent) {
  const ring = phone.page.getByRole('progressbar', { name: /^Sending your scan,/ });
  await expect
    .poll(async () => Number(await ring.getAttribute('aria-valuenow')), {
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(percent);
}

export async function waitForArrival(phone) {
  await expect(phone.getText('Your scan has arrived')).toBeVisible({
    timeout: VERIFICATION_TIMEOUT_MS,
  });
}

/** The paths in the stand-in file store that belong to scans. */
export async function listScanFiles(phone) {
  const paths = await phone.page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const request = target.result
            .transaction('keyval')
            .objectStore('keyval')
            .getAllKeys();
          request.onsuccess = () => resolve(request.result);
        };
      })
  );
  return paths.filter((path) => path.startsWith('scans/'));
}
