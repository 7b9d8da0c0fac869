import { carrier, getIncomingCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { openMoreEntry, pressButton } from './support/settings';

test('Test ring makes this phone ring', async ({ page, organisation }) => {
  await signIn(page, organisation.agent);

  await openMoreEntry(page, 'Test ring');

  await expect(getIncomingCall(page)).toContainText('Crewline test call', { timeout: 25_000 });
});

test('a user who turns off Receive calls is not rung', async ({
  page,
  organisation,
  agentApi,
  adminApi,
}) => {
  await signIn(page, organisation.agent);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('switch', { name: 'Receive calls', checked: true }).click();
  await expect
    .poll(() => agentApi.get('/me/call-settings'))
    .toMatchObject({ isReceivingCalls: false });

  await carrier.startCall(organisation.whatsappNumber.e164, null);

  await expect
    .poll(() => adminApi.get('/calls/active'))
    .toMatchObject({ items: [{ state: 'ringing' }] });
  expect(await agentApi.get('/calls/active')).toMatchObject({ items: [] });
});

test.describe('number settings', () => {
  test.beforeEach(async ({ page, organisation }) => {
    await signIn(page, organisation.admin);
    await openMoreEntry(page, 'Numbers');
    await pressButton(page, /^Service/);
  });

  test('an admin sees why the carrier refuses a SIP account', async ({ page }) => {
    await pressButton(page, /^SIP account/);
    await page.getByLabel('Password', { exact: true }).fill('wrong');

    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'SIP account' })).toContainText(
      'refused the username or password',
    );
  });

  test('an uploaded greeting replaces the standard one', async ({ page }) => {
    await pressButton(page, /^Voicemail greeting/);
    const fileChooser = page.waitForEvent('filechooser');

    await pressButton(page, 'Upload an audio file');
    await (await fileChooser).setFiles('backend/dev/fakes/voicemails/en.m4a');

    await expect(page.getByText('Your own recording')).toBeVisible();
  });
});
