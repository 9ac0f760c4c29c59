import type { Page } from '@playwright/test';
import { TEST_CODE } from '@study/api/test';

export async function askForCode(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

/** Signs in through Welcome, as a user would. */
export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await askForCode(page, email);
  await page.getByLabel('Code', { exact: true }).fill(TEST_CODE);
}

/** Signs in as a new user, and stops at Profile setup. */
export async function signUp(
  page: Page,
  role: 'student' | 'parent',
  email = `${role}@example.com`,
) {
  await signIn(page, email);
  await page.getByRole('radio', { name: `I’m a ${role}` }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

interface Child {
  name: string;
  board: string;
  classLevel: string;
  stream?: string;
  examDate?: string;
}

/** Fills in Profile setup and saves it, which leads to Home. */
export async function setUpProfile(
  page: Page,
  { name, board, classLevel, stream, examDate }: Child,
) {
  await page.getByLabel(/^(Your|Child’s) name$/).fill(name);
  await page.getByLabel('Board').selectOption(board);
  await page.getByLabel('Class').selectOption(classLevel);
  if (stream) await page.getByLabel('Stream').selectOption({ label: stream });
  if (examDate) await page.getByLabel('Exam date').fill(examDate);
  await page.getByRole('button', { name: 'Start learning' }).click();
}
