import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { color, font, tone } from './tokens';

// Paper's Babel plugin does not know the name `MD3LightTheme`, and would bundle all of Paper for it.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: font.semibold, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: color.teal,
    onPrimary: color.white,
    primaryContainer: color.skyTint,
    onPrimaryContainer: color.ink,
    secondary: color.plum,
    secondaryContainer: color.skyTint,
    onSecondaryContainer: color.ink,
    background: color.paper,
    onBackground: color.ink,
    surface: color.white,
    onSurface: color.ink,
    surfaceVariant: color.hairline,
    onSurfaceVariant: color.muted,
    surfaceDisabled: color.hairline,
    onSurfaceDisabled: color.muted,
    inverseSurface: color.ink,
    inverseOnSurface: color.white,
    inversePrimary: color.sun,
    outline: color.outline,
    outlineVariant: color.hairline,
    error: tone.bad.text,
    backdrop: color.scrim,
    elevation: {
      level0: color.clear,
      level1: color.white,
      level2: color.white,
      level3: color.white,
      level4: color.white,
      level5: color.white,
    },
  },
};
