import { ageBandOf } from '@study/shared';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { AudienceContext } from '@/components';
import { queryClientOf } from '@/lib/query';
import { activeProfileOf, useSession } from '@/stores/session';
import { paperTheme } from '@/theme/paper';

/** Paper comes innermost, so that its dialogs still see the child's age and cache. */
export function Providers({ children }: { children: ReactNode }): ReactNode {
  const profile = activeProfileOf(useSession());
  return (
    <QueryClientProvider client={queryClientOf(profile?.id ?? null)}>
      <AudienceContext value={profile ? ageBandOf(profile.classLevel) : 'adult'}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </AudienceContext>
    </QueryClientProvider>
  );
}
