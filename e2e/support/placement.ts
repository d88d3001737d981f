import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from './environment';

export const MANNEQUIN_PATH = `${ROOT_DIRECTORY}/dev/samples/mannequin_mm.glb`;
const DRAG_STEP_COUNT = 6;

/** Publishes the mannequin, head included, for an order from Uploaded to Ready to place. */
export async function publishMesh(staff, orderId) {
  const glb = await readFile(MANNEQUIN_PATH);
  const form = new FormData();
  form.set('file', new Blob([glb]), 'mannequin.glb');
  form.set('units', 'mm');
  return staff.send('POST', `/orders/${orderId}/mesh`, form);
}

export function getScene(phone) {
  return phone.page.getByRole('img', { name: /3D shape of your shoulder/ });
}

export function getSlider(phone, name) {
  return phone.page.getByRole('slider', { name });
}

/** Screenshots the scene and returns the centroid of the rest's amber pixels, or null. */
export async function locateRest(phone) {
  const box = await getScene(phone).boundingBox();
  const { data, info } = await sharp(
    await phone.page.screenshot({ clip: box, scale: 'css' })
  )
    .raw()
    .toBuffer({ resolveWithObject: true });
  let pixelCount = 0;
  const sum = { x: 0, y: 0 };
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    const [red, , blue] = data.subarray(pixel * info.channels);
    if (red - blue > 100) {
      pixelCount++;
      sum.x += pixel % info.width;
      sum.y += Math.floor(pixel / info.width);
    }
  }
  return pixelCount > 0
    ? { x: box.x + sum.x / pixelCount, y: box.y + sum.y / pixelCount, pixelCount }
    : null;
}

export async function waitForScene(phone) {
  await expect(getScene(phone).locator('canvas')).toBeVisible();
  await expect.poll(() => locateRest(phone)).not.toBeNull();
}

/** Opens Placement from Order Home and waits until WebGL has drawn the rest. */
export async function openPlacement(phone) {
  await phone.tap(/^(Place your rest|View your placement)$/);
  await waitForScene(phone);
}

/** Presses at `start` and moves by the offset, leaving the pointer down. */
async function startDrag({ page }, start, changeX, changeY) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + changeX, start.y + changeY, { steps: DRAG_STEP_COUNT });
}

export async function dragPointer(phone, start, changeX, changeY) {
  await startDrag(phone, start, changeX, changeY);
  await phone.page.mouse.up();
}

export async function dragRest(phone, changeX, changeY) {
  await dragPointer(phone, await locateRest(phone), changeX, changeY);
}

/** Drags from the middle of a slider to `fraction` of its width, which may exceed 0 to 1. */
export async function dragSlider(phone, name, fraction) {
  await getSlider(phone, name).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getSlider(phone, name).boundingBox();
  await dragPointer(
    phone,
    { x: x + width / 2, y: y + height / 2 },
    (fraction - 0.5) * width,
    0
  );
}

export async function confirmPlacement(phone) {
  await phone.tap('Confirm placement');
  await phone.tap('Confirm and lock');
  await expect(phone.page.getByRole('heading', { name: 'Your placement' })).toBeVisible();
}

/** From Order Home at Ready to place: moves the rest, confirms, and returns to Order Home. */
export async function placeAndConfirm(phone) {
  await openPlacement(phone);
  await dragRest(phone, 14, -8);
  await confirmPlacement(phone);
  await phone.tap('Back to your order');
}
