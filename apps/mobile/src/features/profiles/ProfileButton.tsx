import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Press, useTouchSize } from '@/components';
import { selectProfile, useProfile } from '@/stores/session';
import { color, radius, space } from '@/theme';

/** The child's animal, for a header. It leads to the profile picker. */
export function ProfileButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Press
      aria-label={t('profiles.picker.open')}
      onPress={() => void selectProfile(null)}
      style={styles.ring}
    >
      <Avatar animal={useProfile().avatar} size={useTouchSize()} />
    </Press>
  );
}

const styles = StyleSheet.create({
  ring: { padding: space.xxs + 1, borderRadius: radius.pill, backgroundColor: color.white },
});
