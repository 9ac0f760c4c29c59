import type { Photo, Question } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, RichText, Stack, Text } from '@/components';
import { AnswerPhoto, useUploads } from '@/features/photos';
import { serverUrl } from '@/lib/server-url';
import { color, tone } from '@/theme';
import { TickRow } from '../TickRow';
import type { ReportLine } from './report';
import type { SelfMarking } from './use-self-marks';

function GivenPhoto({ photo: { id, url }, number }: { photo: Photo; number: number }): ReactNode {
  const { t } = useTranslation();
  const onPhone = useUploads((uploads) => uploads[id]?.uri);
  const uri = url ? serverUrl(url) : onPhone;
  if (!uri) return <Notice tone="warn">{t('photos.unsent', { number })}</Notice>;
  return <AnswerPhoto uri={uri} number={number} />;
}

function SchemeStep({ step, marks }: Question['scheme'][number]): ReactNode {
  return (
    <Stack row>
      <Stack grow>
        <RichText variant="body" value={step} />
      </Stack>
      <Text variant="section">{marks}</Text>
    </Stack>
  );
}

/** What the child wrote, what the teacher said, and the scheme, which can be ticked until then. */
export function WrittenReview({
  line,
  selfMarking,
}: {
  line: ReportLine;
  selfMarking: SelfMarking;
}): ReactNode {
  const { t } = useTranslation();
  const { answer, question, standing } = line;
  const { id, scheme } = question;
  const canTick = standing === 'waiting' && answer.attempted;
  return (
    <>
      <Card>
        <Text variant="section">{t('mocks.exam.yourAnswer')}</Text>
        {!answer.attempted && <Text color={color.muted}>{t('mocks.standing.blank')}</Text>}
        {answer.response !== '' && <Text variant="reading">{answer.response}</Text>}
        {answer.photos.map((photo, index) => (
          <GivenPhoto key={photo.id} photo={photo} number={index + 1} />
        ))}
      </Card>
      {answer.comment !== null && (
        <Card tone="info">
          <Text variant="section" color={tone.info.text}>
            {t('mocks.results.teacherSays')}
          </Text>
          <Text variant="reading">{answer.comment}</Text>
        </Card>
      )}
      {scheme.length > 0 && (
        <Card>
          <Text variant="section">
            {t(canTick ? 'mocks.results.tickScheme' : 'mocks.results.scheme')}
          </Text>
          {scheme.map((step, index) =>
            canTick ? (
              <TickRow
                key={index}
                item={index}
                ticked={selfMarking.ticks[id] ?? []}
                onChange={(steps) => selfMarking.tick(id, steps)}
              >
                <SchemeStep {...step} />
              </TickRow>
            ) : (
              <SchemeStep key={index} {...step} />
            ),
          )}
          {canTick && (
            <Text variant="caption" color={tone.special.text}>
              {t('mocks.results.ownMarks', {
                score: selfMarking.marks[id] ?? 0,
                outOf: question.marks,
              })}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
