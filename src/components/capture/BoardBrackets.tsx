import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { AnimatedTrack } from '../../hooks/useOverlayValues';

const ARM_LENGTH = 22;
const ARM_THICKNESS = 4;
/** Moves the brackets from the pattern's corners out to about the book's. */
const OUTSET_SCALE = 1.32;

/** Each corner has two arms, one toward each adjacent corner. */
const ARMS = [0, 1, 2, 3].flatMap((corner) => [
  { corner, adjacentCorner: (corner + 1) % 4 },
  { corner, adjacentCorner: (corner + 3) % 4 },
]);

interface BoardBracketsProps {
  /** The board's four corners, in order round it. */
  track: AnimatedTrack;
  color: string;
}

function BracketArm({
  track: { coordinates, opacity },
  color,
  corner,
  adjacentCorner,
}: BoardBracketsProps & (typeof ARMS)[number]): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const values = coordinates.get();
    const centerX = (values[0]! + values[4]!) / 2;
    const centerY = (values[1]! + values[5]!) / 2;
    const x = values[2 * corner]!;
    const y = values[2 * corner + 1]!;
    const angle = Math.atan2(
      values[2 * adjacentCorner + 1]! - y,
      values[2 * adjacentCorner]! - x
    );
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: centerX + (x - centerX) * OUTSET_SCALE },
        { translateY: centerY + (y - centerY) * OUTSET_SCALE },
        { rotate: `${angle.toFixed(3)}rad` },
        { translateX: (ARM_LENGTH - ARM_THICKNESS) / 2 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.arm, { backgroundColor: color }, animatedStyle]} />
  );
}

/** Drawn as transformed views, which follow the board's perspective without a redraw. */
export function BoardBrackets(props: BoardBracketsProps): ReactElement {
  return (
    <>
      {ARMS.map((arm, index) => (
        <BracketArm key={index} {...props} {...arm} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  arm: {
    position: 'absolute',
    left: -ARM_LENGTH / 2,
    top: -ARM_THICKNESS / 2,
    width: ARM_LENGTH,
    height: ARM_THICKNESS,
    borderRadius: ARM_THICKNESS / 2,
  },
});
