import { z } from 'zod';
import { subjectKeySchema } from './school';

// What one board and class can see, in syllabus order. Small enough to keep whole on the phone.

export const NODE_KINDS = ['subject', 'chapter', 'topic', 'subtopic'] as const;
export type NodeKind = (typeof NODE_KINDS)[number];

export const NOTE_KINDS = ['revision', 'tip', 'formula'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

const named = { id: z.uuid(), title: z.string() };

export const lessonSchema = z.object({
  ...named,
  /** An estimate until the video exists, and then the video's own. */
  durationSec: z.int(),
  /** The path of a 16:9 picture on the server. */
  poster: z.string(),
  subtopicId: z.uuid().nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const topicSchema = z.object({
  ...named,
  subtopics: z.array(z.object(named)),
  /** The topic's own lessons and those of its sub-topics. */
  lessons: z.array(lessonSchema),
  /** Topics of this class to learn first. */
  needs: z.array(z.uuid()),
  hasPractice: z.boolean(),
});
export type Topic = z.infer<typeof topicSchema>;

export const chapterSchema = z.object({
  ...named,
  /** The chapter's usual marks in the exam, where the board gives them. */
  weight: z.number().nullable(),
  topics: z.array(topicSchema),
});
export type Chapter = z.infer<typeof chapterSchema>;

export const subjectSchema = z.object({
  ...named,
  key: subjectKeySchema,
  textbook: z.string().nullable(),
  /** The chapters follow the usual curriculum, since no list from the board was at hand. */
  provisional: z.boolean(),
  hasMocks: z.boolean(),
  chapters: z.array(chapterSchema),
});
export type Subject = z.infer<typeof subjectSchema>;

export const syllabusSchema = z.object({ subjects: z.array(subjectSchema) });
export type Syllabus = z.infer<typeof syllabusSchema>;
