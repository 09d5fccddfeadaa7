import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAnnouncement } from '../components/ui/useAnnouncement';
import { useCancellationOutcome } from '../hooks/ride/useCancellation';
import { useMilestoneHaptics } from '../hooks/ride/useMilestoneHaptics';
import { useSafetyCheckAlert } from '../hooks/safety/useSafetyCheck';
import { DestinationPinScreen } from '../screens/passenger/destination/DestinationPinScreen';
import { DestinationQuoteScreen } from '../screens/passenger/destination/DestinationQuoteScreen';
import { DestinationSearchScreen } from '../screens/passenger/destination/DestinationSearchScreen';
import { DriverAssignedScreen } from '../screens/passenger/DriverAssignedScreen';
import { FeesScreen } from '../screens/passenger/FeesScreen';
import { HomeScreen } from '../screens/passenger/HomeScreen';
import { InTripScreen } from '../screens/passenger/InTripScreen';
import { NoDriversScreen } from '../screens/passenger/NoDriversScreen';
import { PayAndRateScreen } from '../screens/passenger/PayAndRateScreen';
import { PinPickerScreen } from '../screens/passenger/PinPickerScreen';
import { PlaceSearchScreen } from '../screens/passenger/PlaceSearchScreen';
import { RideCancelledScreen } from '../screens/passenger/RideCancelledScreen';
import { RideOptionsScreen } from '../screens/passenger/RideOptionsScreen';
import { RideScheduledScreen } from '../screens/passenger/scheduling/RideScheduledScreen';
import { SearchingScreen } from '../screens/passenger/SearchingScreen';
import { UpcomingRideScreen } from '../screens/passenger/upcoming/UpcomingRideScreen';
import { SavedPlacePinScreen } from '../screens/profile/SavedPlacePinScreen';
import { SavedPlaceScreen } from '../screens/profile/SavedPlaceScreen';
import { useCurrentRide } from '../stores/rideStore';
import { buildRideAnnouncement } from '../utils/ride/rideNotification';
import { renderChatScreen } from './chatScreen';
import { renderWithCrashBoundary } from './CrashBoundary';
import { RoleTabs } from './RoleTabs';
import { renderSharedScreens } from './sharedScreens';

const Stack = createNativeStackNavigator();

// A cancelled ride has no screen: the tabs return, and useCancellationOutcome reports it.
const RIDE_SCREENS = {
  requested: SearchingScreen,
  matched: DriverAssignedScreen,
  arriving: DriverAssignedScreen,
  arrived: DriverAssignedScreen,
  in_trip: InTripScreen,
  completed: PayAndRateScreen,
};

/** During a ride the screen for its status replaces the tabs, so a restart also opens it. */
export function PassengerNavigator() {
  const ride = useCurrentRide();
  const RideScreen = ride && RIDE_SCREENS[ride.status];
  useMilestoneHaptics(ride);
  useSafetyCheckAlert();
  useAnnouncement(ride && buildRideAnnouncement(ride, 'passenger'));

  return (
    <Stack.Navigator screenLayout={renderWithCrashBoundary} screenOptions={{ headerShown: false }}>
      {RideScreen ? (
        <Stack.Screen name="Ride" options={{ animation: 'fade' }}>
          {() => <RideScreen key={ride.id} ride={ride} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="Tabs" component={PassengerTabs} options={{ animation: 'fade' }} />
          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
          {/* The back swipe would conflict with dragging the map. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="PinPicker" component={PinPickerScreen} />
            <Stack.Screen name="SavedPlacePin" component={SavedPlacePinScreen} />
          </Stack.Group>
          <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
          <Stack.Screen name="RideOptions" component={RideOptionsScreen} />
          <Stack.Screen name="UpcomingRide" component={UpcomingRideScreen} />
          <Stack.Group screenOptions={{ animation: 'fade' }}>
            <Stack.Screen name="RideScheduled" component={RideScheduledScreen} />
            <Stack.Screen name="NoDrivers" component={NoDriversScreen} />
            <Stack.Screen name="RideCancelled" component={RideCancelledScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name="Fees"
        component={FeesScreen}
        navigationKey={RideScreen ? 'ride' : 'idle'}
      />
      {ride?.status === 'in_trip' && renderDestinationScreens(ride)}
      {renderChatScreen(Stack, ride)}
      {renderSharedScreens(Stack, RideScreen ? 'ride' : 'idle')}
    </Stack.Navigator>
  );
}

function renderDestinationScreens(ride) {
  return (
    <>
      <Stack.Screen name="DestinationSearch" component={DestinationSearchScreen} />
      <Stack.Screen name="DestinationPin" options={{ gestureEnabled: false }}>
        {(props) => <DestinationPinScreen {...props} ride={ride} />}
      </Stack.Screen>
      <Stack.Screen name="DestinationQuote">
        {(props) => <DestinationQuoteScreen {...props} ride={ride} />}
      </Stack.Screen>
    </>
  );
}

function PassengerTabs({ navigation }) {
  useCancellationOutcome(navigation);
  return <RoleTabs homeScreen={HomeScreen} />;
}
