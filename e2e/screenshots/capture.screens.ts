import {
  allowCamera,
  getStartButton,
  recordPass,
  startPass,
  stopPass,
  waitForElapsedTime,
} from '../support/capture';
import { walkToCamera } from '../support/prepare';
import { expect, test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.unlock('K7MQ4XWD9RTB');
  await walkToCamera(phone);
});

test('capture main path', async ({ phone, capture }) => {
  await capture('capture-permission');
  await allowCamera(phone);
  await expect(getStartButton(phone, 1)).toBeEnabled();
  await capture('capture-ready');
  await phone.tap('Show me where the book goes');
  await capture('capture-arrangements');
  await phone.tap('Back to the camera');

  await startPass(phone, 1);
  await waitForElapsedTime(phone, 12);
  await capture('capture-recording');
  await expect(phone.getText('That’s the end of the arc')).toBeVisible();
  await capture('capture-arc-complete');
  await stopPass(phone);
  await capture('capture-between-passes');

  await phone.setSwitch('rotation', 'too fast');
  await startPass(phone, 2);
  await expect(phone.getText('Slow down a little')).toBeVisible();
  await capture('capture-too-fast');
  await expect(phone.getText('Stay here until 0:20')).toBeVisible();
  await capture('capture-arc-complete-early');
  await phone.tap('Close camera');
  await capture('capture-leave');
});

test('capture cues', async ({ phone, capture }) => {
  await allowCamera(phone);
  await expect(getStartButton(phone, 1)).toBeEnabled();
  for (const [scene, cue] of [
    ['no board', 'Bring the board into view'],
    ['no player', 'Show both shoulders'],
    ['too far', 'Move a little closer'],
    ['too dark', 'Turn on more light'],
    ['covered', 'Keep the board uncovered'],
    ['side-on', 'Move in front of the board'],
    ['blurred', 'Hold the phone steady'],
  ]) {
    await phone.setSwitch('cameraScene', scene);
    await expect(phone.getText(cue)).toBeVisible();
    await capture(`capture-${scene.replace(' ', '-')}`);
  }
});

test('capture recording cues', async ({ phone, page, capture }) => {
  await page.clock.install();
  await allowCamera(phone);
  await phone.setSwitch('rotation', 'too fast');
  await startPass(phone, 1);
  await expect(phone.getText('Stay here until 0:20')).toBeVisible();
  await phone.setSwitch('rotation', 'normal');
  await expect(phone.getText('Keep filming a little longer')).toBeVisible();
  await capture('capture-keep-filming');
  await waitForElapsedTime(phone, 21);
  await stopPass(phone);

  await phone.setSwitch('rotation', 'wrong way');
  await phone.setSwitch('cameraSpeed', '4');
  await startPass(phone, 2);
  await waitForElapsedTime(phone, 30);
  await expect(phone.getText('Move the other way')).toBeVisible();
  await capture('capture-wrong-way');

  // The clip has ended, so the camera's time follows the page's clock.
  await page.clock.fastForward('03:10');
  await expect(phone.getText('Nearly out of time')).toBeVisible();
  await capture('capture-time-limit');
});

test('capture lost passes', async ({ phone, capture }) => {
  await phone.setSwitch('freeSpace', '300 MB');
  await phone.setSwitch('rotation', 'missing');
  await allowCamera(phone);
  await expect(phone.getText('Your phone is low on space')).toBeVisible();
  await capture('capture-low-storage');
  await phone.tap('Film anyway');
  await phone.tap('Mute spoken guidance');

  await startPass(phone, 1);
  await capture('capture-without-sensor');
  await phone.setSwitch('cameraFault', 'phone call');
  await expect(phone.getText('Please film pass 1 again')).toBeVisible();
  await capture('capture-interrupted');

  await phone.setSwitch('cameraFault', 'none');
  await startPass(phone, 1);
  await phone.setSwitch('cameraFault', 'recorder error');
  await expect(phone.getButton('Contact support')).toBeVisible();
  await capture('capture-storage-full');

  await phone.setSwitch('cameraFault', 'none');
  await recordPass(phone, 1, { durationS: 1 });
  await capture('capture-first-pass-too-short');
});

test('capture blocked states', async ({ phone, capture }) => {
  async function reopenCamera(name, value) {
    await phone.tap(/^(Back|Close camera)$/);
    await phone.setSwitch(name, value);
    await phone.tap('Open the camera');
  }

  for (const permission of ['denied', 'restricted']) {
    await reopenCamera('cameraPermission', permission);
    await capture(`capture-${permission}`);
  }
  await phone.setSwitch('cameraPermission', 'granted');
  for (const fault of ['no camera', 'unsupported', 'model failure', 'camera error']) {
    await reopenCamera('cameraFault', fault);
    await expect(phone.getButton('Contact support')).toBeVisible();
    await capture(`capture-${fault.replace(' ', '-')}`);
  }
  await reopenCamera('cameraFault', 'slow start');
  await capture('capture-loading');
});
