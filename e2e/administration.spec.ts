import { expect, test } from './support/fixtures';
import { getConversationRow, navigateBack, openConversation } from './support/inbox';
import { signIn } from './support/session';
import {
  choosePhoto,
  confirmDialog,
  openMoreEntry,
  pressButton,
  submitWhatsAppAccount,
} from './support/settings';

test.describe('an empty organisation', () => {
  test.use({ organisationOptions: { isNumberLinked: false } });

  test('acceptance check 1: links a number and sets its hours', async ({ page, organisation }) => {
    await signIn(page, organisation.admin);

    await pressButton(page, /Link a business number/);
    await submitWhatsAppAccount(page, organisation.whatsappAccount);
    await pressButton(page, 'Link this number');
    await expect(page.getByRole('heading', { name: 'Number settings' })).toBeVisible();
    await navigateBack(page);
    await pressButton(page, /Set opening hours/);
    await page.getByRole('switch', { name: 'Monday' }).click();
    await pressButton(page, 'Save');
    await expect(page.getByText('Saved')).toBeVisible();
    await navigateBack(page);

    await expect(page.getByRole('button', { name: 'Link a business number, done' })).toContainText(
      'Active',
    );
    await expect(page.getByRole('button', { name: 'Set opening hours, done' })).toBeVisible();
    await expect(page.getByText('No conversations in this folder')).toBeVisible();
  });
});

test.describe('a list shows the saved', () => {
  test.beforeEach(({ page, organisation }) => signIn(page, organisation.admin));

  test('company details', async ({ page }) => {
    await openMoreEntry(page, 'Company');
    await pressButton(page, 'Add');
    await choosePhoto(page, 'logo');
    await page.getByLabel('Legal name').fill('Brouwer B.V.');
    await page.getByLabel('Address').fill('Markt 1\nVenlo');
    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Brouwer B.V. Service' })).toBeVisible();
  });

  test('holiday', async ({ page }) => {
    await openMoreEntry(page, 'Hours');
    await pressButton(page, 'Add holiday');
    await page.getByLabel('Name (optional)').fill('Team outing');
    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Team outing' })).toBeVisible();
  });

  test('shift', async ({ page, organisation }) => {
    await openMoreEntry(page, 'On call');
    await pressButton(page, 'Add shift');
    await pressButton(page, 'Save');

    await expect(
      page.getByRole('button', { name: `${organisation.admin.name} Today` }),
    ).toBeVisible();
  });

  test('number name', async ({ page }) => {
    await openMoreEntry(page, 'Numbers');
    await pressButton(page, /^Service/);
    await page.getByLabel('Name (optional)').fill('Repairs');
    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Repairs' })).toBeVisible();
  });
});

test('an open app follows a feature flag', async ({ page, organisation, colleaguePage }) => {
  await openMoreEntry(colleaguePage, 'Features');
  const enabledTags = colleaguePage.getByText('On', { exact: true }).filter({ visible: true });
  await expect(enabledTags).toHaveCount(2);
  await signIn(page, organisation.admin);
  await openMoreEntry(page, 'Features');

  await page.getByRole('switch', { name: 'Team map' }).click();

  await expect(enabledTags).toHaveCount(1);
});

test.describe('a contact', () => {
  test.beforeEach(async ({ page, organisation, customer }) => {
    await customer.sendText('Please delete my data');
    await signIn(page, organisation.admin);
    await openConversation(page, 'Anna Weber');
    await pressButton(page, 'More options');
    await page.getByRole('menuitem', { name: 'Contact' }).click();
  });

  test('is exported as a ZIP file', async ({ page }) => {
    const download = page.waitForEvent('download');

    await pressButton(page, /Export data/);

    expect((await download).suggestedFilename()).toMatch(/^contact-.+\.zip$/);
  });

  test('disappears from every phone when it is erased', async ({ page, colleaguePage }) => {
    await expect(getConversationRow(colleaguePage, 'Anna Weber')).toBeVisible();

    await pressButton(page, 'Erase contact');
    await confirmDialog(page, 'Erase');

    await expect(page.getByText('No conversations in this folder')).toBeVisible();
    await expect(getConversationRow(colleaguePage, 'Anna Weber')).toBeHidden();
    await expect
      .poll(() => colleaguePage.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('Anna Weber');
  });
});
