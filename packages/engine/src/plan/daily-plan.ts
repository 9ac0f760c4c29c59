import {
  dayOf,
  daysBetween,
  type Day,
  type Profile,
  type Progress,
  type StudyBlock,
  type Subject,
} from '@study/shared';
import { isSecure } from '../mastery/bands';
import { secondsOn } from '../progress/study-time';
import { isLessonComplete, unwatchedLesson } from '../syllabus/completion';
import {
  indexSyllabus,
  topicsOf,
  type PlacedChapter,
  type PlacedLesson,
  type PlacedTopic,
} from '../syllabus/outline';
import { studiedTopics } from '../syllabus/studied';
import { examPlan, type ExamPlan } from './exam-plan';
import { recommend, untouchedTopics, weakestFirst, type Recommendation } from './recommendation';
import { openRepairs, type Repair, type RepairStage, type RepairStep } from './repair';

export interface BlockProgress {
  goalMinutes: number;
  seconds: number;
  done: boolean;
}

export interface DailyPlan {
  recommendation: Recommendation | null;
  /** What each block opens. A class may have no lessons yet, or no questions. */
  video: PlacedLesson | null;
  test: PlacedTopic | null;
  read: PlacedChapter;
  blocks: Record<StudyBlock, BlockProgress>;
  /** Every block that has something to open has had its minutes. */
  finished: boolean;
  repairs: Repair[];
  exam: ExamPlan | null;
}

type PlanSettings = Pick<Profile, 'examDate' | 'planVideoMin' | 'planTestMin' | 'planReadMin'>;

function blockProgress(goalMinutes: number, seconds: number): BlockProgress {
  return { goalMinutes, seconds, done: seconds >= goalMinutes * 60 };
}

/** The lessons that have been played, latest first. */
function playedLessons(subjects: Subject[], progress: Progress): (PlacedLesson & { at: number })[] {
  return [...indexSyllabus({ subjects }).lessons.values()]
    .flatMap((place) => {
      const at = progress.lessons[place.lesson.id]?.updatedAt;
      return at === undefined ? [] : [{ ...place, at }];
    })
    .sort((a, b) => b.at - a.at);
}

/** The first unwatched lesson of those topics, as a list of one or none. */
function firstUnwatched(places: PlacedTopic[], progress: Progress): PlacedLesson[] {
  for (const place of places) {
    const lesson = unwatchedLesson(place.topic, progress);
    if (lesson) return [{ ...place, lesson }];
  }
  return [];
}

/** Today's three blocks and what they open, or null if nothing is published to study. */
export function dailyPlan(
  profile: PlanSettings,
  subjects: Subject[],
  progress: Progress,
  today: Day,
): DailyPlan | null {
  const recommendation = recommend(subjects, progress);
  const repairs = openRepairs(subjects, progress, today);
  const exam = examPlan(profile, subjects, progress, today);

  const repairing = (stage: RepairStage): RepairStep[] =>
    repairs.flatMap(({ steps }) => steps).filter(({ next }) => next === stage);
  const examDay = exam?.days[0];
  const planned = examDay && examDay.kind !== 'mock' ? examDay.topics : [];
  const recommended = recommendation ? [recommendation] : [];
  const studied = weakestFirst(studiedTopics(subjects, progress));
  const played = playedLessons(subjects, progress);
  // A lesson put aside for longer than a night was probably left on purpose.
  const leftHalfWay = played.filter(
    ({ lesson, at }) =>
      !isLessonComplete(lesson.id, progress) && daysBetween(dayOf(at), today) <= 1,
  );

  const weakest = studied.find(({ topic }) => topic.lessons.length > 0);
  const toRewatch = weakest?.topic.lessons.map((lesson) => ({ ...weakest, lesson })) ?? [];
  const lessons: PlacedLesson[] = [
    ...repairing('lesson').flatMap(({ lesson, ...place }) => (lesson ? { ...place, lesson } : [])),
    ...firstUnwatched(planned, progress),
    ...leftHalfWay,
    ...firstUnwatched(
      [...recommended, ...studied, ...untouchedTopics(subjects, progress)],
      progress,
    ),
    ...toRewatch,
  ];
  const tests: PlacedTopic[] = [
    ...repairing('retest'),
    ...repairing('practice'),
    ...planned.filter(({ covered, mastery }) => covered && !isSecure(mastery)),
    ...recommended,
    ...studied,
    ...topicsOf(subjects),
  ];

  const video = lessons[0] ?? null;
  const test = tests.find(({ topic }) => topic.hasPractice) ?? null;
  // The textbook follows the lesson, so it does not jump ahead once today's lesson is watched.
  const read = played.find(({ at }) => dayOf(at) === today) ?? video ?? test;
  if (!read) return null;

  const seconds = secondsOn(today, progress);
  const blocks = {
    video: blockProgress(profile.planVideoMin, seconds.video),
    test: blockProgress(profile.planTestMin, seconds.test),
    read: blockProgress(profile.planReadMin, seconds.read),
  };
  const finished = (!video || blocks.video.done) && (!test || blocks.test.done) && blocks.read.done;
  return { recommendation, video, test, read, blocks, finished, repairs, exam };
}
