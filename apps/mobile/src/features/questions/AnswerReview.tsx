import type { Question } from '@study/shared';
import type { ReactNode } from 'react';
import { Stack } from '@/components';
import { say } from '@/lib/speech';
import { Explanation } from './Explanation';
import { MarkedNumber } from './MarkedNumber';
import { Options } from './Options';
import { QuestionStem } from './QuestionView';
import { ReportMistake } from './ReportMistake';

interface Props {
  question: Question;
  /** Empty if the question was skipped. Leave it out if it is not known, or was written. */
  response?: string;
  /** Shown above the solution, such as a written answer and its marks. */
  children?: ReactNode;
}

/** A question after it has been marked: the answer given, the right one, and why. */
export function AnswerReview({ question, response, children }: Props): ReactNode {
  const { type, options, answerKey, spoken } = question;
  return (
    <Stack>
      <QuestionStem question={question} onHear={spoken ? () => say([spoken.stem]) : undefined} />
      {type === 'mcq' && <Options options={options} value={response ?? ''} answerKey={answerKey} />}
      {type === 'numeric' && <MarkedNumber question={question} response={response} />}
      {children}
      <Explanation question={question} response={response} />
      <ReportMistake key={question.id} subject="question" subjectId={question.id} />
    </Stack>
  );
}
