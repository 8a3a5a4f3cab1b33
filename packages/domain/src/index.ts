export * from './car';
export * from './checklist';
export * from './language';
export * from './limits';
export * from './typed';
