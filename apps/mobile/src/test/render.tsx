import { NavigationContainer } from '@react-navigation/native';
import { ageBandOf, type Account, type Profile } from '@study/shared';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { AudienceContext } from '@/components';
import { tokenStore } from '@/lib/api/tokens';
import { queryClientOf } from '@/lib/query';
import { useSession } from '@/stores/session';
import { paperTheme } from '@/theme/paper';
import { anAccount, aProfile } from './fixtures';

interface Who {
  /** The child who is studying, or null for none. */
  profile?: Profile | null;
  /** Null when signed out. */
  account?: Account | null;
}

/** Renders inside the app's providers, by default as a signed-in class 10 student. */
export function renderScreen(
  element: ReactElement,
  { profile = aProfile(), account = anAccount({ profiles: profile ? [profile] : [] }) }: Who = {},
) {
  const profileId = (account && profile?.id) ?? null;
  tokenStore.setState(account && { token: 'token', refreshToken: 'refresh' }, true);
  useSession.setState({ account, profileId });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <QueryClientProvider client={queryClientOf(profileId)}>
        <AudienceContext value={profile ? ageBandOf(profile.classLevel) : 'adult'}>
          <PaperProvider theme={paperTheme}>
            <NavigationContainer>{children}</NavigationContainer>
          </PaperProvider>
        </AudienceContext>
      </QueryClientProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
