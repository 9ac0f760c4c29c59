import type { Account, Profile } from '@study/shared';
import { newId } from '@/lib/ids';

export function aProfile(changes: Partial<Profile> = {}): Profile {
  return {
    id: newId(),
    name: 'Asha',
    avatar: 'tiger',
    board: 'CBSE',
    classLevel: '10',
    examDate: null,
    excludedSubjects: [],
    planVideoMin: 20,
    planTestMin: 10,
    planReadMin: 30,
    ...changes,
  };
}

export function anAccount(changes: Partial<Account> = {}): Account {
  return { id: newId(), email: 'asha@example.com', role: 'student', profiles: [], ...changes };
}
