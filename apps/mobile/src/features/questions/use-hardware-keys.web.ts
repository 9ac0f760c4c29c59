import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** A dialog or a text field owns every key, and a focused button the two that press it. */
function belongsElsewhere({ target, key }: KeyboardEvent): boolean {
  const owners = 'input, textarea, [aria-modal]';
  const pressesButton = key === 'Enter' || key === ' ';
  return (
    target instanceof Element && !!target.closest(pressesButton ? `${owners}, button` : owners)
  );
}

/** `onKey` gets a key's name, such as `7` or `Backspace`, and says whether it used it. */
export function useHardwareKeys(onKey: (key: string) => boolean): void {
  const navigation = useContext(NavigationContext);
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (isShortcut || belongsElsewhere(event) || navigation?.isFocused() === false) return;
    if (!onKey(event.key)) return;
    event.preventDefault();
    // Enter should now check the answer, and not press the last button that was clicked.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => hear(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
