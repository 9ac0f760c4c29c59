import type { Playback } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Column, Stack, Tag } from '@/components';
import { ReportMistake } from '@/features/questions';
import { useStudy } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { size, space } from '@/theme';
import { CannotPlay } from './CannotPlay';
import { Options } from './Options';
import { Picture } from './Picture';
import { SeekBar } from './SeekBar';
import { Caption, SceneList } from './Timeline';
import { Transport } from './Transport';
import { TurnButton } from './TurnButton';
import { useSource, type ReadyPlayback } from './use-source';
import { useViewing } from './use-viewing';

export interface LessonProps {
  lessonId: string;
  topicId: string;
  sceneId?: string;
}

interface Props extends LessonProps {
  playback: ReadyPlayback;
  refresh: () => Promise<Playback | undefined>;
}

/** The picture, with its controls below it or, on a wide screen, beside it. */
export function Theatre({ lessonId, topicId, sceneId, playback, refresh }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { width, height } = useWindowDimensions();
  const { timeline, sources } = playback;
  const viewing = useViewing(lessonId, timeline, sceneId);
  const { source, choose, fallBack } = useSource(sources, refresh);
  const [hasCaptions, setCaptions] = useState(true);
  const hasEnded = useStore(viewing.store, (state) => state.hasEnded);
  const isCompleted = Boolean(useStudy().progress.lessons[lessonId]?.completedAt);
  const isWide = width > height;

  if (!source)
    return (
      <Column>
        <CannotPlay onRetry={() => choose()} />
      </Column>
    );
  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      <View style={isWide && styles.fill}>
        <View style={isWide ? styles.fill : styles.picture}>
          <Picture key={source.path} path={source.path} viewing={viewing} onError={fallBack} />
        </View>
        {hasCaptions && <Caption viewing={viewing} timeline={timeline} />}
      </View>
      <ScrollView style={isWide && styles.side} contentContainerStyle={styles.controls}>
        {hasEnded && (
          <Button
            kind="sun"
            icon="pencil"
            label={t('player.practise')}
            onPress={() => navigation.replace('Practice', { topicId })}
          />
        )}
        <SeekBar viewing={viewing} />
        <Transport viewing={viewing} />
        <Stack row wrap justify="space-between" gap="xs">
          <Options
            viewing={viewing}
            qualities={sources.map(({ quality }) => quality)}
            quality={source.quality}
            onQuality={choose}
            onOpen={() => void refresh()}
            hasCaptions={hasCaptions}
            onCaptions={setCaptions}
          />
          {isCompleted && <Tag tone="good" icon="check" label={t('player.completed')} />}
          <TurnButton isWide={isWide} />
        </Stack>
        <SceneList viewing={viewing} timeline={timeline} />
        <ReportMistake onDark subject="lesson" subjectId={lessonId} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  picture: { width: '100%', aspectRatio: 16 / 9 },
  side: { flexGrow: 0, width: size.column / 2 - space.xl },
  controls: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.gutter },
});
