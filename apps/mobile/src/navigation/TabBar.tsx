import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Press, Text, useTouchSize, type IconName } from '@/components';
import type { StudentTabs } from '@/lib/routes';
import { color, radius, shadow, size, space } from '@/theme';

const ICONS: Record<keyof StudentTabs, IconName> = {
  Home: 'home',
  Subjects: 'book',
  Mocks: 'exam',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const iconSize = useTouchSize() / 2;
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, size.tabBarMargin) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof StudentTabs;
          const isActive = index === state.index;
          const ink = isActive ? color.teal : color.muted;
          return (
            <Press
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isActive && styles.active]}
            >
              <Icon name={ICONS[name]} color={ink} size={iconSize} />
              <Text variant="label" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`kit.tabs.${name}`)}
              </Text>
            </Press>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: size.tabBarMargin,
    right: size.tabBarMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.column,
    minHeight: size.tabBar,
    padding: space.xs + space.xxs,
    borderRadius: radius.input,
    backgroundColor: color.white,
    ...shadow.raised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.small,
  },
  active: { backgroundColor: color.skyTint },
});
