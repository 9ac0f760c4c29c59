import type { ReactNode } from 'react';
import { StudyGate } from '@/features/study';
import { activeProfileOf, useSession } from '@/stores/session';
import { EditorNavigator } from './EditorNavigator';
import { FamilyNavigator } from './FamilyNavigator';
import { SignInNavigator } from './SignInNavigator';
import { StudentNavigator } from './StudentNavigator';
import { TeacherNavigator } from './TeacherNavigator';

export function RootNavigator(): ReactNode {
  const account = useSession((session) => session.account);
  const profile = useSession(activeProfileOf);
  if (!account) return <SignInNavigator />;
  if (account.role === 'editor') return <EditorNavigator />;
  if (account.role === 'teacher') return <TeacherNavigator />;
  if (!profile) return <FamilyNavigator />;
  return (
    // The key keeps one child's screens and their state from another.
    <StudyGate key={profile.id}>
      <StudentNavigator />
    </StudyGate>
  );
}
