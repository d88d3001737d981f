import { defineSwitch } from '../../switches';

export const regionSwitch = defineSwitch('region', 'Region', ['GB', 'US']);
export const printingSwitch = defineSwitch('printing', 'Print and share', [
  'working',
  'broken',
]);

export const SHEET_SWITCHES = [regionSwitch, printingSwitch];
