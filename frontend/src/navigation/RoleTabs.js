import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { HistoryScreen } from '../screens/shared/HistoryScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** The tabs of a passenger and of a driver, which differ only in `homeScreen`. */
export function RoleTabs({ homeScreen }) {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Home"
        component={homeScreen}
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
