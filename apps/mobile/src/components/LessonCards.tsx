import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { serverUrl } from '@/lib/server-url';
import { color, motion, radius, shadow, space } from '@/theme';
import { Card } from './Card';
import { Tag } from './Chip';
import { Icon } from './Icon';
import { Press } from './Press';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  lesson: { title: string; durationSec: number; poster: string };
  /** Before the duration, such as the subject or the chapter. */
  detail?: string;
  /** The share watched, from 0 to 1. */
  progress?: number;
  completed?: boolean;
  onPress: () => void;
}

function Poster({
  lesson,
  progress = 0,
  completed,
  disc,
  style,
}: Props & { disc: number; style: ViewStyle }): ReactNode {
  const watched = completed ? 1 : Math.min(1, progress);
  return (
    <View aria-hidden style={[styles.poster, style]}>
      <Image
        source={serverUrl(lesson.poster)}
        alt=""
        transition={motion.fadeMs}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.disc,
          { width: disc, height: disc, borderWidth: disc / 14, margin: disc / 5 },
          completed && styles.doneDisc,
        ]}
      >
        <Icon
          name={completed ? 'check' : 'play'}
          size={disc * 0.42}
          color={color.white}
          fill={completed ? undefined : color.white}
        />
      </View>
      {watched > 0 && (
        <View style={[styles.strip, { height: disc / 8 + 1 }]}>
          <View style={[styles.watched, { width: `${100 * watched}%` }]} />
        </View>
      )}
    </View>
  );
}

function Facts({ lesson, detail, completed }: Props): ReactNode {
  const { t } = useTranslation();
  const minutes = t('common.minutes', { count: Math.max(1, Math.round(lesson.durationSec / 60)) });
  return (
    <Text variant="caption" color={color.muted} numberOfLines={2}>
      {[detail, minutes, completed && t('kit.watched')].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** The one large card of a screen: the lesson to watch now. */
export function ContinueCard({ badge, ...props }: Props & { badge?: string }): ReactNode {
  return (
    <Card onPress={props.onPress} style={styles.large}>
      <Poster {...props} disc={60} style={styles.largePoster} />
      <Stack gap="xs" style={styles.caption}>
        {badge ? <Tag label={badge} tone="warn" /> : null}
        <Text variant="heading" numberOfLines={2}>
          {props.lesson.title}
        </Text>
        <Facts {...props} />
      </Stack>
    </Card>
  );
}

/** `trailing` is a control of its own beside the row, such as a download button. */
export function LessonRow({ trailing, ...props }: Props & { trailing?: ReactNode }): ReactNode {
  return (
    <Card style={styles.row}>
      <Press onPress={props.onPress} style={styles.rowPress}>
        <Poster {...props} disc={30} style={styles.rowPoster} />
        <Stack grow gap="xxs">
          <Text variant="section" numberOfLines={3}>
            {props.lesson.title}
          </Text>
          <Facts {...props} />
        </Stack>
      </Press>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The disc keeps to a corner, since a poster has words in its middle.
  poster: {
    aspectRatio: 16 / 9,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: color.skyTint,
  },
  largePoster: { width: '100%', borderRadius: radius.tile },
  rowPoster: { width: '42%', maxWidth: 168, borderRadius: radius.small },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderColor: color.white,
    backgroundColor: color.coral,
  },
  doneDisc: { backgroundColor: color.forest },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: color.frost },
  watched: { height: '100%', backgroundColor: color.sun },
  large: { padding: space.sm, ...shadow.raised },
  caption: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.input,
  },
  rowPress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
