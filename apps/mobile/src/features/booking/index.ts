export { BookingScreen } from './BookingScreen';
export { BuyerHomeScreen } from './BuyerHomeScreen';
export { PriceScreen } from './PriceScreen';
