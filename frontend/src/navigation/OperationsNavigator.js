import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useIncidentAlarm } from '../hooks/operations/useIncidents';
import { useWorkload } from '../hooks/operations/useOperationsQueries';
import { AccountScreen } from '../screens/operations/AccountScreen';
import { BalancesScreen } from '../screens/operations/balances/BalancesScreen';
import { DriverStatementScreen } from '../screens/operations/balances/DriverStatementScreen';
import { DocumentViewerScreen } from '../screens/operations/DocumentViewerScreen';
import { DriverEarningsScreen } from '../screens/operations/DriverEarningsScreen';
import { DriverQueueScreen } from '../screens/operations/DriverQueueScreen';
import { DriverReviewScreen } from '../screens/operations/DriverReviewScreen';
import { PhotoViewerScreen } from '../screens/operations/drivers/PhotoViewerScreen';
import { RenewalReviewScreen } from '../screens/operations/drivers/RenewalReviewScreen';
import { ExportsScreen } from '../screens/operations/exports/ExportsScreen';
import { FaresScreen } from '../screens/operations/FaresScreen';
import { IncidentMapScreen } from '../screens/operations/IncidentMapScreen';
import { IncidentQueueScreen } from '../screens/operations/IncidentQueueScreen';
import { AlarmBannerProvider } from '../screens/operations/incidents/AlarmBannerProvider';
import { IncidentScreen } from '../screens/operations/IncidentScreen';
import { ManageScreen } from '../screens/operations/ManageScreen';
import { AddPlaceScreen } from '../screens/operations/places/AddPlaceScreen';
import { PlacesScreen } from '../screens/operations/places/PlacesScreen';
import { RideQueueScreen } from '../screens/operations/RideQueueScreen';
import { SupportQueueScreen } from '../screens/operations/SupportQueueScreen';
import { FleetMapScreen } from '../screens/operations/today/FleetMapScreen';
import { TodayScreen } from '../screens/operations/today/TodayScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { colors } from '../theme';
import { renderSharedScreens } from './sharedScreens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// The back swipe would conflict with panning the image.
const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false };

// The tab's badge shows the sum of the workload counts that `countFields` names.
const TABS = [
  {
    name: 'Alerts',
    component: IncidentQueueScreen,
    icon: 'shield',
    countFields: ['unresolvedIncidentCount'],
    badgeStyle: { backgroundColor: colors.danger },
  },
  { name: 'Today', component: TodayScreen, icon: 'bar-chart-2', countFields: [] },
  {
    name: 'Drivers',
    component: DriverQueueScreen,
    icon: 'user-check',
    countFields: ['pendingDriverCount', 'pendingCheckInCount', 'pendingRenewalCount'],
  },
  {
    name: 'Rides',
    component: RideQueueScreen,
    icon: 'navigation',
    countFields: ['unreservedSoonCount', 'dueRefundCount'],
  },
  {
    name: 'Support',
    component: SupportQueueScreen,
    icon: 'inbox',
    countFields: ['openTicketCount', 'openReportCount', 'suspensionReviewCount'],
  },
];

function renderWithAlarmBanner({ route, children }) {
  return <AlarmBannerProvider routeName={route.name}>{children}</AlarmBannerProvider>;
}

export function OperationsNavigator() {
  useIncidentAlarm(useWorkload()?.untakenUrgentIncidentCount > 0);

  return (
    <Stack.Navigator screenLayout={renderWithAlarmBanner} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={OperationsTabs} />
      <Stack.Screen name="Incident" component={IncidentScreen} />
      <Stack.Screen name="IncidentMap" component={IncidentMapScreen} />
      <Stack.Screen name="DriverReview" component={DriverReviewScreen} />
      <Stack.Screen name="RenewalReview" component={RenewalReviewScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={VIEWER_OPTIONS} />
      <Stack.Screen
        name="DocumentViewer"
        component={DocumentViewerScreen}
        options={VIEWER_OPTIONS}
      />
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        getId={({ params }) => params.userId}
      />
      <Stack.Screen name="DriverEarnings" component={DriverEarningsScreen} />
      <Stack.Screen name="FleetMap" component={FleetMapScreen} />
      <Stack.Screen name="Manage" component={ManageScreen} />
      <Stack.Screen name="Fares" component={FaresScreen} />
      <Stack.Screen name="Balances" component={BalancesScreen} />
      <Stack.Screen name="DriverStatement" component={DriverStatementScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
      <Stack.Screen name="Exports" component={ExportsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      {renderSharedScreens(Stack)}
    </Stack.Navigator>
  );
}

function OperationsTabs() {
  const { t } = useTranslation();
  const workload = useWorkload();

  return (
    <Tabs.Navigator
      screenLayout={renderWithAlarmBanner}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component, icon, countFields, badgeStyle }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`operations.tabs.${name.toLowerCase()}`),
            tabBarIconName: icon,
            tabBarBadge: countFields.reduce((sum, field) => sum + (workload?.[field] ?? 0), 0),
            tabBarBadgeStyle: badgeStyle,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
