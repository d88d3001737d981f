import type { SwitchDefinition } from '../../switches';

export const SHEET_SWITCHES: SwitchDefinition[] = [];
