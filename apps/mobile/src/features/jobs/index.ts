export { JobsScreen } from './JobsScreen';
export { RequestButtons } from './RequestButtons';
