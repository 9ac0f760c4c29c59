import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Stack } from '@/components';
import { color, size as sizes, space } from '@/theme';

interface Props {
  count: number;
  total: number;
  size?: number;
  perRow?: number;
}

/** What a young child is shown in place of a score or a percentage. */
export function Stars({ count, total, size = sizes.icon, perRow }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack
      row
      wrap
      accessible
      role="img"
      aria-label={t('practice.stars', { count, total })}
      gap="xxs"
      justify="center"
      style={!!perRow && { alignSelf: 'center', maxWidth: perRow * (size + space.xxs) }}
    >
      {Array.from({ length: total }, (_, index) => (
        <Icon
          key={index}
          name="star"
          size={size}
          color={index < count ? color.amber : color.outline}
          fill={index < count ? color.sun : color.frost}
        />
      ))}
    </Stack>
  );
}
