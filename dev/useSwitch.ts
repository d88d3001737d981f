import { useSyncExternalStore } from 'react';
import type { SwitchDefinition, Switches } from './switches';

export function useSwitch<Option extends string>(
  switches: Switches,
  definition: SwitchDefinition<Option>
): Option {
  return useSyncExternalStore(
    (listener) => switches.subscribe(listener),
    () => switches.get(definition)
  );
}
