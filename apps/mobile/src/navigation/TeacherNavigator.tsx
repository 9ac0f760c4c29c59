import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { TeacherRoutes } from '@/lib/routes';
import { QueueScreen } from '@/screens/teacher/QueueScreen';
import { ScriptScreen } from '@/screens/teacher/ScriptScreen';
import { Navigation, SCREEN_OPTIONS } from './Navigation';

const Stack = createNativeStackNavigator<TeacherRoutes>();

const PATHS: LinkingOptions<TeacherRoutes>['config'] = {
  initialRouteName: 'Queue',
  screens: { Queue: 'grading', Script: 'grading/:attemptId' },
};

export function TeacherNavigator(): ReactNode {
  return (
    <Navigation paths={PATHS}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="Script" component={ScriptScreen} />
      </Stack.Navigator>
    </Navigation>
  );
}
