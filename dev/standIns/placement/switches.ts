import { defineSwitch, type SwitchDefinition } from '../../switches';

export const graphicsSwitch = defineSwitch('graphics', '3D graphics', [
  'working',
  'broken',
]);

export const PLACEMENT_SWITCHES: SwitchDefinition[] = [graphicsSwitch];
