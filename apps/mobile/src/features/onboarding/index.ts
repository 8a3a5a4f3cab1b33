export { ApplyScreen } from './ApplyScreen';
export { EditProfileScreen } from './EditProfileScreen';
export type { StepName } from './steps';
