import { getSignInOptions, SECOND_MS } from '@study/shared';
import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { noteAppHidden, noteAppShown } from '../clock';
import { noteNetworkLost, useConnection } from '../connection';
import { call } from './call';

const PROBE_EVERY_MS = 5 * SECOND_MS;

/** The lightest call there is. Its outcome sets the connection state and the clock. */
async function probe(): Promise<void> {
  await call(getSignInOptions, { timeout: PROBE_EVERY_MS }).catch(() => undefined);
}

function probeIfCutOff(): void {
  if (useConnection.getState() !== 'online' && focusManager.isFocused()) void probe();
}

/** Keeps the connection state and the clock true while the app runs. Returns how to stop. */
export function watchServer(): () => void {
  const timer = setInterval(probeIfCutOff, PROBE_EVERY_MS);
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) noteNetworkLost();
    else probeIfCutOff();
  });
  const visibility = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void noteAppShown(probe).then(probeIfCutOff);
    else noteAppHidden();
  });
  return () => {
    clearInterval(timer);
    network.remove();
    visibility.remove();
  };
}
