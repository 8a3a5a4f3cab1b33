export { SpecialistScreen } from './SpecialistScreen';
export { SpecialistsScreen } from './SpecialistsScreen';
