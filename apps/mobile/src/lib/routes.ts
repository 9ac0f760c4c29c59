import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TopicTab = 'videos' | 'notes' | 'tips' | 'practice';

export type StudentTabs = {
  Home: undefined;
  Subjects: undefined;
  Mocks: undefined;
};

/** In a browser each param is part of the address, so all are strings. */
export type StudentRoutes = {
  Tabs: NavigatorScreenParams<StudentTabs> | undefined;
  Subject: { subjectId: string };
  Chapter: { chapterId: string };
  Topic: { topicId: string; tab?: TopicTab };
  Player: { lessonId: string; sceneId?: string };
  Practice: { topicId?: string; only?: 'mistakes' } | undefined;
  PracticeTest: { topicId?: string } | undefined;
  QuickCheck: { subjectId: string };
  Notebook: undefined;
  MockPaper: { mockId: string };
  ChapterTest: { subjectId: string };
  Exam: { attemptId: string };
  MockResult: { attemptId: string };
  MockAnswer: { attemptId: string; questionId: string };
  Analytics: undefined;
  ExamPlan: undefined;
  Search: undefined;
  Downloads: undefined;
};

export type StudentScreenProps<Name extends keyof StudentRoutes> = NativeStackScreenProps<
  StudentRoutes,
  Name
>;

export function useStudentNavigation(): NativeStackNavigationProp<StudentRoutes> {
  return useNavigation();
}

export type SignInRoutes = { Welcome: undefined; Code: { email: string } };

/** A signed-in family, before a child is chosen. */
export type FamilyRoutes = { Role: undefined; Profiles: undefined; ProfileSetup: undefined };

export type TeacherRoutes = {
  Queue: undefined;
  Script: { attemptId: string };
};

export type TeacherScreenProps<Name extends keyof TeacherRoutes> = NativeStackScreenProps<
  TeacherRoutes,
  Name
>;
