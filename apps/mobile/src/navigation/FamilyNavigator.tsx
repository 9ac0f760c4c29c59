import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useProfiles } from '@/features/profiles/use-profiles';
import type { FamilyRoutes } from '@/lib/routes';
import { RoleScreen } from '@/screens/auth/RoleScreen';
import { ProfilePickerScreen } from '@/screens/parent/ProfilePickerScreen';
import { ProfileSetupScreen } from '@/screens/parent/ProfileSetupScreen';
import { useSession } from '@/stores/session';
import { Navigation, SCREEN_OPTIONS } from './Navigation';

const Stack = createNativeStackNavigator<FamilyRoutes>();

const SCREEN_PATHS = { Role: 'role', Profiles: 'profiles', ProfileSetup: 'profiles/new' };

/** A screen exists only while it applies, so each step leads on by itself. */
export function FamilyNavigator(): ReactNode {
  const hasRole = useSession(({ account }) => !!account?.role);
  const { profiles, canAdd } = useProfiles();
  return (
    <Navigation<FamilyRoutes> paths={{ initialRouteName: 'Profiles', screens: SCREEN_PATHS }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {!hasRole && <Stack.Screen name="Role" component={RoleScreen} />}
        {profiles.length > 0 && <Stack.Screen name="Profiles" component={ProfilePickerScreen} />}
        {hasRole && canAdd && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      </Stack.Navigator>
    </Navigation>
  );
}
