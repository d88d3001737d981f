import { type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { brandColors, radii, sizes, spacing } from '../../theme';
import { Violin } from '../illustrations/Violin';
import { Text } from '../ui';

const SOUND_RING_RADII = [64, 104, 144, 184];
const MIN_HEIGHT_FOR_FULL_HEADER = 700;

export function BrandHeader({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const gradientId = useId();
  const { height } = useWindowDimensions();
  // On a short screen, the header would push the code field out of view.
  if (height < sizes.shortScreenHeight) {
    return null;
  }
  const isScreenShort = height < MIN_HEIGHT_FOR_FULL_HEADER;
  return (
    <View style={[styles.header, (isCompact || isScreenShort) && styles.compactHeader]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 350 232"
          preserveAspectRatio="xMaxYMid meet"
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={300}
              y2={280}
            >
              <Stop offset={0} stopColor={brandColors.gradientStart} />
              <Stop offset={1} stopColor={brandColors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect
            x={-700}
            y={-100}
            width={1050}
            height={432}
            fill={`url(#${gradientId})`}
          />
          {SOUND_RING_RADII.map((radius, index) => (
            <Circle
              key={radius}
              cx={248}
              cy={128}
              r={radius}
              fill="none"
              stroke={brandColors.text}
              opacity={0.22 - index * 0.05}
            />
          ))}
          <Violin transform="translate(238 136) rotate(30) scale(0.94)" />
        </Svg>
      </View>
      <Text variant="title" style={styles.name}>
        Spalla
      </Text>
      <Text variant="overlayCaption" style={styles.tagline}>
        {'A rest made for\nyour shoulder'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 232,
    justifyContent: 'flex-end',
    gap: 2,
    padding: spacing.screenMargin,
    borderRadius: radii.lg,
    backgroundColor: brandColors.gradientStart,
    overflow: 'hidden',
  },
  compactHeader: { height: 132 },
  name: { color: brandColors.text },
  tagline: { color: brandColors.textSecondary },
});
