export * from './deadlines';
export * from './decide';
export * from './facts';
export * from './moves';
export * from './reasons';
export * from './statuses';
export { requestExpiry } from './time-limits';
