export * from './colors';
export * from './layout';
export * from './map';
export * from './motion';
export * from './scripts';
export * from './typography';
