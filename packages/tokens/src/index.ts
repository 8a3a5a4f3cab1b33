export * from './car-diagram';
export * from './colors';
export * from './scales';
