import type { ComponentType } from 'react';
import type { StudentRoutes, StudentScreenProps, StudentTabs } from '@/lib/routes';

export const TABS: { [Name in keyof StudentTabs]?: ComponentType } = {
  // In the order of the tab bar.
};

export const SCREENS: { [Name in keyof StudentRoutes]?: ComponentType<StudentScreenProps<Name>> } =
  {
    // What opens above the tabs.
  };
