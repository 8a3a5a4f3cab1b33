export { EarningsScreen } from './EarningsScreen';
