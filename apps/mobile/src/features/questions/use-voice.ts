import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';
import { hush, say } from '@/lib/speech';

interface Voice {
  /** Which of the lines is being said. */
  line: number | null;
  repeat: () => void;
}

/** Says the lines when they appear or change, and stops when they go or the screen is left. */
export function useVoice(lines: readonly string[] | null): Voice {
  const navigation = useContext(NavigationContext);
  const [line, setLine] = useState<number | null>(null);
  const script = lines?.join('\0');
  const repeat = useCallback(() => {
    if (script) say(script.split('\0'), setLine);
  }, [script]);

  useEffect(() => {
    if (!script) return;
    repeat();
    const stopListening = navigation?.addListener('blur', hush);
    return () => {
      stopListening?.();
      hush();
    };
  }, [script, repeat, navigation]);

  return { line, repeat };
}
