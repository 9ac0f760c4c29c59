import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { EditorHomeScreen } from '@/screens/editor/EditorHomeScreen';
import { Navigation, SCREEN_OPTIONS } from './Navigation';

type EditorRoutes = { EditorHome: undefined };

const Stack = createNativeStackNavigator<EditorRoutes>();

export function EditorNavigator(): ReactNode {
  return (
    <Navigation<EditorRoutes> paths={{ screens: { EditorHome: 'editor' } }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="EditorHome" component={EditorHomeScreen} />
      </Stack.Navigator>
    </Navigation>
  );
}
