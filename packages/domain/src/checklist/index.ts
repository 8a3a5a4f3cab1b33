export * from './answers';
export * from './checklist';
export * from './pictures';
export { readingField, resultAfterReading, suggestedResult, type ReadingSpec } from './readings';
export { variantFor, type Spot, type WithVariants } from './template';
