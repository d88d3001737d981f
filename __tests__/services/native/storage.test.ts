import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import { fileStore } from '../../../src/services/native/fileStore';
import { keychainStorage } from '../../../src/services/native/keychainStorage';
import { prepareWritablePath } from '../../../src/services/native/privateDirectory';

jest.mock('react-native-blob-util', () => ({ fs: { hash: jest.fn() } }));
jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('the private directory is excluded from backups before a file is written', async () => {
  await prepareWritablePath('scans/session/pass-1.mp4');

  expect(RNFS.mkdir.mock.calls).toEqual([
    ['/Library/private', { NSURLIsExcludedFromBackupKey: true }],
    ['/Library/private/scans/session'],
  ]);
});

test('a missing file has no size', async () => {
  RNFS.exists.mockResolvedValue(false);

  expect(await fileStore.getSize('missing')).toBeNull();
});

test('removing a missing path succeeds', async () => {
  RNFS.unlink.mockRejectedValue(new Error('ENOENT'));
  RNFS.exists.mockResolvedValue(false);

  await expect(fileStore.remove('missing')).resolves.toBeUndefined();
});

test('a removal that leaves the file is an error', async () => {
  RNFS.unlink.mockRejectedValue(new Error('EACCES'));
  RNFS.exists.mockResolvedValue(true);

  await expect(fileStore.remove('video.mp4')).rejects.toThrow('EACCES');
});

test('a checksum is computed on the absolute path', async () => {
  await fileStore.computeSha256('video.mp4');

  expect(BlobUtil.fs.hash).toHaveBeenCalledWith('/Library/private/video.mp4', 'sha256');
});

test('keychain items stay on this device', async () => {
  Keychain.setGenericPassword.mockResolvedValue({});

  await keychainStorage.setItem('credentials', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('credentials', 'secret', {
    service: 'com.spalla.scan.credentials',
    accessible: 'thisDeviceOnly',
  });
});

test('a keychain write that resolves to false is an error', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keychainStorage.setItem('credentials', 'secret')).rejects.toThrow(
    'refused'
  );
});

test('a missing keychain item is null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keychainStorage.getItem('credentials')).toBeNull();
});
