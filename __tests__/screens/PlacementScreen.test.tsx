import { act, screen } from '@testing-library/react-native';
import { setOrderStatus } from '../../dev/fakeApi/orders';
import { readSampleMesh } from '../../dev/fakeApi/sampleMesh';
import { networkSwitch, replySwitch } from '../../dev/standIns/coreSwitches';
import { pressButton } from '../../dev/testing/interactions';
import {
  getSlider,
  launchEditor,
  launchWithOrder,
  openPlacement,
  reopenPlacement,
  SETTLE_TIME_MS,
} from '../../dev/testing/placementScreen';
import { advanceTime, relaunchApp } from '../../dev/testing/renderApp';

jest.mock('../../dev/fakeApi/sampleMesh', () => ({
  readSampleMesh: jest.fn(require('../../dev/testing/sampleShoulder').readSampleGlb),
}));

async function confirmPlacement() {
  await pressButton('Confirm placement');
  await pressButton('Confirm and lock');
  await advanceTime(SETTLE_TIME_MS);
}

async function setSwitch(phone, definition, value) {
  act(() => phone.switches.set(definition, value));
  await advanceTime(SETTLE_TIME_MS);
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('loading', () => {
  test('a download in progress is shown', async () => {
    await launchWithOrder();
    readSampleMesh.mockReturnValueOnce(new Promise(() => {}));

    await openPlacement();

    expect(screen.getByLabelText('Loading your 3D shape')).toBeOnTheScreen();
  });

  test('an unpublished shape is explained', async () => {
    const { order } = await launchWithOrder();
    setOrderStatus(order, 'processing');

    await openPlacement();

    expect(getHeading('Your 3D shape isn’t quite ready yet')).toBeOnTheScreen();
  });

  test('a deleted shape offers support', async () => {
    await launchWithOrder('ready_to_place', { videoDeleteBy: '2020-01-01' });

    await openPlacement();

    expect(getHeading('Your 3D shape has been deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Contact support' })).toBeEnabled();
  });

  test('the shape loads by itself when the connection returns', async () => {
    const { phone } = await launchWithOrder();
    await setSwitch(phone, networkSwitch, 'offline');
    await openPlacement();
    expect(getHeading('You’re offline')).toBeOnTheScreen();

    await setSwitch(phone, networkSwitch, 'online');

    expect(await screen.findByRole('adjustable', { name: 'Rotate' })).toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const { phone } = await launchWithOrder();
    await setSwitch(phone, replySwitch, '500');
    await openPlacement();
    await setSwitch(phone, replySwitch, 'normal');

    await pressButton('Try again');
    await advanceTime(SETTLE_TIME_MS);

    expect(getSlider('Rotate')).toBeOnTheScreen();
  });

  test('a corrupt download can be repeated', async () => {
    await launchWithOrder();
    readSampleMesh.mockReturnValueOnce('<html>Sign in to this network</html>');
    await openPlacement();

    await pressButton('Download again');
    await advanceTime(SETTLE_TIME_MS);

    expect(getSlider('Rotate')).toBeOnTheScreen();
  });

  test('a canvas that cannot start is explained', async () => {
    const { SceneCanvas } = await launchWithOrder();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    SceneCanvas.mockImplementation(() => {
      throw new Error('No GL context');
    });

    await openPlacement();

    expect(getHeading('The 3D view couldn’t start')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  test('a second visit does not download the mesh again', async () => {
    await launchEditor();
    readSampleMesh.mockClear();

    await reopenPlacement();

    expect(getSlider('Rotate')).toBeOnTheScreen();
    expect(readSampleMesh).not.toHaveBeenCalled();
  });
});

describe('confirming', () => {
  test('nothing is sent until the dialog is accepted', async () => {
    const { phone } = await launchEditor();

    await pressButton('Confirm placement');

    expect(screen.getByText(/cannot be changed after printing starts/)).toBeOnTheScreen();
    expect(phone.listRequests('POST', '/placement')).toEqual([]);
  });

  test('the confirmed pose is shown without controls', async () => {
    await launchEditor();
    await pressButton('Rotate towards your neck');

    await confirmPlacement();

    expect(getHeading('Your placement')).toBeOnTheScreen();
    expect(screen.getByText('+1°')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('Confirm is disabled offline, with the reason', async () => {
    const { phone } = await launchEditor();

    await setSwitch(phone, networkSwitch, 'offline');

    expect(screen.getByRole('button', { name: 'Confirm placement' })).toBeDisabled();
    expect(screen.getByText(/Connect to confirm/)).toBeOnTheScreen();
  });

  test('a lost reply resolves to the stored placement', async () => {
    const { phone, playHaptic } = await launchEditor();
    phone.fetch.mockImplementationOnce(async (request) => {
      await phone.fakeApi.fetch(request);
      throw new TypeError('Network request failed');
    });

    await confirmPlacement();

    expect(getHeading('Your placement')).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenLastCalledWith('success');
  });

  test('a lost request can be sent again', async () => {
    const { phone, order } = await launchEditor();
    phone.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await confirmPlacement();

    await pressButton('Try again');

    expect(order.status).toBe('placement_confirmed');
  });

  test('a conflict shows the stored placement and says that it differs', async () => {
    const { order } = await launchEditor();
    setOrderStatus(order, 'placement_confirmed');

    await confirmPlacement();

    expect(screen.getByText('+8°')).toBeOnTheScreen();
    expect(screen.getByText(/A placement was already confirmed/)).toBeOnTheScreen();
  });

  test('a shape republished during editing returns to the editor with a notice', async () => {
    const { order } = await launchEditor();
    order.statusDates.ready_to_place = new Date().toISOString();

    await confirmPlacement();

    expect(screen.getByText('We’ve updated your 3D shape')).toBeOnTheScreen();
    expect(screen.queryByText('Lock this placement?')).toBeNull();
  });
});

describe('a confirmed placement', () => {
  test.each([
    ['placement_confirmed', /unlock it until printing starts/],
    ['printing', /can no longer be changed/],
  ])('at %s says whether it can change', async (status, expected) => {
    await launchWithOrder(status);

    await openPlacement();

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('keeps its angles after the shape is deleted', async () => {
    await launchWithOrder('shipped', { videoDeleteBy: '2020-01-01' });

    await openPlacement();

    expect(screen.getByText('Your 3D shape has been deleted')).toBeOnTheScreen();
    expect(screen.getByText('+8°')).toBeOnTheScreen();
  });

  test('keeps its angles offline after a restart', async () => {
    const { phone } = await launchWithOrder('printing');
    await openPlacement();
    await setSwitch(phone, networkSwitch, 'offline');

    await relaunchApp(phone);
    await openPlacement();

    expect(screen.getByText('+8°')).toBeOnTheScreen();
  });

  test('is edited from its stored pose once reopened', async () => {
    const { order } = await launchWithOrder('placement_confirmed');
    await openPlacement();
    setOrderStatus(order, 'ready_to_place', order.statusDates.ready_to_place);

    await reopenPlacement();

    expect(getSlider('Rotate')).toHaveAccessibilityValue({ now: 8 });
  });
});
