import type { SwitchDefinition } from '../../switches';

export const UPLOAD_SWITCHES: SwitchDefinition[] = [];
