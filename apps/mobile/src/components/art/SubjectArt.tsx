import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '@/theme';
import { paint } from '@/theme/art';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const DEVANAGARI_A = 'अ';

interface Art {
  icon: IconName | typeof DEVANAGARI_A;
  ground: string;
}

/** The first pattern that a subject's key fits chooses its art, so an editor's new subject has some. */
const ART: [RegExp, Art][] = [
  [/math|algebra|geometry|numer/, { icon: 'calculator', ground: paint.sun }],
  [/physics/, { icon: 'atom', ground: paint.skyLight }],
  [/chemistry/, { icon: 'flask', ground: paint.lilac }],
  [/biology/, { icon: 'leaf', ground: paint.grass }],
  [/evs|environment|world|aware/, { icon: 'sprout', ground: paint.grass }],
  [/computer/, { icon: 'laptop', ground: paint.elephant }],
  [/history/, { icon: 'landmark', ground: paint.peach }],
  [/civics|politic/, { icon: 'scales', ground: paint.lilac }],
  [/geography|social/, { icon: 'globe', ground: paint.skyLight }],
  [/science/, { icon: 'microscope', ground: paint.grass }],
  [/english|litera/, { icon: 'letters', ground: paint.rose }],
  [/hindi|marathi|sanskrit/, { icon: DEVANAGARI_A, ground: paint.peach }],
  [/economics/, { icon: 'chart', ground: paint.featherLight }],
  [/account|book-keeping/, { icon: 'rupee', ground: paint.skyLight }],
  [/business|commerc/, { icon: 'briefcase', ground: paint.peach }],
];
const OTHER: Art = { icon: 'book', ground: paint.lilac };

function artOf(subjectKey: string): Art {
  return ART.find(([pattern]) => pattern.test(subjectKey))?.[1] ?? OTHER;
}

/** A subject's own colour. Ink text reads on every one. */
export function subjectColor(subjectKey: string): string {
  return artOf(subjectKey).ground;
}

export function SubjectArt({
  subjectKey,
  size = 56,
}: {
  subjectKey: string;
  size?: number;
}): ReactNode {
  const { icon, ground } = artOf(subjectKey);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: ground },
      ]}
    >
      <View style={styles.glow} />
      <View style={styles.tilted}>
        {icon === DEVANAGARI_A ? (
          <Text
            aria-hidden
            allowFontScaling={false}
            style={{ fontSize: size * 0.54, lineHeight: size * 0.8 }}
          >
            {icon}
          </Text>
        ) : (
          <Icon name={icon} size={size * 0.54} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  glow: {
    position: 'absolute',
    top: '12%',
    left: '26%',
    width: '62%',
    height: '62%',
    borderRadius: radius.pill,
    backgroundColor: color.frost,
  },
  tilted: { transform: [{ rotate: '-6deg' }] },
});
