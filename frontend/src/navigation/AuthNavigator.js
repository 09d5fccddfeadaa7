import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CountryScreen } from '../screens/auth/CountryScreen';
import { PrivacyScreen } from '../screens/auth/PrivacyScreen';
import { SignedInElsewhereScreen } from '../screens/auth/SignedInElsewhereScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useSessionStore } from '../stores/sessionStore';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  const isSignedInElsewhere = useSessionStore((state) => state.isSignedInElsewhere);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedInElsewhere ? (
        <Stack.Screen name="SignedInElsewhere" component={SignedInElsewhereScreen} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="Country" component={CountryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
