import type { ComponentType } from 'react';
import { Notebook } from '@/features/practice';
import type { StudentRoutes, StudentScreenProps, StudentTabs } from '@/lib/routes';
import { PlayerScreen } from '@/screens/student/PlayerScreen';
import { PracticeScreen } from '@/screens/student/PracticeScreen';
import { PracticeTestScreen } from '@/screens/student/PracticeTestScreen';
import { QuickCheckScreen } from '@/screens/student/QuickCheckScreen';
import { AnalyticsScreen } from '@/screens/student/AnalyticsScreen';
import { ChapterScreen } from '@/screens/student/ChapterScreen';
import { ExamPlanScreen } from '@/screens/student/ExamPlanScreen';
import { HomeScreen } from '@/screens/student/HomeScreen';
import { SearchScreen } from '@/screens/student/SearchScreen';
import { SubjectScreen } from '@/screens/student/SubjectScreen';
import { SubjectsScreen } from '@/screens/student/SubjectsScreen';
import { TopicScreen } from '@/screens/student/TopicScreen';
import { ChapterTestScreen } from '@/screens/student/ChapterTestScreen';
import { ExamScreen } from '@/screens/student/ExamScreen';
import { MockAnswerScreen } from '@/screens/student/MockAnswerScreen';
import { MockPaperScreen } from '@/screens/student/MockPaperScreen';
import { MockResultScreen } from '@/screens/student/MockResultScreen';
import { MocksScreen } from '@/screens/student/MocksScreen';

export const TABS: { [Name in keyof StudentTabs]?: ComponentType } = {
  // In the order of the tab bar.
  Home: HomeScreen,
  Subjects: SubjectsScreen,
  Mocks: MocksScreen,
};

export const SCREENS: { [Name in keyof StudentRoutes]?: ComponentType<StudentScreenProps<Name>> } =
  {
    // What opens above the tabs.
    Player: PlayerScreen,
    Practice: PracticeScreen,
    PracticeTest: PracticeTestScreen,
    QuickCheck: QuickCheckScreen,
    Notebook,
    Analytics: AnalyticsScreen,
    Chapter: ChapterScreen,
    ExamPlan: ExamPlanScreen,
    Search: SearchScreen,
    Subject: SubjectScreen,
    Topic: TopicScreen,
    ChapterTest: ChapterTestScreen,
    Exam: ExamScreen,
    MockAnswer: MockAnswerScreen,
    MockPaper: MockPaperScreen,
    MockResult: MockResultScreen,
  };
