export * from './colors';
export * from './lineColors';
export * from './metrics';
export * from './textWidth';
export * from './typography';
export * from './useTheme';
