import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '@/theme/paper';

export function App(): ReactNode {
  return <PaperProvider theme={paperTheme}>{null}</PaperProvider>;
}
