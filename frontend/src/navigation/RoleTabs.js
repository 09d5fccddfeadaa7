import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useSession } from '../hooks/useSession';
import { HistoryScreen } from '../screens/shared/HistoryScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { SuspendedScreen } from '../screens/shared/SuspendedScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** The tabs of a passenger and of a driver, which differ only in `homeScreen`. */
export function RoleTabs({ homeScreen }) {
  const { t } = useTranslation();
  const { user } = useSession();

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
      <Tabs.Screen
        name="Rides"
        component={HistoryScreen}
        options={{ title: t('common.tabs.rides'), tabBarIconName: 'clock' }}
      />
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
