export * from './colors';
export * from './lineColors';
export * from './metrics';
export * from './typography';
export * from './useTheme';
