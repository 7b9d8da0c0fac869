import { expect, test } from './support/fixtures';
import { getConversationRow, navigateBack, openConversation } from './support/inbox';
import { signIn } from './support/session';
import {
  confirmDialog,
  openMoreEntry,
  pressButton,
  submitWhatsAppAccount,
} from './support/settings';

test.describe('an empty organisation', () => {
  test.use({ organisationOptions: { isNumberLinked: false } });

  test('links a number and sets its hours', async ({ page, organisation }) => {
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
