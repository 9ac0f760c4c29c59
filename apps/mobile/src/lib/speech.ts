import * as Speech from 'expo-speech';

const DEVANAGARI = /[\u0900-\u097F]/;
const RATE_FOR_CHILDREN = 0.9;

export function hush(): void {
  Speech.stop().catch(() => undefined);
}

/** Says the lines in turn, in place of whatever is being said. `onLine` hears null between them. */
export function say(lines: readonly string[], onLine?: (index: number | null) => void): void {
  const quiet = (): void => onLine?.(null);
  hush();
  lines.forEach((line, index) =>
    Speech.speak(line, {
      language: DEVANAGARI.test(line) ? 'hi-IN' : 'en-IN',
      rate: RATE_FOR_CHILDREN,
      onStart: () => onLine?.(index),
      onDone: quiet,
      onStopped: quiet,
      onError: quiet,
    }),
  );
}
