import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  /** Side by side, and centred on the cross axis unless `align` says otherwise. */
  row?: boolean;
  gap?: keyof typeof space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that is left. */
  grow?: boolean;
}

/** Children with an even gap between them. */
export function Stack({
  row,
  gap = 'gap',
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const layout: FlexStyle = {
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: space[gap],
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}
