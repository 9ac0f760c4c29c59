import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { size, space } from '@/theme';

const NARROW_PHONE = 360;

/** Keeps content inside the gutters, and to a readable width on a tablet. */
export function Column({ style, ...rest }: ViewProps): ReactNode {
  const paddingHorizontal = useWindowDimensions().width <= NARROW_PHONE ? space.md : space.gutter;
  return (
    <View
      style={[
        {
          width: '100%',
          maxWidth: size.column,
          alignSelf: 'center',
          gap: space.gap,
          paddingHorizontal,
        },
        style,
      ]}
      {...rest}
    />
  );
}
