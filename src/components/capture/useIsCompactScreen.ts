import { useWindowDimensions } from 'react-native';

const COMPACT_SCREEN_HEIGHT = 700;

/** True on short screens, where a full panel would hide the player's shoulders. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
}
