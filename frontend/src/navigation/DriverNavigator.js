import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAnnouncement } from '../components/ui/useAnnouncement';
import { useDriverTracking } from '../hooks/driver/useDriverTracking';
import { useDraftRestoration } from '../hooks/driver/useOnboarding';
import { useMilestoneHaptics } from '../hooks/ride/useMilestoneHaptics';
import { useSafetyCheckAlert } from '../hooks/safety/useSafetyCheck';
import { CollectScreen } from '../screens/driver/CollectScreen';
import { HomeScreen } from '../screens/driver/HomeScreen';
import { OfferScreen } from '../screens/driver/OfferScreen';
import { DocumentsScreen } from '../screens/driver/onboarding/DocumentsScreen';
import { OnboardingScreen } from '../screens/driver/onboarding/OnboardingScreen';
import { PastOffersScreen } from '../screens/driver/PastOffersScreen';
import { PickupScreen } from '../screens/driver/PickupScreen';
import { ReservationsScreen } from '../screens/driver/reservations/ReservationsScreen';
import { RideCodeScreen } from '../screens/driver/RideCodeScreen';
import { TripScreen } from '../screens/driver/TripScreen';
import { CheckInScreen } from '../screens/driver/verification/CheckInScreen';
import { RenewalScreen } from '../screens/driver/verification/RenewalScreen';
import { MonthEarningsScreen } from '../screens/earnings/MonthEarningsScreen';
import { StatementScreen } from '../screens/earnings/StatementScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { useCurrentRide, useOpenOffer } from '../stores/rideStore';
import { buildRideAnnouncement } from '../utils/ride/rideNotification';
import { renderChatScreen } from './chatScreen';
import { renderWithCrashBoundary } from './CrashBoundary';
import { RoleTabs } from './RoleTabs';
import { renderSharedScreens } from './sharedScreens';

const Stack = createNativeStackNavigator();

// A cancelled ride has no screen: the tabs return, and Home shows a notice.
const RIDE_SCREENS = {
  matched: PickupScreen,
  arriving: PickupScreen,
  arrived: RideCodeScreen,
  in_trip: TripScreen,
  completed: CollectScreen,
};

function renderJobScreen(ride, offer) {
  const RideScreen = ride && RIDE_SCREENS[ride.status];
  if (RideScreen) {
    return <RideScreen key={ride.id} ride={ride} />;
  }
  return offer && <OfferScreen key={`${offer.rideId} ${offer.expiresAt}`} offer={offer} />;
}

/** During a ride or an offer the stack holds only its screen, so a restart also opens it. */
export function DriverNavigator() {
  const ride = useCurrentRide();
  const jobScreen = renderJobScreen(ride, useOpenOffer());
  useDriverTracking();
  useDraftRestoration();
  useMilestoneHaptics(ride);
  useSafetyCheckAlert();
  useAnnouncement(ride && buildRideAnnouncement(ride, 'driver'));

  return (
    <Stack.Navigator screenLayout={renderWithCrashBoundary} screenOptions={{ headerShown: false }}>
      {jobScreen ? (
        <Stack.Screen name="Job" options={{ animation: 'fade' }}>
          {() => jobScreen}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="Tabs" options={{ animation: 'fade' }}>
            {() => <RoleTabs homeScreen={HomeScreen} />}
          </Stack.Screen>
          <Stack.Screen name="Rides" component={HistoryScreen} />
          <Stack.Screen name="MonthEarnings" component={MonthEarningsScreen} />
          <Stack.Screen name="Statement" component={StatementScreen} />
          <Stack.Screen name="PastOffers" component={PastOffersScreen} />
          <Stack.Screen name="Reservations" component={ReservationsScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="Renewal" component={RenewalScreen} />
        </>
      )}
      {renderChatScreen(Stack, ride)}
      {renderSharedScreens(Stack, jobScreen ? 'job' : 'idle')}
    </Stack.Navigator>
  );
}
