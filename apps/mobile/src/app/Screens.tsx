import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { User } from '@vigie/api';
import type { ReactNode } from 'react';
import { ChooseRoleScreen, SignInScreen, SignUpScreen, WelcomeScreen } from '../features/auth';
import { BookingScreen, PriceScreen } from '../features/booking';
import { DemoScreen } from '../features/demo';
import { ClaimScreen, GuaranteeScreen } from '../features/guarantee';
import { ChecklistScreen, OpinionScreen } from '../features/inspection';
import { RequestButtons } from '../features/jobs';
import { ApplyScreen, EditProfileScreen } from '../features/onboarding';
import { CardScreen } from '../features/payment';
import { ReportScreen } from '../features/report';
import {
  AddressScreen,
  ConfirmBookingScreen,
  NewRequestScreen,
  RescheduleScreen,
  withCarRequest,
} from '../features/request';
import { ProfileScreen } from '../features/settings';
import { SpecialistScreen, SpecialistsScreen } from '../features/specialists';
import { stackHeader } from '../ui';
import { CrashBoundary } from './CrashBoundary';
import { HomeTabs } from './HomeTabs';
import type { Routes } from './routes';

const Root = createNativeStackNavigator<Routes>();
const BARE = { headerShown: false };

/** Opening another booking opens another screen, so that no form carries over. */
const ofBooking = ({ params }: { params: { bookingId: string } }): string => params.bookingId;

const SpecialistsForCar = withCarRequest<object>(SpecialistsScreen);
const SpecialistForCar = withCarRequest(SpecialistScreen);
const ConfirmForCar = withCarRequest(ConfirmBookingScreen);

/** Each person gets only their own screens, and new ones: nothing stays open from the last. */
export function Screens({ user }: { user: User | undefined }): ReactNode {
  return (
    <Root.Navigator
      screenOptions={stackHeader}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      <Root.Group navigationKey={user?.id ?? 'nobody'}>
        {!user && (
          <>
            <Root.Screen name="Welcome" component={WelcomeScreen} options={BARE} />
            <Root.Screen name="SignUp" component={SignUpScreen} />
            <Root.Screen name="SignIn" component={SignInScreen} />
          </>
        )}
        {user?.role === null && (
          <Root.Screen name="ChooseRole" component={ChooseRoleScreen} options={BARE} />
        )}
        {user?.role && (
          <>
            <Root.Screen name="Home" component={HomeTabs} options={BARE} />
            <Root.Screen name="Booking" getId={ofBooking}>
              {({ route }) => <BookingScreen route={route} RequestButtons={RequestButtons} />}
            </Root.Screen>
            <Root.Screen name="Report" component={ReportScreen} />
            <Root.Screen name="Reschedule" component={RescheduleScreen} getId={ofBooking} />
            <Root.Screen name="Guarantee" component={GuaranteeScreen} getId={ofBooking} />
            <Root.Screen name="Profile" component={ProfileScreen} />
          </>
        )}
        {user?.role === 'buyer' && (
          <>
            <Root.Screen name="NewRequest" component={NewRequestScreen} />
            <Root.Screen name="Specialists" component={SpecialistsForCar} />
            <Root.Screen name="Specialist" component={SpecialistForCar} />
            <Root.Screen name="ConfirmBooking" component={ConfirmForCar} />
            <Root.Screen name="Address" component={AddressScreen} getId={ofBooking} />
            <Root.Screen name="Claim" component={ClaimScreen} getId={ofBooking} />
            <Root.Screen name="Card" component={CardScreen} />
          </>
        )}
        {user?.role === 'specialist' && (
          <>
            <Root.Screen name="Checklist" component={ChecklistScreen} getId={ofBooking} />
            <Root.Screen name="Opinion" component={OpinionScreen} getId={ofBooking} />
            <Root.Screen name="Price" component={PriceScreen} getId={ofBooking} />
            <Root.Screen name="Apply" component={ApplyScreen} />
            <Root.Screen
              name="EditProfile"
              component={EditProfileScreen}
              getId={({ params }) => params.step}
            />
          </>
        )}
        <Root.Screen name="Demo" component={DemoScreen} />
      </Root.Group>
    </Root.Navigator>
  );
}
