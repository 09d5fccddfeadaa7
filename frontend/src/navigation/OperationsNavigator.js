import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useWorkload } from '../hooks/useOperationsData';
import { AccountScreen } from '../screens/operations/AccountScreen';
import { AccountSearchScreen } from '../screens/operations/AccountSearchScreen';
import { DocumentViewerScreen } from '../screens/operations/DocumentViewerScreen';
import { DriverEarningsScreen } from '../screens/operations/DriverEarningsScreen';
import { DriverQueueScreen } from '../screens/operations/DriverQueueScreen';
import { DriverReviewScreen } from '../screens/operations/DriverReviewScreen';
import { FaresScreen } from '../screens/operations/FaresScreen';
import { ReportQueueScreen } from '../screens/operations/ReportQueueScreen';
import { RideQueueScreen } from '../screens/operations/RideQueueScreen';
import { TicketQueueScreen } from '../screens/operations/TicketQueueScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { renderSharedScreens } from './sharedScreens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// `countField` names the workload count on the tab's badge.
const TABS = [
  {
    name: 'Drivers',
    component: DriverQueueScreen,
    icon: 'user-check',
    countField: 'pendingDriverCount',
  },
  { name: 'Rides', component: RideQueueScreen, icon: 'navigation', countField: 'dueRefundCount' },
  { name: 'Tickets', component: TicketQueueScreen, icon: 'inbox', countField: 'openTicketCount' },
  { name: 'Reports', component: ReportQueueScreen, icon: 'flag', countField: 'openReportCount' },
  { name: 'Accounts', component: AccountSearchScreen, icon: 'users' },
];

export function OperationsNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={OperationsTabs} />
      <Stack.Screen name="DriverReview" component={DriverReviewScreen} />
      {/* The back swipe would conflict with panning the document. */}
      <Stack.Screen
        name="DocumentViewer"
        component={DocumentViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        getId={({ params }) => params.userId}
      />
      <Stack.Screen name="DriverEarnings" component={DriverEarningsScreen} />
      <Stack.Screen name="Fares" component={FaresScreen} />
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
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component, icon, countField }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`operations.tabs.${name.toLowerCase()}`),
            tabBarIconName: icon,
            tabBarBadge: workload?.[countField],
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
