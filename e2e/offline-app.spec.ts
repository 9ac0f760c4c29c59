import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { signIn } from './support/sign-in';

const isKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function edit(path: string, from: string | RegExp, to: string) {
  await writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
}

test('the app opens signed in while the server is down, and notices its return', async ({
  page,
  server,
}) => {
  await signIn(page, (await server.make.family({ name: 'Asha' })).email);
  const asha = page.getByRole('button', { name: 'Asha' });
  const banner = page.getByText('Can’t reach the server');
  await expect(asha).toBeVisible();
  await isKept(page);

  await server.restart(async () => {
    await page.reload();
    await expect(banner).toBeVisible();
    await expect(asha).toBeVisible();
    expect(
      await page.evaluate(() =>
        document.fonts.load('16px Nunito_900Black').then((faces) => faces.length),
      ),
    ).toBe(1);
  });
  await expect(banner).toHaveCount(0);
});

test('a new version waits for the next start', async ({ page, server }, testInfo) => {
  const folder = testInfo.outputPath('web');
  await cp(server.runtime.config.WEB_DIR, folder, { recursive: true });
  server.runtime.config.WEB_DIR = folder;
  await page.goto('/', { waitUntil: 'networkidle' });
  await isKept(page);

  await edit(join(folder, 'index.html'), '<body>', '<body data-version="next">');
  await edit(join(folder, 'sw.js'), /url:"index.html",revision:"/, '$&next');
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const replaced = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
    await (await serviceWorker.ready).update();
    await replaced;
  });
  await expect(page.locator('body')).not.toHaveAttribute('data-version');

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-version', 'next');
});
