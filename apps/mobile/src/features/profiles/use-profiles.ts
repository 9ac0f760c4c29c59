import { LIMITS, type Profile } from '@study/shared';
import { useSession } from '@/stores/session';

interface Family {
  profiles: Profile[];
  isParent: boolean;
  canAdd: boolean;
}

export function useProfiles(): Family {
  const account = useSession((session) => session.account);
  const profiles = account?.profiles ?? [];
  const isParent = account?.role === 'parent';
  const most = isParent ? LIMITS.profilesPerParent : LIMITS.profilesPerStudent;
  return { profiles, isParent, canAdd: profiles.length < most };
}
