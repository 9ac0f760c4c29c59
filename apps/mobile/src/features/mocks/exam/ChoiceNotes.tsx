import {
  isAttempted,
  isEitherOr,
  placeQuestions,
  questionIdsOf,
  type Drafts,
  type ItemList,
  type PlacedQuestion,
} from '@study/engine';
import type { Paper, RichText } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack, Text } from '@/components';
import { radius, space, tone } from '@/theme';

interface Props {
  paper: Paper;
  placed: PlacedQuestion<RichText>;
  drafts: Drafts;
  onTurn: (questionId: string) => void;
}

function ChoiceNote({
  choice,
  paper,
  placed,
  drafts,
  onTurn,
}: Props & { choice: ItemList<RichText> }): ReactNode {
  const { t } = useTranslation();
  const { choose, items } = choice;
  if (choose === null) return null;
  const alternatives = items.map(questionIdsOf);
  const done = alternatives.filter((ids) => ids.some((id) => isAttempted(drafts[id]))).length;
  const [otherId] = alternatives.find((ids) => !ids.includes(placed.questionId)) ?? [];
  const other =
    isEitherOr(choice) && placeQuestions(paper).find(({ questionId }) => questionId === otherId);
  const rule = other
    ? t('mocks.choice.either')
    : t('mocks.choice.any', { choose, count: items.length, done });
  return (
    <Stack row gap="xs" style={styles.note}>
      <Text variant="caption" color={tone.special.text} style={styles.rule}>
        {done > choose ? t('mocks.choice.tooMany', { count: choose, done }) : rule}
      </Text>
      {other && (
        <Button
          small
          kind="quiet"
          label={t('mocks.choice.other', { label: other.label })}
          onPress={() => onTurn(other.questionId)}
        />
      )}
    </Stack>
  );
}

/** The rule of each choice that a question is part of. */
export function ChoiceNotes(props: Props): ReactNode {
  const { paper, placed } = props;
  return [paper.sections[placed.sectionIndex], ...placed.groups].map(
    (choice, depth) => choice && <ChoiceNote key={depth} choice={choice} {...props} />,
  );
}

const styles = StyleSheet.create({
  note: {
    paddingLeft: space.gap,
    borderRadius: radius.small,
    backgroundColor: tone.special.ground,
  },
  rule: { flex: 1, paddingVertical: space.sm },
});
