export { ConfirmBookingScreen } from './ConfirmBookingScreen';
export { NewRequestScreen } from './NewRequestScreen';
export { withCarRequest } from './with-car-request';
