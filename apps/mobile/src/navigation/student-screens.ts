import type { ComponentType } from 'react';
import { Notebook } from '@/features/practice';
import type { StudentRoutes, StudentScreenProps, StudentTabs } from '@/lib/routes';
import { PracticeScreen } from '@/screens/student/PracticeScreen';
import { PracticeTestScreen } from '@/screens/student/PracticeTestScreen';
import { QuickCheckScreen } from '@/screens/student/QuickCheckScreen';

export const TABS: { [Name in keyof StudentTabs]?: ComponentType } = {
  // In the order of the tab bar.
};

export const SCREENS: { [Name in keyof StudentRoutes]?: ComponentType<StudentScreenProps<Name>> } =
  {
    // What opens above the tabs.
    Practice: PracticeScreen,
    PracticeTest: PracticeTestScreen,
    QuickCheck: QuickCheckScreen,
    Notebook,
  };
