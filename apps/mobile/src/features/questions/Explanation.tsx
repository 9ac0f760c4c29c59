import { findSlip, markResponse, needsReducing } from '@study/engine';
import type { Question } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, RichText, Text } from '@/components';
import { useCourse } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { color, tone } from '@/theme';

/** Why this response went wrong, if that is known; the worked solution; and the lesson scene. */
export function Explanation({
  question,
  response = '',
}: {
  question: Question;
  response?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { scene } = question;
  const canWatch = useCourse().index.lessons.has(scene?.lessonId ?? '');
  const slip = markResponse(question, response) === 'wrong' && findSlip(question, response);
  return (
    <>
      {needsReducing(question, response) && (
        <Notice tone="warn">{t('questions.needsReducing')}</Notice>
      )}
      {slip && (
        <Card tone="warn">
          <Text variant="section" color={tone.warn.text}>
            {t('questions.slip')}
          </Text>
          <RichText value={slip.why} />
        </Card>
      )}
      <Card>
        <Text variant="section" color={color.teal}>
          {t('questions.solution')}
        </Text>
        <RichText value={question.solution} />
        {scene && canWatch && (
          <Button
            small
            kind="tint"
            icon="play"
            label={t('questions.watch')}
            onPress={() => navigation.push('Player', scene)}
          />
        )}
      </Card>
    </>
  );
}
