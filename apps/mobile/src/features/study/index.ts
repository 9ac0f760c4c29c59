export { StudyGate } from './StudyGate';
export { syllabusQuery } from './syllabus-query';
export { useCourse, useStudy, type Course, type Study } from './use-study';
export { useStudyTime } from './use-study-time';
