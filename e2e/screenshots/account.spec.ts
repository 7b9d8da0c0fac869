import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { navigateBack } from '../support/inbox';
import {
  createApiClient,
  seededAccounts,
  seededPassword,
  signIn,
  submitSignInForm,
} from '../support/session';
import {
  addVirtualAuthenticator,
  openMailedLink,
  openMoreEntry,
  pressButton,
  submitTotpSetup,
} from '../support/settings';

test.describe('without 2FA', () => {
  test.use({ organisationOptions: { hasAdminMfa: false } });

  test('set-up', async ({ page, organisation }) => {
    await submitSignInForm(page, organisation.admin);
    await page.getByLabel('6-digit code').fill('4829');
    await captureScreen(page, 'totp-setup');
    await submitTotpSetup(page);
    await captureScreen(page, 'recovery-codes');
  });
});

test('incorrect code', async ({ page, organisation }) => {
  await submitSignInForm(page, organisation.admin);
  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'totp-challenge');
});

test('links', async ({ page, organisation, adminApi }) => {
  const email = `new-${organisation.agent.email}`;
  await adminApi.post('/invitations', { email });
  await openMailedLink(page, email);
  await expect(page.getByLabel('Your name')).toBeVisible();
  await captureScreen(page, 'invitation');
  await page.goto('/links/invitation/unknown');
  await expect(page.getByText('This invitation no longer works')).toBeVisible();
  await captureScreen(page, 'invitation-invalid');
  await page.goto('/links/password-reset/unknown');
  await page.getByLabel('New password').fill(seededPassword);
  await pressButton(page, 'Save');
  await captureScreen(page, 'reset-password');
  await pressButton(page, 'Get a new link');
  await captureScreen(page, 'forgot-password');
});

test('settings', async ({ page }) => {
  await createApiClient(seededAccounts.sanne);
  await signIn(page, seededAccounts.sanne);
  const entryNames = {
    profile: 'Sanne',
    'two-factor': 'Two-factor',
    password: 'Change password',
    devices: 'Signed-in devices',
  };
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'more-admin');
  for (const [screenName, entryName] of Object.entries(entryNames)) {
    await openMoreEntry(page, entryName);
    await expect(page.getByRole('progressbar')).toBeHidden();
    await captureScreen(page, screenName);
    await navigateBack(page);
  }
});

test('passkeys', async ({ page, organisation }) => {
  await addVirtualAuthenticator(page);
  await signIn(page, organisation.agent);
  await openMoreEntry(page, 'Passkeys');
  await captureScreen(page, 'passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await page.getByLabel('Password', { exact: true }).fill(seededPassword);
  await captureScreen(page, 'password-sheet');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await captureScreen(page, 'passkeys');
});
