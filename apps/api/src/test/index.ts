// What the browser tests and the benchmarks use of the server.
export { nextRoutes } from '#server/next-routes';
export type { TestNode } from '#test/catalogue';
export { groupOf, paperOf } from '#test/mocks';
export type { TestChild, TestUser } from '#test/people';
export { startStandIn, TEST_CODE, type StandIn } from '#test/stand-in';
