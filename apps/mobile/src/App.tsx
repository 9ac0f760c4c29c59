import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_600SemiBold_Italic } from '@expo-google-fonts/nunito/600SemiBold_Italic';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CrashBoundary } from '@/components';
import { useFreshAccount } from '@/features/accounts/use-fresh-account';
import { watchServer } from '@/lib/api/watch-server';
import { restoreClock } from '@/lib/clock';
import { RootNavigator } from '@/navigation/RootNavigator';
import { restoreSession } from '@/stores/session';
import { color } from '@/theme';
import { Providers } from './Providers';

void SplashScreen.preventAutoHideAsync();

/** None of this needs the server, and the app opens even if a part of it fails. */
function prepare(): Promise<unknown> {
  return Promise.allSettled([
    loadAsync({
      Nunito_600SemiBold,
      Nunito_600SemiBold_Italic,
      Nunito_800ExtraBold,
      Nunito_900Black,
    }),
    setBackgroundColorAsync(color.cream),
    restoreClock(),
    restoreSession(),
  ]);
}

function Running(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => watchServer(), []);
  useFreshAccount();
  return (
    <GestureHandlerRootView>
      <Providers>
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </Providers>
    </GestureHandlerRootView>
  );
}

export function App(): ReactNode {
  const [isReady, setReady] = useState(false);
  useEffect(() => void prepare().then(() => setReady(true)), []);
  return isReady ? <Running /> : null;
}
