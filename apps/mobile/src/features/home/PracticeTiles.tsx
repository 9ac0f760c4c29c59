import { notebookOf } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Icon,
  Section,
  Stack,
  Text,
  useAudience,
  useTouchSize,
  type IconName,
} from '@/components';
import type { Study } from '@/features/study';
import { serverNow } from '@/lib/clock';
import { useStudentNavigation } from '@/lib/routes';
import { space, tone as tones, type Tone } from '@/theme';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string | false;
  onPress: () => void;
}

function Tile({ icon, tone, title, detail, onPress }: TileProps): ReactNode {
  return (
    <Card tone={tone} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color={tones[tone].text} size={(2 * useTouchSize()) / 3} />
      <Text variant="button">{title}</Text>
      {detail && <Text variant="caption">{detail}</Text>}
    </Card>
  );
}

export function PracticeTiles({ study }: { study: Study }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const isEarly = useAudience() === 'early';
  const count = notebookOf({ ...study, now: serverNow() }).filter(({ due }) => due).length;
  const due = count > 0 ? t('home.more.notebookDue', { count }) : t('home.more.notebookClear');

  return (
    <Section title={t('home.more.title')}>
      <Stack row align="stretch">
        <Tile
          icon="sparkles"
          tone="good"
          title={t(isEarly ? 'home.more.adaptiveEarly' : 'home.more.adaptive')}
          detail={!isEarly && t('home.more.adaptiveDetail')}
          onPress={() => navigation.navigate('Practice')}
        />
        <Tile
          icon="notebook"
          tone="special"
          title={t(isEarly ? 'home.more.notebookEarly' : 'home.more.notebook')}
          detail={!isEarly && due}
          onPress={() => navigation.navigate('Notebook')}
        />
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: space.xs } });
