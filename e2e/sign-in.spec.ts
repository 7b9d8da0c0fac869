import { expect, test } from './support/fixtures';
import { seededAccounts, signIn, submitSignInForm } from './support/session';

test('keeps the user signed in after a restart', async ({ page, organisation }) => {
  await signIn(page, organisation.agent);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('tells an account without an organisation to ask for access', async ({ page }) => {
  await submitSignInForm(page, seededAccounts.tim);

  await expect(page.getByText('Ask your employer for access', { exact: true })).toBeVisible();
});
