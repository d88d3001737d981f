import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../dev/testing/interactions';
import {
  getSlider,
  launchEditor,
  openPlacement,
  performGesture,
  reopenPlacement,
} from '../../dev/testing/placementScreen';
import { advanceTime, relaunchApp } from '../../dev/testing/renderApp';
import { INITIAL_VIEW } from '../../src/domain/placement/orbitCamera';
import { convertAnchorToPoint } from '../../src/domain/placement/shoulder';

jest.mock('../../dev/fakeApi/sampleMesh', () => ({
  readSampleMesh: require('../../dev/testing/sampleShoulder').readSampleGlb,
}));

const BESIDE_REST = { x: 20, y: 120 };

function locateRest(scene) {
  return scene.camera.projectToScreen(convertAnchorToPoint(scene.suggestedPose));
}

function dragOnScene({ x, y }, ...distances) {
  const updates = distances.map((distance) => ({
    x: x + distance,
    y,
    translationX: distance,
  }));
  return performGesture('scene-pan', { x, y, translationX: 0 }, ...updates);
}

function twistCounterClockwise(...anglesDeg) {
  const updates = anglesDeg.map((angleDeg) => ({
    rotation: (-angleDeg * Math.PI) / 180,
  }));
  return performGesture('scene-twist', { rotation: 0 }, ...updates);
}

function countLimitHaptics(playHaptic) {
  return playHaptic.mock.calls.filter(([kind]) => kind === 'impact').length;
}

test('the rest starts at a position labelled as suggested', async () => {
  await launchEditor();

  expect(screen.getByText(/^Suggested position/)).toBeOnTheScreen();
});

test('a drag on the rest moves it and not the camera', async () => {
  const { getScene } = await launchEditor();

  await dragOnScene(locateRest(getScene()), 15);

  expect(screen.getByText(/^Moved 1\d mm outwards/)).toBeOnTheScreen();
  expect(getScene().camera.getView()).toEqual(INITIAL_VIEW);
});

test('a drag past the allowed region plays one haptic', async () => {
  const { getScene, playHaptic } = await launchEditor();

  await dragOnScene(locateRest(getScene()), 10, 80, 90);

  expect(countLimitHaptics(playHaptic)).toBe(1);
});

test('a drag beside the rest orbits and leaves the rest', async () => {
  const { getScene } = await launchEditor();

  await dragOnScene(BESIDE_REST, 40);

  expect(getScene().camera.getView().azimuthDeg).toBeLessThan(INITIAL_VIEW.azimuthDeg);
  expect(screen.getByText(/^Suggested position/)).toBeOnTheScreen();
});

test('a pinch zooms', async () => {
  const { getScene } = await launchEditor();

  await performGesture('scene-pinch', { scale: 1 }, { scale: 1.5 });

  expect(getScene().camera.zoom).toBeCloseTo(1.5);
});

test('a second finger on the rest stops it from moving', async () => {
  const { getScene } = await launchEditor();
  const { x, y } = locateRest(getScene());

  await performGesture(
    'scene-pan',
    { x, y, numberOfPointers: 2 },
    { x: x + 20, y, numberOfPointers: 1 }
  );

  expect(screen.getByText(/^Suggested position/)).toBeOnTheScreen();
});

test('the view buttons orbit and zoom', async () => {
  const { getScene } = await launchEditor();

  await pressButton('Turn the view left');
  await pressButton('Zoom in');

  expect(getScene().camera.getView().azimuthDeg).toBeGreaterThan(INITIAL_VIEW.azimuthDeg);
  expect(getScene().camera.zoom).toBeGreaterThan(1);
});

test('a twist past 30° is clamped and plays one haptic', async () => {
  const { playHaptic } = await launchEditor();

  await twistCounterClockwise(20, 60, 70);

  expect(getSlider('Rotate')).toHaveAccessibilityValue({ now: 30, text: '+30°' });
  expect(countLimitHaptics(playHaptic)).toBe(1);
});

test('the slight twist of a pinch does not rotate the rest', async () => {
  await launchEditor();

  await twistCounterClockwise(8);

  expect(getSlider('Rotate')).toHaveAccessibilityValue({ now: 0 });
});

test('a slider dragged past its end stops there and disables the step button', async () => {
  await launchEditor();
  fireEvent(getSlider('Tilt'), 'layout', { nativeEvent: { layout: { width: 200 } } });

  await performGesture('Tilt-pan', { x: 14 }, { x: 400 });

  expect(getSlider('Tilt')).toHaveAccessibilityValue({ now: 20 });
  expect(screen.getByRole('button', { name: 'Tilt more' })).toBeDisabled();
});

test('a screen reader adjusts a slider by one degree', async () => {
  await launchEditor();

  fireEvent(getSlider('Rotate'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getSlider('Rotate')).toHaveAccessibilityValue({ text: '−1°' });
});

test('the nudge buttons move the rest', async () => {
  await launchEditor();

  await pressButton('Move up');
  await pressButton('Move up');
  await pressButton('Move towards your breastbone');

  expect(screen.getByText('Moved 3 mm inwards, 6 mm up')).toBeOnTheScreen();
});

test('Reset restores the rest and the view', async () => {
  const { getScene } = await launchEditor();
  await pressButton('Move up');
  await pressButton('Rotate towards your neck');
  await dragOnScene(BESIDE_REST, 40);

  await pressButton('Reset the rest and the view');
  await advanceTime(1000);

  expect(screen.getByText(/^Suggested position/)).toBeOnTheScreen();
  expect(getSlider('Rotate')).toHaveAccessibilityValue({ now: 0 });
  expect(getScene().camera.getView()).toEqual(INITIAL_VIEW);
});

test('the draft survives a restart', async () => {
  const { phone } = await launchEditor();
  await pressButton('Move down');
  await pressButton('Tilt more');

  await relaunchApp(phone);
  await openPlacement();

  expect(screen.getByText('Moved 3 mm down')).toBeOnTheScreen();
  expect(getSlider('Tilt')).toHaveAccessibilityValue({ now: 1 });
});

test('a republished shape resets the draft and says so', async () => {
  const { order } = await launchEditor();
  await pressButton('Move down');
  order.statusDates.ready_to_place = new Date().toISOString();

  await reopenPlacement();

  expect(screen.getByText('We’ve updated your 3D shape')).toBeOnTheScreen();
  expect(screen.getByText(/^Suggested position/)).toBeOnTheScreen();
});
