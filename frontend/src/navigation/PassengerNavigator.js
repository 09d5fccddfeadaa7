import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useCancellationOutcome } from '../hooks/useCancellationOutcome';
import { useCurrentRide } from '../hooks/useCurrentRide';
import { useMilestoneHaptics } from '../hooks/useMilestoneHaptics';
import { DriverAssignedScreen } from '../screens/passenger/DriverAssignedScreen';
import { HomeScreen } from '../screens/passenger/HomeScreen';
import { InTripScreen } from '../screens/passenger/InTripScreen';
import { NoDriversScreen } from '../screens/passenger/NoDriversScreen';
import { PayAndRateScreen } from '../screens/passenger/PayAndRateScreen';
import { PinPickerScreen } from '../screens/passenger/PinPickerScreen';
import { PlaceSearchScreen } from '../screens/passenger/PlaceSearchScreen';
import { RideOptionsScreen } from '../screens/passenger/RideOptionsScreen';
import { SearchingScreen } from '../screens/passenger/SearchingScreen';
import { HistoryScreen } from '../screens/shared/HistoryScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { RideDetailScreen } from '../screens/shared/RideDetailScreen';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// A cancelled ride has no screen: the tabs return, and useCancellationOutcome reports it.
const RIDE_SCREENS = {
  requested: SearchingScreen,
  matched: DriverAssignedScreen,
  arriving: DriverAssignedScreen,
  arrived: DriverAssignedScreen,
  in_trip: InTripScreen,
  completed: PayAndRateScreen,
};

/** During a ride the stack holds only the screen for its status, so a restart lands on it too. */
export function PassengerNavigator() {
  const ride = useCurrentRide();
  const RideScreen = ride && RIDE_SCREENS[ride.status];
  useMilestoneHaptics(ride);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {RideScreen ? (
        <Stack.Screen name="Ride" options={{ animation: 'fade' }}>
          {() => <RideScreen key={ride.id} ride={ride} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="Tabs" component={PassengerTabs} options={{ animation: 'fade' }} />
          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
          {/* The back swipe would conflict with dragging the map. */}
          <Stack.Screen
            name="PinPicker"
            component={PinPickerScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="RideOptions" component={RideOptionsScreen} />
          <Stack.Screen
            name="NoDrivers"
            component={NoDriversScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="RideDetail" component={RideDetailScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

function PassengerTabs({ navigation }) {
  const { t } = useTranslation();
  useCancellationOutcome(navigation);

  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('common.tabs.home'), tabBarIconName: 'home' }}
      />
      <Tabs.Screen
        name="Rides"
        component={HistoryScreen}
        options={{ title: t('common.tabs.rides'), tabBarIconName: 'clock' }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('common.tabs.profile'), tabBarIconName: 'user' }}
      />
    </Tabs.Navigator>
  );
}
