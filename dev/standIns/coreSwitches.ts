import { defineSwitch } from '../switches';

export const networkSwitch = defineSwitch('network', 'Network', ['online', 'offline']);
export const delaySwitch = defineSwitch('delay', 'Delay (s)', ['0', '2', '20']);
export const replySwitch = defineSwitch('reply', 'API reply', [
  'normal',
  '401',
  '409',
  '500',
]);
export const keychainSwitch = defineSwitch('keychain', 'Keychain', ['working', 'broken']);
export const freeSpaceSwitch = defineSwitch('freeSpace', 'Free space', [
  '32 GB',
  '300 MB',
]);

export const CORE_SWITCHES = [
  networkSwitch,
  delaySwitch,
  replySwitch,
  keychainSwitch,
  freeSpaceSwitch,
];
