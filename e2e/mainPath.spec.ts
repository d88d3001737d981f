import { readFile } from 'node:fs/promises';
import { hashFrames, listTrackTypes } from '../dev/headless/videos';
import { recordScan } from './support/capture';
import { expect, test } from './support/fixtures';
import { listScanFiles } from './support/phoneStorage';
import {
  confirmPlacement,
  dragRest,
  dragSlider,
  MANNEQUIN_PATH,
  openPlacement,
} from './support/placement';
import { finishBriefing, prepareBoard } from './support/prepare';
import { runAdmin } from './support/staff';
import { SAMPLE_PATHS, waitForArrival } from './support/upload';

async function runAdminForJson(...args) {
  return JSON.parse(await runAdmin(...args));
}

test('a child’s order goes from its code to a confirmed placement', async ({
  phone,
  page,
}, testInfo) => {
  test.slow();
  const { order, code } = await runAdminForJson(
    ...['create-order', '--instrument=violin', '--size=3/4', '--email=parent@example.com']
  );

  await test.step('the parent unlocks, prepares the board and gives consent', async () => {
    await phone.unlock(code);
    await prepareBoard(phone);
    await page.getByRole('radio', { name: /^Someone else/ }).click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('radio', { name: 'Child' }).click();
    await sheet.getByRole('checkbox', { name: /guardian's permission/ }).click();
    await sheet.getByRole('button', { name: 'Continue' }).click();
    await finishBriefing(phone);
  });

  await test.step('they record two passes, review them and send them', async () => {
    await recordScan(phone);
    await phone.tap(/^Send$/);
    await waitForArrival(phone);
    await phone.tap('Back to your order');

    await expect(phone.getButton('Check for updates')).toBeVisible();
    expect(await runAdminForJson('show-order', order.id)).toMatchObject({
      status: 'uploaded',
    });
    expect(await listScanFiles(phone)).toEqual([]);
  });

  await test.step('staff download the frames that the camera saw', async () => {
    const directory = testInfo.outputPath('scan');
    await runAdmin('start-processing', order.id);
    await runAdmin('download-scan', order.id, directory);

    const manifest = JSON.parse(await readFile(`${directory}/manifest.json`, 'utf8'));
    expect(manifest).toMatchObject({
      size: '3/4',
      consent: { subject: 'child', confirmed: true },
    });
    for (const passNumber of [1, 2]) {
      const storedPath = `${directory}/pass-${passNumber}.mp4`;
      const [stored, source] = await Promise.all(
        [storedPath, SAMPLE_PATHS[passNumber]].map(hashFrames)
      );
      expect(stored).toEqual({ frameCount: 900, digest: source.digest });
      expect(await listTrackTypes(storedPath)).toEqual(['video']);
    }
  });

  await test.step('staff publish a mesh, and the player places the rest', async () => {
    await runAdmin('publish-mesh', order.id, MANNEQUIN_PATH, '--units=mm');

    await openPlacement(phone);
    await dragRest(phone, 14, -8);
    await dragSlider(phone, 'Rotate', 1.1);
    await confirmPlacement(phone);
  });

  await test.step('staff read the placement', async () => {
    const { placement } = await runAdminForJson('show-placement', order.id);

    expect(placement).toMatchObject({ rotationDeg: 30, confirmedAt: expect.any(String) });
    expect(placement.anchorX).toBeGreaterThan(0);
    expect(await runAdminForJson('show-order', order.id)).toMatchObject({
      status: 'placement_confirmed',
    });
  });
});
