import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string; icon?: IconName }[];
  selected: Key;
  onSelect: (key: Key) => void;
}

export function SegmentedTabs<Key extends string>({
  tabs,
  selected,
  onSelect,
}: Props<Key>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map(({ key, label, icon }) => {
        const isSelected = key === selected;
        const ink = isSelected ? color.teal : color.muted;
        return (
          <Press
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} color={ink} />}
            <Text
              variant={icon ? 'label' : 'section'}
              color={ink}
              center
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs + space.xxs,
    borderRadius: radius.input,
    backgroundColor: color.white,
    ...shadow.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.xs,
    borderRadius: radius.small,
  },
  selected: { backgroundColor: color.skyTint },
});
