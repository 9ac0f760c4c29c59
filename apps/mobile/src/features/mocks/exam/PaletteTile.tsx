import { isAttempted, paletteStateOf, type DraftAnswer, type PaletteState } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, Press, Stack, Text } from '@/components';
import { color, radius, space, tone } from '@/theme';

// Each state has a shape or a sign as well as a colour.
const LOOKS: Record<PaletteState, ViewStyle> = {
  answered: { backgroundColor: color.forest, borderColor: color.forest },
  marked: { backgroundColor: color.sun, borderColor: color.amber, borderRadius: radius.pill },
  seen: { backgroundColor: tone.bad.ground, borderColor: tone.bad.text, borderStyle: 'dashed' },
  unvisited: { backgroundColor: color.white, borderColor: color.hairline },
};

export function PaletteKey({ state, count }: { state: PaletteState; count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack row gap="sm" style={styles.key}>
      <View style={[styles.swatch, LOOKS[state]]} />
      <Text variant="caption">{`${count} ${t(`mocks.palette.${state}`)}`}</Text>
    </Stack>
  );
}

interface Props {
  label: string;
  draft: DraftAnswer | undefined;
  isCurrent?: boolean;
  onPress: () => void;
}

export function PaletteTile({ label, draft, isCurrent, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const state = paletteStateOf(draft);
  const isAlsoAnswered = state === 'marked' && isAttempted(draft);
  const words = t(`mocks.palette.${isAlsoAnswered ? 'answeredAndMarked' : state}`);
  return (
    <Press
      aria-label={`${t('mocks.question', { label })}, ${words}`}
      onPress={onPress}
      style={[styles.tile, LOOKS[state], isCurrent && styles.current]}
    >
      <Text variant="section" color={state === 'answered' ? color.white : color.ink}>
        {label}
      </Text>
      {isAlsoAnswered && <Icon name="check" size={space.gap} />}
    </Press>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
    borderWidth: 2,
  },
  current: { outlineColor: color.ink, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1 },
  key: { minWidth: '45%' },
  swatch: { width: space.md, height: space.md, borderRadius: space.xs, borderWidth: 2 },
});
