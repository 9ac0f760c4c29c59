import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Chip, Stack } from '@/components';
import { space } from '@/theme';
import { useProfiles } from './use-profiles';

interface Props {
  selectedId: string;
  onSelect: (profileId: string) => void;
}

/** Lets a parent choose whose page to read. It shows nothing when there is one child. */
export function ProfileChips({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { profiles } = useProfiles();
  if (profiles.length < 2) return null;
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={t('profiles.picker.open')}>
      {profiles.map(({ id, name, avatar }) => (
        <Chip
          key={id}
          label={name}
          leading={<Avatar animal={avatar} size={space.xl + space.xs} />}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Stack>
  );
}
