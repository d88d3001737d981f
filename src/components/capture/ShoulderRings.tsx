import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clamp } from '../../domain/clamp';
import type { AnimatedTrack } from '../../hooks/useOverlayValues';
import { radii } from '../../theme';

const RING_DIAMETER = 84;
/** The distance from the head to the shoulder line at which a ring has its nominal size. */
const NOMINAL_NECK_LENGTH = 150;

interface ShoulderRingsProps {
  /** The two shoulders, then the head. */
  track: AnimatedTrack;
  color: string;
}

function ShoulderRing({
  track: { coordinates, opacity },
  color,
  index,
}: ShoulderRingsProps & { index: number }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const values = coordinates.get();
    // Unlike the shoulders' width, this length does not shrink toward the side of the arc.
    const neckLength = Math.hypot(
      (values[0]! + values[2]!) / 2 - values[4]!,
      (values[1]! + values[3]!) / 2 - values[5]!
    );
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: values[2 * index]! },
        { translateY: values[2 * index + 1]! },
        { scale: clamp(neckLength / NOMINAL_NECK_LENGTH, 0.55, 1.4) },
      ],
    };
  });

  return (
    <Animated.View
      testID="shoulder-ring"
      style={[
        styles.ring,
        { borderColor: color, backgroundColor: `${color}24` },
        animatedStyle,
      ]}
    >
      <View style={[styles.center, { backgroundColor: color }]} />
    </Animated.View>
  );
}

export function ShoulderRings(props: ShoulderRingsProps): ReactElement {
  return (
    <>
      <ShoulderRing {...props} index={0} />
      <ShoulderRing {...props} index={1} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: -RING_DIAMETER / 2,
    top: -RING_DIAMETER / 2,
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
    boxShadow: '0 0 0 1.5px rgba(12, 20, 18, 0.45)',
  },
  center: { width: 8, height: 8, borderRadius: radii.pill },
});
