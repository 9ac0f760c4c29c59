import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';

interface Place {
  isTab: boolean;
  isFocused: boolean;
  /** Absent on the first screen of a stack. */
  goBack?: () => void;
}

/** Where a screen stands in its navigator. It also works outside any, as after a crash. */
export function usePlace(): Place {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useSyncExternalStore(
    (notify) => {
      const stops = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() ?? true,
  );
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return {
    isTab: state?.type === 'tab',
    isFocused,
    goBack: isPushed ? () => navigation?.goBack() : undefined,
  };
}
