import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { IconButton } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Column } from './Column';
import { WORLDS, type World } from './worlds';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** At the end of the header: icon buttons, a timer, an avatar. */
  actions?: ReactNode;
  /** In place of going back. `null` leaves the button out. */
  onBack?: (() => void) | null;
  backIcon?: 'back' | 'close';
}

export function Header({
  world,
  isLarge,
  title,
  subtitle,
  actions,
  onBack,
  backIcon = 'back',
}: HeaderProps & { world: World; isLarge: boolean }): ReactNode {
  const { t } = useTranslation();
  const { text, isDark } = WORLDS[world];
  if (!title && !actions && !onBack) return null;
  return (
    <Column style={[styles.header, isLarge && styles.large]}>
      {onBack && (
        <IconButton
          icon={backIcon}
          label={t(`common.${backIcon}`)}
          kind={isDark ? 'onDark' : 'secondary'}
          onPress={onBack}
        />
      )}
      <Stack grow gap="xxs">
        {title ? (
          <Text
            variant={isLarge ? 'greeting' : 'heading'}
            role="heading"
            color={text}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant={isLarge ? 'section' : 'caption'}
            color={text}
            numberOfLines={isLarge ? 2 : 1}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? (
        <Stack row gap="sm">
          {actions}
        </Stack>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.gap },
  large: { paddingTop: space.gutter, paddingBottom: space.md },
});
