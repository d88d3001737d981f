export const lightColors = {
  background: '#F5F3EF',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  muted: '#EAE7E1',
  border: '#DCD8D0',
  /** The edge of an input: at least 3:1 against the background and the surface. */
  inputBorder: '#7F8985',
  text: '#1B2422',
  textSecondary: '#4B5754',
  primary: '#14564F',
  primarySoft: '#E0EFEC',
  onPrimary: '#FFFFFF',
  accent: '#9A4E0B',
  accentSoft: '#FBEEDD',
  accentGraphic: '#E08A34',
  success: '#17693F',
  successSoft: '#E3F3E9',
  danger: '#B42318',
  dangerSoft: '#FDECEA',
  scrim: 'rgba(12, 20, 18, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#101614',
  surface: '#1B2321',
  surfaceRaised: '#414E4B',
  muted: '#27302E',
  border: '#34403D',
  inputBorder: '#6B7874',
  text: '#F1F4F2',
  textSecondary: '#AEBAB6',
  primary: '#7FD1C4',
  primarySoft: '#1B3834',
  onPrimary: '#0B2723',
  accent: '#F2B46B',
  accentSoft: '#3A2A15',
  accentGraphic: '#E08A34',
  success: '#7AD9A2',
  successSoft: '#173324',
  danger: '#FF9C92',
  dangerSoft: '#3D1D1A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Drawn over live video or the 3D scene; identical in both colour schemes. */
export const overlayColors = {
  panel: 'rgba(12, 20, 18, 0.85)',
  text: '#FFFFFF',
  good: '#6EE7A8',
  adjust: '#FBBF24',
  record: '#FF6B5E',
};

/** The brand gradient and the text on it; identical in both colour schemes. */
export const brandColors = {
  gradientStart: '#1C6A61',
  gradientEnd: '#0D3A35',
  text: '#FFFFFF',
  textSecondary: '#D5EAE6',
};

/** Semantic colour of a badge, notice or icon tile. */
export type Tone = 'primary' | 'accent' | 'success' | 'danger' | 'neutral';

export const toneColors = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textSecondary', background: 'muted' },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>;
