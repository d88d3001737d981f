export * from './colors';
export * from './layout';
export * from './typography';
export * from './useIsLargeText';
export * from './useTheme';
