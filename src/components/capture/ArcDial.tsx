import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { PassNumber } from '../../domain/scanSession';
import { darkColors, overlayColors, radii } from '../../theme';
import { Icon } from '../ui';
import { PANEL_FILLS } from './panelStyles';
import { useIsCompactScreen } from './useIsCompactScreen';

const TICK_COUNT = 29;
const TICK = { width: 4, height: 16 };
const MARKER_DIAMETER = 28;
const PLAYER_SIZE = { width: 116, height: 30 };
/** The ticks lie on a circle, within this angle either side of its lowest point. */
const GEOMETRIES = {
  regular: { radius: 158, halfAngle: 0.92 },
  compact: { radius: 230, halfAngle: 0.52 },
};

type DialGeometry = typeof GEOMETRIES.regular;

interface ArcDialProps {
  passNumber: PassNumber;
  /** Fractions of the arc from the pass's start, in 0..1. */
  position: SharedValue<number>;
  reached: SharedValue<number>;
}

/** Locates a fraction of the pass, relative to the midpoint between the dial's two ends. */
function locateOnDial(
  fraction: number,
  passNumber: PassNumber,
  { radius, halfAngle }: DialGeometry
): { x: number; y: number; angle: number } {
  'worklet';
  const angle = (2 * fraction - 1) * halfAngle * (passNumber === 1 ? 1 : -1);
  return {
    x: radius * Math.sin(angle),
    y: radius * (Math.cos(angle) - Math.cos(halfAngle)),
    angle,
  };
}

function Tick({
  passNumber,
  reached,
  geometry,
  fraction,
}: ArcDialProps & { geometry: DialGeometry; fraction: number }): ReactElement {
  const { x, y, angle } = locateOnDial(fraction, passNumber, geometry);
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${-angle}rad` }];
  const animatedStyle = useAnimatedStyle(() => ({
    backgroundColor:
      reached.get() >= fraction ? overlayColors.good : PANEL_FILLS.inactive,
  }));
  return <Animated.View style={[styles.tick, { transform }, animatedStyle]} />;
}

/** The player from above, facing the phone, with the book at their right. */
function PlayerFromAbove(): ReactElement {
  return (
    <Svg {...PLAYER_SIZE} style={styles.player}>
      <Rect
        x={2}
        y={17}
        width={22}
        height={6}
        rx={2}
        fill={darkColors.accentGraphic}
        transform="rotate(-15 13 20)"
      />
      <Rect x={28} y={3} width={60} height={19} rx={9.5} fill={PANEL_FILLS.inactive} />
      <Circle cx={58} cy={13} r={11} fill={overlayColors.text} />
      <Circle cx={58} cy={24} r={3} fill={overlayColors.text} />
    </Svg>
  );
}

/** A plan of the arc that fills as it is walked. The readout beside it gives the figure. */
export function ArcDial(props: ArcDialProps): ReactElement {
  const { passNumber, position } = props;
  const geometry = GEOMETRIES[useIsCompactScreen() ? 'compact' : 'regular'];
  const height = locateOnDial(0.5, passNumber, geometry).y + MARKER_DIAMETER;
  const markerStyle = useAnimatedStyle(() => {
    const { x, y } = locateOnDial(position.get(), passNumber, geometry);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <View aria-hidden style={[styles.dial, { height }]}>
      <PlayerFromAbove />
      <View style={styles.origin}>
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <Tick
            key={index}
            {...props}
            geometry={geometry}
            fraction={index / (TICK_COUNT - 1)}
          />
        ))}
        <Animated.View style={[styles.marker, markerStyle]}>
          <Icon
            glyph={passNumber === 1 ? ChevronRight : ChevronLeft}
            color="background"
            size={18}
            strokeWidth={3}
          />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
  player: { marginTop: -2 },
  origin: { position: 'absolute', left: '50%', top: MARKER_DIAMETER / 2 },
  tick: {
    ...TICK,
    position: 'absolute',
    left: -TICK.width / 2,
    top: -TICK.height / 2,
    borderRadius: TICK.width / 2,
  },
  marker: {
    position: 'absolute',
    left: -MARKER_DIAMETER / 2,
    top: -MARKER_DIAMETER / 2,
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColors.text,
  },
});
