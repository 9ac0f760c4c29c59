import { rateLimits } from '@study/db';
import { SECOND_MS } from '@study/shared';
import { RateLimiterDrizzle, RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '#lib/errors';
import { perRuntime, type Runtime } from '#lib/runtime';
import { sign } from '#lib/tokens';

interface Rule {
  name: string;
  calls: number;
  perMs: number;
  /** The database's count is shared by all servers and outlasts a restart. Memory's costs nothing. */
  store: 'database' | 'memory';
}

/** Makes a check that counts one call against a key, and refuses past the limit. */
export function rateLimit(rule: Rule): (runtime: Runtime, key: string) => Promise<void> {
  const options = { keyPrefix: rule.name, points: rule.calls, duration: rule.perMs / SECOND_MS };
  const limiterOf = perRuntime(`rate limit: ${rule.name}`, ({ db }) =>
    rule.store === 'memory'
      ? new RateLimiterMemory(options)
      : new RateLimiterDrizzle({ ...options, storeClient: db, schema: rateLimits }),
  );

  return async (runtime, key) => {
    // A stored key is hashed, so that the table lists nobody's address.
    const counted = rule.store === 'memory' ? key : sign(runtime.secret, 'rate limit', key);
    try {
      await limiterOf(runtime).consume(counted);
    } catch (outcome) {
      if (outcome instanceof Error) throw outcome;
      const minutes = Math.max(1, Math.ceil((outcome as RateLimiterRes).msBeforeNext / 60_000));
      const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
      throw new ApiError('TOO_FREQUENT', `Too many tries. Try again in ${wait}.`);
    }
  };
}
