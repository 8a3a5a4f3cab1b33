export * from './format';
export * from './translator';
export * from './field-message';
export * from './error-message';
