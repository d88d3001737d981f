import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createTestPhone } from './createTestPhone';
import { pressButton } from './interactions';
import { advanceTime, launchApp, storeUnlockedOrder } from './renderApp';

/** Long enough for a failed request's one retry. */
export const SETTLE_TIME_MS = 3000;

export async function openPlacement() {
  await pressButton(/^(Place your rest|View your placement)$/);
  await advanceTime(SETTLE_TIME_MS);
}

export async function reopenPlacement() {
  await pressButton('Back');
  await openPlacement();
}

/** Launches at Order Home, with a canvas that draws nothing and exposes its scene. */
export async function launchWithOrder(status = 'ready_to_place', orderFields = {}) {
  const SceneCanvas = jest.fn(() => null);
  const playHaptic = jest.fn();
  const phone = createTestPhone({ SceneCanvas, playHaptic });
  const order = await storeUnlockedOrder(phone, status, orderFields);
  await launchApp(phone);
  return {
    phone,
    order,
    SceneCanvas,
    playHaptic,
    getScene: () => SceneCanvas.mock.lastCall[0].scene,
  };
}

export async function launchEditor() {
  const context = await launchWithOrder();
  await openPlacement();
  fireEvent(screen.getByRole('img', { name: /3D shape/ }), 'layout', {
    nativeEvent: { layout: { width: 350, height: 350 } },
  });
  return context;
}

export function getSlider(name) {
  return screen.getByRole('adjustable', { name });
}

export async function performGesture(testId, start, ...updates) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      ...updates,
    ])
  );
}
