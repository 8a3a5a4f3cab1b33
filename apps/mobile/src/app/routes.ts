import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { StepName } from '../features/onboarding';

type OfBooking = { bookingId: string };
type OfSpecialist = { specialistId: string };

export type TabRoutes = Record<'Main' | 'Agenda' | 'Earnings' | 'Activity' | 'Settings', undefined>;

/** Features reach one another's screens through these names, and never by import. */
export type Routes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ChooseRole: undefined;
  Demo: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  NewRequest: undefined;
  Specialists: undefined;
  Specialist: OfSpecialist;
  ConfirmBooking: OfSpecialist;
  Card: undefined;
  Profile: undefined;
  Apply: undefined;
  EditProfile: { step: StepName };
  Address: OfBooking;
  Guarantee: OfBooking;
  Claim: OfBooking;
  Reschedule: OfBooking;
  Booking: OfBooking;
  Checklist: OfBooking;
  Opinion: OfBooking;
  Price: OfBooking;
  Report: OfBooking;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation looks for it here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with theirs.
    interface RootParamList extends Routes {}
  }
}

const PATHS = {
  Welcome: 'welcome',
  SignUp: 'sign-up',
  SignIn: 'sign-in',
  ChooseRole: 'role',
  Demo: 'demo',
  Home: {
    screens: {
      Main: '',
      Agenda: 'agenda',
      Earnings: 'earnings',
      Activity: 'activity',
      Settings: 'settings',
    },
  },
  NewRequest: 'request',
  Specialists: 'specialists',
  Specialist: 'specialists/:specialistId',
  ConfirmBooking: 'specialists/:specialistId/book',
  Card: 'card',
  Profile: 'profile',
  Apply: 'apply',
  Guarantee: 'bookings/:bookingId/guarantee',
  Claim: 'bookings/:bookingId/claim',
  EditProfile: 'profile/:step',
  Address: 'bookings/:bookingId/address',
  Reschedule: 'bookings/:bookingId/slot',
  Booking: 'bookings/:bookingId',
  Checklist: 'bookings/:bookingId/checklist',
  Opinion: 'bookings/:bookingId/opinion',
  Price: 'bookings/:bookingId/price',
  Report: 'bookings/:bookingId/report',
} satisfies Record<keyof Routes, unknown>;

/** A link opens over the first screen, so that there is always a way back. */
export function linksOver(initialRouteName: 'Welcome' | 'Home'): LinkingOptions<Routes> {
  return { prefixes: ['vigie://'], config: { initialRouteName, screens: PATHS } };
}
