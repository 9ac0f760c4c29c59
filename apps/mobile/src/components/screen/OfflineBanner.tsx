import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '@/lib/connection';
import { color, space, typography } from '@/theme';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const connection = useConnection();
  if (connection === 'online') return null;
  return (
    <Stack row gap="sm" justify="center" role="status" aria-live="polite" style={styles.banner}>
      <Icon name="offline" color={color.sun} size={typography.caption.lineHeight} />
      <Text variant="caption" color={color.white} style={styles.words}>
        {t(`kit.connection.${connection}`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: color.ink },
  words: { flexShrink: 1 },
});
