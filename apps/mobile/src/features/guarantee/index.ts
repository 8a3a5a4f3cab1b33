export { ClaimScreen } from './ClaimScreen';
export { GuaranteeScreen } from './GuaranteeScreen';
