import { defineSwitch, type SwitchDefinition } from '../../switches';

export const uploadSpeedSwitch = defineSwitch('uploadSpeed', 'Upload speed', [
  'unlimited',
  '10 Mbit/s',
  '1 Mbit/s',
  'stalled',
]);
export const compressionSwitch = defineSwitch('compression', 'Compression', [
  'working',
  'slow',
  'broken',
]);

export const UPLOAD_SWITCHES: SwitchDefinition[] = [uploadSpeedSwitch, compressionSwitch];
