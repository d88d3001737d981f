import { act, screen } from '@testing-library/react-native';
import { freeSpaceSwitch } from '../../dev/standIns/coreSwitches';
import {
  listRecordingPaths,
  openCapture,
  readStoredPasses,
  recordPass,
  startPass,
} from '../../dev/testing/capture';
import { getButton, pressButton, setAppState } from '../../dev/testing/interactions';
import { advanceTime, relaunchApp } from '../../dev/testing/renderApp';

async function emitEvent(emit) {
  await act(async () => emit());
  await advanceTime();
}

const failRecorder = ({ camera }) =>
  emitEvent(() => camera.recording.fail(new Error('recorder failed')));

async function openDuringSecondPass() {
  const phone = await openCapture();
  await recordPass(phone, 1);
  await startPass(phone, 2);
  await phone.camera.emitSamples(5);
  return phone;
}

function expectOnlyFirstPass(phone, paths) {
  const passes = readStoredPasses(phone);
  expect(passes[2]).toBeNull();
  expect(paths).toEqual([passes[1].path]);
}

describe('saving', () => {
  test('a pass is stored in the session with its measurements', async () => {
    const phone = await openCapture();

    await recordPass(phone, 1);

    expect(readStoredPasses(phone)[1]).toEqual({
      path: expect.stringMatching(/^scans\/[\w-]+\/recording-1\/[\w-]+\.mp4$/),
      durationS: 30,
      boardCoveragePct: 100,
      arcPct: 100,
    });
  });

  test('the second pass leads to Review', async () => {
    const phone = await openCapture();

    await recordPass(phone, 1);
    await recordPass(phone, 2);

    expect(screen.getByText('Check your scan')).toBeOnTheScreen();
  });

  test('a pass that reaches the time limit is kept, within 240 s', async () => {
    const phone = await openCapture();
    await startPass(phone);
    const { finish, maxDurationS } = phone.camera.recording;

    await emitEvent(() => finish(maxDurationS));

    expect(readStoredPasses(phone)[1].durationS).toBe(239);
  });

  test('a pass is kept when the app is backgrounded just after Stop', async () => {
    const phone = await openCapture();
    await recordPass(phone, 1);

    await setAppState('background');

    expect(await listRecordingPaths(phone)).toEqual([readStoredPasses(phone)[1].path]);
  });

  test('a finished pass survives an app kill during the next', async () => {
    const phone = await openDuringSecondPass();

    await relaunchApp(phone);
    await pressButton('Finish your scan');

    expect(screen.getByText('Pass 1 saved · 0:30')).toBeOnTheScreen();
  });

  test('a partial file left by an app kill is removed by the next attempt', async () => {
    const phone = await openCapture();
    await recordPass(phone, 1);
    const partialPath = readStoredPasses(phone)[1].path.replace(
      'recording-1',
      'recording-2'
    );
    await phone.blobs.set(partialPath, new Blob(['partial']));

    await startPass(phone, 2);

    expect(await listRecordingPaths(phone)).not.toContain(partialPath);
  });

  test('a first pass that is too short can be redone at once', async () => {
    const phone = await openCapture();
    await recordPass(phone, 1, 10);

    await pressButton('Redo pass 1');

    expect(getButton('Start pass 1')).toBeOnTheScreen();
    expect(await listRecordingPaths(phone)).toEqual([]);
  });
});

describe('a fault during pass 2', () => {
  test.each([
    [
      'a call',
      ({ camera }) => emitEvent(() => camera.props.onInterruptionChange(true)),
      /A call or another app took the camera/,
    ],
    ['backgrounding', () => setAppState('background'), /when you leave the app/],
    ['a recorder error', failRecorder, /The camera stopped unexpectedly/],
    [
      'a full disk',
      (phone) => {
        phone.switches.set(freeSpaceSwitch, '300 MB');
        return failRecorder(phone);
      },
      /Your phone is full/,
    ],
    [
      'a camera error',
      ({ camera }) => emitEvent(() => camera.props.onError(new Error('session failed'))),
      /A pass you had finished is safe/,
    ],
  ])('%s costs that pass only, and is explained', async (_name, causeFault, message) => {
    const phone = await openDuringSecondPass();

    await causeFault(phone);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expectOnlyFirstPass(phone, await listRecordingPaths(phone));
  });

  test('Start stays disabled until the call ends', async () => {
    const { camera } = await openDuringSecondPass();
    await emitEvent(() => camera.props.onInterruptionChange(true));
    expect(getButton('Start pass 2')).toBeDisabled();

    await emitEvent(() => camera.props.onInterruptionChange(false));

    expect(getButton('Start pass 2')).toBeEnabled();
  });

  test('support is offered from the second loss in a row', async () => {
    const phone = await openDuringSecondPass();
    await failRecorder(phone);
    expect(screen.queryByText('Contact support')).toBeNull();

    await startPass(phone, 2);
    await failRecorder(phone);

    expect(getButton('Contact support')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('with nothing recorded it does not ask', async () => {
    await openCapture();

    await pressButton('Close camera');

    expect(screen.queryByText('Start pass 1')).toBeNull();
  });

  test('"Keep filming" leaves the recording running', async () => {
    const { camera } = await openDuringSecondPass();

    await pressButton('Close camera');
    await pressButton('Keep filming');

    expect(camera.recording.stopSignal.aborted).toBe(false);
    expect(getButton('Stop')).toBeEnabled();
  });

  test('"Leave" deletes the unfinished pass only', async () => {
    const phone = await openDuringSecondPass();

    await pressButton('Close camera');
    await pressButton('Leave');

    expect(getButton('Finish your scan')).toBeOnTheScreen();
    expectOnlyFirstPass(phone, await listRecordingPaths(phone));
  });
});
