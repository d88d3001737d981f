import type { SwitchDefinition } from '../../switches';

export const PLACEMENT_SWITCHES: SwitchDefinition[] = [];
