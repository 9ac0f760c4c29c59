import type { ReactNode } from 'react';
import { Icon, Stack } from '@/components';
import { color } from '@/theme';

const STARS = [1, 2, 3];

export function Star({ earned, size }: { earned: boolean; size?: number }): ReactNode {
  return (
    <Icon
      name="star"
      size={size}
      color={earned ? color.amber : color.outline}
      fill={earned ? color.sun : color.white}
    />
  );
}

/** Progress for a child who cannot read numbers yet: a star for each third. */
export function Stars({ share }: { share: number }): ReactNode {
  return (
    <Stack row gap="xxs">
      {STARS.map((star) => (
        <Star key={star} earned={share * STARS.length >= star} />
      ))}
    </Stack>
  );
}
