import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { listTrackTypes } from '../dev/headless/videos';
import { allowCamera, getStartButton, recordPass, recordScan } from './support/capture';
import { expect, test } from './support/fixtures';
import { readPhoneFile } from './support/phoneStorage';
import { walkToCamera } from './support/prepare';
import { SAMPLE_PATHS } from './support/upload';

function probeDurationS(path) {
  const options = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0'];
  return Number(execFileSync('ffprobe', [...options, path]));
}

/** Returns a saved pass, with the tracks and the duration that ffprobe finds in its file. */
async function probePass(phone, passNumber) {
  const readPass = async () => {
    const [session] = Object.values<any>(await phone.readStoredSlice('scans'));
    return session.passes[passNumber];
  };
  await expect.poll(readPass).not.toBeNull();
  const pass = await readPass();
  const path = test.info().outputPath(`pass-${passNumber}.mp4`);
  writeFileSync(path, await readPhoneFile(phone, pass.path));
  return {
    pass,
    file: { trackTypes: await listTrackTypes(path), durationS: probeDurationS(path) },
  };
}

test.beforeEach(async ({ phone, staff }) => {
  const { code } = await staff.createOrder();
  await phone.unlock(code);
  await walkToCamera(phone);
});

test('acceptance check 5: a denied camera shows the explainer and the settings button', async ({
  phone,
}) => {
  await phone.setSwitch('cameraPrompt', 'deny');

  await allowCamera(phone);

  await expect(phone.getText('We need the camera to measure the shoulder')).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeEnabled();
  await expect(getStartButton(phone, 1)).toHaveCount(0);
});

test('acceptance check 6: a 10-second pass 1 blocks Send with "Pass too short"', async ({
  phone,
}) => {
  await allowCamera(phone);

  await recordPass(phone, 1, { durationS: 10 });
  await recordPass(phone, 2);

  await expect(phone.getText('Pass too short').first()).toBeVisible();
  await expect(phone.getButton(/^Send/)).toBeDisabled();
});

test('acceptance check 7: valid passes are saved without an audio track', async ({
  phone,
}) => {
  await recordScan(phone);

  await expect(phone.getButton(/^Send/)).toBeEnabled();
  for (const passNumber of [1, 2]) {
    const { pass, file } = await probePass(phone, passNumber);
    expect(file.trackTypes).toEqual(['video']);
    expect(file.durationS).toBeCloseTo(pass.durationS, 1);
  }
});

test('acceptance check 7: a camera source with sound is saved without it', async ({
  phone,
  page,
}) => {
  const sourcePath = test.info().outputPath('with-audio.mp4');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-i', SAMPLE_PATHS[1], '-f', 'lavfi', '-i', 'sine=duration=30'],
    ...['-c:v', 'copy', '-c:a', 'aac', sourcePath],
  ]);
  expect(await listTrackTypes(sourcePath)).toEqual(['video', 'audio']);
  await phone.setSwitch('cameraSource', 'your own');
  await allowCamera(phone);
  await page.getByLabel('Video for the camera').setInputFiles(sourcePath);

  await recordPass(phone, 1);

  const { pass, file } = await probePass(phone, 1);
  expect(pass.arcPct).toBeNull();
  expect(file.trackTypes).toEqual(['video']);
});

test('"Start pass 1" follows the board that the real model detects', async ({
  phone,
}) => {
  await allowCamera(phone);
  await expect(getStartButton(phone, 1)).toBeEnabled();

  await phone.setSwitch('cameraScene', 'no board');

  await expect(getStartButton(phone, 1)).toBeDisabled();
});
