import { StatusBar } from 'expo-status-bar';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, size, space } from '@/theme';
import { Column } from './Column';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { SkyBand } from './SkyBand';
import { usePlace } from './use-place';
import { WORLDS, type World } from './worlds';

const SKY_OVERLAP = { large: size.skyBand / 2, small: size.button };
const TAB_BAR_ROOM = size.tabBar + 2 * size.tabBarMargin;

interface Props extends HeaderProps {
  world?: World;
  /** Under the header. In the child's world, the sky grows to hold it. */
  hero?: ReactNode;
  /** Pinned above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  /** `scroll` suits most. `fixed` is for a list that scrolls itself; `bleed` drops the gutters too. */
  layout?: 'scroll' | 'fixed' | 'bleed';
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of every screen. A first screen's title is large and scrolls; others' are pinned. */
export function Screen({
  world = 'child',
  hero,
  footer,
  layout = 'scroll',
  scrollRef,
  children,
  ...rest
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { isTab, isFocused, goBack } = usePlace();
  const { ground, top, isDark } = WORLDS[world];
  const onBack = rest.onBack === undefined ? goBack : rest.onBack;
  const isLarge = !goBack && !onBack && world !== 'exam' && world !== 'player';
  const bottom = insets.bottom + (isTab ? TAB_BAR_ROOM : 0);

  const header = <Header {...rest} world={world} isLarge={isLarge} onBack={onBack} />;
  const opening = (
    <>
      {isLarge && header}
      {hero ? <Column style={styles.hero}>{hero}</Column> : null}
    </>
  );
  const overlap = SKY_OVERLAP[isLarge && !hero ? 'large' : 'small'];
  const lead =
    world === 'child' ? (
      <SkyBand overlap={overlap} hasClouds={isLarge}>
        {opening}
      </SkyBand>
    ) : (
      opening
    );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: ground, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <View
        style={[
          styles.top,
          { paddingTop: insets.top, backgroundColor: top },
          world === 'exam' && styles.ruledBelow,
        ]}
      >
        <OfflineBanner />
        {!isLarge && header}
      </View>
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          {lead}
          <Column
            style={[
              styles.grow,
              world === 'exam' ? styles.underRule : styles.underHeader,
              { paddingBottom: space.gutter + (footer ? 0 : bottom) },
            ]}
          >
            {children}
          </Column>
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: footer ? 0 : bottom }]}>
          {lead}
          {layout === 'bleed' ? children : <Column style={styles.fill}>{children}</Column>}
        </View>
      )}
      {footer ? (
        <View style={!isDark && styles.ruledAbove}>
          <Column style={[styles.footer, { paddingBottom: space.gap + bottom }]}>{footer}</Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  top: { zIndex: 1 },
  hero: { paddingTop: space.xs, paddingBottom: space.gap },
  underHeader: { paddingTop: space.xs },
  underRule: { paddingTop: space.md },
  footer: { gap: space.sm, paddingTop: space.gap },
  ruledBelow: { borderBottomWidth: 1, borderColor: color.hairline },
  ruledAbove: { borderTopWidth: 1, borderColor: color.hairline },
});
