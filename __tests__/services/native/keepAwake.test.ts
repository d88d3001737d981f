import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../../../src/services/native/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('activation passes its tag, so that each holder has its own lock', () => {
  keepAwake.activate('capture');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('capture');
});

test('deactivation releases the lock with that tag only', () => {
  keepAwake.deactivate('upload');

  expect(deactivateKeepAwake.mock.calls).toEqual([['upload']]);
});
