import { createContext, useContext } from 'react';
import { touch, type Audience } from '@/theme';

export const AudienceContext = createContext<Audience>('adult');

/** The age band of the child who is studying, or `adult` outside any profile. */
export function useAudience(): Audience {
  return useContext(AudienceContext);
}

export function useTouchSize(): number {
  return touch[useAudience()];
}
