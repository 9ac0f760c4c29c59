import { addDays, dayOf, getAccount } from '@study/shared';
import { expect, test } from './support/fixtures';
import { setUpProfile, signIn } from './support/sign-in';

test('a parent adds children up to four, and switches between them', async ({
  page,
  server,
  openApp,
}) => {
  const family = await server.make.family({ name: 'Asha' });
  await server.make.child(family, { name: 'Ravi' });
  await server.make.child(family, { name: 'Kabir' });
  await openApp(family);
  const switchProfile = page.getByRole('button', { name: 'Switch profile' });
  const add = page.getByRole('button', { name: 'Add a child' });

  await switchProfile.click();
  await add.click();
  const examDate = addDays(dayOf(server.clock.now()), 60);
  const meera = { name: '<b>Meera</b> $t(x)', board: 'ICSE', classLevel: '12', examDate };
  await setUpProfile(page, { ...meera, stream: 'Commerce with Maths' });
  await expect(page.getByRole('heading', { name: '<b>Meera</b>' })).toBeVisible();
  expect((await family.call(getAccount)).profiles).toContainEqual(
    expect.objectContaining({ ...meera, excludedSubjects: ['physics', 'chemistry', 'biology'] }),
  );

  await switchProfile.click();
  await expect(page.getByRole('button', { name: /Class/ })).toHaveCount(4);
  await expect(add).toHaveCount(0);
  await page.getByRole('button', { name: 'Ravi' }).click();
  await expect(page.getByRole('heading', { name: /Ravi/ })).toBeVisible();
  await expect(page.getByText('Meera')).toHaveCount(0);
});

test('signing out leaves nothing of a child, in storage or behind Back', async ({
  page,
  server,
}) => {
  const family = await server.make.family({ name: 'Asha' });
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await signIn(page, family.email);
  await page.getByRole('button', { name: 'Asha' }).click();
  await expect.poll(stored).toContain(`/${family.profile.id}/`);

  await page.getByRole('button', { name: 'Switch profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/app/welcome');
  await expect.poll(stored).not.toContain(family.profile.id);

  await page.goBack();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});
