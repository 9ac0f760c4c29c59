import { NavigationContainer } from '@react-navigation/native';
import type { Account, Profile } from '@study/shared';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { tokenStore } from '@/lib/api/tokens';
import { Providers } from '@/Providers';
import { useSession } from '@/stores/session';
import { anAccount, aProfile } from './fixtures';

interface Who {
  /** The child who is studying, or null for none. */
  profile?: Profile | null;
  /** Null when signed out. */
  account?: Account | null;
}

/** Renders a navigator, by default as a signed-in class 10 student. */
export function renderApp(
  element: ReactElement,
  { profile = aProfile(), account = anAccount({ profiles: profile ? [profile] : [] }) }: Who = {},
  wrapper: (props: { children: ReactNode }) => ReactNode = Providers,
) {
  tokenStore.setState(account && { token: 'token', refreshToken: 'refresh' }, true);
  useSession.setState({ account, profileId: (account && profile?.id) ?? null });
  return render(element, { wrapper });
}

/** The same for one screen or part, which has no navigation container of its own. */
export function renderScreen(element: ReactElement, who?: Who) {
  return renderApp(element, who, ({ children }) => (
    <Providers>
      <NavigationContainer>{children}</NavigationContainer>
    </Providers>
  ));
}
