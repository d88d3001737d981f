import { Platform, type TextStyle } from 'react-native';

interface TextVariantDefinition {
  style: TextStyle & { fontSize: number; lineHeight: number };
  /** Upper bound on the system text scale. Large and space-limited text scales less. */
  maxScale: number;
}

function defineVariant(
  fontSize: number,
  lineHeight: number,
  maxScale: number,
  style: TextStyle = {}
): TextVariantDefinition {
  return { maxScale, style: { fontSize, lineHeight, ...style } };
}

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const typography = {
  figure: defineVariant(44, 52, 1, {
    fontWeight: '700',
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  }),
  title: defineVariant(32, 38, 1.2, { fontWeight: '700', letterSpacing: -0.7 }),
  stateTitle: defineVariant(28, 34, 1.25, { fontWeight: '700', letterSpacing: -0.5 }),
  heading: defineVariant(22, 28, 1.65, { fontWeight: '700', letterSpacing: -0.3 }),
  button: defineVariant(19, 24, 1.4, { fontWeight: '600' }),
  buttonSmall: defineVariant(17.5, 24, 1.4, { fontWeight: '600' }),
  body: defineVariant(17, 24, 2),
  bodyStrong: defineVariant(17, 24, 2, { fontWeight: '600' }),
  caption: defineVariant(15, 20, 2),
  captionStrong: defineVariant(15, 20, 2, { fontWeight: '600' }),
  code: defineVariant(24, 30, 1, { fontWeight: '700', fontFamily: MONOSPACE_FONT }),
  // For text over the camera, the 3D scene or an illustration, where nothing scrolls.
  overlayHeading: defineVariant(21, 26, 1.2, { fontWeight: '700' }),
  overlayLabel: defineVariant(16, 22, 1.25, { fontWeight: '600' }),
  overlayCaption: defineVariant(14, 19, 1.25),
};

export type TextVariant = keyof typeof typography;
