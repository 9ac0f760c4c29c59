import { expect, test } from 'vitest';
import { CHROMIUM, FFMPEG, installLine } from './system-packages';

test('one line installs everything that is missing', () => {
  expect(installLine([FFMPEG, CHROMIUM], { platform: 'linux', root: false })).toBe(
    'sudo apt-get update -qq && sudo apt-get install -y -qq --no-install-recommends ffmpeg chromium',
  );
  expect(installLine([FFMPEG], { platform: 'linux', root: true })).not.toContain('sudo');
  expect(installLine([FFMPEG], { platform: 'darwin', root: false })).toBe('brew install ffmpeg');
});

test('nothing is installed when nothing is missing', () => {
  expect(installLine([], { platform: 'linux', root: true })).toBeNull();
});
