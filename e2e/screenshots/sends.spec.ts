import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getMessageRow, openConversation, openFolder } from '../support/inbox';
import { chooseTemplate, fillFields } from '../support/sends';
import { seededAccounts, signIn } from '../support/session';
import { openMoreEntry, pressButton } from '../support/settings';

test.beforeEach(async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  await openFolder(page, 'Assigned to me');
});

test('template picker and scheduled message', async ({ page }) => {
  await openConversation(page, 'Piotr Kowalski');
  await pressButton(page, 'Choose template');
  await captureScreen(page, 'picker');
  await page.getByRole('radio', { name: 'Visit proposal' }).first().click();
  await fillFields(page, { Date: '14.01.2027', Time: '13:00' });
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await captureScreen(page, 'picker-form');
  await pressButton(page, 'Schedule template');
  await expect(page.getByText('Scheduled ·')).toBeInViewport();
  await captureScreen(page, 'scheduled-message');
});

test('quote', async ({ page }) => {
  test.slow();
  await openConversation(page, 'Piotr Kowalski');
  await pressButton(page, 'Quotes');
  await captureScreen(page, 'quote-sheet');
  await pressButton(page, /^Quote \d/);
  await expect(page.getByText('Subtotal')).toBeVisible();
  await captureScreen(page, 'quote-editor');
  await pressButton(page, /Installation, per hour/);
  await fillFields(page, { Qty: '0', 'VAT %': '21' });
  await captureScreen(page, 'quote-line-error');
  await fillFields(page, { Qty: '6' });
  await pressButton(page, 'Preview PDF');
  await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible();
  await captureScreen(page, 'quote-preview');
});

test('quote in a template', async ({ page }) => {
  await openConversation(page, 'Jürgen Weber');
  await pressButton(page, 'Quotes');
  await pressButton(page, /^Quote \d/);
  await captureScreen(page, 'quote-totals');
  await pressButton(page, 'Preview PDF');
  await pressButton(page, 'Send PDF on WhatsApp');
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Send template');
  await expect(getMessageRow(page, 'incl. VAT')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'quote-message');
});

test('templates', async ({ page }) => {
  await openMoreEntry(page, 'Templates');
  await captureScreen(page, 'templates');
  await pressButton(page, /Winter discount/);
  await captureScreen(page, 'template-details');
  await pressButton(page, 'Close');
  await pressButton(page, 'New template');
  await fillFields(page, {
    Name: 'On our way',
    Text: 'We will be with you at {{time}}.',
    Time: '13:00',
  });
  await pressButton(page, 'Submit for review');
  await captureScreen(page, 'new-template');
});

test('broadcasts', async ({ page }) => {
  await openMoreEntry(page, 'Broadcasts');
  await captureScreen(page, 'broadcasts');
  await pressButton(page, 'New broadcast');
  await chooseTemplate(page, 'Annual service reminder');
  await fillFields(page, { 'Customer name': 'there' });
  await pressButton(page, /Choose a label/);
  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await expect(page.getByText('will receive it')).toBeVisible();
  await captureScreen(page, 'new-broadcast');
  await pressButton(page, /^Send to/);
  await pressButton(page, 'Send now');
  await expect(page.getByText('Done').last()).toBeVisible();
  await captureScreen(page, 'broadcast');
});

test('out-of-hours message', async ({ page }) => {
  await openMoreEntry(page, 'Numbers');
  await pressButton(page, /Service NL/);
  await pressButton(page, /Out of hours/);
  await page.getByRole('radio', { name: /Out of hours English/ }).click();
  await page.getByRole('button', { name: /^Out of hours/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'out-of-hours');
});
