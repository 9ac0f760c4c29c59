import type { WaitingAnswer } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Notice, RichText, Stack, Tag, Text } from '@/components';
import { AnswerPhoto } from '@/features/photos';
import { serverUrl } from '@/lib/server-url';
import { color, size } from '@/theme';

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="section" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

/** The question, and then the answer beside its scheme. On a phone, one lies above the other. */
export function AnswerSheet({ answer }: { answer: WaitingAnswer }): ReactNode {
  const { t } = useTranslation();
  const { label, passages, question, response, photos, blank } = answer;

  return (
    <>
      <Card>
        <Stack row justify="space-between">
          <Heading>{t('grading.question', { label })}</Heading>
          <Tag label={t('grading.marks', { count: question.marks })} />
        </Stack>
        <RichText variant="body" value={[...passages.flat(), ...question.stem]} />
      </Card>
      <Stack row wrap align="flex-start">
        <Card style={styles.half}>
          <Heading>{t('grading.answer')}</Heading>
          {blank && <Text color={color.muted}>{t('grading.blank')}</Text>}
          {response ? (
            <Text variant="reading" selectable>
              {response}
            </Text>
          ) : null}
          {photos.map(({ id, url }, order) =>
            url ? (
              <AnswerPhoto key={id} uri={serverUrl(url)} number={order + 1} />
            ) : (
              <Notice key={id} tone="warn">
                {t('grading.photoPending', { number: order + 1 })}
              </Notice>
            ),
          )}
        </Card>
        <Card tone="info" style={styles.half}>
          {question.scheme.length > 0 && <Heading>{t('grading.scheme')}</Heading>}
          {question.scheme.map(({ step, marks }, order) => (
            <Stack key={order} row align="flex-start">
              <Stack grow>
                <RichText variant="body" value={step} />
              </Stack>
              <Text variant="section">{marks}</Text>
            </Stack>
          ))}
          <Heading>{t('grading.modelAnswer')}</Heading>
          <RichText variant="body" value={question.solution} />
        </Card>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: size.column * 0.4 },
});
