import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/practice';

const videoOf = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => ({
    seconds: video.currentTime,
    isAudible: !video.muted && video.volume > 0,
    audioBytes: Number(Reflect.get(video, 'webkitAudioDecodedByteCount')),
    speed: video.playbackRate,
  }));

const openNext = (page: Page) => page.getByRole('button', { name: /Up next/ }).click();

async function playsPast(page: Page, seconds: number) {
  await expect.poll(async () => (await videoOf(page)).seconds).toBeGreaterThan(seconds);
}

async function seekTo(page: Page, share: number) {
  const bar = page.getByRole('slider');
  const { width, height } = (await bar.boundingBox())!;
  await bar.click({ position: { x: width * share, y: height / 2 } });
}

test('acceptance 3: a lesson left at 2:10 reopens within 10 seconds of there', async ({
  page,
  server: { make },
  openApp,
}) => {
  const { topic } = await make.branch();
  const lesson = await make.playableLesson(topic, { durationSec: 300 });
  await openApp(await make.student());
  await openNext(page);
  await playsPast(page, 0.5);
  await seekTo(page, 128 / 300);
  await playsPast(page, 130);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.locator('video')).toHaveCount(0);

  await page.goto(new URL(`/app/lessons/${lesson.id}`, page.url()).href);
  await playsPast(page, 120);
  const { seconds } = await videoOf(page);
  expect(Math.abs(seconds - 130)).toBeLessThanOrEqual(10);
  await playsPast(page, seconds + 1);
});

test('seeking completes nothing, and playing at 2× with sound does', async ({
  page,
  server: { make },
  openApp,
}) => {
  const { topic } = await make.branch();
  await make.playableLesson(topic, { durationSec: 20 });
  await openApp(await make.student());
  await openNext(page);
  await playsPast(page, 0.2);
  await seekTo(page, 0.95);
  await expect(button(page, 'Practise this topic')).toBeVisible();
  await button(page, 'Speed, quality and captions').click();
  await page.getByRole('radio', { name: '2×' }).click();
  await button(page, 'Close').click();
  await expect(page.getByText('Completed')).toBeHidden();

  await button(page, 'Watch again').click();
  await expect(page.getByText('Completed')).toBeVisible({ timeout: 40_000 });
  await expect(button(page, 'Practise this topic')).toBeVisible();
  const video = await videoOf(page);
  expect(video).toMatchObject({ speed: 2, isAudible: true });
  expect(video.audioBytes).toBeGreaterThan(0);
});

test.use({ serviceWorkers: 'block' });

test('a video that fails is tried at a lower quality, then offers another try', async ({
  page,
  server: { make },
  openApp,
}) => {
  const { topic } = await make.branch();
  await make.playableLesson(topic, { durationSec: 20 });
  const tried = new Set<string>();
  await page.route('**/*', (route) => {
    if (route.request().resourceType() !== 'media') return route.fallback();
    tried.add(new URL(route.request().url()).pathname);
    return route.abort();
  });
  await openApp(await make.student());
  await openNext(page);
  await expect(page.getByText('Couldn’t play — try again')).toBeVisible();
  expect(tried.size).toBe(2);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await playsPast(page, 0.5);
});
