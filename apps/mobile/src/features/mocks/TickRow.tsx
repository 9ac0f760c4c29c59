import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Press, Stack } from '@/components';
import { color, size, space } from '@/theme';

interface Props<Item> {
  item: Item;
  ticked: Item[];
  onChange: (ticked: Item[]) => void;
  padded?: boolean;
  children: ReactNode;
}

/** One of several things that can be ticked together. */
export function TickRow<Item>({
  item,
  ticked,
  onChange,
  padded,
  children,
}: Props<Item>): ReactNode {
  const isTicked = ticked.includes(item);
  return (
    <Press
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onChange(isTicked ? ticked.filter((one) => one !== item) : [...ticked, item])}
      style={[styles.row, padded && styles.padded]}
    >
      <View style={[styles.box, isTicked && styles.ticked]}>
        {isTicked && <Icon name="check" color={color.white} size={space.md} />}
      </View>
      <Stack grow>{children}</Stack>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  padded: { padding: space.md },
  box: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.xs,
    borderWidth: 2,
    borderColor: color.outline,
  },
  ticked: { backgroundColor: color.teal, borderColor: color.teal },
});
