import type { NodeKind, NoteKind } from '@study/shared';
import type { LessonScript } from '../lessons/script';
import type { MockRecord, PaperQuestionRow } from '../papers';
import type { QuestionRow, QuestionTemplate } from '../questions/row';
import type { SchoolClass } from './syllabus';

// Rows for the catalogue's tables, less `published`.

export interface NodeRecord extends SchoolClass {
  id: string;
  parentId: string | null;
  kind: NodeKind;
  title: string;
  order: number;
  subjectKey: string | null;
  textbook: string | null;
  provisional: boolean;
  weight: number | null;
  needs: string[];
}

export interface LessonRecord {
  id: string;
  nodeId: string;
  title: string;
  order: number;
  /** The same object wherever the topic is placed, since the video is shared. */
  script: LessonScript;
  /** An estimate. */
  durationSec: number;
}

export interface NoteRecord {
  id: string;
  nodeId: string;
  kind: NoteKind;
  order: number;
  bodyRich: string;
}

export interface TemplateRecord {
  /** The family of its variants. */
  id: string;
  nodeId: string;
  difficulty: number;
  /** Plain JSON, and all that `mintVariant` needs. */
  template: QuestionTemplate;
}

export interface LibraryRecords {
  /** A parent comes before its children. */
  nodes: NodeRecord[];
  lessons: LessonRecord[];
  notes: NoteRecord[];
  templates: TemplateRecord[];
  /** The written questions. */
  questions: QuestionRow[];
  mocks: MockRecord[];
  /** The mocks' questions. Several may be of one family, and some may be in `questions` too. */
  paperQuestions: PaperQuestionRow[];
}
