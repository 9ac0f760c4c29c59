import { AVATARS, type Avatar as Animal } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Field, Icon, Press } from '@/components';
import { color, radius, space } from '@/theme';

interface Props {
  value: Animal;
  onChange: (animal: Animal) => void;
}

export function AvatarField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('profiles.setup.avatar');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {AVATARS.map((animal) => (
          <Press
            key={animal}
            role="radio"
            aria-label={t(`profiles.avatars.${animal}`)}
            aria-checked={animal === value}
            onPress={() => onChange(animal)}
            style={styles.cell}
          >
            <View style={[styles.ring, animal === value && styles.chosen]}>
              <Avatar animal={animal} size={60} />
              {animal === value && (
                <View style={styles.tick}>
                  <Icon name="check" size={space.md} color={color.white} />
                </View>
              )}
            </View>
          </Press>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '33.3%', alignItems: 'center' },
  ring: { padding: space.xxs, borderWidth: 3, borderRadius: radius.pill, borderColor: color.clear },
  chosen: { borderColor: color.teal },
  tick: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.teal,
  },
});
