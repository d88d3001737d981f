import { parseMesh } from '../src/domain/placement/parseMesh';
import { buildRestFrame } from '../src/domain/placement/restFrame';
import { measureShoulder } from '../src/domain/placement/shoulder';
import { expect, test } from './support/fixtures';
import {
  confirmPlacement,
  dragRest,
  dragSlider,
  getSlider,
  locateRest,
  openPlacement,
  publishMesh,
  waitForScene,
} from './support/placement';
import { storeScan } from './support/upload';

const MESH_URL_PATTERN = /\/model\/[^/]+$/;

/** Opens the editor for a new order. Resolves to the order and the mesh that the app received. */
async function openNewOrder(phone, staff) {
  const { order, code } = await staff.createOrder();
  await storeScan({ order, code });
  await publishMesh(staff, order.id);
  await phone.unlock(code);
  const meshRequest = phone.page.waitForRequest(
    (request) => request.method() === 'GET' && MESH_URL_PATTERN.test(request.url())
  );
  await openPlacement(phone);
  const response = await phone.page.request.fetch(await meshRequest);
  return {
    order,
    geometry: await parseMesh(new Uint8Array(await response.body()).buffer),
  };
}

/** Turns two fingers counter-clockwise about `center`. */
async function twistFingers({ page }, center, angleDeg) {
  const session = await page.context().newCDPSession(page);
  const placeFingers = (type, currentDeg) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [60, -60].map((radius, id) => ({
        id,
        x: center.x + radius * Math.cos((currentDeg * Math.PI) / 180),
        y: center.y - radius * Math.sin((currentDeg * Math.PI) / 180),
      })),
    });
  await placeFingers('touchStart', 0);
  for (let step = 1; step <= 8; step++) {
    await placeFingers('touchMove', (angleDeg * step) / 8);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 9: the mesh has no face, and rotation is clamped at 30°', async ({
  phone,
  staff,
}) => {
  const { geometry } = await openNewOrder(phone, staff);

  // The origin is the base of the neck; the mannequin's chin is about 45 mm above it.
  expect(geometry.boundingBox.max.y).toBeLessThan(35);
  await expect(phone.getText('Face removed')).toBeVisible();

  await dragSlider(phone, 'Rotate', 1.4);
  await expect(getSlider(phone, 'Rotate')).toHaveAttribute('aria-valuenow', '30');
  await expect(phone.getButton('Rotate towards your neck')).toBeDisabled();

  await twistFingers(phone, await locateRest(phone), -110);
  await expect(getSlider(phone, 'Rotate')).toHaveAttribute('aria-valuenow', '-30');
});

test('acceptance check 10: a confirmed placement is read-only on a later visit', async ({
  phone,
  staff,
}) => {
  await openNewOrder(phone, staff);
  const suggested = await locateRest(phone);
  await dragRest(phone, -20, 12);
  await expect
    .poll(async () => (await locateRest(phone)).x)
    .toBeLessThan(suggested.x - 10);
  await dragSlider(phone, 'Rotate', 0.7);
  await dragSlider(phone, 'Tilt', 1.2);

  await confirmPlacement(phone);
  await phone.launch();
  await openPlacement(phone);

  await expect(phone.getText('20°')).toBeVisible();
  await expect(phone.page.getByRole('slider')).toHaveCount(0);
  await expect(phone.getButton('Confirm placement')).toHaveCount(0);
  const confirmed = await locateRest(phone);
  await dragRest(phone, 40, 0);
  await phone.tap('Reset the view');
  await expect.poll(() => locateRest(phone)).toEqual(confirmed);
});

test('the maker builds from the frame that the player saw', async ({ phone, staff }) => {
  const { order, geometry } = await openNewOrder(phone, staff);
  await dragRest(phone, -20, 12);
  await dragSlider(phone, 'Rotate', 0.7);
  await dragSlider(phone, 'Tilt', 1.2);

  await confirmPlacement(phone);

  const { placement, frameInMesh } = await staff.send(
    'GET',
    `/orders/${order.id}/placement`
  );
  const { lengthAxis } = buildRestFrame(measureShoulder(geometry).surface, placement);
  expect(placement.rotationDeg).toBeGreaterThan(5);
  expect(frameInMesh.lengthAxis).toEqual(
    lengthAxis.toArray().map((value) => expect.closeTo(value, 4))
  );
});

test('the open screen follows a republished mesh and a reopened placement', async ({
  phone,
  staff,
}) => {
  const { order } = await openNewOrder(phone, staff);
  await dragRest(phone, 150, -150);

  await publishMesh(staff, order.id);
  await expect(phone.getText('We’ve updated your 3D shape')).toBeVisible();

  await waitForScene(phone);
  await dragRest(phone, 150, -150);
  await confirmPlacement(phone);
  await staff.send('POST', `/orders/${order.id}/placement/reopening`);
  await expect(phone.getText('Unlocked for you')).toBeVisible();
  await expect(phone.getText(/^Moved \d+ mm outwards/)).toBeVisible();
});
