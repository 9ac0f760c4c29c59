import type { QuestionPrompt } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, RichText, Stack, useAudience } from '@/components';
import { say } from '@/lib/speech';
import { MarkedNumber } from './MarkedNumber';
import { Options } from './Options';
import { TypedAnswer } from './TypedAnswer';
import { useHardwareKeys } from './use-hardware-keys';
import { useVoice } from './use-voice';

interface StemProps {
  question: Pick<QuestionPrompt, 'stem'>;
  /** Adds a button that reads it aloud. */
  onHear?: () => void;
}

export function QuestionStem({ question, onHear }: StemProps): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  // Beside a line of text, the button leaves more room for picture options.
  const isBeside = question.stem.length === 1 && !!onHear;
  return (
    <Card testID="stem">
      <Stack row={isBeside}>
        {onHear && (
          <IconButton
            kind="sun"
            icon="speaker"
            label={t('questions.hearAgain')}
            onPress={onHear}
            style={styles.hear}
          />
        )}
        <RichText
          value={question.stem}
          variant={isEarly ? 'heading' : 'reading'}
          center={isEarly && !isBeside}
        />
      </Stack>
    </Card>
  );
}

interface Props {
  question: QuestionPrompt;
  /** An option's index, or the typed text. Empty until the child answers. */
  response: string;
  onChange: (response: string) => void;
  /** For the Enter key. */
  onSubmit?: () => void;
  isUnreadable?: boolean;
  /** Marks the response in place, and ends the answering. */
  answerKey?: string | null;
  /** Shown between the question and its answer, such as a hint. */
  children?: ReactNode;
}

/** An objective question, to be answered. It is read aloud to a child who cannot read yet. */
export function QuestionView(props: Props): ReactNode {
  const { question, response, onChange, onSubmit, isUnreadable, answerKey, children } = props;
  const { type, options, form, spoken } = question;
  const voice = useVoice(spoken && [spoken.stem, ...spoken.options]);
  useHardwareKeys((key) => {
    if (key === 'Enter') onSubmit?.();
    return key === 'Enter' && !!onSubmit;
  });

  function choose(index: string): void {
    const words = spoken?.options[Number(index)];
    if (words) say([words]);
    onChange(index);
  }

  const spokenOption = voice.line === null ? null : voice.line - 1;
  const typed =
    answerKey === undefined ? (
      <TypedAnswer form={form} value={response} onChange={onChange} isUnreadable={isUnreadable} />
    ) : (
      <MarkedNumber question={{ ...question, answerKey }} response={response} />
    );
  return (
    <>
      <QuestionStem question={question} onHear={spoken ? voice.repeat : undefined} />
      {children}
      {type === 'mcq' ? (
        <Options
          options={options}
          value={response}
          onChange={choose}
          answerKey={answerKey}
          spoken={spokenOption}
        />
      ) : (
        typed
      )}
    </>
  );
}

const styles = StyleSheet.create({ hear: { alignSelf: 'center' } });
