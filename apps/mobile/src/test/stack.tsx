import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { Text } from 'react-native';

const Stack = createNativeStackNavigator();

function Destination({ route }: { route: { name: string; params?: object } }) {
  return <Text>{['Opened', route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>;
}

/** A screen in a real stack. Each route in `leadsTo` shows "Opened", its name and its params. */
export function inStack(screen: ComponentType<never>, leadsTo: string[] = [], params?: object) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="First" component={screen as ComponentType} initialParams={params} />
      {leadsTo.map((name) => (
        <Stack.Screen key={name} name={name} component={Destination} />
      ))}
    </Stack.Navigator>
  );
}
