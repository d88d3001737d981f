import { act, screen } from '@testing-library/react-native';
import { permissionSwitch, promptSwitch } from '../../dev/standIns/camera/switches';
import { freeSpaceSwitch } from '../../dev/standIns/coreSwitches';
import { createCapturePhone, openCapture, recordPass } from '../../dev/testing/capture';
import { getButton, pressButton, setAppState } from '../../dev/testing/interactions';

function createPhoneWithPermission(permission) {
  const phone = createCapturePhone();
  phone.switches.set(permissionSwitch, permission);
  return phone;
}

describe('camera permission', () => {
  test('the explainer comes before the request and before any model loads', async () => {
    const phone = await openCapture(createPhoneWithPermission('undetermined'));

    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
    expect(phone.switches.get(permissionSwitch)).toBe('undetermined');
    expect(phone.services.camera.load).not.toHaveBeenCalled();
  });

  test('allowing the request opens Scan Setup', async () => {
    await openCapture(createPhoneWithPermission('undetermined'));

    await pressButton('Continue');

    expect(getButton('Start pass 1')).toBeOnTheScreen();
  });

  test('denying the request offers Settings', async () => {
    const phone = await openCapture(createPhoneWithPermission('undetermined'));
    phone.switches.set(promptSwitch, 'deny');

    await pressButton('Continue');
    await pressButton('Open Settings');

    expect(phone.logEvent).toHaveBeenCalledWith('open settings');
  });

  test('a first refusal on Android, still undetermined, offers Settings', async () => {
    const phone = createPhoneWithPermission('undetermined');
    phone.services.camera.requestPermission = async () => false;
    await openCapture(phone);

    await pressButton('Continue');

    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Camera access is off'],
    ['restricted', 'The camera is restricted'],
  ])('%s blocks scanning and offers Settings and support', async (permission, title) => {
    await openCapture(createPhoneWithPermission(permission));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getButton('Open Settings')).toBeEnabled();
    expect(getButton('Contact support')).toBeEnabled();
    expect(screen.queryByText('Start pass 1')).toBeNull();
  });

  test('it is checked again on return from Settings', async () => {
    const phone = await openCapture(createPhoneWithPermission('denied'));

    await setAppState('background');
    phone.switches.set(permissionSwitch, 'granted');
    await setAppState('active');

    expect(getButton('Start pass 1')).toBeOnTheScreen();
  });
});

describe('an unusable camera', () => {
  test.each([
    ['no_camera', 'We can’t find a camera'],
    ['unsupported', 'This phone can’t scan'],
  ])('%s is explained, with support', async (status, title) => {
    const phone = createCapturePhone();
    phone.services.camera.load.mockResolvedValue({ status });

    await openCapture(phone);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getButton('Contact support')).toBeEnabled();
  });

  test('a model that failed to load can be tried again', async () => {
    const phone = createCapturePhone();
    phone.services.camera.load.mockRejectedValueOnce(new Error('bad model'));
    await openCapture(phone);
    expect(screen.getByText('The scanner didn’t start')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getButton('Start pass 1')).toBeOnTheScreen();
  });

  test('after a camera error the scan resumes at the missing pass', async () => {
    const phone = await openCapture();
    await recordPass(phone, 1);

    await act(async () => phone.camera.props.onError(new Error('session failed')));
    await pressButton('Try again');

    expect(getButton('Start pass 2')).toBeOnTheScreen();
  });
});

describe('free space', () => {
  const WARNING = 'Your phone is low on space';

  test.each([
    [499_999_999, 1],
    [500_000_000, 0],
  ])('%i free bytes give %i warning', async (freeBytes, warningCount) => {
    const phone = createCapturePhone();
    phone.services.files.getFreeBytes = async () => freeBytes;

    await openCapture(phone);

    expect(screen.queryAllByText(WARNING)).toHaveLength(warningCount);
  });

  test('it is checked again before pass 2', async () => {
    const phone = await openCapture();
    phone.switches.set(freeSpaceSwitch, '300 MB');

    await recordPass(phone, 1);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('a dismissed warning stays dismissed', async () => {
    const phone = createCapturePhone();
    phone.switches.set(freeSpaceSwitch, '300 MB');
    await openCapture(phone);

    await pressButton('Film anyway');
    await recordPass(phone, 1);

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});
