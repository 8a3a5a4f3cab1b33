export type { FieldIssue } from './issues';
export { cleanLine, visibleLength } from './text';
export * from './typed-fields';
export * from './value-fields';
