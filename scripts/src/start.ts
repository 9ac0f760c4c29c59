import { build } from './build';
import { announce, run } from './run';
import { FFMPEG, requireSystemPackages } from './system-packages';

requireSystemPackages([FFMPEG]);
await build();
announce('Starting the server');
await run('tsx', 'apps/api/src/cli/main.ts', 'serve', ...process.argv.slice(2));
