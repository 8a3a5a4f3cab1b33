export * from './checklist-wording';
export * from './outline-report';
