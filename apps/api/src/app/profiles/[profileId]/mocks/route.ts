import { listMocks } from '@study/shared';
import { serve } from '#lib/serve';
import { readMockList } from '#services/mocks/list';

export const GET = serve(listMocks, ({ runtime, profile }) => readMockList(runtime, profile));
