import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { color } from '@/theme';

/** Each screen draws its own header, through `Screen`. */
export const SCREEN_OPTIONS = { headerShown: false };

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.cream } };

interface Props<Routes extends object> {
  /** Each screen's address under `/app/`, so that reload and Back work in a browser. */
  paths: LinkingOptions<Routes>['config'];
  children: ReactNode;
}

/** Holds one role's navigator. No other role's screens exist meanwhile, so Back cannot reach them. */
export function Navigation<Routes extends object>({ paths, children }: Props<Routes>): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationContainer<Routes>
      theme={THEME}
      linking={{
        enabled: Platform.OS === 'web',
        prefixes: [],
        config: paths && { ...paths, path: 'app' },
      }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {children}
    </NavigationContainer>
  );
}
