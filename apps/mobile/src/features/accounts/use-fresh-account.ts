import { HOUR_MS } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import { queryClientOf } from '@/lib/query';
import { refreshAccount, useSession } from '@/stores/session';

/** The app opens on its saved account. This asks the server then, and on returning much later. */
export function useFreshAccount(): void {
  const accountId = useSession(({ account }) => account?.id);
  useQuery(
    {
      queryKey: ['account', accountId],
      queryFn: () => refreshAccount().then(() => null),
      enabled: accountId !== undefined,
      staleTime: HOUR_MS,
    },
    queryClientOf(null),
  );
}
