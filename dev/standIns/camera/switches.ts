import type { SwitchDefinition } from '../../switches';

export const CAMERA_SWITCHES: SwitchDefinition[] = [];
