import { SECOND_MS } from '@study/shared';

const PATIENCE_MS = 3 * SECOND_MS;

/** For a request that the phone can do without. Undefined if it fails, or keeps the child waiting. */
export function ifQuick<T>(request: Promise<T>): Promise<T | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS, undefined);
    void request.then(resolve, () => resolve(undefined)).finally(() => clearTimeout(timer));
  });
}
