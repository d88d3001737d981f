import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, useColors } from '../../theme';

const SIZE = 200;
const STROKE_WIDTH = 16;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers in place of the children. */
  label: string;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} fill="none" style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
