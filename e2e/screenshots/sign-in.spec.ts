import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { seededAccounts, submitSignInForm } from '../support/session';

test('empty form', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No account yet?')).toBeVisible();
  await captureScreen(page, 'form');
});

test('missing fields', async ({ page }) => {
  await submitSignInForm(page, { email: '', password: '' });

  await expect(page.getByText('Enter your password')).toBeVisible();
  await captureScreen(page, 'missing-fields');
});

test('server error', async ({ page, network }) => {
  await network.failRequests('/auth/login');
  await submitSignInForm(page, seededAccounts.sanne);

  await expect(page.getByText('Couldn’t sign in')).toBeVisible();
  await captureScreen(page, 'error');
});

test('no organisation', async ({ page }) => {
  await submitSignInForm(page, seededAccounts.tim);

  await expect(page.getByRole('button', { name: 'Check again' })).toBeVisible();
  await captureScreen(page, 'no-access');
});
