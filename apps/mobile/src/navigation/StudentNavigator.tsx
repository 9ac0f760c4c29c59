import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { CrashBoundary } from '@/components';
import { PackKeeper } from '@/features/practice';
import type { StudentRoutes, StudentTabs } from '@/lib/routes';
import { Navigation, SCREEN_OPTIONS } from './Navigation';
import { SCREENS, TABS } from './student-screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StudentRoutes>();
const Tab = createBottomTabNavigator<StudentTabs>();

const TAB_PATHS = { Home: 'home', Subjects: 'subjects', Mocks: 'mocks' };

const PATHS: LinkingOptions<StudentRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: TAB_PATHS },
    Subject: 'subjects/:subjectId',
    Chapter: 'chapters/:chapterId',
    Topic: 'topics/:topicId',
    Player: 'lessons/:lessonId',
    Practice: 'practice',
    PracticeTest: 'test',
    QuickCheck: 'quick-check/:subjectId',
    Notebook: 'notebook',
    MockPaper: 'papers/:mockId',
    ChapterTest: 'chapter-test/:subjectId',
    Exam: 'exams/:attemptId',
    MockResult: 'results/:attemptId',
    MockAnswer: 'results/:attemptId/:questionId',
    Analytics: 'analytics',
    ExamPlan: 'exam-plan',
    Search: 'search',
    Downloads: 'downloads',
  },
};

function guarded({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

function Tabs(): ReactNode {
  const tabs = (Object.keys(TAB_PATHS) as (keyof StudentTabs)[]).flatMap((name) => {
    const component = TABS[name];
    return component ? [<Tab.Screen key={name} name={name} component={component} />] : [];
  });
  return (
    <Tab.Navigator
      screenLayout={guarded}
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs}
    </Tab.Navigator>
  );
}

export function StudentNavigator(): ReactNode {
  const screens = Object.entries(SCREENS) as [keyof StudentRoutes, ComponentType][];
  return (
    <Navigation paths={PATHS}>
      <PackKeeper />
      <Stack.Navigator screenLayout={guarded} screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </Navigation>
  );
}
