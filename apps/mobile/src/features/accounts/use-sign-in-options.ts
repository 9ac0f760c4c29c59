import { getSignInOptions, type ResponseOf } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api';

/** Undefined until the server answers. Signing in by email does not wait for it. */
export function useSignInOptions(): ResponseOf<typeof getSignInOptions> | undefined {
  return useQuery({ queryKey: ['sign-in-options'], queryFn: () => call(getSignInOptions) }).data;
}
