import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { networkSwitch } from '../standIns/coreSwitches';
import { advanceTime } from './renderApp';

export function getButton(name, scope = screen) {
  return scope.getByRole('button', { name });
}

export async function pressButton(name, scope = screen) {
  fireEvent.press(getButton(name, scope));
  await advanceTime();
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function setNetwork(phone, state) {
  act(() => phone.switches.set(networkSwitch, state));
  await advanceTime();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
  );
  await advanceTime();
}
