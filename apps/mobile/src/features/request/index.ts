export { ConfirmBookingScreen } from './ConfirmBookingScreen';
export { NewRequestScreen } from './NewRequestScreen';
export { withCarRequest } from './with-car-request';
export { AddressScreen } from './AddressScreen';
export { RescheduleScreen } from './RescheduleScreen';
