import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { navigateBack } from '../support/inbox';
import { seededAccounts, signIn } from '../support/session';
import { openMoreEntry, pressButton, submitWhatsAppAccount } from '../support/settings';
import { simulator } from '../support/simulator';

const LISTS = [
  { screenName: 'numbers', entryName: 'Numbers', rowName: /^Service NL/ },
  { screenName: 'hours', entryName: 'Hours', rowName: /^King’s Day/ },
  { screenName: 'on-call', entryName: 'On call', rowName: /^Joris/ },
  { screenName: 'team', entryName: 'Team', rowName: /^Joris/ },
  { screenName: 'company', entryName: 'Company', rowName: /^Maasveld Verwarming/ },
];

test('lists and editors', async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  for (const { screenName, entryName, rowName } of LISTS) {
    await openMoreEntry(page, entryName);
    await expect(page.getByRole('button', { name: rowName })).toBeVisible();
    await captureScreen(page, screenName);
    await pressButton(page, rowName);
    await captureScreen(page, `${screenName}-editor`);
    await navigateBack(page);
    await navigateBack(page);
  }
  await openMoreEntry(page, 'Features');
  await captureScreen(page, 'features');
  await navigateBack(page);
  await openMoreEntry(page, 'Team');
  await pressButton(page, 'Invite');
  await captureScreen(page, 'invite');
});

test('cached content while offline', async ({ page, network }) => {
  await signIn(page, seededAccounts.sanne);
  await openMoreEntry(page, 'Team');
  await expect(page.getByRole('button', { name: /^Joris/ })).toBeVisible();
  await navigateBack(page);

  await network.setOffline(true);
  await openMoreEntry(page, 'Team');
  await expect(page.getByRole('status').filter({ hasText: 'out of date' })).toBeVisible();
  await captureScreen(page, 'offline');
});

test.describe('an empty organisation', () => {
  test.use({ organisationOptions: { isNumberLinked: false } });
  test.beforeEach(({ page, organisation }) => signIn(page, organisation.admin));

  test('empty lists', async ({ page }) => {
    await expect(page.getByText('Welcome, Chris')).toBeVisible();
    await captureScreen(page, 'checklist');
    for (const { screenName, entryName } of LISTS.filter((list) => list.screenName !== 'team')) {
      await openMoreEntry(page, entryName);
      await captureScreen(page, `${screenName}-empty`);
      await navigateBack(page);
    }
  });

  test('linking', async ({ page, organisation: { whatsappAccount } }) => {
    await simulator.addNumber(whatsappAccount, {
      name: 'Sales',
      isRegistered: false,
      pin: '123456',
    });
    await pressButton(page, /Link a business number/);
    await submitWhatsAppAccount(page, { ...whatsappAccount, accessToken: 'incorrect' });
    await expect(page.getByText('Meta didn’t accept this token')).toBeVisible();
    await captureScreen(page, 'link-account');
    await submitWhatsAppAccount(page, whatsappAccount);
    await page.getByRole('radio', { name: 'Sales' }).click();
    await page.getByLabel('6-digit PIN').fill('000000');
    await captureScreen(page, 'link-choice');
    await pressButton(page, 'Link this number');
    await expect(page.getByText('The PIN was wrong')).toBeVisible();
    await captureScreen(page, 'number-error');
  });
});
