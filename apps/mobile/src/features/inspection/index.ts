export { ChecklistScreen } from './ChecklistScreen';
export { OpinionScreen } from './OpinionScreen';
