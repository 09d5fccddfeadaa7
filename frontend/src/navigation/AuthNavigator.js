import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CountryScreen } from '../screens/auth/CountryScreen';
import { PrivacyScreen } from '../screens/auth/PrivacyScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Country" component={CountryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
