import { afterAll } from 'vitest';
import { startStandIn, type StandInOptions } from '#test/stand-in';

/** A stand-in for the length of a test file: `const { make, clock } = await testServer();` */
export async function testServer(options?: StandInOptions) {
  const standIn = await startStandIn(options);
  afterAll(() => standIn.close());
  return standIn;
}
