import { expect, test } from './support/fixtures';
import { navigateBack } from './support/inbox';
import { seededPassword, signIn, submitSignInForm } from './support/session';
import {
  addVirtualAuthenticator,
  choosePhoto,
  openMailedLink,
  openMoreEntry,
  pressButton,
  signOut,
  submitTotpSetup,
} from './support/settings';

const NEW_PASSWORD = 'a new passphrase';

test.describe('an admin without 2FA', () => {
  test.use({ organisationOptions: { hasAdminMfa: false } });
  test.beforeEach(({ page, organisation }) => submitSignInForm(page, organisation.admin));

  test('acceptance check 11: reaches the inbox only after the set-up', async ({ page }) => {
    await expect(page.getByText('Secure your account')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'More' })).toBeHidden();

    await submitTotpSetup(page);
    await pressButton(page, 'I’ve saved them');

    await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  });

  test('can later sign in with a recovery code', async ({ page, organisation }) => {
    await submitTotpSetup(page);
    const recoveryCode = await page
      .getByText(/^\w{5}-\w{5}$/)
      .first()
      .innerText();
    await pressButton(page, 'I’ve saved them');
    await signOut(page);

    await submitSignInForm(page, organisation.admin);
    await pressButton(page, 'Use a recovery code');
    await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
    await pressButton(page, 'Verify and continue');

    await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  });
});

test('a saved profile has its new photo and language', async ({ page, organisation, agentApi }) => {
  await signIn(page, organisation.agent);
  await openMoreEntry(page, organisation.agent.name);

  await choosePhoto(page, 'photo');
  await pressButton(page, /^Language/);
  await page.getByRole('searchbox').fill('polish');
  await page.getByRole('radio', { name: 'Polish' }).click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => agentApi.get('/me'))
    .toMatchObject({ language: 'pl', avatarId: expect.any(String) });
});

test('a registered passkey signs in', async ({ page, organisation }) => {
  await addVirtualAuthenticator(page);
  await signIn(page, organisation.agent);
  await openMoreEntry(page, 'Passkeys');
  await pressButton(page, 'Add a passkey');
  await page.getByLabel('Password', { exact: true }).fill(seededPassword);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await navigateBack(page);
  await signOut(page);

  await pressButton(page, 'Sign in with a passkey');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a mailed invitation creates a member', async ({ page, organisation }) => {
  const email = `new-${organisation.agent.email}`;
  await signIn(page, organisation.admin);
  await openMoreEntry(page, 'Team');
  await pressButton(page, 'Invite');
  await page.getByLabel('Work email').fill(email);
  await pressButton(page, 'Send invitation');
  await pressButton(page, 'Done');
  await navigateBack(page);
  await signOut(page);

  await openMailedLink(page, email);
  await page.getByLabel('Your name').fill('Dana Smit');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Join the team');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a mailed link resets the password', async ({ page, organisation }) => {
  const { email } = organisation.agent;
  await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send link');

  await openMailedLink(page, email);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save');

  await expect(page.getByText('No account yet?')).toBeVisible();
  await signIn(page, { email, password: NEW_PASSWORD });
});

test('a promotion sends the open app to the 2FA set-up', async ({
  page,
  organisation,
  adminApi,
}) => {
  await signIn(page, organisation.agent);

  await adminApi.patch(`/users/${organisation.agent.id}`, { role: 'admin' });

  await expect(page.getByText('Secure your account')).toBeVisible();
});

test('a deactivation signs the open app out', async ({ page, organisation, adminApi }) => {
  await signIn(page, organisation.agent);

  await adminApi.patch(`/users/${organisation.agent.id}`, { isActive: false });

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});
