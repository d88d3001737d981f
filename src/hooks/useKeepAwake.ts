import { useEffect, useId } from 'react';
import { useServices } from '../services';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(() => {
    if (isEnabled) {
      keepAwake.activate(tag);
      return () => keepAwake.deactivate(tag);
    }
  }, [isEnabled, keepAwake, tag]);
}
