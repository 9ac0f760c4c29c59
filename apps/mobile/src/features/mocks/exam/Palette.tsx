import {
  marksOf,
  PALETTE_STATES,
  paletteStateOf,
  placeQuestions,
  type Drafts,
} from '@study/engine';
import type { Paper } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Sheet, Stack, Text } from '@/components';
import { color } from '@/theme';
import { factsText } from '../words';
import { PaletteKey, PaletteTile } from './PaletteTile';

export function PaletteCounts({ paper, drafts }: { paper: Paper; drafts: Drafts }): ReactNode {
  const states = placeQuestions(paper).map(({ questionId }) => paletteStateOf(drafts[questionId]));
  return (
    <Stack row wrap gap="sm">
      {PALETTE_STATES.map((state) => (
        <PaletteKey
          key={state}
          state={state}
          count={states.filter((one) => one === state).length}
        />
      ))}
    </Stack>
  );
}

interface Props {
  paper: Paper;
  drafts: Drafts;
  currentId: string;
  onTurn: (questionId: string) => void;
  onFinish: (() => void) | undefined;
  onClose: () => void;
}

export function Palette({ paper, drafts, currentId, onTurn, onFinish, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const placed = placeQuestions(paper);
  return (
    <Sheet visible title={t('mocks.palette.title')} onClose={onClose}>
      <PaletteCounts paper={paper} drafts={drafts} />
      {paper.sections.map((section, index) => (
        <Section
          key={index}
          title={section.title}
          aside={
            <Text variant="caption" color={color.muted}>
              {factsText(
                section.choose !== null &&
                  t('mocks.anyOf', { choose: section.choose, count: section.items.length }),
                t('mocks.marks', { count: marksOf(section) }),
              )}
            </Text>
          }
        >
          <Stack row wrap gap="sm">
            {placed
              .filter(({ sectionIndex }) => sectionIndex === index)
              .map(({ questionId, label }) => (
                <PaletteTile
                  key={questionId}
                  label={label}
                  draft={drafts[questionId]}
                  isCurrent={questionId === currentId}
                  onPress={() => onTurn(questionId)}
                />
              ))}
          </Stack>
        </Section>
      ))}
      {onFinish && <Button label={t('mocks.exam.finishPaper')} onPress={onFinish} />}
    </Sheet>
  );
}
