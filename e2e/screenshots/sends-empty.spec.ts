import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { navigateBack, openConversation } from '../support/inbox';
import { fillFields } from '../support/sends';
import { signIn } from '../support/session';
import { openMoreEntry, pressButton } from '../support/settings';

test.beforeEach(({ page, organisation }) => signIn(page, organisation.admin));

test('no broadcasts and no templates', async ({ page }) => {
  await openMoreEntry(page, 'Broadcasts');
  await captureScreen(page, 'broadcasts');
  await navigateBack(page);
  await pressButton(page, 'Templates');
  await captureScreen(page, 'templates');

  await pressButton(page, 'Submit');
  await expect(page.getByRole('button', { name: 'Quote document' })).toBeVisible();
});

test('quote without company details', async ({ page, customer }) => {
  await customer.sendText('What would it cost?');
  await openConversation(page, customer.name);
  await pressButton(page, 'Quotes');
  await pressButton(page, 'New quote');
  await fillFields(page, { Description: 'Boiler service', 'Unit price': '100' });
  await pressButton(page, 'Preview PDF');
  await expect(page.getByText('Company details are missing')).toBeVisible();
  await captureScreen(page, 'quote-preview');
});
