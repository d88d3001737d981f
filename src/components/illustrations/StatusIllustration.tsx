import { type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import {
  radii,
  sizes,
  type Tone,
  toneColors,
  useColors,
  useIsLargeText,
} from '../../theme';
import { Icon, type IconGlyph, IconTile } from '../ui';
import { Violin } from './Violin';

const WIDTH = 240;
const HEIGHT = 200;
const DISC = { cx: WIDTH / 2, cy: HEIGHT / 2, r: 84 };
const STAVE =
  'M30 72Q120 48 210 76M30 88Q120 64 210 92M30 104Q120 80 210 108M30 120Q120 96 210 124M30 136Q120 112 210 140';

interface StatusIllustrationProps {
  icon: IconGlyph;
  tone?: Tone;
}

/** A violin over a stave, with a badge that names the state. For StateView. */
export function StatusIllustration({
  icon,
  tone = 'primary',
}: StatusIllustrationProps): ReactElement {
  const colors = useColors();
  const clipId = useId();
  // With large text or a short screen, the full size would push the message out of view.
  const isLargeText = useIsLargeText();
  const scale = useWindowDimensions().height < sizes.shortScreenHeight ? 0.6 : 1;
  const foreground = colors[toneColors[tone].foreground];
  const background = colors[toneColors[tone].background];

  if (isLargeText) {
    return <IconTile icon={icon} tone={tone} />;
  }
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Circle {...DISC} />
          </ClipPath>
        </Defs>
        <Circle {...DISC} r={98} fill="none" stroke={foreground} opacity={0.14} />
        <Circle {...DISC} fill={background} />
        <G clipPath={`url(#${clipId})`}>
          <Path d={STAVE} fill="none" stroke={foreground} opacity={0.22} />
        </G>
        <Violin transform="translate(110 112) rotate(28) scale(0.62)" />
      </Svg>
      <View
        style={[
          styles.badge,
          {
            backgroundColor: foreground,
            borderColor: colors.background,
            transform: [{ scale }],
          },
        ]}
      >
        <Icon glyph={icon} color="background" size={30} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: '9%',
    bottom: '4%',
    transformOrigin: 'right bottom',
    width: 72,
    height: 72,
    borderWidth: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
