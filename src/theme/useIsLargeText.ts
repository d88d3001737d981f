import { useWindowDimensions } from 'react-native';

/** Window width per unit of text scale below which a line holds about three words. */
const MIN_SCALED_WIDTH = 240;

/** True when text needs the full width, so decoration is stacked above it or omitted. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
