import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Press, Text } from '@/components';
import { selectProfile } from '@/stores/session';
import { color, radius, shadow, size, space } from '@/theme';
import { className } from './school';
import { useProfiles } from './use-profiles';

const FACE = 112;
const RING = 5;

/** One big animal a child, so that one who cannot read still finds their own. */
export function ProfileGrid({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const { profiles, canAdd } = useProfiles();
  return (
    <View style={styles.grid}>
      {profiles.map(({ id, name, avatar, classLevel }) => (
        <Press key={id} onPress={() => void selectProfile(id)} style={styles.tile}>
          <View style={[styles.disc, styles.ringed]}>
            <Avatar animal={avatar} size={FACE} />
          </View>
          <Text variant="heading" color={color.white} center numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color={color.mist} center>
            {className(classLevel)}
          </Text>
        </Press>
      ))}
      {canAdd && (
        <Press onPress={onAdd} style={styles.tile}>
          <View style={[styles.disc, styles.dashed]}>
            <Icon name="plus" color={color.white} size={size.buttonSmall} />
          </View>
          <Text variant="button" color={color.white} center>
            {t('profiles.picker.add')}
          </Text>
        </Press>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.gutter },
  tile: { width: '50%', alignItems: 'center', paddingHorizontal: space.xs },
  name: { alignSelf: 'stretch' },
  disc: {
    width: FACE + 2 * RING,
    height: FACE + 2 * RING,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
  ringed: { backgroundColor: color.white, ...shadow.raised },
  dashed: { borderWidth: 3, borderStyle: 'dashed', borderColor: color.frost },
});
