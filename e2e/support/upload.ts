import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { API_URL, ROOT_DIRECTORY } from './environment';
import { writePhoneFile, writeStoredSlice } from './phoneStorage';

/** The sample clips that the preview's camera records, by pass number. */
export const SAMPLE_PATHS = {
  1: `${ROOT_DIRECTORY}/dev/samples/arc.mp4`,
  2: `${ROOT_DIRECTORY}/dev/samples/arc-back.mp4`,
};

const VERIFICATION_TIMEOUT_MS = 90_000;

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
  for (const [passNumber, videoPath] of Object.entries(videoPaths)) {
    await writePhoneFile(phone, session.passes[passNumber].path, videoPath);
  }
  await writeStoredSlice(phone, 'scans', { [session.orderId]: session });
  await phone.launch();
  await openUploadScreen(phone);
  return session;
}

/** From Order Home, through its progress card. */
export async function openUploadScreen(phone) {
  await phone.tap(/\d% |Your scan wasn’t sent/);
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
