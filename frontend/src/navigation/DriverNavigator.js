import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAnnouncement } from '../components/useAnnouncement';
import { useCurrentRide } from '../hooks/useCurrentRide';
import { useDriverTracking } from '../hooks/useDriverTracking';
import { useMilestoneHaptics } from '../hooks/useMilestoneHaptics';
import { useOpenOffer } from '../hooks/useOffer';
import { useDraftRestoration } from '../hooks/useOnboarding';
import { useSafetyCheckAlert } from '../hooks/useSafetyCheckAlert';
import { CollectScreen } from '../screens/driver/CollectScreen';
import { HomeScreen } from '../screens/driver/HomeScreen';
import { OfferScreen } from '../screens/driver/OfferScreen';
import { DocumentsScreen } from '../screens/driver/onboarding/DocumentsScreen';
import { OnboardingScreen } from '../screens/driver/onboarding/OnboardingScreen';
import { PastOffersScreen } from '../screens/driver/PastOffersScreen';
import { PickupScreen } from '../screens/driver/PickupScreen';
import { RideCodeScreen } from '../screens/driver/RideCodeScreen';
import { TripScreen } from '../screens/driver/TripScreen';
import { HistoryScreen } from '../screens/shared/HistoryScreen';
import { buildRideAnnouncement } from '../utils/rideNotification';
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

/** During a ride or an offer the stack holds only its screen, so a restart lands on it too. */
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
          <Stack.Screen name="PastOffers" component={PastOffersScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        </>
      )}
      {renderChatScreen(Stack, ride)}
      {renderSharedScreens(Stack, jobScreen ? 'job' : 'idle')}
    </Stack.Navigator>
  );
}
