import { build } from './build';
import { announce, run } from './run';
import { CHROMIUM, FFMPEG, requireSystemPackages } from './system-packages';

requireSystemPackages([FFMPEG, CHROMIUM]);

announce('Format');
await run('prettier', '--check', '--log-level=warn', '.');
await build();
announce('Types');
await run('turbo', 'run', 'typecheck', '--concurrency=100%', '--output-logs=errors-only');
announce('Lint');
await run('pnpm', '--silent', 'lint');
announce('Android and iOS bundles');
await run('turbo', 'run', 'bundle', '--output-logs=errors-only');
announce('Tests');
// Each suite already uses every core.
await run('turbo', 'run', 'test', '--concurrency=1', '--continue', '--log-prefix=none');
