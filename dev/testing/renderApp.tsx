import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { getSessionDirectory, PASS_NUMBERS } from '../../src/domain/scanSession';
import { createStore } from '../../src/store/createStore';
import { passRecorded, selectScanSession } from '../../src/store/scansSlice';
import { startScan } from '../../src/store/scanThunks';
import { getToken } from '../fakeApi/unlock';

/** Advances the fake clock, running the timers and promises that become due. */
export async function advanceTime(durationMs = 10) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(phone) {
  render(<App services={phone.services} />);
  await screen.findAllByRole('heading');
  await advanceTime();
}

/** Ends the app and launches it again on the same stored state. */
export async function relaunchApp(phone) {
  await advanceTime();
  screen.unmount();
  await launchApp(phone);
}

/** Puts the credentials of the first canned order with `status` in the keychain. */
export async function storeUnlockedOrder(phone, status = 'unlocked', orderFields = {}) {
  const record = phone.fakeApi.records.find(({ order }) => order.status === status);
  Object.assign(record.order, orderFields);
  const credentials = { token: getToken(record), orderId: record.order.id };
  await phone.services.secureStorage.setItem('credentials', JSON.stringify(credentials));
  return record.order;
}

/** Dispatches to the stored state before a launch. Resolves to the resulting state. */
export async function storeState(phone, ...actions) {
  const store = await createStore(phone.services);
  for (const action of actions) {
    await store.dispatch(action);
  }
  await advanceTime();
  return store.getState();
}

/** Stores a session with one recording per entry of `passes`, valid unless overridden. */
export async function storeScan(phone, orderId, passes = [{}, {}]) {
  const consent = {
    subject: 'self',
    confirmed: true,
    confirmedAt: new Date().toISOString(),
  };
  const state = await storeState(
    phone,
    startScan(orderId, consent),
    async (dispatch, getState) => {
      const directory = getSessionDirectory(selectScanSession(getState(), orderId).id);
      for (const [index, fields] of passes.entries()) {
        const passNumber = PASS_NUMBERS[index];
        const path = `${directory}/pass-${passNumber}.mp4`;
        await phone.blobs.set(path, new Blob([new Uint8Array(1000).fill(passNumber)]));
        const pass = {
          path,
          durationS: 30,
          boardCoveragePct: 90,
          arcPct: 100,
          ...fields,
        };
        dispatch(passRecorded({ orderId, passNumber, pass }));
      }
    }
  );
  return selectScanSession(state, orderId);
}
