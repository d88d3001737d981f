import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, useColors } from '../../theme';

const STROKE_WIDTH = 16;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers in place of the children. */
  label: string;
  color?: ColorName;
  size?: number;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  color = 'primary',
  size = 200,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} fill="none" style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.muted} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
