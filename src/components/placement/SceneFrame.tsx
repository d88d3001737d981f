import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { clamp } from '../../domain/clamp';
import { ColorSchemeOverride, radii } from '../../theme';
import { sceneColors } from './scene/sceneColors';

/** The title, both sliders and the footer, which fit around the scene on a tall phone. */
const SURROUNDING_HEIGHT = 512;
const HEIGHT_RANGE = [264, 440] as const;

/** The studio backdrop behind the 3D scene and behind the states that replace it. */
export function SceneFrame({ children }: { children: ReactNode }): ReactElement {
  const gradientId = useId();
  const minHeight = clamp(
    useWindowDimensions().height - SURROUNDING_HEIGHT,
    ...HEIGHT_RANGE
  );
  return (
    <View style={[styles.frame, { minHeight }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={gradientId} cx="58%" cy="30%" r="80%">
              <Stop offset={0} stopColor={sceneColors.backdropCenter} />
              <Stop offset={1} stopColor={sceneColors.backdropEdge} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ColorSchemeOverride value="dark">{children}</ColorSchemeOverride>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.lg,
    backgroundColor: sceneColors.backdropEdge,
    overflow: 'hidden',
  },
});
