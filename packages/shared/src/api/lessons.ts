import { z } from 'zod';
import { richTextSchema } from '../model/rich-text';
import { NOTE_KINDS } from '../model/syllabus';
import { endpoint } from './endpoint';

export const VIDEO_QUALITIES = [240, 480, 720] as const;
export type VideoQuality = (typeof VIDEO_QUALITIES)[number];

/** When things happen in a video. */
export const videoTimelineSchema = z.object({
  durationSec: z.number(),
  scenes: z.array(z.object({ id: z.string(), title: z.string(), startSec: z.number() })),
  captions: z.array(z.object({ startSec: z.number(), endSec: z.number(), text: z.string() })),
});
export type VideoTimeline = z.infer<typeof videoTimelineSchema>;

export const playbackSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('preparing'), fraction: z.number() }),
  z.object({ state: z.literal('failed') }),
  z.object({
    state: z.literal('ready'),
    timeline: videoTimelineSchema,
    /** The qualities that exist so far, lowest first. Each path is signed and short-lived. */
    sources: z.array(
      z.object({ quality: z.literal(VIDEO_QUALITIES), path: z.string(), bytes: z.int() }),
    ),
  }),
]);
export type Playback = z.infer<typeof playbackSchema>;

/** Asking for a lesson that has no video yet puts it first in the render queue. Ask again. */
export const openLesson = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/lessons/:lessonId/playback',
  access: 'profile',
  response: playbackSchema,
});

export const noteSchema = z.object({
  id: z.uuid(),
  topicId: z.uuid(),
  kind: z.enum(NOTE_KINDS),
  body: richTextSchema,
});
export type Note = z.infer<typeof noteSchema>;

/** The notes of a topic or a whole chapter, in syllabus order. */
export const getNotes = endpoint({
  method: 'GET',
  path: '/profiles/:profileId/nodes/:nodeId/notes',
  access: 'profile',
  response: z.object({ notes: z.array(noteSchema) }),
});
