import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Chooses an option. The first is right in the fixtures' questions. */
export async function choose(page: Page, verdict: 'right' | 'wrong' = 'right') {
  await page
    .getByRole('radio')
    .nth(verdict === 'right' ? 0 : 1)
    .click();
}

/** Answers practice questions, and stops at the last one's feedback. */
export async function practise(page: Page, verdicts: ('right' | 'wrong')[]) {
  for (const [turn, verdict] of verdicts.entries()) {
    if (turn > 0) await button(page, 'Next').click();
    await choose(page, verdict);
    await button(page, 'Check').click();
  }
}
