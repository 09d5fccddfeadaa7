import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useIsUpdateRequired } from '../hooks/session/useAppUpdate';
import { SuspendedScreen } from '../screens/app/SuspendedScreen';
import { UpdateScreen } from '../screens/app/UpdateScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { useUser } from '../stores/sessionStore';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** The tabs of a passenger and of a driver, who has Earnings instead of Rides. */
export function RoleTabs({ homeScreen }) {
  const { t } = useTranslation();
  const user = useUser();
  const isUpdateRequired = useIsUpdateRequired(user);

  // Only the tabs are replaced: rides, payment and the safety layer are rendered above them.
  if (isUpdateRequired) {
    return <UpdateScreen role={user.role} />;
  }
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Home"
        component={user.status === 'suspended' ? SuspendedScreen : homeScreen}
        options={{ title: t('common.tabs.home'), tabBarIconName: 'home' }}
      />
      {user.role === 'driver' ? (
        <Tabs.Screen
          name="Earnings"
          component={EarningsScreen}
          options={{ title: t('earnings.title'), tabBarIconName: 'bar-chart-2' }}
        />
      ) : (
        <Tabs.Screen
          name="Rides"
          component={HistoryScreen}
          options={{ title: t('common.tabs.rides'), tabBarIconName: 'clock' }}
        />
      )}
      <Tabs.Screen
        name="Support"
        component={SupportScreen}
        options={{ title: t('common.tabs.support'), tabBarIconName: 'message-circle' }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('common.tabs.profile'), tabBarIconName: 'user' }}
      />
    </Tabs.Navigator>
  );
}
