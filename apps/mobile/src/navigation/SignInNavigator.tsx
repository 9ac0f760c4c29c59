import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { SignInRoutes } from '@/lib/routes';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { Navigation, SCREEN_OPTIONS } from './Navigation';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator(): ReactNode {
  return (
    <Navigation<SignInRoutes>
      paths={{
        initialRouteName: 'Welcome',
        screens: { Welcome: 'welcome', Code: 'sign-in/:email/code' },
      }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </Navigation>
  );
}
