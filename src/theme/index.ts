export * from './metrics';
export * from './palette';
export * from './ThemeProvider';
export * from './typography';
